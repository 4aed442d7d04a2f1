import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import noop from 'lodash/noop';
import { AppState, Linking, Platform, Share } from 'react-native';

export const deviceService = {
  locale: () => ({ region: getLocales()[0]?.regionCode, language: getLocales()[0]?.languageCode }),
  // iOS's "inactive" (the Face ID sheet, Control Centre) is not the background.
  watchForeground(onChange) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') onChange(state === 'active');
    });
    return () => subscription.remove();
  },
  readClipboard: () => getStringAsync().catch(() => ''),
  tick: () => selectionAsync().catch(noop),
  async openLink(url) {
    if (/^https?:\/\//i.test(url)) await Linking.openURL(url).catch(noop);
  },
  // Gives 'copied' in a browser that has no share sheet.
  async shareLink(url) {
    if (Platform.OS === 'web' && !navigator.share) return (await setStringAsync(url)) ? 'copied' : 'failed';
    await Share.share(Platform.OS === 'android' ? { message: url } : { url }).catch(noop);
    return 'shared';
  },
};
