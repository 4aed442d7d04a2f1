import { EMBED_ORIGIN, LINK_HOST } from '../../config/platform';

const withoutSlash = (url) => url.replace(/[/#]+$/, '');

// Android may report a page that was given as HTML by a data address.
export const isPlayerPage = (url, origin) =>
  /^(about:|data:text\/html)/.test(url) || withoutSlash(url) === origin;

// Which loads the player's WebView allows. iOS asks about frames too, and says reliably which are frames;
// Android's flag is unreliable, so there `isFrame` is false and only the page and its own embed may load.
export function mayLoadInPlayer({ url, isFrame, origin, videoId }) {
  if (isPlayerPage(url, origin)) return true;
  if (url.split('?')[0] === `${EMBED_ORIGIN}/embed/${videoId}`) return true;
  const host = url.match(/^https:\/\/([^/:?#]+)/)?.[1];
  // The embed's own helper frames, ads among them, are not ours to block. Another YouTube page is.
  return isFrame && Boolean(host) && !LINK_HOST.test(host);
}
