import { PLAYER_CHECK_EVERY_MS, SAMPLE_EVERY_MS } from '../../config/limits';
import { EMBED_ORIGIN } from '../../config/platform';

// What runs in the player page. It reports what YT.Player says and obeys commands, and src/rules/player/ decides what
// that means. Only what cannot wait for a suspended app is decided here: the time limit, the cover and a pause.
// It is a string because Hermes keeps no source text for functions.

const TALK = `
let player;
let isReady = false;

function send(type, fields) {
  const text = JSON.stringify({ playSession: config.playSession, type, ...fields });
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else parent.postMessage(text, config.origin);
}

// Undocumented methods may be missing, and any method may throw while the frame loads.
function call(method, ...args) {
  try {
    return player[method](...args);
  } catch (error) {
    return undefined;
  }
}

function videoIdNow() {
  const inUrl = /[?&]v=([\\w-]{11})/.exec(call('getVideoUrl'));
  return (call('getVideoData') || {}).video_id || (inUrl && inUrl[1]) || undefined;
}

function sample(state = call('getPlayerState')) {
  check(state);
  send('sample', {
    state,
    isMoving,
    isStopped,
    playedMs: Math.round(playedMs),
    videoId: videoIdNow(),
    time: call('getCurrentTime') || 0,
    duration: call('getDuration') || 0,
    isLive: (call('getVideoData') || {}).isLive === true,
    rate: call('getPlaybackRate'),
    rates: call('getAvailablePlaybackRates'),
    quality: call('getPlaybackQuality'),
  });
}

function present(mode) {
  try {
    call('getIframe').contentWindow.postMessage({ presentationMode: mode }, '*');
    if (mode === 'inline' && document.fullscreenElement) document.exitFullscreen();
  } catch (error) {}
}
`;

const WATCH = `
let playedMs = 0;
let isMoving = false;
let isStopped = false;
let checked = { at: performance.now(), time: 0, state: -1 };
let movedAt = -Infinity;
let allowance = null;
let corner = null;

// Play may go on until \`playMs\` have been played in all, and for \`forMs\` from now. The steady clock stops while a
// phone sleeps and the other can be set back, so whichever has moved further counts.
function allow(given) {
  allowance = given && { ...given, steadyAt: performance.now(), wallAt: Date.now() };
}
function isPastAllowance() {
  if (!allowance) return false;
  const passedMs = Math.max(performance.now() - allowance.steadyAt, Date.now() - allowance.wallAt);
  return playedMs >= allowance.playMs || passedMs >= allowance.forMs;
}

function openCorner(isOpen) {
  corner = isOpen ? { duration: call('getDuration'), state: call('getPlayerState') } : null;
  if (config.isKid) document.body.inert = !isOpen;
}

function check(state = call('getPlayerState')) {
  const now = { at: performance.now(), time: call('getCurrentTime') || 0, state };
  const [passedMs, stepSec] = [now.at - checked.at, now.time - checked.time];
  // After a long silence the page was suspended, and only as much counts as the video has moved.
  const movedMs = (1000 * Math.abs(stepSec)) / (call('getPlaybackRate') || 1);
  if (isMoving) playedMs += passedMs <= 2000 ? passedMs : Math.min(passedMs, movedMs + 1000);
  // Some ads leave the state at unstarted.
  if (stepSec > 0 && stepSec < 3) movedAt = now.at;
  isMoving = state === 1 || (state === -1 && now.at - movedAt < 1000);
  const hasEnded = state === 0 && checked.state !== 0;
  const stopsNow = !isStopped && isPastAllowance();
  checked = now;
  isStopped = isStopped || stopsNow;

  const isOtherVideo = (videoIdNow() || config.videoId) !== config.videoId;
  // When it does not play, the embed shows links and other videos.
  const isCovered = isStopped || isOtherVideo || state === 0 || (config.isKid && !isMoving && state !== 3);
  document.body.classList.toggle('covered', isCovered);
  if (corner && (!isMoving || corner.state !== state || corner.duration !== call('getDuration'))) openCorner(false);
  // Natively full screen or in PiP, the embed is over every cover.
  if (hasEnded || stopsNow) present('inline');
  if ((isStopped || isOtherVideo) && isMoving) call(state === 1 ? 'pauseVideo' : 'stopVideo');
  if (stopsNow) sample();
}

// WebKit pauses a video as the app leaves. One pause at that moment is the system's; any other is the person's.
let hiddenAt = -Infinity;
let systemPauseAt = -Infinity;
let isPausedByCommand = false;
function playAgainIfSystemPaused() {
  const lead = systemPauseAt - hiddenAt;
  if (!config.playsInBackground || !document.hidden || isStopped || !(lead > -500 && lead < 2000)) return;
  hiddenAt = systemPauseAt = -Infinity;
  call('playVideo');
}
function onStateChange(state) {
  if (state === 2 && checked.state === 1 && !isPausedByCommand) systemPauseAt = performance.now();
  if (state === 1) isPausedByCommand = false;
  sample(state);
  if (state === 2) playAgainIfSystemPaused();
}
document.addEventListener('visibilitychange', () => {
  if (document.hidden) hiddenAt = performance.now();
  if (document.hidden && !config.playsInBackground) call('pauseVideo');
  playAgainIfSystemPaused();
});
`;

