import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ImportNotice } from '../components/channels/ImportNotice';
import { Icon } from '../components/common/Icon';
import { Notices } from '../components/common/Notices';
import { Tap } from '../components/common/Tap';
import { Toast } from '../components/common/Toast';
import { Txt } from '../components/common/Txt';
import { FeedNotices } from '../components/feed/FeedNotices';
import { BackupNotice } from '../components/settings/BackupNotice';
import { useApp, useAppValue } from '../context/appContext';
import { makeStyles } from '../context/look';
import { useIsShortWindow } from '../context/useIsShortWindow';

const TABS = {
  FeedTab: { id: 'feed', icon: 'albums' },
  ChannelsTab: { id: 'channels', icon: 'tv' },
  ProfilesTab: { id: 'profiles', icon: 'people', isProtected: true },
  SettingsTab: { id: 'settings', icon: 'settings', isProtected: true },
};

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
  const isFlat = useIsShortWindow();
  const current = state.routes[state.index];
  const isOnlyVideo = useAppValue(({ player }) => player.isOnlyVideo());
  const page = getFocusedRouteNameFromRoute(current);
  const isOnFeed = current.name === 'FeedTab' && (page ?? 'Feed') === 'Feed';
  const isOnPlayer = useAppValue(({ player }) => Boolean(player.store.getState().playSession)) && isOnFeed;
  // A channel's page belongs to the tab that opened it.
  const shownTab = useAppValue(
    ({ feed }) => (current.name === 'FeedTab' && feed.store.getState().before?.tab) || current.name,
  );
  const blockReason = useAppValue(({ access }) => access.blockReason());
  const isShut = !TABS[current.name].isProtected && blockReason === 'askGrownUp';
  const usesPictures = useAppValue(({ access }) => access.usesPictures());
  // A child who cannot read has no tabs. A parent gets them back with the check.
  const hasPassed = useAppValue(
    ({ parentSession }) => TABS[current.name].isProtected && parentSession.isOpen(),
  );
  if (isOnlyVideo && isOnFeed) return null;

  function press(route) {
    const isFeedAgain = route === current && isOnFeed && app.feed.view() !== 'channel';
    if (isFeedAgain) app.feed.scrollToTop();
    app.feed.closeChannel();
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== current) navigation.navigate(route.name);
  }

  const upgrade = () =>
    navigation.navigate(current.name, { screen: 'Paywall', params: { reason: 'channels' }, initial: false });

  return (
    <View>
      <Toast />
      {isOnFeed && !blockReason && !usesPictures && !isOnPlayer && <FeedNotices navigation={navigation} />}
      {page !== 'Paywall' && <ImportNotice onUpgrade={upgrade} />}
      <BackupNotice onSetPin={() => navigation.navigate('SettingsTab', { screen: 'Pin', initial: false })} />
      <Notices app={app} relaunch={relaunch} />
      {isShut || (isFlat && isOnPlayer) || (usesPictures && !hasPassed) ? (
        <View style={{ height: usesPictures && isOnFeed ? 0 : bottom }} />
      ) : (
        <View style={[styles.bar, { paddingBottom: bottom }]} role="tablist">
          {state.routes
            .filter(({ name }) => !usesPictures || name !== 'ChannelsTab')
            .map((route) => {
              const { id, icon } = TABS[route.name];
              const isCurrent = route.name === shownTab;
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
