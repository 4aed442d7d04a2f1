import { LIST_PAGE_VIDEOS, TAB_VIDEOS } from '../../config/limits';
import { coverageAfterFill, feedReaches, gapStartOf, roughEntryOf, withDates } from '../../rules/feed/gaps';
import { newSince } from '../../rules/feed/unwatched';
import { isShort } from '../../rules/feed/videos';
import { Problem } from '../../utils/problem';

// Finds the uploads that a channel's feed did not reach: in its long-form and stream feeds, and then in its pages.
export function createGapFiller({ services, log, serverClock, pace, library, videos, channelInfo, intake }) {
  const filling = new Set();
  // Channels whose feeds have already fallen short, so that only a page can help.
  const needingPage = new Set();

  const neededFrom = (id) =>
    Math.min(...library.followersOf(id).map(({ subscription }) => newSince(subscription)));
  const startOf = (id) => gapStartOf(channelInfo.get(id), neededFrom(id));

  // Gives the page's videos with dates, and whether they go back as far as `start`.
  async function readPage(id, kind, start, size) {
    needingPage.add(id);
    const page = await pace.readPage(() => services.platform.uploads(kind, id));
    const dated = withDates(page.videos, videos.ofChannel(id), serverClock.now());
    return {
      isEmpty: !dated.length,
      entries: dated.filter(({ publishedAt }) => publishedAt >= start).map(roughEntryOf),
      reaches: dated.length < size || dated[dated.length - 1].publishedAt <= start,
    };
  }

  // A channel's latest ordinary video is in one list or the other, so two empty answers cannot both be true.
  const holdsVideoOutside = (id, streams) =>
    videos
      .ofChannel(id)
      .some(
        (video) =>
          video.publishedAt >= channelInfo.get(id).knownFrom &&
          !isShort(video) &&
          !video.isMembersOnly &&
          !video.isStream &&
          !streams.some((stream) => stream.id === video.id),
      );

  // Gives whether the lists reached back to `start`. Throws if that is not known.
  async function collect(id, start, options) {
    const answers = await Promise.allSettled(
      ['longForm', 'streams'].map((kind) => pace.inTurn(() => services.platform.listFeed(kind, id))),
    );
    const [longForm, streamFeed] = answers.map(({ value }) => value);
    const streams = (streamFeed?.entries ?? []).map((entry) => ({ ...entry, isStream: true }));
    const isUnknown = (entry) => !videos.find(id, entry.id);
    await intake.add(id, [...(longForm?.entries ?? []), ...streams].filter(isUnknown), options);

    const pages = [];
    async function addPage(kind, size, fields) {
      const page = await readPage(id, kind, start, size);
      await library.ingest(
        id,
        page.entries.map((entry) => ({ ...entry, ...fields })),
        options.isArrival,
      );
      pages.push(page);
      return page;
    }
    if (!longForm || !feedReaches(longForm, start)) {
      const { isEmpty } = await addPage('longForm', LIST_PAGE_VIDEOS);
      if (isEmpty && (longForm || holdsVideoOutside(id, streams))) throw new Problem('badAnswer');
    }
    if (answers[1].reason) throw answers[1].reason;
    if (streamFeed && !feedReaches(streamFeed, start)) {
      const { isEmpty } = await addPage('streams', TAB_VIDEOS, { isStream: true });
      if (isEmpty) throw new Problem('badAnswer');
    }
    return pages.every(({ reaches }) => reaches);
  }

  // Whatever goes wrong, the gap stays open and is tried again after the next round.
  async function fill(id, options = { isArrival: true }) {
    const start = startOf(id);
    const before = channelInfo.get(id);
    if (start === null || before.isGone || filling.has(id)) return;
    if (needingPage.has(id) && pace.pagesLeft() <= 0) return;
    filling.add(id);
    try {
      const reaches = await collect(id, start, options);
      needingPage.delete(id);
      // A feed that came meanwhile may have opened another hole.
      if (channelInfo.get(id).newestAt !== before.newestAt) return;
      library.noteAbout(id, {
        ...coverageAfterFill(before, start),
        ...(!reaches && { hasLostUploads: true }),
      });
    } catch (error) {
      log.record(error);
    } finally {
      filling.delete(id);
    }
  }

  return { fill, neededFrom, hasGap: (id) => startOf(id) !== null };
}
