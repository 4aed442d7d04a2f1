import pickBy from 'lodash/pickBy';
import { AD_MAX_SEC, POSITION_LOSS_MAX_SEC, SAMPLE_EVERY_MS, SECOND_MS } from '../../config/limits';
import { PLAYER_STATE } from '../../config/platform';
import { isNearEnd, isRunning, isSameLength, observe, runOf } from './samples';

// Decides what one play session writes. After every event it works out afresh what should be stored and gives the
// difference, so a guess that the true length disproves is taken back. `certainty` says what `length` is worth:
//   'confirmed'  it is the video's own, and only samples of that length count
//   'waiting'    the watch page has been asked for it, and no sample counts yet
//   'guessing'   the page gave none, so it is the likeliest of the durations seen

const SAVE_EVERY_SEC = POSITION_LOSS_MAX_SEC - SAMPLE_EVERY_MS / SECOND_MS;
const SEEK_LANDS_WITHIN_SEC = 3;

// With `isEndUndone`, the end marks nothing until the video has been somewhere else.
export const openPlayback = ({ startSec, knownSec, isConfirmed, wasWatched, isEndUndone = false }) => ({
  certainty: isConfirmed ? 'confirmed' : 'waiting',
  length: knownSec,
  knownSec,
  startSec,
  wasWatched,
  isMarkedByHand: false,
  // The step after which reaching the end marks the video.
  marksAfter: isEndUndone ? Infinity : 0,
  // The place that the person last asked for. It is `isDue` while the video has yet to go there.
  asked: { sec: startSec, step: 0, isDue: false },
  isLive: false,
  hasFailed: false,
  step: 0,
  runs: [],
  ends: [],
  last: null,
  growths: 0,
  written: { watched: false, positionSec: startSec, durationSec: knownSec },
});

// An unflagged live stream looks like a video that starts at its end, so a new guess must first hold still.
function ownRun(playback) {
  const { certainty, length, knownSec, isLive } = playback;
  const run = isLive ? undefined : runOf(playback, length);
  if (certainty === 'confirmed' || isSameLength(knownSec, length)) return run;
  return certainty === 'guessing' && run?.isSteady && run.wasEarly ? run : undefined;
}

function isTrueEnd(playback, end) {
  const { certainty, length, isLive } = playback;
  if (!isLive && [end.duration, ...end.follows].some((duration) => isSameLength(length, duration)))
    return true;
  const cannotTell = certainty === 'guessing' && (isLive || !runOf(playback, length));
  return cannotTell && !end.wasFollowed;
}

// When the video last reached its end, or 0. A short guess may well be an ad, so only an ended event finishes it.
function finishStepOf(playback) {
  const countsLastSeconds = playback.certainty === 'confirmed' || playback.length >= AD_MAX_SEC;
  const steps = playback.ends.filter((end) => isTrueEnd(playback, end)).map((end) => end.step);
  return Math.max((countsLastSeconds && ownRun(playback)?.finishStep) || 0, ...steps);
}

function latestPlace(playback) {
  const place = ownRun(playback)?.place;
  return place?.step > playback.asked.step ? place : playback.asked;
}

export const isAtEnd = (playback) => finishStepOf(playback) > latestPlace(playback).step;

// Whether the last sample was of the video itself, at a place that can be believed.
export function isOnOwnVideo(playback) {
  const run = ownRun(playback);
  return Boolean(run?.hasLanded) && run.duration === playback.last?.duration && !playback.asked.isDue;
}

// Where the video itself is and how long it is, whatever an ad says meanwhile.
export function clockOf(playback) {
  const { asked, last, isLive, length, certainty } = playback;
  if (isLive) return { sec: last?.time ?? 0, durationSec: last?.duration ?? 0 };
  const run = ownRun(playback);
  const isRunLater = Math.max(run?.place?.step ?? 0, run?.finishStep ?? 0) > asked.step;
  const sec = isRunLater ? run.time || run.place?.sec || 0 : asked.sec;
  return { sec, durationSec: run || certainty === 'confirmed' ? length : playback.knownSec };
}

// Only where there is no doubt.
export function isAd({ certainty, length }, { state, duration, isMoving }) {
  if (state === PLAYER_STATE.unstarted) return isMoving === true;
  return (
    certainty === 'confirmed' &&
    state === PLAYER_STATE.playing &&
    duration > 0 &&
    !isSameLength(length, duration)
  );
}

