import { AD_MAX_SEC, WATCHED_MARGIN_SEC } from '../config/limits';
import { PLAYER_STATE } from '../config/platform';

// The player reports an ad, a live stream and the video in the same words. This half of the state machine
// sorts its samples into runs, one for each duration seen, and keeps a belief (`length`) of which is the video's.

const GROWTHS_THAT_MEAN_LIVE = 2;
// A stream grows by a segment at a time. A larger jump is an ad or the video after one.
const GROWTH_STEP_MAX_SEC = 8;
const IDLE_SAMPLES_BEFORE_ASKING = 4;
const LANDED_AFTER_SEC = 5;

// The page's length is rounded, and the player's shifts a little once the metadata has loaded.
export const isSameLength = (a, b) => a > 0 && b > 0 && Math.abs(a - b) <= Math.max(2, a / 200);

export const isNearEnd = (time, duration) => time >= duration - WATCHED_MARGIN_SEC;

export const runOf = (playback, duration) =>
  playback.runs.find((run) => isSameLength(run.duration, duration));

export const withRun = (playback, before, run) => [...playback.runs.filter((other) => other !== before), run];

const hasGrown = (last, { time, duration }) =>
  Boolean(last) &&
  time >= last.time &&
  duration > last.duration + 0.2 &&
  duration - last.duration <= GROWTH_STEP_MAX_SEC;

function advanceRun(before, { state, time, duration }, savedSec) {
  const isEarly = !isNearEnd(time, duration);
  const hasLanded = Boolean(before?.hasLanded) || time >= savedSec - 1 || time > LANDED_AFTER_SEC;
  const isLate =
    !isEarly && duration > WATCHED_MARGIN_SEC && (time <= duration || isSameLength(duration, time));
  return {
    duration,
    time,
    hasLanded,
    // A player says 0 whenever it does not know, so 0 is never a place.
    place: hasLanded && isEarly && time > 0 ? Math.floor(time) : before?.place,
    wasEarly: Boolean(before?.wasEarly) || isEarly,
    isSteady:
      Boolean(before?.isSteady) ||
      (before?.duration === duration && (before.time !== time || state === PLAYER_STATE.paused)),
    isFinished: Boolean(before?.isFinished) || (isLate && state !== PLAYER_STATE.buffering),
  };
}

// Whether a duration other than the believed one should replace it, while the watch page has not said.
function replacesBelief(playback, { time, duration }) {
  const { length, knownSec, page } = playback;
  if (isSameLength(knownSec, duration)) return true;
  if (duration < AD_MAX_SEC) return false;
  if (!length) return true;
  const believed = runOf(playback, length);
  if (isSameLength(knownSec, length)) return page === 'failed' && !believed && duration > length;
  // Only the video takes up again where it left off.
  const earlier = runOf(playback, duration);
  const resumes = earlier && !isSameLength(playback.last.duration, duration) && time >= earlier.time - 2;
  const hasEnded = playback.ends.some((end) => isSameLength(length, end.duration));
  return Boolean(resumes) || duration > length || (Boolean(believed?.isFinished) && !hasEnded && !earlier);
}

function isInDoubt({ length, knownSec }, run) {
  const isKnown = isSameLength(knownSec, length);
  if (isSameLength(length, run.duration)) return !isKnown && !run.wasEarly;
  return !(isKnown && run.duration < AD_MAX_SEC);
}

export const asking = (playback) => (playback.page === 'unasked' ? { ...playback, page: 'asked' } : playback);

function observeEnd(playback, { duration }) {
  const { length, ends } = playback;
  const believed = runOf(playback, length);
  // An ad can follow the video, and the player then ends on the ad's duration.
  const followsVideo = Boolean(believed) && isNearEnd(believed.time, length);
  const end = { duration, followsLength: followsVideo ? length : 0, wasFollowed: false };
  const next = { ...playback, ends: [...ends.filter((other) => other.duration !== duration), end] };
  return duration && !playback.isLive && !followsVideo && !isSameLength(length, duration)
    ? asking(next)
    : next;
}

function observeRunning(playback, sample) {
  const { time, duration } = sample;
  const ends = playback.ends.map((end) =>
    isSameLength(end.duration, duration) ? end : { ...end, wasFollowed: true },
  );
  const grew = hasGrown(playback.last, sample);
  const growths = grew ? playback.growths + 1 : playback.last?.duration === duration ? playback.growths : 0;
  const isLive = playback.isLive || (playback.page !== 'answered' && growths >= GROWTHS_THAT_MEAN_LIVE);
  const seen = { ...playback, ends, growths, isLive, last: { time, duration } };
  if (isLive) return seen;

  const before = runOf(playback, duration);
  const run = advanceRun(before, sample, playback.savedSec);
  const isOther = !isSameLength(playback.length, duration);
  const replaces = isOther && playback.page !== 'answered' && replacesBelief(playback, sample);
  const next = {
    ...seen,
    runs: withRun(playback, before, run),
    length: replaces ? duration : playback.length,
  };
  const isSecondGuess = replaces && playback.length > 0 && !isSameLength(playback.knownSec, duration);
  return isSecondGuess || isInDoubt(next, run) ? asking(next) : next;
}

export function observe(current, sample) {
  const playback = sample.isLive ? { ...current, isLive: true } : current;
  if (sample.state === PLAYER_STATE.ended) return observeEnd(playback, sample);
  const isRunning = sample.state !== PLAYER_STATE.unstarted && sample.state !== PLAYER_STATE.cued;
  if (isRunning && sample.duration) return observeRunning(playback, sample);
  if (playback.last || sample.duration) return playback;
  // A premiere that has not begun raises no error: it just never starts.
  const idle = { ...playback, idleSamples: playback.idleSamples + 1 };
  return idle.idleSamples >= IDLE_SAMPLES_BEFORE_ASKING ? asking(idle) : idle;
}
