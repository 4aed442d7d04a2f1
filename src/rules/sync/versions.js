import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { hasParts, pack, unpack } from './stamps';

export function withoutQueue(record) {
  if (record.queued === undefined) return record;
  const { queued, ...rest } = record;
  return rest;
}

function covers(a, b) {
  for (const key in b) if (a[key] !== b[key] && key !== 'queued' && !isEqual(a[key], b[key])) return false;
  return true;
}
export const isSameVersion = (a, b) =>
  a === b || (a.modifiedAt === b.modifiedAt && covers(a, b) && covers(b, a));

const canonical = (record) => JSON.stringify(Object.entries(withoutQueue(record)).sort());

// In a tie a deletion is later, then the greater text, so every device chooses alike.
export function laterOf(a, b) {
  if (a.modifiedAt !== b.modifiedAt) return a.modifiedAt > b.modifiedAt ? a : b;
  if (a.deleted !== b.deleted) return a.deleted ? a : b;
  return canonical(a) >= canonical(b) ? a : b;
}

function outlives(a, b) {
  if (a.undone.includes(b.made) !== b.undone.includes(a.made)) return a.undone.includes(b.made);
  return a.made > b.made || (a.made === b.made && a.deleted && !b.deleted);
}

// A field that a version lacks is as old as the version's oldest.
const editedAt = ({ edited }, name) => edited[name] ?? Math.min(...Object.values(edited));

// `timeOf` gives the stamp for each field that is to come from `other`.
function withFieldsOf(other, version, timeOf) {
  const [fields, edited] = [{ ...version.fields }, { ...version.edited }];
  for (const name of Object.keys(other.fields).filter(timeOf)) {
    fields[name] = other.fields[name];
    edited[name] = timeOf(name);
  }
  return { ...version, fields, edited };
}

// Two devices each followed the channel. The earlier follow stands, and gains whatever only the later one has.
function joinFollows(winner, loser) {
  const [first, second] = sortBy([winner, loser], 'fields.addedAt');
  const wasCleared = (name) => editedAt(first, name) > Math.max(first.edited.addedAt, second.edited[name]);
  const isGain = (name) => !first.fields[name] && second.fields[name] && !wasCleared(name);
  const { fields, edited } = withFieldsOf(second, first, (name) => isGain(name) && editedAt(first, name) + 1);
  return { ...winner, fields, edited };
}

function joinParts(winner, loser) {
  if (winner.deleted || loser.deleted || (winner.removed !== null && loser.made <= winner.removed))
    return winner;
  if (winner.fields.addedAt !== loser.fields.addedAt) return joinFollows(winner, loser);
  const joined = withFieldsOf(
    loser,
    winner,
    (name) => loser.edited[name] > editedAt(winner, name) && loser.edited[name],
  );
  // Two devices can each move a first profile, knowing of different others that share it.
  if (joined.fields.movedFrom)
    joined.fields.movedFrom = union(winner.fields.movedFrom, loser.fields.movedFrom);
  return joined;
}

// What two versions of a record come to. That is the later one, unless it would undo something that its edit was not
// about. Then it is a new version with a later `modifiedAt` than either.
export function mergeVersions(a, b) {
  const later = laterOf(a, b);
  const [newer, older] = [unpack(later), unpack(later === a ? b : a)];
  const [winner, loser] = outlives(older, newer) ? [older, newer] : [newer, older];
  const merged = {
    ...(hasParts(later) ? joinParts(winner, loser) : winner),
    undone: sortBy(
      union(
        winner.undone,
        loser.undone.filter((made) => made > winner.made),
      ),
    ),
  };
  // A video that was marked twice gets a version of its own, which neither device's Undo cancels.
  if (winner.fields.watched && loser.fields.watched && loser.fields.at < winner.fields.at)
    Object.assign(merged, { fields: loser.fields, made: later.modifiedAt + 1 });
  return isEqual(merged, newer) ? later : pack(merged, later.recordId, later.modifiedAt + 1);
}

// A record as if it had been made just now, and after `rival`.
export function remade(record, now, rival = record) {
  const { fields, deleted } = unpack(record);
  const modifiedAt = Math.max(now, record.modifiedAt + 1, rival.modifiedAt + 1);
  const fresh = unpack({ ...fields, recordId: record.recordId, modifiedAt, deleted });
  return pack({ ...fresh, made: modifiedAt }, record.recordId, modifiedAt);
}
