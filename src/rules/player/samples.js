import { AD_MAX_SEC, WATCHED_MARGIN_SEC } from '../../config/limits';
import { PLAYER_STATE } from '../../config/platform';

// The player reports an ad, a live stream and the video in the same words, and only their durations tell them apart.
// So its samples are sorted into runs, one for each duration. `step` counts events, and says which of two came later.

const GROWTHS_THAT_MEAN_LIVE = 2;
// A stream grows by a segment at a time. A larger jump is an ad or the video after one.
const GROWTH_STEP_MAX_SEC = 8;
const LANDED_AFTER_SEC = 5;

// The page's length is rounded, and the player's shifts a little once the metadata has loaded.
export const isSameLength = (a, b) => a > 0 && b > 0 && Math.abs(a - b) <= Math.max(2, a / 200);

export const isNearEnd = (time, duration) => time >= duration - WATCHED_MARGIN_SEC;

export const runOf = (playback, duration) =>
  playback.runs.find((run) => isSameLength(run.duration, duration));

export const isRunning = ({ state, duration }) =>
  duration > 0 && [PLAYER_STATE.playing, PLAYER_STATE.paused, PLAYER_STATE.buffering].includes(state);

function advanceRun(before = {}, { state, time, duration }, { startSec, step }) {
  const isEarly = !isNearEnd(time, duration);
  // A player counts from 0 for a moment before it goes to the place that it was given.
  const hasLanded = before.hasLanded || time >= startSec - 1 || time > LANDED_AFTER_SEC;
  const isLate =
    !isEarly && duration > WATCHED_MARGIN_SEC && (time <= duration || isSameLength(duration, time));
  return {
    ...before,
    duration,
    time,
    hasLanded,
    wasEarly: before.wasEarly || isEarly,
    isSteady:
      before.isSteady ||
      (before.duration === duration && (before.time !== time || state === PLAYER_STATE.paused)),
    // A player says 0 whenever it does not know, so 0 is never a place.
    ...(hasLanded && isEarly && time > 0 && { place: { sec: Math.floor(time), step } }),
    ...(isLate && state !== PLAYER_STATE.buffering && { finishStep: step }),
  };
}

// Only for when no length could be read: whether a duration is likelier than the one believed to be the video's.
function isBetterGuess(playback, { time, duration }) {
  const { length, knownSec, startSec } = playback;
  if (isSameLength(knownSec, duration)) return duration >= AD_MAX_SEC || length < AD_MAX_SEC;
  if (duration <= startSec || (duration < AD_MAX_SEC && length >= AD_MAX_SEC)) return false;
  const [believed, earlier] = [runOf(playback, length), runOf(playback, duration)];
  if (believed && isSameLength(knownSec, length) && length >= AD_MAX_SEC) return false;
  // Only the video takes up again where it left off, and only an ad runs out without an ended event.
  const resumes = earlier && !isSameLength(playback.last.duration, duration) && time >= earlier.time - 2;
  const ranOut = believed && !earlier && isNearEnd(believed.time, length) && !playback.ends.length;
  return Boolean(duration > length || resumes || ranOut);
}

function observeEnd(playback, sample) {
  const { last, runs, ends, step } = playback;
  const duration = sample.duration || last?.duration || 0;
  // An ad can follow the video, and the player then ends on the ad's duration.
  const follows = runs.filter((run) => isNearEnd(run.time, run.duration)).map((run) => run.duration);
  return {
    ...playback,
    ends: [...ends.filter((end) => end.duration !== duration), { duration, follows, step }],
  };
}

function observeRunning(playback, sample) {
  const { time, duration } = sample;
  const { last, certainty } = playback;
  const growth = last && time >= last.time ? duration - last.duration : 0;
  const hasGrown = growth > 0.2 && growth <= GROWTH_STEP_MAX_SEC;
  const growths = hasGrown ? playback.growths + 1 : last?.duration === duration ? playback.growths : 0;
  const isLive = playback.isLive || (certainty !== 'confirmed' && growths >= GROWTHS_THAT_MEAN_LIVE);
  const ends = playback.ends.map((end) =>
    isSameLength(end.duration, duration) ? end : { ...end, wasFollowed: true },
  );
  const seen = { ...playback, ends, growths, isLive, last: { time, duration } };
  if (isLive) return seen;

  const before = runOf(playback, duration);
  const isNewGuess =
    certainty !== 'confirmed' && !isSameLength(playback.length, duration) && isBetterGuess(playback, sample);
  return {
    ...seen,
    runs: [...playback.runs.filter((run) => run !== before), advanceRun(before, sample, playback)],
    length: isNewGuess ? duration : playback.length,
  };
}

export function observe(current, sample) {
  const playback =
    sample.isLive && current.certainty !== 'confirmed' ? { ...current, isLive: true } : current;
  if (sample.state === PLAYER_STATE.ended) return observeEnd(playback, sample);
  return isRunning(sample) ? observeRunning(playback, sample) : playback;
}
