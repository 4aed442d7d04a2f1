import { memo, useEffect } from 'react';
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
import { showVideoMenu, togglesOf } from './videoMenus';

const useStyles = makeStyles((colors) => ({
  body: { padding: 8, gap: 8, borderRadius: 12, borderWidth: 2, borderColor: 'transparent' },
  playing: { borderColor: colors.accent },
  beside: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  smallPicture: { width: '38%', maxWidth: 176 },
  tinyPicture: { width: 104 },
  words: { gap: 3 },
  wordsBeside: { flex: 1 },
  afterDot: { marginLeft: 13 },
  dot: { position: 'absolute', top: 4, width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accent },
  twoLines: { minHeight: 40 },
  lastLine: { marginRight: 28 },
  afterSaved: { marginLeft: 17 },
  saved: { position: 'absolute', bottom: 1 },
  menu: { position: 'absolute', right: 0, bottom: 0, justifyContent: 'flex-end', paddingBottom: 8 },
}));

const Dot = memo(function Dot() {
  return <View style={useStyles().dot} />;
});

// One video in any layout. It reads its own marks, so a mark or a saved position redraws this card alone.
export const VideoCard = memo(function VideoCard({ video, layout, isHistory }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const app = useApp();

  const state = useAppState(({ marks, library, profiles, player, rowDetails, services }) => ({
    ...marks.stateOf(video),
    channel: library.nameOf(profiles.activeId(), video.channelId),
    isPlaying: player.store.getState().playSession?.videoId === video.id,
    isNew: library.isNew(profiles.activeId(), video),
    liveStatus: rowDetails.statusOf(video.id),
    ...ageOf((isHistory && marks.openedAt(video)) || video.publishedAt, services.clock.now()),
  }));
  useEffect(() => app.rowDetails.want(video), [app, video]);
  const { watched, watchLater, positionSec, channel, isPlaying, liveStatus } = state;
  const toggles = togglesOf(app, t, video, state);
  const isCompact = layout === 'compact';
  const isBeside = layout === 'rows' || isCompact;
  const age = isHistory ? t('video.opened', { age: formatAge(state, t) }) : formatAge(state, t);
  const status = isPlaying ? t('video.playing') : watched && t('video.watched');
  const spoken = [
    video.title,
    channel,
    age,
    liveStatus ? t(`video.${liveStatus}`) : video.durationSec && formatClock(video.durationSec),
    status,
    watchLater && t('view.later'),
  ];

  const hasDot = !watched && state.isNew;

  return (
    <SwipeRow start={toggles.later} end={toggles.watched}>
      {(isSwiping) => (
        <>
          <Tap
            testID={`video-${video.id}`}
            label={spoken.filter(Boolean).join(', ')}
            accessibilityActions={Object.entries(toggles).map(([name, { title }]) => ({
              name,
              label: title,
            }))}
            onAccessibilityAction={({ nativeEvent }) => toggles[nativeEvent.actionName]?.onPress()}
            onPress={() => !isSwiping && app.player.open(video)}
            style={[styles.body, isBeside && styles.beside, isPlaying && styles.playing]}
          >
            <Thumbnail
              video={video}
              positionSec={positionSec}
              status={liveStatus}
              isLarge={layout === 'large'}
              style={isCompact ? styles.tinyPicture : isBeside && styles.smallPicture}
            />
            <View style={[styles.words, isBeside && styles.wordsBeside]}>
              {hasDot && <Dot />}
              <Txt kind="strong" tone="accent" numberOfLines={1} style={hasDot && styles.afterDot}>
                {channel}
              </Txt>
              <Txt
                kind="title"
                tone={watched ? 'secondary' : 'text'}
                numberOfLines={isCompact ? 1 : 2}
                style={layout !== 'large' && !isCompact && styles.twoLines}
              >
                {video.title}
              </Txt>
              <Txt
                kind="small"
                tone="secondary"
                numberOfLines={1}
                style={watchLater ? [styles.lastLine, styles.afterSaved] : styles.lastLine}
              >
                {status ? `${status} · ${age}` : age}
              </Txt>
              {watchLater && (
                <View style={styles.saved}>
                  <Icon name="bookmark" size={13} tone="accent" />
                </View>
              )}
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
        </>
      )}
    </SwipeRow>
  );
});
