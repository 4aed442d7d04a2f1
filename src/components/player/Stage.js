import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PLAYER_STATE } from '../../config/platform';
import { useAppState } from '../../context/appContext';
import { makeStyles, useColors } from '../../context/look';
import { Covered } from '../common/Covered';
import { Thumbnail } from '../feed/Thumbnail';
import { Embed } from './Embed';
import { OwnControls } from './OwnControls';
import { EndCard, FailureCard } from './StageCards';

const useStyles = makeStyles((colors) => ({
  stage: { backgroundColor: colors.video, overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
  cover: { justifyContent: 'center', backgroundColor: colors.video },
  poster: { opacity: 0.5, borderRadius: 0, backgroundColor: colors.video },
}));

// The video and whatever lies over it. The embed keeps its place in the tree, so that resizing never reloads it.
export function Stage({ opening, video, style }) {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const { state, failure, isReady, isFullScreen, isInPip } = useAppState(({ player }) =>
    player.store.getState(),
  );
  const { isKid } = opening;
  const isPlaying = state === PLAYER_STATE.playing || state === PLAYER_STATE.buffering;
  const hasEnded = state === PLAYER_STATE.ended;
  const hasOwnControls = isKid || isFullScreen;
  const isShut = hasOwnControls || hasEnded;
  // Whenever it is not playing, the embed shows links and other videos.
  const hasPoster = !failure && (!isReady || hasEnded || (isKid && !isPlaying));

  return (
    <View style={[styles.stage, style]}>
      <Covered
        isCovered={isShut}
        collapsable={false}
        style={[StyleSheet.absoluteFill, isShut && styles.untouchable]}
      >
        {!failure && <Embed key={opening.id} opening={opening} />}
      </Covered>
      {hasPoster && (
        <View testID="cover" style={[StyleSheet.absoluteFill, styles.cover]}>
          <Thumbnail video={video} isLarge hasBadge={false} style={styles.poster} />
          {!isReady && (
            <ActivityIndicator
              size="large"
              color={colors.onVideo}
              aria-label={t('player.loading')}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      )}
      {!isInPip && !failure && isReady && !hasEnded && hasOwnControls && (
        <OwnControls isPlaying={isPlaying} isFullScreen={isFullScreen} />
      )}
      {!isInPip && hasEnded && <EndCard video={video} />}
      {!isInPip && failure && <FailureCard failure={failure} video={video} isKid={isKid} />}
    </View>
  );
}
