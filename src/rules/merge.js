import isEqual from 'lodash/isEqual';
import { FORMAT_VERSION, TOMBSTONE_MS } from '../config/limits';
import { Problem } from '../utils/problem';
import { isNumber, listOf, mapOf, optional, parseJson, shape } from '../utils/shape';
import { isKnownRecord, isValidRecord } from './records';

export function withoutQueue(record) {
  if (record.queued === undefined) return record;
  const { queued, ...rest } = record;
  return rest;
}

const canonical = (record) => JSON.stringify(Object.entries(withoutQueue(record)).sort());

const covers = (a, b) =>
  Object.keys(b).every((key) => key === 'queued' || a[key] === b[key] || isEqual(a[key], b[key]));
const isSame = (a, b) => a === b || (a.modifiedAt === b.modifiedAt && covers(a, b) && covers(b, a));

// The later edit wins. In a tie a deletion wins, then the greater text, so every device chooses alike.
export function winnerOf(a, b) {
  if (a.modifiedAt !== b.modifiedAt) return a.modifiedAt > b.modifiedAt ? a : b;
  if (a.deleted !== b.deleted) return a.deleted ? a : b;
  return canonical(a) >= canonical(b) ? a : b;
}

export const isExpiredTombstone = (record, now) => record.deleted && record.modifiedAt < now - TOMBSTONE_MS;

const isSyncFile = shape({
  version: (version) => version === FORMAT_VERSION,
  records: listOf(isValidRecord),
  writes: optional(mapOf(isNumber)),
  prunedThrough: optional(isNumber),
});

export function parseSyncFile(text) {
  const file = parseJson(text.replace(/^\ufeff/, ''));
  if (file?.version > FORMAT_VERSION) throw new Problem('syncNewer');
  if (!isSyncFile(file)) throw new Problem('syncUnreadable');
  return file;
}

// `writes` counts each writer's saves that went into a file. A file that counts all that this device has seen
// once held every record that the device has synced.
function descendsFrom(writes, seen) {
  const writers = Object.keys(seen);
  return writers.length > 0 && writers.every((writer) => writes[writer] >= seen[writer]);
}

function nextWrites(writes, seen, writer) {
  const next = { ...writes };
  for (const [name, count] of Object.entries(seen)) next[name] = Math.max(next[name] ?? 0, count);
  return { ...next, [writer]: (next[writer] ?? 0) + 1 };
}

// Merges this device's records with the sync file (null if there is none). Gives the file as it should be, whether
// that is a change, the records to take in, the local ones to forget, and what the device has now seen.
export function mergeWithFile({ local, file, seen, writer, now }) {
  const writes = file?.writes ?? {};
  let prunedThrough = file?.prunedThrough ?? 0;
  const merged = new Map();
  for (const record of file?.records ?? []) {
    const twin = merged.get(record.recordId);
    merged.set(record.recordId, twin ? winnerOf(twin, record) : record);
  }

  // Absence means deletion only with proof: the file had the record and has since dropped later tombstones.
  // A missing file, or one that overwrote this device's save, proves nothing.
  const hadEverything = descendsFrom(writes, seen);
  const wasPruned = (record) =>
    hadEverything && record.queued !== 'new' && record.modifiedAt <= prunedThrough;

  const forgotten = [];
  const current = new Map();
  let isChanged = !file;
  for (const mine of local) {
    const theirs = merged.get(mine.recordId);
    if (!theirs && wasPruned(mine)) forgotten.push(mine);
    else if (theirs && isSame(mine, theirs)) {
      // The file takes this device's copy, so that a merge with the same file need compare nothing.
      if (mine !== theirs) merged.set(mine.recordId, withoutQueue(mine));
      current.set(mine.recordId, mine);
    } else if (!theirs || winnerOf(mine, theirs) === mine) {
      merged.set(mine.recordId, withoutQueue(mine));
      current.set(mine.recordId, mine);
      isChanged = true;
    }
  }

  const records = [];
  const incoming = [];
  for (const record of merged.values()) {
    const mine = current.get(record.recordId);
    if (!mine && isKnownRecord(record)) incoming.push(withoutQueue(record));
    if (isExpiredTombstone(record, now)) {
      prunedThrough = Math.max(prunedThrough, record.modifiedAt);
      if (mine) forgotten.push(mine);
      isChanged = true;
    } else records.push(record);
  }

  const next = isChanged
    ? { ...file, version: FORMAT_VERSION, writes: nextWrites(writes, seen, writer), prunedThrough, records }
    : { ...file, records };
  return { file: next, isChanged, incoming, forgotten, seen: next.writes ?? writes };
}
