import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import ExpoPip from 'expo-pip';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { createVideoPlayer } from 'expo-video';
import noop from 'lodash/noop';
import { Appearance, Platform } from 'react-native';

const AWAKE_TAG = 'player';
const PIP_SHAPE = { width: 16, height: 9 };
const AUTO_PIP_API_LEVEL = 31;

const allowsBackground = () => Boolean(Constants.expoConfig.extra.backgroundAudio);
// Android's WebView falls silent in the background, and expo-video's service there serves only its own player.
const hasBackgroundAudio = () => Platform.OS === 'ios' && allowsBackground();
const hasActivityPip = () => Platform.OS === 'android' && Boolean(requireOptionalNativeModule('ExpoPip'));

// Android throws on a device without PiP. Gives whether the call was taken.
function tryPip(call) {
  try {
    call();
    return true;
  } catch {
    return false;
  }
}

const setAutoPip = (autoEnterEnabled) =>
  tryPip(() => ExpoPip.setPictureInPictureParams({ ...PIP_SHAPE, autoEnterEnabled }));

// What the app asks of the system. Each `hold…` gives the function that lets go.
export const screenService = {
  // 'embed' is WebKit's, for the video alone, and needs the background audio mode. 'activity' shrinks the whole app.
  pipKind: () => (hasBackgroundAudio() ? 'embed' : hasActivityPip() ? 'activity' : null),
  tvKind: () => (Platform.OS === 'ios' ? 'airPlay' : 'cast'),
  playsInBackground: hasBackgroundAudio,
  enterPip: () => tryPip(() => ExpoPip.enterPipMode(PIP_SHAPE)),
  // While this is held, leaving the app enters PiP. Android has that from version 12.
  holdAutoPip() {
    if (!hasActivityPip() || Platform.Version < AUTO_PIP_API_LEVEL || !allowsBackground()) return noop;
    setAutoPip(true);
    return () => void setAutoPip(false);
  },
  watchPip(onChange) {
    if (!hasActivityPip()) return noop;
    const subscription = ExpoPip.addEventListener('onPipModeChange', ({ isInPipMode }) =>
      onChange(isInPipMode),
    );
    return () => subscription.remove();
  },
  openCastSettings: () => startActivityAsync(ActivityAction.CAST_SETTINGS),
  holdAwake() {
    activateKeepAwakeAsync(AWAKE_TAG).catch(noop);
    return () => deactivateKeepAwake(AWAKE_TAG).catch(noop);
  },
  holdLandscape() {
    lockAsync(OrientationLock.LANDSCAPE).catch(noop);
    return () => unlockAsync().catch(noop);
  },
  // A player with no source plays nothing, so it never takes the sound from the embed. It only sets the audio mode.
  holdBackgroundAudio() {
    if (!hasBackgroundAudio()) return noop;
    const player = createVideoPlayer(null);
    player.staysActiveInBackground = true;
    return () => player.release();
  },
  // 'system', 'light' or 'dark'. The keyboard, the system's sheets and its bars follow.
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