const OBEY = `
let captionsTimer;

function showCaptions(triesLeft, isQuiet) {
  const tracks = call('getOption', 'captions', 'tracklist') || [];
  const track = tracks.find((each) => String(each.languageCode).split('-')[0] === config.language) || tracks[0];
  if (track) call('setOption', 'captions', 'track', { languageCode: track.languageCode });
  if (track || !triesLeft) send('captions', { captions: track ? 'on' : isQuiet ? 'off' : 'none' });
  else captionsTimer = setTimeout(showCaptions, 250, triesLeft - 1, isQuiet);
}

const commands = {
  play: () => isStopped || call('playVideo'),
  pause() {
    isPausedByCommand = true;
    call('pauseVideo');
  },
  seek: (seconds) => call('seekTo', seconds, true),
  skip({ by, to, duration }) {
    const time = call('getDuration') === duration && call('getCurrentTime');
    call('seekTo', time ? Math.max(0, time + by) : to, true);
  },
  rate: (rate) => call('setPlaybackRate', rate),
  pip: () => present('picture-in-picture'),
  captions({ isOn, isQuiet }) {
    clearTimeout(captionsTimer);
    call(isOn ? 'loadModule' : 'unloadModule', 'captions');
    if (isOn) showCaptions(8, isQuiet);
    else send('captions', { captions: 'off' });
  },
};
// These answer samples, so they send none.
const settings = { allow, skipCorner: openCorner };

window.obey = ({ playSession, command, value }) => {
  if (playSession !== config.playSession) return;
  if (settings[command]) return settings[command](value);
  if (!isReady) return;
  commands[command](value);
  sample();
};
addEventListener('message', (event) => {
  if (event.source === parent && parent !== window) window.obey(event.data);
});
`;

const START = `
// Sandbox flags apply from a frame's next load, hence the second assignment of its address.
function confine(frame) {
  if (!frame) return;
  frame.setAttribute('sandbox', 'allow-scripts allow-same-origin allow-presentation');
  frame.setAttribute('allow', 'autoplay; encrypted-media; picture-in-picture');
  frame.removeAttribute('allowfullscreen');
  frame.tabIndex = -1;
  if (frame.getAttribute('src')) frame.setAttribute('src', frame.getAttribute('src'));
}

window.onYouTubeIframeAPIReady = () => {
  const ownControls = config.isKid ? 0 : 1;
  player = new YT.Player('player', {
    host: '${EMBED_ORIGIN}',
    videoId: config.videoId,
    width: '100%',
    height: '100%',
    playerVars: {
      autoplay: 1,
      playsinline: 1,
      rel: 0,
      iv_load_policy: 3,
      start: config.startSec,
      origin: config.origin,
      controls: ownControls,
      fs: ownControls,
      disablekb: 1 - ownControls,
    },
    events: {
      onReady() {
        isReady = true;
        send('ready');
        sample();
        setInterval(() => sample(), ${SAMPLE_EVERY_MS});
        setInterval(() => check(), ${PLAYER_CHECK_EVERY_MS});
        commands.play();
      },
      onStateChange: (event) => onStateChange(event.data),
      onPlaybackRateChange: () => sample(),
      onPlaybackQualityChange: () => sample(),
      onError: (event) => send('error', { code: Number(event.data) }),
    },
  });
  if (config.isKid) confine(document.querySelector('iframe'));
};

allow(config.allowance);
const script = document.createElement('script');
script.src = config.scriptUrl;
script.onerror = () => send('unreachable');
document.head.appendChild(script);
`;

export const PLAYER_SCRIPT = TALK + WATCH + OBEY + START;
