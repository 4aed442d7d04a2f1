import { CHANNEL_ID, LINK_HOST, PLATFORM_ORIGIN, VIDEO_ID } from '../config/platform';

const VIDEO_FOLDERS = ['shorts', 'live', 'embed', 'v'];
const NOT_VIDEO_IDS = ['videoseries', 'live_stream'];
const NAMED_FOLDERS = new Map([
  ['c', 'custom'],
  ['user', 'user'],
]);
const NOT_NAMES = [
  ...VIDEO_FOLDERS,
  ...[
    'watch',
    'playlist',
    'results',
    'feed',
    'feeds',
    'hashtag',
    'channel',
    'c',
    'user',
    'redirect',
    'post',
    'clip',
  ],
  ...['account', 'signin', 'logout', 'premium', 'oembed', 'attribution_link', 'm', 't'],
];
const NAME = /^(?!\.+$)[^\s/\\?#@<>"%]{1,100}$/;
const WRAPPERS_MAX = 3;
const INPUT_MAX = 4000;

const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const ADDRESS = /https?:\/\/\S+|[\w@.-]+\.[a-z]{2,}(?::\d+)?\/\S*|\b(?:www\.\S+|youtube\.com\S*)/gi;
const TRAILING_PUNCTUATION = /[.,;:!?'’)\]}*。、！？）」]+$/;

const video = (id) =>
  VIDEO_ID.test(id ?? '') && !NOT_VIDEO_IDS.includes(id) ? { kind: 'video', value: id } : null;
const channel = (id) => (CHANNEL_ID.test(id ?? '') ? { kind: 'channel', value: id } : null);
const named = (kind, name) => (NAME.test(name ?? '') ? { kind, value: name } : null);

function readUrl(url, depth) {
  if (!/^https?:$/.test(url.protocol) || !LINK_HOST.test(url.hostname)) return null;
  const query = url.searchParams;
  const [head = '', second] = url.pathname.split('/').filter(Boolean).map(decodeURIComponent);
  const first = head.toLowerCase();

  const wrapped =
    first === 'attribution_link'
      ? query.get('u')
      : url.hostname.startsWith('consent.') && query.get('continue');
  if (wrapped) return depth < WRAPPERS_MAX ? readUrl(new URL(wrapped, PLATFORM_ORIGIN), depth + 1) : null;

  if (url.hostname.endsWith('youtu.be')) return video(head.split('&')[0]);
  if (first === 'watch') return video(query.get('v')?.split('?')[0] ?? second);
  if (first === 'feeds') return channel(query.get('channel_id')?.trim()) ?? named('user', query.get('user'));
  if (first === 'channel') return channel(second);
  if (VIDEO_FOLDERS.includes(first)) return video(second) ?? channel(query.get('channel'));
  if (NAMED_FOLDERS.has(first)) return named(NAMED_FOLDERS.get(first), second);
  if (head.startsWith('@')) return named('handle', head.slice(1));
  return NOT_NAMES.includes(first) ? null : named('name', head);
}

// One address, with or without its scheme. Gives { kind, value }, or null if it names no YouTube channel or video.
export function parseAddress(address) {
  try {
    const text = address
      .trim()
      .replace(/&amp;/g, '&')
      .replace(/^feed:(\/\/)?/i, '');
    return readUrl(new URL(/^[a-z]+:\/\//i.test(text) ? text : `https://${text}`), 0);
  } catch {
    return null;
  }
}

// What a person pasted or typed. Text without any address or handle is a search term.
export function parseInput(input) {
  const text = input.slice(0, INPUT_MAX).replace(INVISIBLE, '').trim();
  const words = text.split(/[\s<>"“”«»()[\]]+/).filter(Boolean);
  const bare = (word) => word.replace(TRAILING_PUNCTUATION, '');

  const addresses = words.flatMap((word) => word.match(ADDRESS) ?? []);
  if (addresses.length) return addresses.map((address) => parseAddress(bare(address))).find(Boolean) ?? null;

  const handle = words.find((word) => word.startsWith('@') && word.length > 1);
  if (handle) return parseAddress(`${PLATFORM_ORIGIN}/${bare(handle)}`);
  return channel(text) ?? (text ? { kind: 'search', value: words.join(' ') || text } : null);
}
