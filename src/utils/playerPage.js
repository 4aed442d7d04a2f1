import { SAMPLE_EVERY_MS } from '../config/limits';
import { EMBED_ORIGIN } from '../config/platform';
import { scriptJson } from './text';

const PIP_MESSAGE = 'enter-picture-in-picture';

// The page only reports what YT.Player says and obeys commands; src/rules/playback.js decides what it means.
// It is a string because Hermes keeps no source text for functions.
const SCRIPT = `
let player;
let isReady = false;
let captionsTimer;

function send(type, fields) {
  const text = JSON.stringify({ opening: config.opening, type, ...fields });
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

function sample(state = call('getPlayerState')) {
  const data = call('getVideoData') || {};
  const inUrl = /[?&]v=([\\w-]{11})/.exec(call('getVideoUrl'));
  const videoId = data.video_id || (inUrl && inUrl[1]) || undefined;
  if (config.isKid && videoId && videoId !== config.videoId && state === 1) call('pauseVideo');
  send('sample', {
    state,
    videoId,
    time: call('getCurrentTime') || 0,
    duration: call('getDuration') || 0,
    isLive: data.isLive === true,
    rate: call('getPlaybackRate'),
    rates: call('getAvailablePlaybackRates'),
    quality: call('getPlaybackQuality'),
  });
}

function showCaptions(triesLeft) {
  const tracks = call('getOption', 'captions', 'tracklist') || [];
  const track = tracks.find((each) => String(each.languageCode).split('-')[0] === config.language) || tracks[0];
  if (track) call('setOption', 'captions', 'track', { languageCode: track.languageCode });
  if (track || !triesLeft) send('captions', { captions: track ? 'on' : 'none' });
  else captionsTimer = setTimeout(showCaptions, 250, triesLeft - 1);
}

const commands = {
  play: () => call('playVideo'),
  pause: () => call('pauseVideo'),
  seek: (seconds) => call('seekTo', seconds, true),
  skip: (seconds) => call('seekTo', Math.max(0, call('getCurrentTime') + seconds), true),
  rate: (rate) => call('setPlaybackRate', rate),
  pip: () => call('getIframe').contentWindow.postMessage('${PIP_MESSAGE}', '${EMBED_ORIGIN}'),
  captions(isOn) {
    clearTimeout(captionsTimer);
    call(isOn ? 'loadModule' : 'unloadModule', 'captions');
    if (isOn) showCaptions(8);
    else send('captions', { captions: 'off' });
  },
};

window.obey = ({ opening, command, value }) => {
  if (!isReady || opening !== config.opening) return;
  commands[command](value);
  sample();
};
addEventListener('message', (event) => {
  if (event.source === parent && parent !== window) window.obey(event.data);
});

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
        call('playVideo');
      },
      onStateChange: (event) => sample(event.data),
      onPlaybackRateChange: () => sample(),
      onPlaybackQualityChange: () => sample(),
      onError: (event) => send('error', { code: Number(event.data) }),
    },
  });
  if (config.isKid) confine(document.querySelector('iframe'));
};

// Natively full screen, the embed would hide the app's end card and show its own suggestions.
commands.leaveFullScreen = () => document.fullscreenElement && document.exitFullscreen();

const script = document.createElement('script');
script.src = config.scriptUrl;
script.onerror = () => send('unreachable');
document.head.appendChild(script);
`;

// `config` holds ids and numbers only: no text from a feed ever enters the page.
export const buildPlayerPage = (config) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="strict-origin-when-cross-origin">
<title>Player</title>
<style>
html, body { margin: 0; height: 100%; overflow: hidden; background: black; }
#player { position: absolute; inset: 0; width: 100%; height: 100%; border: 0; }
body[inert] { pointer-events: none; }
</style>
</head>
<body${config.isKid ? ' inert' : ''}>
<div id="player"></div>
<script>
const config = ${scriptJson(config)};
${SCRIPT}
</script>
</body>
</html>`;

// For iOS, where a script can run inside the embed's own frame: only there can the <video> be reached.
export const EMBED_FRAME_SCRIPT = `
if (parent !== window) {
  const present = (mode) => {
    const video = document.querySelector('video');
    if (video && video.webkitSetPresentationMode) video.webkitSetPresentationMode(mode);
  };
  addEventListener('message', (event) => {
    if (event.source === parent && event.data === '${PIP_MESSAGE}') present('picture-in-picture');
  });
}
true;
`;
