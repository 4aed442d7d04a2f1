// YouTube's hosts and paths. Every request is built here from an id or a name, never taken from input.
export const PLATFORM_ORIGIN = 'https://www.youtube.com';
export const EMBED_ORIGIN = 'https://www.youtube-nocookie.com';
export const PLAYER_SCRIPT_PATH = '/iframe_api';
export const TERMS_URL = 'https://www.youtube.com/t/terms';
export const PRIVACY_URL = 'https://policies.google.com/privacy';

export const LINK_HOST = /^(?:(?:www|m|music|consent)\.)?(?:youtube(?:-nocookie|kids)?\.com|youtu\.be)$/;
export const IMAGE_URL = /^https:\/\/[\w-]+\.(?:ggpht|googleusercontent|ytimg)\.com\//;
export const CHANNEL_ID = /^UC[\w-]{22}$/;
export const VIDEO_ID = /^[\w-]{11}$/;

// The mobile site has other markup. The cookie answers the EU consent wall with "reject all".
export const PAGE_HEADERS = {
  'User-Agent':
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36',
  Cookie: 'SOCS=CAE=',
};
// A phone's own HTTP cache would otherwise answer a refresh, with an old feed and an old date.
export const FEED_HEADERS = { 'Cache-Control': 'no-cache' };
const PAGE_QUERY = 'hl=en&ucbcb=1';

export const feedPath = (channelId) => `/feeds/videos.xml?channel_id=${channelId}`;
export const userFeedPath = (name) => `/feeds/videos.xml?user=${encodeURIComponent(name)}`;
const LIST_PREFIX = { longForm: 'UULF', streams: 'UULV', members: 'UUMO' };
const listIdOf = (kind, channelId) => LIST_PREFIX[kind] + channelId.slice(2);
export const listFeedPath = (kind, channelId) => `/feeds/videos.xml?playlist_id=${listIdOf(kind, channelId)}`;
// `kind` is 'longForm' for the list of 100, or the name of a channel's tab: 'videos' or 'streams'.
export const uploadsPath = (kind, channelId) =>
  kind === 'longForm'
    ? `/playlist?list=${listIdOf(kind, channelId)}&${PAGE_QUERY}`
    : `/channel/${channelId}/${kind}?${PAGE_QUERY}`;
export const watchPath = (videoId) => `/watch?v=${videoId}&${PAGE_QUERY}`;
export const searchPath = (term) =>
  `/results?search_query=${encodeURIComponent(term)}&sp=EgIQAg%3D%3D&${PAGE_QUERY}`;

const CHANNEL_PAGE_PREFIX = { channel: '/channel/', handle: '/@', custom: '/c/', user: '/user/', name: '/' };
export const channelPagePath = (kind, value) =>
  `${CHANNEL_PAGE_PREFIX[kind]}${encodeURIComponent(value)}?${PAGE_QUERY}`;

export const watchUrl = (videoId) => `${PLATFORM_ORIGIN}/watch?v=${videoId}`;
export const channelUrl = (channelId) => `${PLATFORM_ORIGIN}/channel/${channelId}`;
export const thumbnailUrl = (videoId, isLarge) =>
  `https://i.ytimg.com/vi/${videoId}/${isLarge ? 'hqdefault' : 'mqdefault'}.jpg`;

export const largeAvatarUrl = (url) => url.replace(/=s\d+/, '=s400');

export const PLAYER_STATE = { unstarted: -1, ended: 0, playing: 1, paused: 2, buffering: 3, cued: 5 };
export const PLAYER_ERRORS = { 100: 'removed', 101: 'notEmbeddable', 150: 'notEmbeddable' };
export const QUALITY_NAMES = new Map(
  Object.entries({
    tiny: '144p',
    small: '240p',
    medium: '360p',
    large: '480p',
    hd720: '720p',
    hd1080: '1080p',
    hd1440: '1440p',
    hd2160: '2160p',
    highres: '4K+',
  }),
);
