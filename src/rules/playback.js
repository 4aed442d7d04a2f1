import { POSITION_LOSS_MAX_SEC, SAMPLE_EVERY_MS, SECOND_MS } from '../config/limits';
import { PLAYER_STATE } from '../config/platform';
import { asking, isNearEnd, isSameLength, observe, runOf, withRun } from './playbackEvidence';

// The state machine that decides what one opening of one video writes. After every event it works out afresh
// what should be stored and gives the difference, so whatever later evidence disproves is taken back.

const SAVE_EVERY_SEC = POSITION_LOSS_MAX_SEC - SAMPLE_EVERY_MS / SECOND_MS;

export const openPlayback = ({ opening, videoId, savedSec, knownSec, wasWatched, isByHand = false }) => ({
  opening,
  videoId,
  savedSec,
  knownSec,
  wasWatched,
  byHand: isByHand ? { watched: wasWatched } : null,
  length: knownSec,
  page: 'unasked',
  isLive: false,
  hasFailed: false,
  runs: [],
  ends: [],
  last: null,
  growths: 0,
  idleSamples: 0,
  written: { watched: false, positionSec: savedSec, durationSec: knownSec },
});

// The run that is the video itself, if its duration can be trusted. An unflagged live stream looks like a video
// that starts at its end, so a duration that only the player gave must first hold still, short of its end.
function ownRun(playback) {
  const run = playback.isLive ? undefined : runOf(playback, playback.length);
  const isVouchedFor = playback.page === 'answered' || isSameLength(playback.knownSec, playback.length);
  return run && (isVouchedFor || (run.isSteady && run.wasEarly)) ? run : undefined;
}

function isTrueEnd(playback, end) {
  const { length, isLive, page } = playback;
  if (!isLive && (isSameLength(length, end.duration) || isSameLength(length, end.followsLength))) return true;
  const cannotTell = isLive || !end.duration || !length || (page === 'failed' && !runOf(playback, length));
  return cannotTell && !end.wasFollowed;
}

function verdictOf(playback) {
  const run = ownRun(playback);
  const isFinished = Boolean(run?.isFinished) || playback.ends.some((end) => isTrueEnd(playback, end));
  const place = run?.place ?? playback.savedSec;
  const isVouched = run || (playback.page === 'answered' && playback.length > 0);
  const durationSec = playback.isLive ? 0 : isVouched ? Math.round(playback.length) : playback.knownSec;
  if (!playback.byHand) {
    return { watched: isFinished && !playback.wasWatched, positionSec: isFinished ? 0 : place, durationSec };
  }
  const isAtEnd = isFinished && (!run || isNearEnd(run.time, run.duration));
  return {
    watched: playback.written.watched,
    positionSec: playback.byHand.watched || isAtEnd ? 0 : place,
    durationSec,
  };
}

function onMessage(playback, message) {
  if (playback.hasFailed) return playback;
  if (message.type === 'sample') return observe(playback, message);
  return message.type === 'error' ? { ...playback, hasFailed: true } : playback;
}

function onPage(playback, { lengthSec, isLive, isUpcoming }) {
  // What plays before a premiere is its trailer.
  if (isUpcoming) return { ...playback, page: 'failed', hasFailed: true, runs: [], ends: [] };
  if (!isLive && !lengthSec) return { ...playback, page: 'failed' };
  return { ...playback, page: 'answered', isLive, length: isLive ? 0 : lengthSec };
}

function onSeek(playback, seconds) {
  const run = runOf(playback, playback.length);
  if (!run || isNearEnd(seconds, run.duration)) return playback;
  return {
    ...playback,
    runs: withRun(playback, run, { ...run, hasLanded: true, place: Math.floor(seconds) }),
  };
}

function apply(playback, event) {
  switch (event.type) {
    case 'page':
      return onPage(playback, event);
    case 'seek':
      return onSeek(playback, event.seconds);
    case 'byHand':
      return {
        ...playback,
        byHand: { watched: event.watched },
        written: { ...playback.written, positionSec: event.positionSec },
      };
    case 'doubt':
      return asking(playback);
    case 'save':
      return playback;
    default:
      return onMessage(playback, event);
  }
}

export const isAnotherVideo = (playback, event) =>
  Boolean(event.videoId) && event.videoId !== playback.videoId;

// Events are the page's messages, and from the app: page (the watch page's answer), seek, byHand, doubt and save.
// Gives the next state, the values to store, and whether to read the watch page.
export function stepPlayback(playback, event) {
  if (event.opening !== playback.opening || isAnotherVideo(playback, event)) {
    return { playback, writes: {}, asksPage: false };
  }
  const next = apply(playback, event);
  const verdict = verdictOf(next);
  const { written } = next;
  const isTick =
    event.type === 'sample' && event.state === PLAYER_STATE.playing && next.length === playback.length;
  const canWait =
    isTick &&
    !next.isLive &&
    verdict.positionSec > 0 &&
    Math.abs(verdict.positionSec - written.positionSec) < SAVE_EVERY_SEC;
  const writes = Object.fromEntries(
    Object.entries(verdict).filter(
      ([name, value]) => value !== written[name] && !(name === 'positionSec' && canWait),
    ),
  );
  return {
    playback: { ...next, written: { ...written, ...writes } },
    writes,
    asksPage: playback.page === 'unasked' && next.page === 'asked',
  };
}
