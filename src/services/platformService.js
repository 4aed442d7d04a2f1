import { FEED_MAX_BYTES, PAGE_MAX_BYTES } from '../config/limits';
import {
  channelPagePath,
  feedPath,
  IMAGE_URL,
  membersPath,
  PLAYER_SCRIPT_PATH,
  searchPath,
  userFeedPath,
  watchPath,
} from '../config/platform';
import { parseFeed } from '../utils/feedParser';
import { parseChannelPage, parseSearchPage, parseWatchPage } from '../utils/pageParser';
import { Problem } from '../utils/problem';

const STATUS_PROBLEMS = { 403: 'refused', 404: 'notFound', 429: 'refused' };

export function createPlatformService({ getText, endpoints: { base, pageHeaders, playerOrigin } }) {
  const ownOrigin = `${new URL(base).origin}/`;

  async function get(path, options) {
    const { status, text, url } = await getText(base + path, options);
    if (status !== 200) throw new Problem(STATUS_PROBLEMS[status] ?? 'badAnswer', { status });
    // A redirect away ends at the consent wall, a bot check or a Wi-Fi sign-in page.
    if (!url.startsWith(ownOrigin)) throw new Problem('refused');
    return text;
  }
  const getFeed = (path) => get(path, { maxBytes: FEED_MAX_BYTES });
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
    async members(channelId) {
      try {
        return readFeed(await getFeed(membersPath(channelId))).entries;
      } catch (error) {
        // That is how YouTube says that the list is empty.
        if (error.code === 'notFound') return [];
        throw error;
      }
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
