import { FEED_ENTRIES, SECOND_MS } from '../../config/limits';

// A feed holds only the latest 15 uploads. For each channel the app notes how far back its knowledge is whole:
//   knownFrom  no ordinary upload since then is missing, apart from a hole
//   holeFrom   the newest upload before a feed that did not reach back to it, or null
//   newestAt   the newest upload in the last feed

export const isFullFeed = (feed) => feed.dates.length >= FEED_ENTRIES;

export function coverageAfter({ knownFrom, holeFrom = null, newestAt }, feed) {
  const newest = { newestAt: Math.max(0, ...feed.dates) };
  if (!isFullFeed(feed)) return { ...newest, knownFrom: 0, holeFrom: null };
  const oldestAt = Math.min(...feed.dates);
  // Other uploads may share the oldest one's second.
  if (knownFrom === undefined) return { ...newest, knownFrom: oldestAt + 1, holeFrom: null };
  const hole = holeFrom ?? newestAt;
  return { ...newest, knownFrom: Math.min(knownFrom, oldestAt + 1), holeFrom: oldestAt > hole ? hole : null };
}

// The time from which uploads may be missing for someone who needs those since `neededFrom`, or null.
export function gapStartOf({ knownFrom, holeFrom = null }, neededFrom) {
  if (knownFrom > neededFrom) return neededFrom;
  return holeFrom === null ? null : Math.max(holeFrom, neededFrom);
}

export function coverageAfterFill({ knownFrom, holeFrom = null }, start) {
  const leavesOlderHole = holeFrom !== null && holeFrom < start;
  return { knownFrom: leavesOlderHole ? start : Math.min(knownFrom, start), holeFrom: null };
}

export const feedReaches = (feed, start) => !isFullFeed(feed) || Math.min(...feed.dates) <= start;

// Gives the videos of a list page a date: its own for one that is known, and otherwise the latest that its age and
// its neighbours allow, so that no video is too old for Unwatched by mistake.
export function withDates(listed, known, now) {
  const exact = new Map(
    known.filter((video) => !video.isDateRough).map((video) => [video.id, video.publishedAt]),
  );
  let newer = now;
  return listed.map((video, index) => {
    const { leastMs = 0, mostMs = Infinity } = video.age ?? {};
    const older = exact.get(listed.slice(index + 1).find(({ id }) => exact.has(id))?.id) ?? -Infinity;
    const latest = Math.min(Math.max(now - leastMs, older + SECOND_MS), newer - 1);
    newer = exact.get(video.id) ?? Math.max(latest, now - mostMs);
    return { ...video, publishedAt: newer };
  });
}

// With no gap, every ordinary upload since `neededFrom` is already held. So one that is not is older than that,
// whatever its rounded age allows, unless it is too new for the feed.
export const olderThan = (neededFrom, unknown, newestAt, now) =>
  unknown
    .filter(({ publishedAt, age }) => publishedAt < newestAt && now - (age?.mostMs ?? 0) < neededFrom)
    .map((video, index) => ({ ...video, publishedAt: Math.min(video.publishedAt, neededFrom - 1 - index) }));

export const roughEntryOf = ({ id, title, publishedAt, lengthSec, isMembersOnly }) => ({
  id,
  title,
  publishedAt,
  durationSec: lengthSec,
  isLengthConfirmed: lengthSec > 0,
  isMembersOnly,
  isDateRough: true,
});
