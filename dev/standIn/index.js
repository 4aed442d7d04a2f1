const suggestions = require('../../src/data/suggestedChannels.json');
const { inventChannels } = require('./channels');
const markup = require('./markup');
const installPlayer = require('./player');

const NOT_FOUND = { status: 404, body: '<!DOCTYPE html><title>Error 404 (Not Found)</title>' };
const SUGGESTED_IDS = [...new Set(Object.values(suggestions).flatMap((list) => list.map(({ id }) => id)))];
const HEALTHY_CHANNELS = 11;
const isStream = (video) => Boolean(video.isStream || video.live);
const isLongForm = (video) => !video.isShort && !isStream(video);
const LISTS = {
  UULF: { script: 'longForm', holds: isLongForm },
  UULV: { script: 'streams', holds: isStream },
  UUMO: { script: 'members', holds: (video) => video.isMembersOnly },
};

// A stand-in for YouTube. Tests script it by changing `channels`. A channel's `feed`, its list feeds (`longForm`,
// `streams`, `members`), its `uploads` pages or any `page` may be a status, 'hang' or a body to send instead. Its
// videos take the fields that ./player.js describes. `now` is its clock.
exports.createStandIn = ({ now = Date.now(), channels = inventChannels(now) } = {}) => {
  const standIn = { channels, requests: [], delayMs: 0, player: undefined, now: Date.now };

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
    const list = LISTS[playlist?.slice(0, 4)];
    const videos = channel.videos.filter(list?.holds ?? Boolean);
    return scripted(channel[list?.script ?? 'feed'], () =>
      list && !videos.length ? NOT_FOUND : { type: 'text/xml', body: markup.feed(channel, videos, base) },
    );
  }

  function uploads(channel, holds, size, base) {
    const videos = channel?.videos.filter(holds).slice(0, size);
    return channel
      ? scripted(channel.uploads ?? channel.page, () => ({
          body: markup.uploadsPage(channel, videos, standIn.now(), base),
        }))
      : NOT_FOUND;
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
    const [first, second, tab] = pathname.split('/').slice(1).map(decodeURIComponent);
    if (first === 'feeds') return feed(query, base);
    if (first === 'playlist') return uploads(byId(`UC${query.get('list').slice(4)}`), isLongForm, 100, base);
    if (first === 'channel' && tab)
      return uploads(byId(second), tab === 'streams' ? isStream : isLongForm, 30, base);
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
    return { ...(await answer), date: new Date(standIn.now()).toUTCString() };
  };
  return standIn;
};