function verdictOf(playback) {
  const { certainty, isLive, length, knownSec, written, wasWatched, marksAfter } = playback;
  if (certainty === 'waiting') return written;
  const { sec } = latestPlace(playback);
  const isPlace = !isLive && !playback.isMarkedByHand && !isAtEnd(playback);
  const isLengthKnown = certainty === 'confirmed' || ownRun(playback);
  return {
    watched: !wasWatched && finishStepOf(playback) > marksAfter,
    // Asking for the last seconds finishes nothing until the video is there.
    positionSec: !isPlace
      ? 0
      : length && sec > 0 && isNearEnd(sec, length)
        ? written.positionSec
        : Math.floor(sec),
    durationSec: isLive ? 0 : isLengthKnown ? Math.round(length) : knownSec,
  };
}

function onLength(playback, { lengthSec, isLive, isUpcoming, stored }) {
  // What plays before a premiere is its trailer.
  if (isUpcoming) return { ...playback, certainty: 'guessing', hasFailed: true, runs: [], ends: [] };
  if (isLive) return { ...playback, certainty: 'guessing', isLive };
  if (!lengthSec) return playback.certainty === 'waiting' ? { ...playback, certainty: 'guessing' } : playback;
  const confirmed = { ...playback, certainty: 'confirmed', isLive: false, length: lengthSec };
  if (!stored) return confirmed;
  return {
    ...confirmed,
    wasWatched: stored.watched,
    written: { ...playback.written, watched: false, positionSec: stored.positionSec },
  };
}

const onMarkByHand = (playback, { watched, positionSec }) => ({
  ...playback,
  wasWatched: watched,
  isMarkedByHand: watched,
  marksAfter: isAtEnd(playback) ? Infinity : playback.step,
  written: { ...playback.written, watched: false, positionSec },
});

// A seek that was asked for while the player loaded, or during an ad, is asked for again once the video plays.
function onSample(playback, sample) {
  const { asked } = playback;
  const next = observe(playback, sample);
  const isOwn =
    isRunning(sample) && isSameLength(next.length, sample.duration) && next.certainty !== 'waiting';
  if (!asked.isDue || !isOwn) return next;
  if (Math.abs(sample.time - asked.sec) <= SEEK_LANDS_WITHIN_SEC)
    return { ...next, asked: { ...asked, isDue: false } };
  if (!sample.time) return next;
  return { ...next, asked: { sec: asked.sec, step: next.step, isDue: false }, seeksAgain: true };
}

function apply(playback, event) {
  switch (event.type) {
    case 'sample':
      return playback.hasFailed ? playback : onSample(playback, event);
    case 'length':
      return onLength(playback, event);
    case 'seek':
      return {
        ...playback,
        asked: {
          sec: event.seconds,
          step: playback.step,
          isDue: !isOnOwnVideo(playback) && !playback.isLive,
        },
      };
    case 'byHand':
      return onMarkByHand(playback, event);
    case 'error':
      return { ...playback, hasFailed: true };
    default:
      return playback;
  }
}

// Events are the page's samples, and from the app: length (the watch page's answer), seek, byHand, error and save.
// Gives the next state, the values to store, and a place to seek to, if there is one.
export function stepPlayback(playback, event) {
  const { seeksAgain, ...applied } = apply({ ...playback, step: playback.step + 1 }, event);
  const hasLeftEnd = applied.marksAfter === Infinity && latestPlace(applied).step > finishStepOf(applied);
  const next = hasLeftEnd ? { ...applied, marksAfter: applied.step } : applied;
  const verdict = verdictOf(next);
  const { written } = next;
  const isTick =
    event.type === 'sample' && event.state === PLAYER_STATE.playing && next.length === playback.length;
  const canWait =
    isTick && verdict.positionSec > 0 && Math.abs(verdict.positionSec - written.positionSec) < SAVE_EVERY_SEC;
  const writes = pickBy(
    verdict,
    (value, name) => value !== written[name] && !(name === 'positionSec' && canWait),
  );
  return {
    playback: { ...next, written: { ...written, ...writes } },
    writes,
    seekSec: seeksAgain ? next.asked.sec : undefined,
  };
}
