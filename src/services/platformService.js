import { FEED_MAX_BYTES, PAGE_MAX_BYTES } from '../config/limits';
import {
  channelPagePath,
  FEED_HEADERS,
  feedPath,
  IMAGE_URL,
  listFeedPath,
  PLAYER_SCRIPT_PATH,
  searchPath,
  uploadsPath,
  userFeedPath,
  watchPath,
} from '../config/platform';
import { Problem } from '../utils/problem';
import { parseFeed } from '../utils/youtube/feedParser';
import { parseChannelPage, parseSearchPage, parseWatchPage } from '../utils/youtube/pageParser';
import { parseUploadsPage } from '../utils/youtube/uploadsParser';

const STATUS_PROBLEMS = { 403: 'refused', 404: 'notFound', 429: 'refused' };

const unlessMissing = (empty) => (error) => (error.code === 'notFound' ? empty : Promise.reject(error));

export function createPlatformService({ getText, endpoints: { base, pageHeaders, playerOrigin } }) {
  const ownOrigin = `${new URL(base).origin}/`;
  const listeners = new Set();

  async function get(path, options) {
    const { status, text, url, date } = await getText(base + path, options);
    // A redirect away ends at the consent wall, a bot check or a Wi-Fi sign-in page.
    const isOwn = url.startsWith(ownOrigin);
    listeners.forEach((listener) => listener({ status, time: isOwn ? Date.parse(date) : NaN }));
    if (status !== 200) throw new Problem(STATUS_PROBLEMS[status] ?? 'badAnswer', { status });
    if (!isOwn) throw new Problem('refused');
    return text;
  }
  const getFeed = (path) => get(path, { maxBytes: FEED_MAX_BYTES, headers: FEED_HEADERS });
  const getPage = (path) => get(path, { maxBytes: PAGE_MAX_BYTES, headers: pageHeaders });

  // Pictures load only from the platform. YouTube's own thumbnails follow from the id and are not kept.
  const withSafeAvatar = (channel) => ({
    ...channel,
    avatarUrl:
      IMAGE_URL.test(channel.avatarUrl) || channel.avatarUrl.startsWith(ownOrigin) ? channel.avatarUrl : '',
  });
  function readFeed(xml, knownFingerprints) {
    const feed = parseFeed(xml, knownFingerprints);
    for (const entry of feed.entries) if (!entry.thumbnailUrl.startsWith(ownOrigin)) entry.thumbnailUrl = '';
    return feed;
  }

  return {
    player: { origin: playerOrigin, scriptUrl: base + PLAYER_SCRIPT_PATH },
    // Apart, so that a refresh can start its next download while this one is read.
    downloadFeed: (channelId) => getFeed(feedPath(channelId)),
    readFeed,
    feed: async (channelId) => readFeed(await getFeed(feedPath(channelId))),
    userFeed: async (name) => readFeed(await getFeed(userFeedPath(name))),
    // Gives null for a 404, which is how YouTube says that a list is empty, and is at times untrue.
    listFeed: (kind, channelId) => getFeed(listFeedPath(kind, channelId)).then(readFeed, unlessMissing(null)),
    uploads: (kind, channelId) =>
      getPage(uploadsPath(kind, channelId)).then(
        (page) => withSafeAvatar(parseUploadsPage(page)),
        unlessMissing({ videos: [], avatarUrl: '' }),
      ),
    // The listener is given the status of every answer, and YouTube's time or NaN.
    watchAnswers(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    channelPage: async (kind, value) =>
      withSafeAvatar(parseChannelPage(await getPage(channelPagePath(kind, value)))),
    async watchPage(videoId) {
      const page = parseWatchPage(await getPage(watchPath(videoId)));
      return { ...page, channel: withSafeAvatar(page.channel) };
    },
    search: async (term) => parseSearchPage(await getPage(searchPath(term))).map(withSafeAvatar),
  };
}
