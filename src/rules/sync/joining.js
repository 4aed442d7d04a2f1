import { isPrivateRemoval, isRemoval, revise } from './edits';
import { takenVersion } from './merge';
import { addressOf, recordIdOf } from './records';
import { unpack } from './stamps';
import { mergeVersions, remade } from './versions';

// When two libraries that grew apart first meet, a removal in one says nothing of what the other holds.

// `seen` and `writes` name the devices whose saves went into each.
export function areStrangers(seen, writes) {
  const writers = Object.keys(writes);
  return !Object.keys(seen).length || (writers.length > 0 && !writers.some((writer) => writer in seen));
}

// Whether these are only the defaults that any new install has.
export const isBlank = (records) => records.every(({ modifiedAt }) => modifiedAt === 0);

function prevailing(record, rival, now) {
  const merged = mergeVersions(record, rival);
  return isRemoval(merged) === isRemoval(record) ? merged : remade(record, now, rival);
}

// A subscription keeps the id of a deleted folder, which must not displace a real one.
function inRealFolder(merged, versions, hasRecord) {
  const { profileId } = addressOf(merged.recordId);
  const { folderId } =
    [merged, ...versions].find(
      (each) => each.folderId && hasRecord(recordIdOf({ kind: 'folder', profileId, subject: each.folderId })),
    ) ?? merged;
  if (folderId === merged.folderId) return merged;
  return revise(merged, { fields: { folderId }, isMending: true }, merged.recordId, 0);
}

// In place of `takenVersion`, for a stranger's file. `isFirstJoin` says that this device has never synced.
export function joinedVersion(mine, theirs, { isChild, isFirstJoin, hasRecord, now }) {
  if (!mine || isPrivateRemoval(mine)) return theirs;
  if (isRemoval(mine) === isRemoval(theirs))
    return inRealFolder(takenVersion(mine, theirs), [mine, theirs], hasRecord);

  const { kind, profileId } = addressOf(mine.recordId);
  const [kept, removal] = isRemoval(mine) ? [theirs, mine] : [mine, theirs];
  if (kind === 'subscription' && isChild(profileId)) {
    const knewOfRemoval = unpack(kept).removed === unpack(removal).made;
    return removal === theirs && !knewOfRemoval ? prevailing(theirs, mine, now) : mergeVersions(mine, theirs);
  }
  const isOfThisVeryThing =
    kind === 'profile' || (kind === 'subscription' && removal.addedAt === kept.addedAt);
  const wasSynced = removal === theirs || !isFirstJoin;
  return isOfThisVeryThing && wasSynced ? mergeVersions(mine, theirs) : prevailing(kept, removal, now);
}

const REMOVABLE = ['subscription', 'later', 'opened', 'position', 'muted'];

// Other devices remember removals that the file has dropped. What an adult brings along is made afresh, after those.
export function isBroughtAlong(record, isChild) {
  if (record.deleted || record.queued !== 'new') return false;
  const { kind, profileId } = addressOf(record.recordId);
  return REMOVABLE.includes(kind) && !isChild(profileId);
}

// What the device should hold, given its own version and a backup's. An adult loses nothing and gets back what they
// deleted. For a child the later decision stands.
export function restoredVersion(mine, theirs, { isChild, hasSynced, now }) {
  const { kind, profileId } = addressOf(theirs.recordId);
  const comesBack = !isRemoval(theirs) && !isChild(profileId) && kind !== 'position';
  if (!mine) return comesBack && hasSynced && kind !== 'watched' ? remade(theirs, now) : theirs;
  if (isRemoval(mine) && comesBack) return remade(theirs, now, mine);
  const isDefault = mine.modifiedAt === 0;
  const mayRemove = isDefault || (kind === 'subscription' && isChild(profileId));
  return isRemoval(theirs) && !mayRemove ? mine : mergeVersions(mine, theirs);
}
