import {
  LIVE_STATUS_MS,
  PAGE_READS_KEPT_FOR_GAPS,
  ROW_DETAILS_AFTER_MS,
  TAB_VIDEOS,
} from '../../config/limits';
import { withDates } from '../../rules/feed/gaps';
import { hasElapsed } from '../../rules/feed/refresh';
import { tabToRead } from '../../rules/feed/tabs';
import { isShort } from '../../rules/feed/videos';

// Reads a channel's Videos or Live tab for the lengths of rows that are on or near the screen, one page at a time.
// `statuses` maps a video that is live or upcoming to { status, at }. Those pass, so they are not stored.
export function createRowDetailsStore(app) {
  const {
    services,
    makeStore,
    log,
    appStatus,
    serverClock,
    pace,
    library,
    videos,
    channelInfo,
    lengths,
    refresh,
  } = app;
  const store = makeStore({ statuses: new Map() });
  const wanted = new Set();
  let isReading = false;
  let cancelTimer = null;

  function statusOf(id) {
    const { status, at } = store.getState().statuses.get(id) ?? {};
    return hasElapsed(at, LIVE_STATUS_MS, services.clock.now()) ? null : status;
  }
  const newestOf = (channelId) =>
    videos
      .ofChannel(channelId)
      .reduce((newest, video) => (isShort(video) ? newest : Math.max(newest, video.publishedAt)), 0);

  function nextRead() {
    for (const { channelId, id } of wanted) {
      const video = !statusOf(id) && library.statusOf(channelId) === 'ok' && videos.find(channelId, id);
      const tab =
        video && tabToRead(video, channelInfo.get(channelId), newestOf(channelId), services.clock.now());
      if (tab) return { channelId, tab };
    }
    return null;
  }

  async function take(channelId, tab, page) {
    const statuses = new Map(store.getState().statuses);
    for (const { id, status } of page.videos) {
      if (status) statuses.set(id, { status, at: services.clock.now() });
      else statuses.delete(id);
    }
    if (statuses.size || store.getState().statuses.size) store.setState({ statuses });
    const known = page.videos.filter(({ lengthSec, status }) => lengthSec && !status);
    // Neither tab lists Shorts, so no length can turn a row into one and hide it.
    await lengths.confirm(channelId, new Map(known.map(({ id, lengthSec }) => [id, lengthSec])), {
      isVertical: false,
    });
    if (page.avatarUrl) library.noteAbout(channelId, { avatarUrl: page.avatarUrl });
    const dated = withDates(page.videos, videos.ofChannel(channelId), serverClock.now());
    return dated.length < TAB_VIDEOS ? 0 : dated[dated.length - 1].publishedAt;
  }

  // Gives whether to go on. A page that cannot be read is left for the day, and one that did not arrive is not.
  async function read({ channelId, tab }) {
    const note = { at: services.clock.now(), newestAt: newestOf(channelId) };
    try {
      note.reachesTo = await take(
        channelId,
        tab,
        await pace.readPage(() => services.platform.uploads(tab, channelId)),
      );
    } catch (error) {
      if (['postponed', 'unreachable', 'refused'].includes(log.asProblem(error, 'appError').code))
        return false;
    }
    library.noteAbout(channelId, { [`${tab}Tab`]: note });
    videos.publish();
    return true;
  }

  // Feeds and gaps come first.
  function mayRead() {
    const { isRunning, hasRun, arriving } = refresh.store.getState();
    return (
      hasRun &&
      !isRunning &&
      !arriving.length &&
      appStatus.get().isForeground &&
      pace.pagesLeft() > PAGE_READS_KEPT_FOR_GAPS
    );
  }

  async function readAll() {
    cancelTimer = null;
    if (isReading) return;
    isReading = true;
    for (let next = mayRead() && nextRead(); next && (await read(next));) next = mayRead() && nextRead();
    isReading = false;
  }
  const readSoon = () =>
    void (wanted.size && (cancelTimer ??= services.clock.after(ROW_DETAILS_AFTER_MS, readAll)));

  return {
    statusOf,
    // For as long as its row is drawn. Gives the function to call when it no longer is.
    want(video) {
      const wish = { channelId: video.channelId, id: video.id };
      if (!video.isLengthConfirmed) wanted.add(wish);
      readSoon();
      return () => void wanted.delete(wish);
    },
    start: () => [appStatus, refresh].forEach((part) => part.store.subscribe(readSoon)),
    stop: () => cancelTimer?.(),
  };
}
