const suggestions = require('../../src/data/suggestedChannels.json');
const { inventChannels } = require('./channels');
const markup = require('./markup');
const installPlayer = require('./player');

const NOT_FOUND = { status: 404, body: '<!DOCTYPE html><title>Error 404 (Not Found)</title>' };
const SUGGESTED_IDS = [...new Set(Object.values(suggestions).flatMap((list) => list.map(({ id }) => id)))];
const HEALTHY_CHANNELS = 11;

// A stand-in for YouTube. Tests script it by changing `channels`: a channel's `feed`, `page` or `members` may be a
// status, 'hang' or a body to send instead, and its videos take the fields that ./player.js describes.
exports.createStandIn = ({ now = Date.now(), channels = inventChannels(now) } = {}) => {
  const standIn = { channels, requests: [], delayMs: 0, player: undefined };

  // A suggested channel is real, so it leads to an invented one under its id and borrows no name.
  const byId = (id) =>
    standIn.channels.find((channel) => channel.id === id) ??
    (SUGGESTED_IDS.includes(id)
      ? { ...standIn.channels[SUGGESTED_IDS.indexOf(id) % HEALTHY_CHANNELS], id }
      : undefined);
  standIn.channel = (handle) => standIn.channels.find((channel) => channel.handle === handle?.toLowerCase());
  const ownerOf = (id) => standIn.channels.find((channel) => channel.videos.some((video) => video.id === id));
  standIn.video = (id) => ownerOf(id)?.videos.find((video) => video.id === id);

  function scripted(script, normal) {
    if (script === 'hang') return new Promise(() => {});
    if (typeof script === 'number') return { ...NOT_FOUND, status: script };
    return script === undefined ? normal() : { body: script };
  }

  function feed(query, base) {
    const playlist = query.get('playlist_id');
    const channel = playlist
      ? byId(`UC${playlist.slice(4)}`)
      : (byId(query.get('channel_id')) ?? standIn.channel(query.get('user')));
    if (!channel) return NOT_FOUND;
    const videos = playlist ? channel.videos.filter((video) => video.isMembersOnly) : channel.videos;
    return scripted(playlist ? channel.members : channel.feed, () =>
      playlist && !videos.length ? NOT_FOUND : { type: 'text/xml', body: markup.feed(channel, videos, base) },
    );
  }

  function playerScript() {
    const videos = standIn.channels.flatMap((channel) =>
      channel.videos.map(({ id, title, description, ...rest }) => [id, rest]),
    );
    return {
      type: 'text/javascript',
      body: `(${installPlayer})(${JSON.stringify(Object.fromEntries(videos))});`,
    };
  }

  function route({ pathname, searchParams: query }, base) {
    const [first, second] = pathname.split('/').slice(1).map(decodeURIComponent);
    if (first === 'feeds') return feed(query, base);
    if (first === 'iframe_api') return scripted(standIn.player, playerScript);
    if (first === 'vi' || first === 'avatar') return { type: 'image/svg+xml', body: markup.picture(second) };
    if (first === 'results') {
      const term = query.get('search_query').toLowerCase();
      return {
        body: markup.searchPage(
          standIn.channels.filter(({ title }) => title.toLowerCase().includes(term)),
          base,
        ),
      };
    }
    const id = query.get('v');
    const channel =
      first === 'watch'
        ? ownerOf(id)
        : first === 'channel'
          ? byId(second)
          : standIn.channel(second ?? first.replace(/^@/, ''));
    if (!channel) return NOT_FOUND;
    return scripted(channel.page, () => ({
      body:
        first === 'watch'
          ? markup.watchPage(channel, standIn.video(id), base)
          : markup.channelPage(channel, base),
    }));
  }

  standIn.answer = async (path, { base }) => {
    standIn.requests.push(path);
    const answer = route(new URL(path, 'https://www.youtube.com'), base);
    if (standIn.delayMs && path.startsWith('/feeds/'))
      await new Promise((resolve) => setTimeout(resolve, standIn.delayMs));
    return answer;
  };
  return standIn;
};
