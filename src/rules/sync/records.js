import { CHANNEL_SHARDS, MARK_SHARDS, USAGE_SHARDS } from '../../config/limits';
import { CHANNEL_ID, VIDEO_ID } from '../../config/platform';
import { hashOf } from '../../utils/text';
import { isFlag, isNumber, isText, listOf, mapOf, matching, optional, shape } from '../../utils/validators';

const ID = /^[\w-]{1,64}$/;
const videoNote = { at: isNumber, title: isText, channelId: matching(CHANNEL_ID), publishedAt: isNumber };

const isWatchedPart = shape({ ...videoNote, sec: isNumber });

// All the records of one video share a shard, so a mark and its position reset are one write.
const kind = (subject, shelf, shards, fields) => ({ subject, shelf, shards, hasFields: shape(fields) });
const KINDS = new Map([
  [
    'profile',
    kind(/^$/, 'profile', 1, {
      name: isText,
      avatarColor: isText,
      isKid: isFlag,
      createdAt: isNumber,
      movedFrom: optional(listOf(isText)),
    }),
  ],
  ['preference', kind(ID, 'profile', 1, {})],
  [
    'subscription',
    kind(CHANNEL_ID, 'channels', CHANNEL_SHARDS, {
      addedAt: isNumber,
      addedByParent: isFlag,
      title: isText,
      customTitle: optional(isText),
      folderId: optional(isText),
    }),
  ],
  ['folder', kind(ID, 'channels', CHANNEL_SHARDS, { name: isText, order: isNumber })],
  ['watched', kind(VIDEO_ID, 'marks', MARK_SHARDS, { watched: isFlag, at: optional(isNumber) })],
  ['position', kind(VIDEO_ID, 'marks', MARK_SHARDS, { sec: isNumber })],
  ['later', kind(VIDEO_ID, 'marks', MARK_SHARDS, videoNote)],
  ['opened', kind(VIDEO_ID, 'marks', MARK_SHARDS, videoNote)],
  ['blocked', kind(VIDEO_ID, 'blocks', CHANNEL_SHARDS, videoNote)],
  ['muted', kind(ID, 'profile', 1, { text: isText })],
  ['usage', kind(ID, 'usage', USAGE_SHARDS, { day: isNumber, sec: isNumber, videos: mapOf(isWatchedPart) })],
]);
export const RECORD_KINDS = [...KINDS.keys()];

export const recordIdOf = ({ kind: name, profileId, subject }) =>
  subject ? `${name}/${profileId}/${subject}` : `${name}/${profileId}`;

export const profileRecordId = (profileId) => recordIdOf({ kind: 'profile', profileId });

export const isProfileRecord = ({ recordId }) => recordId.startsWith('profile/');

export function addressOf(recordId) {
  const [name, profileId = '', subject = ''] = recordId.split('/');
  return { kind: name, profileId, subject };
}

export const isKnownRecord = (record) => KINDS.has(record.recordId.slice(0, record.recordId.indexOf('/')));

export function shardOf({ kind: name, profileId, subject }) {
  const { shelf, shards } = KINDS.get(name);
  return `records/${profileId}/${shelf}/${hashOf(subject) % shards}`;
}

const areStamps = shape({
  at: isNumber,
  made: isNumber,
  edited: optional(mapOf(isNumber)),
  removed: optional(isNumber),
  undone: optional(listOf(isNumber)),
});
const hasEnvelope = shape({
  recordId: isText,
  modifiedAt: isNumber,
  deleted: isFlag,
  stamps: optional(areStamps),
});

// A record of a kind that this version does not know is valid, and is passed along untouched.
export function isValidRecord(record) {
  if (!hasEnvelope(record)) return false;
  const address = addressOf(record.recordId);
  const known = KINDS.get(address.kind);
  if (!known) return true;
  const isAddressed =
    ID.test(address.profileId) &&
    known.subject.test(address.subject) &&
    recordIdOf(address) === record.recordId;
  return isAddressed && (record.deleted || known.hasFields(record));
}
