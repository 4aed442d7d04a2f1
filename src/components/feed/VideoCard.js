import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApp, useAppState } from '../../context/appContext';
import { makeStyles } from '../../context/look';
import { ageOf, formatAge, formatClock } from '../../utils/format';
import { IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';
import { SwipeRow } from './SwipeRow';
import { Thumbnail } from './Thumbnail';
import { showVideoMenu, togglesOf } from './videoActions';

const useStyles = makeStyles((colors) => ({
  cell: { padding: 5 },
  card: {
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: colors.shadow,
  },
  playing: { borderColor: colors.accent },
  body: { padding: 8, gap: 8 },
  beside: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  smallPicture: { width: '38%', maxWidth: 176 },
  words: { gap: 3 },
  wordsBeside: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  lastLine: { paddingRight: 28 },
  shrink: { flexShrink: 1 },
  twoLines: { minHeight: 40 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accent },
  menu: { position: 'absolute', right: -2, bottom: -2, justifyContent: 'flex-end', paddingBottom: 8 },
}));

// One video in any layout. It reads its own marks, so a mark or a saved position redraws this card alone.
export const VideoCard = memo(function VideoCard({ video, layout }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const app = useApp();

  const state = useAppState(({ marks, library, profiles, player, services }) => ({
    ...marks.stateOf(video),
    channel: library.nameOf(profiles.activeId(), video.channelId),
    isPlaying: player.store.getState().opening?.videoId === video.id,
    ...ageOf(video.publishedAt, services.clock.now()),
  }));
  const { watched, watchLater, positionSec, channel, isPlaying } = state;
  const toggles = togglesOf(app, t, video, state);
  const isBeside = layout === 'rows';
  const age = formatAge(state, t);
  const status = isPlaying ? t('video.playing') : watched && t('video.watched');
  const spoken = [
    video.title,
    channel,
    age,
    video.durationSec && formatClock(video.durationSec),
    status,
    watchLater && t('view.later'),
  ];

  return (
    <View style={styles.cell}>
      <SwipeRow start={toggles.later} end={toggles.watched}>
        {(isSwiping) => (
          <View style={[styles.card, isPlaying && styles.playing]}>
            <Tap
              testID={`video-${video.id}`}
              label={spoken.filter(Boolean).join(', ')}
              accessibilityActions={Object.entries(toggles).map(([name, { title }]) => ({
                name,
                label: title,
              }))}
              onAccessibilityAction={({ nativeEvent }) => toggles[nativeEvent.actionName]?.onPress()}
              onPress={() => !isSwiping && app.player.open(video)}
              style={[styles.body, isBeside && styles.beside]}
            >
              <Thumbnail
                video={video}
                positionSec={positionSec}
                isLarge={layout === 'large'}
                style={isBeside && styles.smallPicture}
              />
              <View style={[styles.words, isBeside && styles.wordsBeside]}>
                <View style={styles.line}>
                  {!watched && <View style={styles.dot} />}
                  <Txt kind="strong" tone="accent" numberOfLines={1} style={styles.shrink}>
                    {channel}
                  </Txt>
                </View>
                <Txt
                  kind="title"
                  tone={watched ? 'secondary' : 'text'}
                  numberOfLines={2}
                  style={layout !== 'large' && styles.twoLines}
                >
                  {video.title}
                </Txt>
                <View style={[styles.line, styles.lastLine]}>
                  <Txt kind="small" tone="secondary" numberOfLines={1} style={styles.shrink}>
                    {status ? `${status} · ${age}` : age}
                  </Txt>
                  {watchLater && <Icon name="bookmark" size={13} tone="accent" />}
                </View>
              </View>
            </Tap>
            <IconButton
              testID={`menu-${video.id}`}
              icon="ellipsis-horizontal"
              size={18}
              tone="secondary"
              label={t('video.menu', { title: video.title })}
              onPress={() => !isSwiping && showVideoMenu(app, t, video)}
              style={styles.menu}
            />
          </View>
        )}
      </SwipeRow>
    </View>
  );
});
