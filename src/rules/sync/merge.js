import { DAY_MS } from '../../config/limits';
import { TOMBSTONE_MS } from '../../config/syncLimits';
import { isPrivateRemoval } from './edits';
import { hasParts, pack, unpack } from './stamps';
import { isSameVersion, mergeVersions, withoutQueue } from './versions';

// A merge has two halves: the device takes in the file's records, and then works out what the file should hold.

export const isExpiredTombstone = (record, now) => record.deleted && record.modifiedAt < now - TOMBSTONE_MS;

// `writes` counts each writer's saves that went into a file. A file that counts all that this device has seen
// once held every record that the device has synced.
export function descendsFrom(writes, seen) {
  const writers = Object.keys(seen);
  return writers.length > 0 && writers.every((writer) => writes[writer] >= seen[writer]);
}

export function joinWrites(writes, seen) {
  const joined = { ...writes };
  for (const [name, count] of Object.entries(seen)) joined[name] = Math.max(joined[name] ?? 0, count);
  return joined;
}

// What the device should hold, given its own version, if any, and the file's.
export function takenVersion(mine, theirs) {
  if (!mine || isPrivateRemoval(mine)) return theirs;
  return isSameVersion(mine, theirs) ? mine : mergeVersions(mine, theirs);
}

const tombstoneOf = (record) =>
  pack({ ...unpack(record), deleted: true, fields: {}, edited: {} }, record.recordId, record.modifiedAt);

// The file drops a tombstone after 30 days. The device keeps it, and deletes the record again if it ever returns.
function planRemoval(mine, theirs, { now, prunedThrough }) {
  const tombstone = withoutQueue(mine);
  if (!isExpiredTombstone(mine, now)) {
    const isNews = theirs || mine.queued || mine.modifiedAt > prunedThrough;
    return { inFile: isNews ? tombstone : undefined, onDevice: tombstone };
  }
  if (!theirs || theirs.deleted) return { onDevice: tombstone };
  const again = pack(unpack(mine), mine.recordId, now);
  return { inFile: again, onDevice: again };
}

// What the file and the device should hold of one record, once the file's version has been taken in.
export function planRecord(mine, theirs, file) {
  if (isPrivateRemoval(mine)) return { onDevice: mine };
  if (mine.deleted) return planRemoval(mine, theirs, file);
  // Absence means deletion only with proof: the file had the record and has since dropped later tombstones.
  // A missing file, or one that overwrote this device's save, proves nothing.
  const wasInFile = file.hadEverything && (!mine.queued || mine.queued === 'edit');
  if (!theirs && wasInFile && file.prunedThrough > 0 && mine.modifiedAt <= file.prunedThrough)
    return { onDevice: hasParts(mine) ? tombstoneOf(mine) : undefined };
  const record = withoutQueue(mine);
  return { inFile: record, onDevice: record };
}

// Dropping a tombstone can wait a day for some other reason to write the file.
export const isWorthWriting = (planned, theirs, now) =>
  planned
    ? !theirs || !isSameVersion(planned, theirs)
    : Boolean(theirs) && isExpiredTombstone(theirs, now - DAY_MS);
