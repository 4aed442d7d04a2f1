import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPLIT_MIN_WIDTH } from '../../config/theme';
import { useApp, useAppValue } from '../../context/appContext';
import { useIsShortWindow } from '../../context/useIsShortWindow';
import { ChannelHeader } from '../channels/ChannelHeader';
import { TimeLeft } from '../child/TimeLeft';
import { Button } from '../common/Button';
import { FeedHeader } from './FeedHeader';
import { FeedList } from './FeedList';
import { FeedTools } from './FeedTools';
import { FolderChips } from './FolderChips';
import { ListLine } from './ListLine';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  timeLeft: { marginHorizontal: GUTTER },
  pillPlace: {
    position: 'absolute',
    top: 8,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: { borderRadius: 22 },
});

function NewPill() {
  const { t } = useTranslation();
  const { feed } = useApp();
  const count = useAppValue(feed.heldCount);
  if (!count) return null;
  return (
    <View style={styles.pillPlace}>
      <Button
        testID="feed-new"
        icon="sparkles-outline"
        title={t('feed.new', { count })}
        onPress={feed.showHeld}
        style={styles.pill}
      />
    </View>
  );
}

export function FeedPane({ width }) {
  const isChannel = useAppValue(({ feed }) => feed.view() === 'channel');
  // The Player shows a child's time itself.
  const isPlaying = useAppValue(({ player }) => Boolean(player.store.getState().playSession));
  const isOneBar = useIsShortWindow() && width >= SPLIT_MIN_WIDTH;
  return (
    <>
      {isChannel ? <ChannelHeader /> : <FeedHeader hasTools={isOneBar} />}
      {!isChannel && !isOneBar && <FeedTools />}
      {!isChannel && !isOneBar && <FolderChips />}
      {!isPlaying && <TimeLeft style={styles.timeLeft} />}
      <ListLine />
      <View style={styles.fill}>
        <FeedList width={width} />
        <NewPill />
      </View>
    </>
  );
}
