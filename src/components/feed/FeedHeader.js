import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useAppState, useAppValue } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { CHOICES } from '../../rules/family/preferences';
import { IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { HeaderBar } from '../common/Screen';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';
import { ActiveProfile } from '../parent/ActiveProfile';
import { FeedTools } from './FeedTools';
import { FolderChips } from './FolderChips';

const VIEW_ICONS = {
  unwatched: 'ellipse-outline',
  later: 'bookmark-outline',
  history: 'time-outline',
  all: 'albums-outline',
  hidden: 'eye-off-outline',
};

const useStyles = makeStyles((colors) => ({
  start: { flex: 1, flexDirection: 'row' },
  narrowStart: { flexDirection: 'row', marginRight: 6 },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  name: { flexShrink: 1 },
  progress: { position: 'absolute', left: 0, bottom: -1, height: 3, backgroundColor: colors.accent },
}));

function ViewPicker() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { feed, firstScreen, overlay, views } = useApp();
  const { view, count } = useAppState(() => ({ view: feed.view(), count: firstScreen.countOf(feed.view()) }));
  const choose = () =>
    overlay.showSheet({
      title: t('view.title'),
      options: [...CHOICES.defaultView, ...(views.hidden().length ? ['hidden'] : [])].map((name) => ({
        testID: `view-${name}`,
        icon: VIEW_ICONS[name],
        title: t(`view.${name}`),
        value: firstScreen.countOf(name),
        isSelected: name === view,
        onPress: () => feed.setView(name),
      })),
    });
  return (
    <Tap testID="view-picker" onPress={choose} style={styles.pill}>
      <Txt kind="title" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.name}>
        {count === undefined
          ? t(`view.${view}`)
          : t('view.counted', { view: t(`view.${view}`), total: count })}
      </Txt>
      <Icon name="chevron-down" size={14} />
    </Tap>
  );
}

// A bar and no spinner: drawing one for the whole round would slow the round itself.
function RefreshProgress() {
  const styles = useStyles();
  const { t } = useTranslation();
  const percent = useStore(
    useApp().refresh.progress,
    ({ done, total }) => Math.floor((50 * done) / (total || 1)) * 2,
  );
  return (
    <View
      role="progressbar"
      aria-label={t('feed.refreshing')}
      aria-valuenow={percent}
      style={[styles.progress, { width: `${percent}%` }]}
    />
  );
}

export function AddButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      testID="add-channel"
      icon="add"
      caption={t('feed.add')}
      label={t('add.title')}
      onPress={() => navigation.navigate('AddChannel')}
    />
  );
}

// With `hasTools` it holds the folders and the search field too, where there is no height for rows of their own.
export function FeedHeader({ hasTools }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { refresh } = useApp();
  const isRunning = useAppValue(() => refresh.store.getState().isRunning);
  return (
    <HeaderBar>
      <ActiveProfile />
      <View style={hasTools ? styles.narrowStart : styles.start}>
        <ViewPicker />
      </View>
      {hasTools && <FolderChips isInHeader />}
      {hasTools && <FeedTools isInHeader />}
      <IconButton
        testID="feed-refresh"
        icon={isRunning ? 'hourglass-outline' : 'refresh'}
        caption={t('feed.refresh')}
        aria-busy={isRunning}
        onPress={() => refresh.run({ isManual: true })}
      />
      <AddButton />
      {isRunning && <RefreshProgress />}
    </HeaderBar>
  );
}
