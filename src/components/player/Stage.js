import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PLAYER_STATE } from '../../config/platform';
import { useAppState } from '../../context/appContext';
import { makeStyles, useColors } from '../../context/look';
import { PictureEndCard, PictureFailureCard } from '../child/PictureCards';
import { Covered } from '../common/Covered';
import { Thumbnail } from '../feed/Thumbnail';
import { Embed } from './Embed';
import { FullScreenBar } from './FullScreenBar';
import { OwnControls } from './OwnControls';
import { EndCard, FailureCard } from './StageCards';

const useStyles = makeStyles((colors) => ({
  stage: { backgroundColor: colors.video, overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
  cover: { justifyContent: 'center', backgroundColor: colors.video },
  poster: { opacity: 0.5, borderRadius: 0, backgroundColor: colors.video },
}));

function Card({ playSession: { isKid, usesPictures }, video, failure }) {
  if (usesPictures) return failure ? <PictureFailureCard failure={failure} /> : <PictureEndCard />;
  return failure ? <FailureCard failure={failure} video={video} isKid={isKid} /> : <EndCard video={video} />;
}

// The video and whatever lies over it. The embed keeps its place in the tree, so that resizing never reloads it.
export function Stage({ playSession, video, style }) {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const { state, failure, isReady, isFullScreen, isInPip, isPipAsked, isAd, isPlaying } = useAppState(
    ({ player }) => ({
      ...player.store.getState(),
      isPlaying: player.isPlaying(),
    }),
  );
  const { isKid, usesPictures } = playSession;
  const hasEnded = state === PLAYER_STATE.ended;
  const hasOwnControls = isKid || isFullScreen;
  const isBare = isInPip || isPipAsked;
  const isShut = (hasOwnControls && (!isAd || isBare)) || hasEnded;
  // Whenever it is not playing, the embed shows links and other videos.
  const hasPoster = !failure && (!isReady || hasEnded || (isKid && !isPlaying));
  const hasCard = Boolean(failure) || hasEnded;

  return (
    <View style={[styles.stage, style]}>
      <Covered isCovered={isShut} style={[StyleSheet.absoluteFill, isShut && styles.untouchable]}>
        {!failure && playSession.allowance !== undefined && (
          <Embed key={playSession.id} playSession={playSession} />
        )}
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
      {!isBare && !hasCard && isReady && hasOwnControls && (
        <OwnControls
          isPlaying={isPlaying}
          isFullScreen={isFullScreen}
          isAd={isAd}
          usesPictures={usesPictures}
        />
      )}
      {!isBare && hasCard && <Card playSession={playSession} video={video} failure={failure} />}
      {!isBare && isFullScreen && (
        <FullScreenBar playSession={playSession} video={video} isPlaying={isPlaying || hasCard} />
      )}
    </View>
  );
}
