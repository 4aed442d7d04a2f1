import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { DAY_MS, RECORD_DAYS } from '../../config/limits';
import { maySee } from '../../rules/family/access';
import { noteOf, oneOfEachId, videoFromNote } from '../../rules/feed/videos';
import { memoLast } from '../../utils/memo';

// A child's record of the last 30 days, and the videos that a parent has blocked.
export function createActivity({
  services,
  serverClock,
  records,
  parentSession,
  screenTime,
  access,
  videos,
}) {
  const videoOf = (id, note) => videos.find(note.channelId, id) ?? videoFromNote(id, note);
  const recentUsage = (profileId) =>
    [...records.table('usage', profileId).values()].filter(
      ({ day }) => day > screenTime.today() - RECORD_DAYS,
    );

  const daysAt = memoLast((profileId, today) => {
    const byDay = groupBy(recentUsage(profileId), 'day');
    return range(today - RECORD_DAYS + 1, today + 1).map((day) => ({ day, sec: sumBy(byDay[day], 'sec') }));
  });

  // History also has what was opened before there was a record, with no time played.
  const watchedAt = memoLast((profileId) => {
    const since = serverClock.now() - RECORD_DAYS * DAY_MS;
    const parts = recentUsage(profileId).flatMap((usage) => Object.entries(usage.videos));
    const opened = [...records.table('opened', profileId)].filter(([, { at }]) => at > since);
    const played = groupBy(parts, ([id]) => id);
    const entries = [
      ...Object.values(played),
      ...opened.filter(([id]) => !played[id]).map((entry) => [entry]),
    ];
    return sortBy(
      entries.map((some) => {
        const [id, note] = maxBy(some, ([, { at }]) => at);
        return { id, video: videoOf(id, note), at: note.at, sec: sumBy(some, ([, { sec = 0 }]) => sec) };
      }),
      ({ at }) => -at,
    );
  });
  const watched = (profileId) =>
    watchedAt(profileId, records.revision('usage'), records.revision('opened'), screenTime.today());

  const unseenAt = memoLast((viewer, seen, { sorted }) => {
    const seenIds = new Set(seen.map(({ video }) => video.id));
    return oneOfEachId(sorted.filter((video) => maySee(video, viewer) && !seenIds.has(video.id)));
  });
  const blockedAt = memoLast((profileId) =>
    sortBy([...records.table('blocked', profileId)], ([, { at }]) => -at).map(([id, note]) =>
      videoOf(id, note),
    ),
  );

  return {
    watched,
    days: (profileId) => daysAt(profileId, screenTime.today(), records.revision('usage')),
    unseen: (profileId) =>
      unseenAt(access.childViewer(profileId), watched(profileId), videos.store.getState()),
    blocked: (profileId) => blockedAt(profileId, records.revision('blocked')),
    isBlocked: (profileId, videoId) => records.table('blocked', profileId).has(videoId),
    setBlocked: parentSession.guarded((profileId, video, isBlocked) => {
      const fields = isBlocked ? noteOf(video, services.clock.now()) : null;
      records.commit([{ kind: 'blocked', profileId, subject: video.id, fields }]);
    }),
  };
}
