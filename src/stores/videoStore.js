import chunk from 'lodash/chunk';
import uniqBy from 'lodash/uniqBy';
import { createStore } from 'zustand/vanilla';
import { PUBLISH_EVERY_MS } from '../config/limits';
import {
  changesFromFeed,
  isStoredVideo,
  makeVideo,
  mergeSorted,
  newestFirst,
  storedForm,
} from '../rules/videos';
import { listOf } from '../utils/shape';

const KEYS_A_READ = 200;
const NONE = [];
const channelIn = (key) => key.split('/')[1];

// The videos of every followed channel, stored in pages for each channel and apart from anyone's marks.
// `sorted` is all of them, newest first; `arrived` holds the ids that a refresh has just added to it.
export function createVideoStore({ services, vault, descriptions, channelInfo }) {
  const store = createStore(() => ({ sorted: NONE, arrived: NONE, isLoaded: false }));
  const byChannel = new Map();
  const unpublished = new Set();
  const turns = new Map();
  let arrived = [];
  let cancelPublish = null;
  let loading;

  const ofChannel = (channelId) => byChannel.get(channelId) ?? NONE;

  // Shows and stores what has changed. Merging it into the sorted list costs far less than sorting again.
  function publish() {
    cancelPublish?.();
    cancelPublish = null;
    if (unpublished.size) {
      const kept = store.getState().sorted.filter((video) => !unpublished.has(video.channelId));
      const sorted = mergeSorted(kept, [...unpublished].flatMap(ofChannel).sort(newestFirst));
      const ids = arrived;
      unpublished.clear();
      arrived = [];
      store.setState({ sorted, arrived: ids });
    }
    channelInfo.announce();
    vault.flush();
  }

  function savePage(channelId, page) {
    vault.stage(`videos/${channelId}/${page}`, () => {
      const videos = ofChannel(channelId).filter((video) => video.page === page);
      return videos.length ? videos.map(storedForm) : undefined;
    });
  }

  function change(channelId, changed, removed = NONE) {
    const touched = [...changed, ...removed];
    if (!touched.length) return;
    const ids = new Set(touched.map((video) => video.id));
    byChannel.set(channelId, [...ofChannel(channelId).filter((video) => !ids.has(video.id)), ...changed]);
    new Set(touched.map((video) => video.page)).forEach((page) => savePage(channelId, page));
    unpublished.add(channelId);
  }

  // A channel's changes wait for the load and for each other, since each reads a page before rewriting it.
  function inTurn(channelId, action) {
    const turn = (turns.get(channelId) ?? loading).then(action);
    const done = turn.catch(() => {}).then(() => turns.get(channelId) === done && turns.delete(channelId));
    turns.set(channelId, done);
    return turn;
  }

  async function load() {
    for (const keys of chunk(vault.keysUnder('videos/'), KEYS_A_READ)) {
      const pages = await vault.read(keys, listOf(isStoredVideo));
      keys.forEach((key, index) => {
        const [, channelId, page] = key.split('/');
        const videos = (pages[index] ?? NONE).map((fields) => makeVideo(fields, channelId, Number(page)));
        byChannel.set(channelId, [...ofChannel(channelId), ...videos]);
      });
    }
    // An unreadable page that has become readable again holds videos that were fetched anew meanwhile.
    byChannel.forEach((videos, channelId) => byChannel.set(channelId, uniqBy(videos, 'id')));
    store.setState({ sorted: [...byChannel.values()].flat().sort(newestFirst), isLoaded: true });
  }

  return {
    store,
    ofChannel,
    publish,
    publishSoon: () => (cancelPublish ??= services.clock.after(PUBLISH_EVERY_MS, publish)),
    find: (channelId, id) => ofChannel(channelId).find((video) => video.id === id),
    // Shows a few videos until the rest have been read. They are never written back.
    preview: (videos) =>
      store.setState({ sorted: videos.map((video) => makeVideo(video)).sort(newestFirst) }),
    // `when` is the moment to begin. Changes asked for before then wait.
    load: (when) => (loading = when.then(load)),

    // Merges a feed's entries and gives how many were new. `isWanted` is asked at the last moment, so a fetch that
    // ends after an unfollow is dropped; `surplusIn` picks the videos that need not be kept.
    ingest: (channelId, entries, { isWanted, surplusIn, isArrival }) =>
      inTurn(channelId, async () => {
        const planned = changesFromFeed(ofChannel(channelId), entries, channelId);
        const added = planned.filter(({ isNew }) => isNew).map(({ video }) => video);
        const inFeed = new Set(entries.map((entry) => entry.id));
        const surplus = () =>
          surplusIn([...ofChannel(channelId), ...added]).filter((video) => !inFeed.has(video.id));
        const doomed = added.length ? surplus() : NONE;
        const saveDescriptions = await descriptions.prepare([
          ...planned.map(({ video, description }) => [video, description]),
          ...doomed.map((video) => [video, '']),
        ]);
        if (!isWanted()) return 0;
        saveDescriptions();
        const removed = doomed.length ? surplus().filter((video) => doomed.includes(video)) : NONE;
        change(
          channelId,
          planned.map(({ video }) => video),
          removed,
        );
        if (isArrival) arrived.push(...added.map((video) => video.id));
        return added.length;
      }),

    // `changesOf` is given the channel's videos, and gives those that it changed.
    update: (channelId, changesOf) =>
      inTurn(channelId, () => change(channelId, changesOf(ofChannel(channelId)))),

    keepOnly(isFollowed) {
      const isOrphan = (key) => !isFollowed(channelIn(key));
      for (const channelId of [...byChannel.keys()].filter((id) => !isFollowed(id))) {
        change(channelId, NONE, ofChannel(channelId));
        byChannel.delete(channelId);
      }
      descriptions.pageKeys().filter(isOrphan).forEach(descriptions.remove);
      channelInfo
        .ids()
        .filter((id) => !isFollowed(id))
        .forEach(channelInfo.remove);
      if (unpublished.size) publish();
    },
  };
}
