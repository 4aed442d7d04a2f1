import { createStore } from 'zustand/vanilla';
import { PLAYER_LOAD_TIMEOUT_MS } from '../config/limits';
import { PLAYER_ERRORS, PLAYER_STATE } from '../config/platform';
import { nextIn } from '../rules/feedList';
import { isAnotherVideo, openPlayback, stepPlayback } from '../rules/playback';
import { parsePlayerMessage } from '../utils/playerMessages';

const FRESH = {
  isReady: false,
  state: PLAYER_STATE.unstarted,
  failure: null,
  isLive: false,
  captions: 'off',
  rate: 1,
  rates: [],
  quality: '',
};

// One opening of one video for one profile. It feeds the page's messages to the playback rule and stores what that
// says. `opening` is null while the Player is closed. `time` changes every second, so it has a store of its own.
export function createPlayerStore({
  services,
  records,
  profiles,
  library,
  marks,
  videos,
  feed,
  presence,
  overlay,
}) {
  const store = createStore(() => ({
    opening: null,
    video: null,
    isFullScreen: false,
    isInPip: false,
    ...FRESH,
  }));
  const time = createStore(() => ({ sec: 0, durationSec: 0 }));
  let playback = null;
  let queue = { items: [], view: '' };
  let watchedSeen = false;
  let isWriting = false;
  let cancelTimeout;
  let send = null;

  const get = store.getState;

  function storeWrites({ durationSec, ...values }) {
    const { opening, video } = get();
    isWriting = true;
    if (profiles.get(opening.profileId)) marks.write(opening.profileId, video, values);
    isWriting = false;
    watchedSeen = values.watched ?? watchedSeen;
    if (durationSec === undefined) return;
    store.setState({ video: { ...video, durationSec } });
    const withDuration = (known) =>
      known.filter(({ id }) => id === video.id).map((found) => ({ ...found, durationSec }));
    videos.update(video.channelId, withDuration).then(videos.publish);
  }

  async function readWatchPage({ id, videoId }) {
    const page = await services.platform.watchPage(videoId).catch(() => null);
    const isOwn = page && (page.videoId ?? videoId) === videoId;
    dispatch({ ...(isOwn && page), type: 'page', opening: id });
    if (isOwn && page.isUpcoming && get().opening?.id === id) fail('upcoming');
  }

  function dispatch(event) {
    if (!playback) return;
    const step = stepPlayback(playback, { opening: playback.opening, ...event });
    playback = step.playback;
    storeWrites(step.writes);
    if (step.asksPage) readWatchPage(get().opening);
  }

  function fail(failure) {
    cancelTimeout?.();
    dispatch({ type: 'error' });
    store.setState({ failure: presence.get().isOnline ? failure : 'offline', state: PLAYER_STATE.unstarted });
  }

  function leave() {
    cancelTimeout?.();
    dispatch({ type: 'save' });
    playback = null;
  }

  function start(listed, { isByHand = false, isFromStart = false } = {}) {
    if (!library.maySee(listed)) return;
    leave();
    const video = videos.find(listed.channelId, listed.id) ?? listed;
    const profileId = profiles.activeId();
    const { watched, positionSec } = marks.stateOf(video);
    const startSec = isFromStart ? 0 : positionSec;
    const opening = {
      id: services.crypto.uuid(),
      profileId,
      videoId: video.id,
      startSec,
      isKid: profiles.standing() === 'kid',
    };
    watchedSeen = watched;
    playback = openPlayback({
      opening: opening.id,
      videoId: video.id,
      savedSec: startSec,
      knownSec: video.durationSec,
      wasWatched: watched,
      isByHand,
    });
    time.setState({ sec: startSec, durationSec: video.durationSec });
    store.setState({ ...FRESH, opening, video });
    marks.noteOpened(profileId, video);
    if (presence.get().isOnline)
      cancelTimeout = services.clock.after(PLAYER_LOAD_TIMEOUT_MS, () => fail('timeout'));
    else fail('offline');
  }

  // The same video again, at its saved place.
  const retry = () => start(get().video, { isByHand: playback?.byHand?.watched === false });

  function close() {
    leave();
    if (get().opening)
      store.setState({ ...FRESH, opening: null, video: null, isFullScreen: false, isInPip: false });
  }

  function onSample(sample) {
    const { state, rate = 1, rates = [], quality = '' } = sample;
    const before = get();
    const next = { state, rate, quality, isLive: playback.isLive };
    time.setState({ sec: sample.time, durationSec: sample.duration });
    if (String(rates) !== String(before.rates)) store.setState({ rates: rates ?? [] });
    if (Object.keys(next).some((key) => next[key] !== before[key])) store.setState(next);
    if (state === PLAYER_STATE.ended && before.state !== state) command('leaveFullScreen');
  }

  function receive(text) {
    const message = parsePlayerMessage(text);
    if (!message || message.opening !== playback?.opening || get().failure) return;
    if (isAnotherVideo(playback, message)) {
      if (get().opening.isKid) fail('otherVideo');
      return;
    }
    if (message.type === 'sample' || message.type === 'ready') {
      cancelTimeout?.();
      if (!get().isReady) store.setState({ isReady: true });
    }
    if (message.type === 'sample') {
      dispatch(message);
      if (playback) onSample(message);
    } else if (message.type === 'captions') {
      store.setState({ captions: message.captions });
      if (message.captions === 'none') overlay.toast({ key: 'player.noCaptions' });
    } else if (message.type !== 'ready') {
      // A video that nobody has viewed may be refused only because it has not begun.
      if (message.type === 'error' && get().video.hasNoViews) dispatch({ type: 'doubt' });
      fail(message.type === 'error' ? (PLAYER_ERRORS[message.code] ?? 'broken') : 'timeout');
    }
  }

  function command(name, value) {
    if (playback) send?.({ opening: playback.opening, command: name, value });
  }

  // Stops what the profile may no longer see, and notices a mark that was made by any other route.
  function review() {
    const { opening, video } = get();
    if (!opening || !playback || isWriting) return;
    const isSameViewer =
      opening.profileId === profiles.activeId() && opening.isKid === (profiles.standing() === 'kid');
    // Learning the duration can reveal a Short, which is no reason to cut it off.
    const current = { ...(videos.find(video.channelId, video.id) ?? video), isVertical: false };
    if (!isSameViewer || !library.maySee(current)) return close();
    const { watched, positionSec } = marks.stateOf(video, opening.profileId);
    if (watched === watchedSeen) return;
    watchedSeen = watched;
    dispatch({ type: 'byHand', watched, positionSec });
  }
  records.store.subscribe(review);
  profiles.holder.store.subscribe(review);
  profiles.onSwitch(close);
  presence.on('isForeground', false, () => dispatch({ type: 'save' }));

  function next() {
    const isPlayable = (video) =>
      library.maySee(video) && !(queue.view === 'unwatched' && marks.stateOf(video).watched);
    const current = (video) => videos.find(video.channelId, video.id) ?? video;
    const found = get().video && nextIn(queue.items, get().video, (video) => isPlayable(current(video)));
    return found ? current(found) : undefined;
  }

  return {
    store,
    time,
    receive,
    command,
    close,
    review,
    next,
    // The embed calls this with its way of sending to the page.
    connect(sender) {
      send = sender;
      return () => send === sender && (send = null);
    },
    open(video) {
      if (get().opening?.videoId === video.id && !get().failure && get().state !== PLAYER_STATE.ended) return;
      queue = { items: feed.items(), view: feed.view() };
      start(video);
    },
    playNext: () => next() && start(next()),
    replay: () => start(get().video, { isFromStart: true }),
    retry,
    // The WebView's process died or its page was replaced. A finished video is not played again unasked.
    reload() {
      if (!playback) return;
      if (get().state === PLAYER_STATE.ended || playback.written.watched) close();
      else retry();
    },
    seek(seconds) {
      command('seek', seconds);
      if (get().isReady) dispatch({ type: 'seek', seconds });
    },
    togglePlay: () =>
      command([PLAYER_STATE.playing, PLAYER_STATE.buffering].includes(get().state) ? 'pause' : 'play'),
    isOnlyVideo: () => get().isFullScreen || get().isInPip,
    setFullScreen: (isFullScreen) => store.setState({ isFullScreen }),
  };
}
