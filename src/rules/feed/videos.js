import { FEED_ENTRIES, SHORT_MAX_SEC, VIDEOS_A_PAGE } from '../../config/limits';
import { CHANNEL_ID, VIDEO_ID } from '../../config/platform';
import { compareText } from '../../utils/text';
import { isNumber, isText, matching, optional, shape } from '../../utils/validators';

// Every video is made here, so that all have one shape and a long list stays quick to walk.
export const makeVideo = (fields, channelId = fields.channelId, page = fields.page) => ({
  id: fields.id,
  channelId,
  page,
  title: fields.title,
  publishedAt: fields.publishedAt,
  thumbnailUrl: fields.thumbnailUrl || '',
  durationSec: fields.durationSec || 0,
  descriptionPage: fields.descriptionPage || 0,
  fingerprint: fields.fingerprint || 0,
  isShort: Boolean(fields.isShort),
  isVertical: Boolean(fields.isVertical),
  isMembersOnly: Boolean(fields.isMembersOnly),
  hasNoViews: Boolean(fields.hasNoViews),
  isStream: Boolean(fields.isStream),
  isDateRough: Boolean(fields.isDateRough),
  isLengthConfirmed: Boolean(fields.isLengthConfirmed),
});

// JSON leaves out what is undefined. The channel and the page are in the key.
export const storedForm = (video) => ({
  id: video.id,
  title: video.title,
  publishedAt: video.publishedAt,
  thumbnailUrl: video.thumbnailUrl || undefined,
  durationSec: video.durationSec || undefined,
  descriptionPage: video.descriptionPage || undefined,
  fingerprint: video.fingerprint || undefined,
  isShort: video.isShort || undefined,
  isVertical: video.isVertical || undefined,
  isMembersOnly: video.isMembersOnly || undefined,
  hasNoViews: video.hasNoViews || undefined,
  isStream: video.isStream || undefined,
  isDateRough: video.isDateRough || undefined,
  isLengthConfirmed: video.isLengthConfirmed || undefined,
});

const STORED = {
  id: matching(VIDEO_ID),
  title: isText,
  publishedAt: isNumber,
  thumbnailUrl: optional(isText),
  durationSec: optional(isNumber),
  descriptionPage: optional(isNumber),
};
export const isStoredVideo = shape(STORED);
export const isVideo = shape({ ...STORED, channelId: matching(CHANNEL_ID) });

export const isShort = (video) =>
  video.isShort || (video.isVertical && video.isLengthConfirmed && video.durationSec <= SHORT_MAX_SEC);

// What a Watch Later or History record keeps, since another device may never see the video in a feed.
export const noteOf = (video, at) => ({
  at,
  title: video.title,
  channelId: video.channelId,
  publishedAt: video.publishedAt,
  isShort: isShort(video),
  isMembersOnly: video.isMembersOnly,
});

export const videoFromNote = (id, note) => makeVideo({ ...note, id });

export const newestFirst = (a, b) =>
  b.publishedAt - a.publishedAt || compareText(a.id, b.id) || compareText(a.channelId, b.channelId);

// lodash's uniqBy compares every pair in a list under 200 long, which most channels are.
export function oneOfEachId(videos) {
  const ids = new Set();
  return videos.filter(({ id }) => !ids.has(id) && ids.add(id));
}

const isSameVideo = (a, b) => Object.keys(a).every((key) => a[key] === b[key]);

// A feed holds only the latest entries, so they are merged by id. Gives the videos that are new or changed.
// New ones fill the channel's last storage page and then start another.
export function changesFromFeed(known, entries, channelId) {
  const byId = new Map(known.map((video) => [video.id, video]));
  let page = known.reduce((last, video) => Math.max(last, video.page), 0);
  let room = VIDEOS_A_PAGE - known.filter((video) => video.page === page).length;
  const changes = [];
  for (const entry of oneOfEachId(entries)) {
    const before = byId.get(entry.id);
    if (before && entry.isDateRough) continue;
    if (!before && room-- <= 0) {
      page++;
      room = VIDEOS_A_PAGE - 1;
    }
    const fields = { ...before, isDateRough: false, ...entry, isShort: entry.isShort || before?.isShort };
    const video = makeVideo(fields, channelId, before?.page ?? page);
    if (before && isSameVideo(before, video)) continue;
    changes.push({ video, isNew: !before, description: entry.description });
  }
  return changes;
}

// The members list is as short as any feed, so it says nothing of videos older than its last entry.
export function changesFromMembers(known, members) {
  const ids = new Set(members.map((entry) => entry.id));
  const reach =
    members.length < FEED_ENTRIES ? -Infinity : Math.min(...members.map((entry) => entry.publishedAt));
  return known
    .filter(
      (video) =>
        video.isMembersOnly !== ids.has(video.id) && (ids.has(video.id) || video.publishedAt > reach),
    )
    .map((video) => ({ ...video, isMembersOnly: ids.has(video.id) }));
}

// A stream stays one, so a list that lacks it, or a wrong 404, changes nothing.
export function changesFromStreams(known, streams) {
  const ids = new Set(streams.map((entry) => entry.id));
  return known
    .filter((video) => !video.isStream && ids.has(video.id))
    .map((video) => ({ ...video, isStream: true }));
}
