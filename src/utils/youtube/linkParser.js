import trimEnd from 'lodash/trimEnd';
import { CHANNEL_ID, LINK_HOST, PLATFORM_ORIGIN, VIDEO_ID } from '../../config/platform';

const VIDEO_FOLDERS = ['shorts', 'live', 'embed', 'v'];
const NOT_VIDEO_IDS = ['videoseries', 'live_stream'];
const NAMED_FOLDERS = new Map([
  ['c', 'custom'],
  ['user', 'user'],
]);
const NOT_NAMES = [
  ...['watch', 'playlist', 'results', 'feed', 'feeds', 'hashtag', 'redirect', 'attribution_link'],
  ...['account', 'signin', 'logout', 'premium', 'oembed', 'm', 't'],
];
const NAME = /^(?!\.+$)[^\s/\\?#@<>"%]{1,100}$/;
const WRAPPER_FIELDS = ['u', 'q', 'url', 'continue'];
const WRAPPERS_MAX = 3;
const INPUT_MAX = 4000;

// A channel's lists of uploads (all, long-form, Shorts and so on) end in the channel's own id.
const UPLOADS_LIST = /^UU(?:[A-Z]{2})?[\w-]{22}$/;
// Nearly every address in a list has one of these two forms, and URL is slow on phones.
const PLAIN_CHANNEL_ADDRESS =
  /^(?:https?:\/\/[\w.]+\/(?:channel\/|feeds\/videos\.xml\?channel_id=))?(UC[\w-]{22})$/;
const YOUTUBE_APP_SCHEME = /^(?:vnd\.)?youtube:(?:\/\/)?/i;
const OTHER_APP_SCHEME = /^(?:feed|intent|freetube):(?:\/\/)?/i;

const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const BETWEEN_WORDS = /[\s<>"“”«»()[\]]+/;
const ADDRESS =
  /(?:(?:https?|intent|youtube):\/\/|vnd\.youtube:)\S+|(?<![\w@.-])[\w@.-]+\.[a-z]{2,}(?::\d+)?\/\S*|\b(?:www\.\S+|youtube\.com\S*)/gi;
const TRAILING_PUNCTUATION = ".,;:!?'’}*。、！？）」";

const video = (id) =>
  VIDEO_ID.test(id ?? '') && !NOT_VIDEO_IDS.includes(id) ? { kind: 'video', value: id } : null;
const channel = (id) => (CHANNEL_ID.test(id ?? '') ? { kind: 'channel', value: id } : null);
const named = (kind, name) => (NAME.test(name ?? '') ? { kind, value: name } : null);
const unsupported = (value) => ({ kind: 'unsupported', value });
const uploader = (list) => channel(list?.match(UPLOADS_LIST) && `UC${list.slice(-22)}`);
const playlist = (list) => (list ? (uploader(list) ?? unsupported('playlist')) : null);
const isName = (link) => !['channel', 'video', 'unsupported'].includes(link.kind);

function readYouTubeUrl(url) {
  const query = url.searchParams;
  const [head = '', second] = url.pathname.split('/').filter(Boolean).map(decodeURIComponent);
  const first = head.toLowerCase();
  const list = playlist(query.get('list') ?? query.get('playlist_id'));

  if (url.hostname.endsWith('youtu.be')) return video(head.split('&')[0]);
  if (first === 'watch') return video(query.get('v')?.split('?')[0] ?? second) ?? list;
  if (first === 'playlist') return list;
  if (first === 'clip' || first === 'post') return unsupported(first);
  if (first === 'feeds') {
    return channel(query.get('channel_id')?.trim()) ?? named('user', query.get('user')) ?? list;
  }
  if (first === 'channel' || first === 'browse') return channel(second);
  if (VIDEO_FOLDERS.includes(first)) return video(second) ?? channel(query.get('channel')) ?? list;
  if (NAMED_FOLDERS.has(first)) return named(NAMED_FOLDERS.get(first), second);
  if (head.startsWith('@')) return named('handle', head.slice(1));
  return NOT_NAMES.includes(first) ? null : (channel(head) ?? named('name', head));
}

// A channel's id is known by its form wherever it stands. A name on another site may be someone else's.
function readOtherUrl(url) {
  const path = url.pathname.split('/');
  if (url.hostname === 'studio.youtube.com' && path[1] === 'video') return video(path[2]);
  const pieces = [...path.map((piece) => piece.split('.')[0]), ...url.searchParams.values()];
  return pieces.map((piece) => channel(piece) ?? uploader(piece)).find(Boolean) ?? null;
}

function readUrl(url, depth) {
  if (!/^https?:$/.test(url.protocol) || depth > WRAPPERS_MAX) return null;
  const isYouTube = LINK_HOST.test(url.hostname);
  const direct = isYouTube ? readYouTubeUrl(url) : readOtherUrl(url);
  if (direct) return direct;

  const wrapped = WRAPPER_FIELDS.map((field) => url.searchParams.get(field)).find((value) =>
    /^(?:https?:)?\//i.test(value ?? ''),
  );
  const link = wrapped ? readUrl(new URL(wrapped, url.href), depth + 1) : null;
  return link && !isYouTube && isName(link) ? null : link;
}

// YouTube's app takes a video's id, a path, or a whole address after its scheme.
function webAddressOf(address) {
  const text = address.replace(YOUTUBE_APP_SCHEME, '').replace(OTHER_APP_SCHEME, '');
  if (/^[a-z]+:\/\//i.test(text)) return text;
  if (text.startsWith('@')) return `${PLATFORM_ORIGIN}/${text}`;
  if (!YOUTUBE_APP_SCHEME.test(address) || LINK_HOST.test(text.split('/')[0])) return `https://${text}`;
  return video(text.split('?')[0]) ? `https://youtu.be/${text}` : `${PLATFORM_ORIGIN}/${text}`;
}

// Copying from a chat or a right-to-left page brings these along.
export const withoutInvisible = (text) => text.replace(INVISIBLE, '');

// One address (with or without its scheme), handle or channel id. Gives { kind, value }, or null if it names
// nothing on YouTube. The kind 'unsupported' has the value 'playlist', 'clip' or 'post'.
export function parseAddress(address) {
  const text = withoutInvisible(address.slice(0, INPUT_MAX)).trim().replace(/&amp;/g, '&');
  try {
    return channel(text.match(PLAIN_CHANNEL_ADDRESS)?.[1]) ?? readUrl(new URL(webAddressOf(text)), 0);
  } catch {
    return null;
  }
}

const wordsOf = (text) => withoutInvisible(text).split(BETWEEN_WORDS).filter(Boolean);

// The addresses in a sentence or, if it has none, its handles and channel ids.
export function findAddresses(text) {
  const words = wordsOf(text);
  const bare = (word) => trimEnd(word, TRAILING_PUNCTUATION);
  const addresses = words.flatMap((word) => word.match(ADDRESS) ?? []);
  if (addresses.length) return addresses.map(bare);
  return words.map(bare).filter((word) => /^@./.test(word) || CHANNEL_ID.test(word));
}

// What a person pasted or typed. Text without any address or handle is a search term.
export function parseInput(input) {
  const text = withoutInvisible(input.slice(0, INPUT_MAX)).trim();
  const links = findAddresses(text).map(parseAddress);
  if (!links.length) return text ? { kind: 'search', value: wordsOf(text).join(' ') || text } : null;
  return links.find((link) => link && link.kind !== 'unsupported') ?? links.find(Boolean) ?? null;
}
