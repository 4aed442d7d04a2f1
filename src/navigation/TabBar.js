import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon';
import { Notices } from '../components/common/Notices';
import { Tap } from '../components/common/Tap';
import { Toast } from '../components/common/Toast';
import { Txt } from '../components/common/Txt';
import { useApp, useAppValue } from '../context/appContext';
import { makeStyles } from '../context/look';

const TABS = {
  FeedTab: { id: 'feed', icon: 'albums' },
  ChannelsTab: { id: 'channels', icon: 'tv' },
  ProfilesTab: { id: 'profiles', icon: 'people', isProtected: true },
  SettingsTab: { id: 'settings', icon: 'settings', isProtected: true },
};
const SHORT_WINDOW = 500;

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: 7 },
  flat: { flexDirection: 'row', gap: 6 },
}));

// The tabs, and above them whatever must show on every screen.
export function TabBar({ state, navigation, relaunch }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const app = useApp();
  const { bottom } = useSafeAreaInsets();
  const isFlat = useWindowDimensions().height < SHORT_WINDOW;
  const current = state.routes[state.index];
  const isOnlyVideo = useAppValue(({ player }) => current.name === 'FeedTab' && player.isOnlyVideo());
  const isShut = useAppValue(
    ({ profiles }) => !TABS[current.name].isProtected && profiles.standing() === 'askGrownUp',
  );
  if (isOnlyVideo) return null;

  function press(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== current) navigation.navigate(route.name);
  }

  return (
    <View>
      <Toast />
      <Notices app={app} relaunch={relaunch} />
      {isShut ? (
        <View style={{ height: bottom }} />
      ) : (
        <View style={[styles.bar, { paddingBottom: bottom }]} role="tablist">
          {state.routes.map((route) => {
            const { id, icon } = TABS[route.name];
            const isCurrent = route === current;
            const tone = isCurrent ? 'accent' : 'secondary';
            return (
              <Tap
                key={id}
                testID={`tab-${id}`}
                role="tab"
                aria-selected={isCurrent}
                onPress={() => press(route)}
                style={[styles.tab, isFlat && styles.flat]}
              >
                <Icon name={isCurrent ? icon : `${icon}-outline`} size={24} tone={tone} />
                <Txt kind="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.4}>
                  {t(`tab.${id}`)}
                </Txt>
              </Tap>
            );
          })}
        </View>
      )}
    </View>
  );
}
