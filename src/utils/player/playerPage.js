import { scriptJson } from '../text';
import { PLAYER_SCRIPT } from './playerScript';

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
body.covered::after { content: ''; position: absolute; inset: 0; background: black; }
</style>
</head>
<body${config.isKid ? ' inert' : ''}>
<div id="player"></div>
<script>
const config = ${scriptJson(config)};
${PLAYER_SCRIPT}
</script>
</body>
</html>`;

// For iOS, where a script can run inside the embed's own frame: only there can the <video> be reached.
export const EMBED_FRAME_SCRIPT = `
if (parent !== window) {
  addEventListener('message', (event) => {
    const mode = event.source === parent && event.data && event.data.presentationMode;
    const video = mode && document.querySelector('video');
    if (!video) return;
    if (mode === 'inline' && video.webkitDisplayingFullscreen) video.webkitExitFullscreen();
    if (video.webkitSetPresentationMode) video.webkitSetPresentationMode(mode);
  });
}
true;
`;
