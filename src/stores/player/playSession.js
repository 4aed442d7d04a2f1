import { AD_MAX_SEC, LENGTH_WAIT_MS } from '../../config/limits';
import { PLAYER_STATE } from '../../config/platform';
import { openPlayback, stepPlayback } from '../../rules/player/playback';
import { isSameLength } from '../../rules/player/samples';

// One opening of one video by one profile. It gives events to the playback rule and stores what that says. It may
// outlive the Player by a few seconds, to hear the length that says what its samples meant.
export function createPlaySession(app, { video, profileId, startSec, isEndUndone }, listener) {
  const { services, log, profiles, library, videos, marks, lengths } = app;
  const wasPlaceGuessed = lengths.hasGuessedPlace(profileId, video.id);
  let watchedSeen = marks.stateOf(video, profileId).watched;
  let playback = openPlayback({
    startSec,
    knownSec: video.durationSec,
    isConfirmed: video.isLengthConfirmed,
    wasWatched: watchedSeen,
    isEndUndone,
  });
  let hasAskedPage = false;
  let isWriting = false;
  let isReplaced = false;

  // A mark that changes at any other time was made by another route, such as a menu or sync.
  function writing(action) {
    isWriting = true;
    action();
    isWriting = false;
    watchedSeen = marks.stateOf(video, profileId).watched;
  }

  function dispatch(event) {
    if (isReplaced || !profiles.get(profileId)) return;
    const step = stepPlayback(playback, event);
    playback = step.playback;
    const { durationSec, ...values } = step.writes;
    const isGuess = playback.certainty !== 'confirmed' && !playback.isLive;
    if (durationSec !== undefined) lengths.setUnconfirmed(video, durationSec);
    if (Object.keys(values).length) {
      const guessedSec = playback.length || playback.ends[playback.ends.length - 1]?.duration || 0;
      writing(() =>
        isGuess
          ? lengths.writeGuess(profileId, video, values, guessedSec)
          : marks.write(profileId, video, values),
      );
    }
    if (step.seekSec !== undefined) listener.onSeek(step.seekSec);
  }

  function takePage(page) {
    const { lengthSec, publishedAt, description } = page;
    if (video.isDateRough && publishedAt) {
      library
        .ingest(video.channelId, [{ id: video.id, publishedAt, description }])
        .then(videos.publish, log.record);
    }
    if (!lengthSec || page.isLive || page.isUpcoming) return dispatch({ ...page, type: 'length' });
    writing(() => lengths.confirm(video.channelId, new Map([[video.id, lengthSec]])));
    const stored = marks.stateOf(video, profileId);
    // It opened at a place that was an ad's.
    if (wasPlaceGuessed && stored.positionSec !== startSec && !isSameLength(video.durationSec, lengthSec)) {
      dispatch({ type: 'seek', seconds: stored.positionSec });
      listener.onSeek(stored.positionSec);
    }
    return dispatch({ type: 'length', lengthSec, stored });
  }

  async function readPage() {
    if (hasAskedPage) return;
    hasAskedPage = true;
    const giveUp = () => dispatch({ type: 'length' });
    const cancel = services.clock.after(LENGTH_WAIT_MS, giveUp);
    const page = await services.platform.watchPage(video.id).catch(log.record);
    cancel();
    if (isReplaced) return;
    const isOwn = page && (page.videoId ?? video.id) === video.id;
    if (isOwn) takePage(page);
    else giveUp();
    listener.onPage(isOwn ? page : {});
  }

  return {
    video,
    profileId,
    dispatch,
    readPage,
    playback: () => playback,
    isWriting: () => isWriting,
    begin: () => (!video.isLengthConfirmed || video.isDateRough) && readPage(),
    hear(sample) {
      dispatch(sample);
      // A creator can trim a video, so a confirmed length is read again if what plays could be the video itself.
      const { duration, state } = sample;
      const isLikeVideo =
        state === PLAYER_STATE.ended || duration >= Math.max(AD_MAX_SEC, playback.length / 2);
      if (duration > 0 && isLikeVideo && !isSameLength(playback.length, duration)) readPage();
    },
    noticeMarks() {
      const { watched, positionSec } = marks.stateOf(video, profileId);
      if (isWriting || watched === watchedSeen) return;
      watchedSeen = watched;
      dispatch({ type: 'byHand', watched, positionSec });
    },
    // The same video is being opened again, and must find this session's place stored.
    handOver() {
      dispatch({ type: 'length' });
      isReplaced = true;
    },
  };
}
