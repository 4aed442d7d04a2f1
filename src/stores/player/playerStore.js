import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import { PLAYER_LOAD_TIMEOUT_MS } from '../../config/limits';
import { PLAYER_ERRORS, PLAYER_STATE } from '../../config/platform';
import { clockOf, isAd, isAtEnd, isOnOwnVideo } from '../../rules/player/playback';
import { isSameLength } from '../../rules/player/samples';
import { parsePlayerMessage } from '../../utils/player/playerMessages';
import { createPlaySession } from './playSession';
import { createTimeKeeper } from './timeKeeper';

const FRESH = {
  isReady: false,
  state: PLAYER_STATE.unstarted,
  failure: null,
  isLive: false,
  isAd: false,
  captions: 'off',
  rate: 1,
  rates: [],
  quality: '',
};
const CLOSED = {
  ...FRESH,
  playSession: null,
  video: null,
  isFullScreen: false,
  isInPip: false,
  isPipAsked: false,
};

// The Player: what is open, what its page says, and the commands to it. `playSession` is null while it is closed.
// `time` changes every second, so it has a store of its own.
export function createPlayerStore(app) {
  const {
    services,
    makeStore,
    appStatus,
    overlay,
    records,
    profiles,
    premium,
    screenTime,
    access,
    family,
    marks,
    videos,
    upNext,
  } = app;
  const store = makeStore(CLOSED);
  const time = makeStore({ sec: 0, durationSec: 0 }, { isQuiet: true });
  const get = store.getState;
  // Closed sessions that may yet hear their video's length.
  const waiting = new Map();
  let session = null;
  let timeKeeper = null;
  let chosenFor = 0;
  let cancelTimeout;
  let send = null;

  const command = (name, value) =>
    session && send?.({ playSession: get().playSession.id, command: name, value });

  function showTime() {
    const clock = session && clockOf(session.playback());
    if (clock && !isEqual(clock, time.getState())) time.setState(clock);
  }

  function fail(failure) {
    cancelTimeout?.();
    session.dispatch({ type: 'error' });
    store.setState({
      failure: appStatus.get().isOnline ? failure : 'offline',
      state: PLAYER_STATE.unstarted,
      isAd: false,
    });
  }

  function leave() {
    const [left, keeper] = [session, timeKeeper];
    cancelTimeout?.();
    if (!left) return;
    session = timeKeeper = null;
    left.dispatch({ type: 'save' });
    keeper?.finish();
    if (left.playback().certainty !== 'confirmed') waiting.set(left.video.id, left);
  }

  // The embed is mounted once the play session has its `allowance`, which is null with no time limit.
  function load(playSession) {
    store.setState({ playSession: { ...playSession, allowance: timeKeeper?.firstAllowance() ?? null } });
    cancelTimeout = services.clock.after(PLAYER_LOAD_TIMEOUT_MS, () => fail('timeout'));
  }

  function begin(listed, { isEndUndone, isFromStart } = {}) {
    screenTime.endLastVideo(listed.id);
    if (!access.mayPlay(listed)) return;
    leave();
    waiting.get(listed.id)?.handOver();
    waiting.delete(listed.id);
    const video = videos.find(listed.channelId, listed.id) ?? listed;
    const profileId = profiles.activeId();
    const startSec = isFromStart ? 0 : marks.stateOf(video).positionSec;
    const own = createPlaySession(
      app,
      { video, profileId, startSec, isEndUndone },
      {
        onSeek: (seconds) => session === own && command('seek', seconds),
        onPage(page) {
          if (session !== own) return waiting.delete(video.id);
          if (page.isUpcoming) fail('upcoming');
          store.setState({ isLive: own.playback().isLive });
          return showTime();
        },
      },
    );
    session = own;
    timeKeeper = profiles.isChild() ? createTimeKeeper(app, { profileId, video, command }) : null;
    chosenFor = 0;
    showTime();
    const playSession = {
      id: services.crypto.uuid(),
      profileId,
      videoId: video.id,
      startSec,
      isKid: profiles.isChild(),
      usesPictures: access.usesPictures(),
    };
    store.setState({
      ...FRESH,
      playSession,
      video,
      isFullScreen: get().isFullScreen || playSession.usesPictures,
    });
    marks.noteOpened(profileId, video);
    if (!appStatus.get().isOnline) return fail('offline');
    own.begin();
    const asking = timeKeeper?.waitForServerTime();
    if (asking) asking.then(() => session === own && !get().failure && load(playSession));
    else load(playSession);
  }

  // The same video again, at its saved place.
  const retry = () => begin(get().video, { isEndUndone: session.playback().marksAfter === Infinity });

  function close() {
    leave();
    if (!get().playSession) return;
    store.setState(CLOSED);
    screenTime.endLastVideo();
  }

  // The player takes a speed or captions only once it plays, and may drop them for an ad.
  function applyChoices(sample) {
    if (sample.state !== PLAYER_STATE.playing || !sample.duration || get().isAd) return;
    if (chosenFor && (get().isLive || isSameLength(chosenFor, sample.duration))) return;
    chosenFor = sample.duration;
    const { speed, captions } = profiles.preferences();
    if (speed !== (sample.rate ?? 1) && !get().isLive) command('rate', speed);
    if (captions) command('captions', { isOn: true, isQuiet: true });
  }

  function onSample(sample) {
    session.hear(sample);
    timeKeeper?.hear(sample);
    if (sample.state === PLAYER_STATE.ended) screenTime.endLastVideo();
    if (sample.isStopped) close();
    if (!session) return;
    const playback = session.playback();
    const before = get();
    const { state, rate, quality, rates } = sample;
    const next = {
      state,
      rate: rate ?? 1,
      quality: quality ?? '',
      isLive: playback.isLive,
      isAd: isAd(playback, sample),
    };
    if (String(rates ?? []) !== String(before.rates)) store.setState({ rates: rates ?? [] });
    if (!isMatch(before, next)) store.setState(next);
    if (next.isAd || before.isAd) command('skipCorner', next.isAd);
    if (before.isAd) chosenFor = 0;
    showTime();
    applyChoices(sample);
  }

  function onReady() {
    cancelTimeout?.();
    store.setState({ isReady: true });
    const { asked } = session.playback();
    if (asked.isDue) command('seek', asked.sec);
    timeKeeper?.tellIfChanged();
  }

  function receive(text) {
    const message = parsePlayerMessage(text);
    if (!message || !session || message.playSession !== get().playSession.id || get().failure) return;
    const { type, videoId, captions } = message;
    if (videoId && videoId !== session.video.id) return fail('otherVideo');
    if ((type === 'sample' || type === 'ready') && !get().isReady) onReady();
    if (type === 'sample') onSample(message);
    if (type === 'captions') store.setState({ captions });
    if (captions === 'none') overlay.toast({ key: 'player.noCaptions' });
    if (type === 'unreachable') fail('timeout');
    if (type === 'error') fail(PLAYER_ERRORS[message.code] ?? 'broken');
  }

  // Stops what the profile may no longer see, and notices a mark that was made by any other route.
  function review() {
    if (!session || session.isWriting()) return;
    const { playSession, video } = get();
    const current = videos.find(video.channelId, video.id) ?? video;
    const isSameViewer =
      playSession.profileId === profiles.activeId() && playSession.isKid === profiles.isChild();
    if (isSameViewer && screenTime.isUp() && !isAtEnd(session.playback())) {
      const { sec, durationSec } = clockOf(session.playback());
      const restSec = durationSec - sec;
      close();
      return screenTime.noteStopped(current, restSec);
    }
    // Learning the length can reveal a Short, which is no reason to cut it off.
    if (!isSameViewer || !access.mayPlay({ ...current, isVertical: false })) return close();
    if (current !== video) store.setState({ video: current });
    session.noticeMarks();
    if (get().isReady) timeKeeper?.tellIfChanged();
  }
  [records, videos, premium, screenTime].forEach((part) => part.store.subscribe(review));
  profiles.onSwitch(close);
  appStatus.on('isForeground', false, () => session?.dispatch({ type: 'save' }));

  // A command's own sample may come back at once, so the rule hears of the seek first.
  function moveTo(seconds, name, value) {
    session.dispatch({ type: 'seek', seconds });
    showTime();
    command(name, value);
  }
  const isPlaying = () => get().isAd || [PLAYER_STATE.playing, PLAYER_STATE.buffering].includes(get().state);
  const next = () => (get().video ? upNext.after(get().video) : undefined);

  return {
    store,
    time,
    receive,
    command,
    close,
    stop: close,
    next,
    retry,
    // The embed calls this with its way of sending to the page.
    connect(sender) {
      send = sender;
      return () => send === sender && (send = null);
    },
    open(video) {
      if (get().playSession?.videoId === video.id && !get().failure && get().state !== PLAYER_STATE.ended)
        return;
      upNext.noteOrder();
      begin(video);
    },
    playNext: () => next() && begin(next()),
    replay: () => begin(get().video, { isFromStart: true }),
    // The WebView's process died or its page was replaced. A finished video is not played again unasked.
    reload() {
      if (!session) return;
      if (get().state === PLAYER_STATE.ended || session.playback().written.watched) close();
      else retry();
    },
    seek: (seconds) => session && moveTo(seconds, 'seek', seconds),
    // From the video's own place. The page knows that better than the last sample, while `duration` is still playing.
    skip(by) {
      if (!session) return;
      const playback = session.playback();
      const { sec, durationSec } = clockOf(playback);
      const to = clamp(sec + by, 0, durationSec || Infinity);
      moveTo(to, 'skip', { by, to, duration: isOnOwnVideo(playback) ? playback.last.duration : null });
    },
    setSpeed(speed) {
      family.setPreference(profiles.activeId(), 'speed', speed);
      command('rate', speed);
    },
    toggleCaptions() {
      const isOn = get().captions !== 'on';
      family.setPreference(profiles.activeId(), 'captions', isOn);
      command('captions', { isOn });
    },
    isPlaying,
    togglePlay: () => command(isPlaying() ? 'pause' : 'play'),
    isOnlyVideo: () => get().isFullScreen || get().isInPip || get().isPipAsked,
    setPipAsked: (isPipAsked) => store.setState({ isPipAsked }),
    setInPip: (isInPip) => store.setState({ isInPip, isPipAsked: false }),
    setFullScreen: (isFullScreen) => store.setState({ isFullScreen }),
  };
}
