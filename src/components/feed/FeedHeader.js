import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useAppState, useAppValue } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { CHOICES } from '../../rules/preferences';
import { IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { HeaderBar } from '../common/Screen';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';

const VIEW_ICONS = {
  unwatched: 'ellipse-outline',
  later: 'bookmark-outline',
  history: 'time-outline',
  all: 'albums-outline',
};

const useStyles = makeStyles((colors) => ({
  start: { flex: 1, flexDirection: 'row' },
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
  const { feed, firstScreen, overlay } = useApp();
  const { view, count } = useAppState(() => ({ view: feed.view(), count: firstScreen.countOf(feed.view()) }));
  const choose = () =>
    overlay.showSheet({
      title: t('view.title'),
      options: CHOICES.defaultView.map((name) => ({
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

export function FeedHeader() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { feed, refresh } = useApp();
  const isRunning = useAppValue(() => refresh.store.getState().isRunning);
  const sort = useAppValue(({ profiles }) => feed.isArrangeable() && profiles.preferences().sort);
  return (
    <HeaderBar>
      <View style={styles.start}>
        <ViewPicker />
      </View>
      {sort && (
        <IconButton
          testID="feed-sort"
          icon={sort === 'newest' ? 'arrow-down' : 'arrow-up'}
          caption={t(`feed.${sort}`)}
          label={t('feed.sortIs', { sort: t(`sort.${sort}`) })}
          onPress={() => feed.arrange('sort', sort === 'newest' ? 'oldest' : 'newest')}
        />
      )}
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
