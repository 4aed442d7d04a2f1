import { EARLY_ACCESS_MS, FETCHES_AT_ONCE } from '../../config/limits';
import { hidesStreams, isHiddenKind } from '../../rules/family/access';
import { coverageAfter } from '../../rules/feed/gaps';
import { uploadsADayIn } from '../../rules/feed/refresh';
import { changesFromMembers, changesFromStreams } from '../../rules/feed/videos';
import { memoLast } from '../../utils/memo';
import { workThrough } from '../../utils/workThrough';

// A channel's feed does not say which uploads are members-only or streams. Each kind has a list of its own.
const LISTS = {
  members: { flag: 'isMembersOnly', changesFrom: changesFromMembers, whenRead: { isMembersDue: false } },
  streams: { flag: 'isStream', changesFrom: changesFromStreams, whenRead: { areStreamsKnown: true } },
};

// Takes fetched videos into the library, with the lists that say which of them are to be hidden.
export function createIntake({ services, log, pace, records, profiles, library, videos, channelInfo }) {
  const hasEarlyAccess = (id) =>
    videos
      .ofChannel(id)
      .some((video) => video.isMembersOnly && services.clock.now() - video.publishedAt < EARLY_ACCESS_MS);
  const isStreamsWanted = (followers) =>
    followers.some((follower) => hidesStreams(follower.subscription, follower));

  // A failure counts for nothing: the list stays due, and its videos are shown meanwhile.
  async function readList(id, kind) {
    try {
      const entries = (await pace.inTurn(() => services.platform.listFeed(kind, id)))?.entries ?? [];
      await videos.update(id, (known) => LISTS[kind].changesFrom(known, entries));
      library.noteAbout(id, LISTS[kind].whenRead);
      return new Set(entries.map((entry) => entry.id));
    } catch (error) {
      log.record(error);
      return new Set();
    }
  }

  // New videos wait for the lists that may hide them, unless `mayWait` says that there is no time for that.
  async function add(id, entries, { isArrival = true, mayWait = () => true } = {}) {
    const followers = entries.length ? library.followersOf(id) : [];
    const isNews = (entry) =>
      !videos.find(id, entry.id) && followers.some((follower) => !isHiddenKind(entry, follower));
    let flagged = entries;
    if (entries.some(isNews)) {
      library.noteAbout(id, { isMembersDue: true, areStreamsKnown: false });
      const wantsMembers =
        followers.some(({ hideMembersOnly }) => hideMembersOnly) && (hasEarlyAccess(id) || mayWait());
      for (const kind of [wantsMembers && 'members', isStreamsWanted(followers) && 'streams'].filter(
        Boolean,
      )) {
        const ids = await readList(id, kind);
        flagged = flagged.map((entry) =>
          ids.has(entry.id) ? { ...entry, [LISTS[kind].flag]: true } : entry,
        );
      }
    }
    await library.ingest(id, flagged, isArrival);
    return flagged !== entries;
  }

  async function readStreamsIfDue(id) {
    if (!channelInfo.get(id).areStreamsKnown && isStreamsWanted(library.followersOf(id)))
      await readList(id, 'streams');
  }

  // Turning the stream filter on takes effect without waiting for the next round.
  let asking = Promise.resolve();
  async function askForStreams() {
    const ids = [...library.refreshable()].filter((id) => channelInfo.get(id).lastFetchedAt);
    await workThrough(ids, FETCHES_AT_ONCE, (id) => readStreamsIfDue(id).then(videos.publishSoon));
    videos.publish();
  }
  const wishesAt = memoLast(() =>
    profiles
      .all()
      .map(({ id }) => [
        profiles.preferencesFor(id).hideStreams,
        [...library.subscriptionsOf(id).values()].map(({ hideStreams }) => hideStreams ?? '').join(''),
      ])
      .join(),
  );
  const streamWishes = () => wishesAt(records.revision('preference'), records.revision('subscription'));

  return {
    start() {
      let wishes = streamWishes();
      records.store.subscribe(() => {
        if (wishes === streamWishes()) return;
        wishes = streamWishes();
        asking = asking.then(askForStreams);
      });
    },
    add,
    fingerprintsOf: (id) => videos.ofChannel(id).map((video) => video.fingerprint),
    // Gives whether the channel's lists were asked for too.
    async acceptFeed(id, feed, options) {
      const hasAskedLists = await add(id, feed.entries, options);
      library.noteAbout(id, {
        ...(feed.title && { title: feed.title }),
        ...coverageAfter(channelInfo.get(id), feed),
        uploadsADay: uploadsADayIn(feed.dates, services.clock.now()),
        lastFetchedAt: services.clock.now(),
        failCount: 0,
        cause: undefined,
        isGone: false,
      });
      return hasAskedLists;
    },
    async readDueLists(id) {
      if (channelInfo.get(id).isMembersDue || hasEarlyAccess(id)) await readList(id, 'members');
      await readStreamsIfDue(id);
    },
  };
}
