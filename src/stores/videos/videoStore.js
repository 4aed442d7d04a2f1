import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import { PUBLISH_EVERY_MS, VIDEO_PAGES_A_READ } from '../../config/limits';
import { changesFromFeed, isStoredVideo, makeVideo, newestFirst, storedForm } from '../../rules/feed/videos';
import { joinLists } from '../../utils/joinLists';
import { listOf } from '../../utils/validators';
import { isSamePlace, patch } from './liveList';
import { createVideoIndex } from './videoIndex';

const NONE = [];
const listed = (videos, index = createVideoIndex(videos)) => ({ sorted: videos.sort(newestFirst), index });

// The videos of every followed channel, stored in pages for each channel and apart from anyone's marks.
// `sorted` is all of them, newest first, and `index` the same by id; `arrived` holds the ids that a refresh has
// just added. `texts` counts the changes that may have added or reworded one.
export function createVideoStore({ services, makeStore, log, storage, longWork, descriptions, channelInfo }) {
  const store = makeStore({ ...listed([]), arrived: NONE, texts: 0, isLoaded: false });
  const byChannel = new Map();
  const unpublished = [];
  let arrived = [];
  let texts = 0;
  let cancelPublish = null;
  let lastTurn;

  const ofChannel = (channelId) => byChannel.get(channelId) ?? NONE;

  // Shows and stores what has changed.
  function publish() {
    cancelPublish?.();
    cancelPublish = null;
    if (unpublished.length) {
      const { sorted, index } = store.getState();
      const touched = unpublished.splice(0).flatMap(({ outgoing, incoming }) => {
        outgoing.forEach(index.remove);
        incoming.forEach(index.add);
        return [...outgoing, ...incoming];
      });
      const versionOf = (video) => index.copiesOf(video.id).find((copy) => isSamePlace(copy, video));
      const ids = arrived;
      arrived = [];
      store.setState({ sorted: patch(sorted, touched, versionOf), arrived: ids, texts });
    }
    channelInfo.announce();
    storage.flush();
  }

  function savePagesOf(touched) {
    for (const { channelId, page } of touched) {
      storage.stage(`videos/${channelId}/${page}`, () => {
        const videos = ofChannel(channelId).filter((video) => video.page === page);
        return videos.length ? videos.map(storedForm) : undefined;
      });
    }
  }

  function change(channelId, incoming, removed = NONE) {
    const touched = [...incoming, ...removed];
    if (!touched.length) return;
    const ids = new Set(touched.map((video) => video.id));
    const [outgoing, kept] = partition(ofChannel(channelId), (video) => ids.has(video.id));
    byChannel.set(channelId, [...kept, ...incoming]);
    unpublished.push({ outgoing, incoming });
    savePagesOf(touched);
  }

  // Changes wait for the load and for each other, since one may read a page of descriptions before rewriting it.
  function inTurn(action) {
    const turn = lastTurn.then(action);
    lastTurn = turn.catch(log.record);
    return turn;
  }

  async function load() {
    await descriptions.loadLastPage();
    const index = createVideoIndex([]);
    for (const keys of chunk(storage.keysUnder('videos/'), VIDEO_PAGES_A_READ)) {
      const pages = await storage.read(keys, listOf(isStoredVideo));
      keys.forEach((key, place) => {
        const [, name, page] = key.split('/');
        // A channel's videos share one string, which makes every lookup by channel cheaper.
        const channelId = ofChannel(name)[0]?.channelId ?? name;
        const videos = (pages[place] ?? NONE).map((fields) => makeVideo(fields, channelId, Number(page)));
        // With no fingerprint, the next refresh reads the entry again.
        for (const video of videos) if (descriptions.isLost(video)) video.fingerprint = 0;
        // An unreadable page that has become readable again holds videos that were fetched anew meanwhile.
        byChannel.set(channelId, ofChannel(channelId).concat(videos.filter(index.add)));
      });
    }
    await longWork.pause();
    const all = listed(joinLists([...byChannel.values()]), index);
    await longWork.pause();
    store.setState({ ...all, texts: ++texts, isLoaded: true });
  }

  return {
    store,
    ofChannel,
    publish,
    publishSoon: () => (cancelPublish ??= services.clock.after(PUBLISH_EVERY_MS, publish)),
    find: (channelId, id) => ofChannel(channelId).find((video) => video.id === id),
    // Shows a few videos until the rest have been read. They are never written back.
    preview: (videos) => store.setState(listed(videos.map((video) => makeVideo(video)))),
    // `when` is the moment to begin. Changes asked for before then wait.
    loadAll: (when) => (lastTurn = when.then(load)),

    // Merges a feed's entries and gives how many were new. `isWanted` is asked at the last moment, so a fetch that
    // ends after an unfollow is dropped; `surplusIn` picks the videos that need not be kept.
    ingest: (channelId, entries, { isWanted, surplusIn, isArrival }) =>
      inTurn(async () => {
        const planned = changesFromFeed(ofChannel(channelId), entries, channelId);
        if (!planned.length) return 0;
        const added = planned.filter(({ isNew }) => isNew).map(({ video }) => video);
        const inFeed = new Set(entries.map((entry) => entry.id));
        const surplus = () =>
          surplusIn([...ofChannel(channelId), ...added]).filter((video) => !inFeed.has(video.id));
        const doomed = added.length ? surplus() : NONE;
        const setText = await descriptions.open([...planned.map(({ video }) => video), ...doomed]);
        if (!isWanted()) return 0;
        const removed = doomed.length ? surplus().filter((video) => doomed.includes(video)) : NONE;
        removed.forEach((video) => setText(video));
        for (const { video, description } of planned) video.descriptionPage = setText(video, description);
        change(
          channelId,
          planned.map(({ video }) => video),
          removed,
        );
        texts++;
        if (isArrival) arrived.push(...added.map((video) => video.id));
        return added.length;
      }),

    // `changesOf` is given the channel's videos, and gives those that it changed.
    update: (channelId, changesOf) => inTurn(() => change(channelId, changesOf(ofChannel(channelId)))),

    keepOnly(isFollowed) {
      const isGone = (id) => !isFollowed(id);
      const channelIds = [...byChannel.keys()].filter(isGone);
      const outgoing = joinLists(channelIds.map(ofChannel));
      channelIds.forEach((id) => byChannel.delete(id));
      channelInfo.ids().filter(isGone).forEach(channelInfo.remove);
      if (!outgoing.length) return;
      unpublished.push({ outgoing, incoming: NONE });
      publish();
      // Only the videos say where their descriptions are, so they leave the disk last, and after a kill the next
      // launch finishes the job.
      inTurn(async () => {
        await descriptions.erase(outgoing);
        savePagesOf(outgoing);
        storage.flush();
      });
    },
  };
}
