import sortBy from 'lodash/sortBy';
import { PROFILE_NAME_MAX } from '../../config/limits';
import { clip, fold, hashOf } from '../../utils/text';
import { FIRST_PROFILE_ID } from '../family/profiles';
import { addressOf, isProfileRecord, profileRecordId, recordIdOf } from './records';
import { unpack } from './stamps';

// Every device gives its first profile the same id, so that one person's two devices agree. Where the two are not
// one person, because either was deleted or made a kid, one of them moves to an id of its own.

export const FIRST_RECORD_ID = profileRecordId(FIRST_PROFILE_ID);

export const isOfFirstProfile = ({ recordId }) => addressOf(recordId).profileId === FIRST_PROFILE_ID;

export const isFirstProfileUsed = (records) =>
  records.some((record) => !record.deleted && record.modifiedAt > 0 && isOfFirstProfile(record));

// Two devices that each make the same move must end with the same id.
export const movedIdOf = (origin) => `${FIRST_PROFILE_ID}-${hashOf(origin)}`;

const rankOf = (profile) => (profile.deleted ? 2 : Number(profile.isKid));

export function areTwoPeople(a, b) {
  if (!a || !b) return false;
  if (rankOf(a) !== rankOf(b)) return true;
  return Boolean(a.isKid) && a.name !== b.name && unpack(a).edited.isKid !== unpack(b).edited.isKid;
}

// Which side's first profile must move, as { side, id, writers }, or null. A side has its `profiles`' records, and
// the `writers` whose saves went into it, its founder first.
export function firstProfileMove(device, file, { areStrangers, isFirstJoin }) {
  const profileIn = (side, id) => side.profiles.find(({ recordId }) => recordId === id);
  const firstOf = (side) => profileIn(side, FIRST_RECORD_ID);
  if (!areTwoPeople(firstOf(device), firstOf(file))) return null;

  // The other side may have met this one before, and made the move for it.
  function moveAwaiting(side, other) {
    const made = other.profiles.find(
      ({ recordId, movedFrom }) =>
        movedFrom?.some((writer) => side.writers.includes(writer)) && !profileIn(side, recordId),
    );
    return (
      made &&
      !firstOf(side).deleted && { side, id: addressOf(made.recordId).profileId, writers: side.writers }
    );
  }
  const awaiting = moveAwaiting(device, file) || moveAwaiting(file, device);
  if (awaiting) return awaiting;

  if (!areStrangers || (isFirstJoin && firstOf(device).deleted)) return null;
  const [side] = isFirstJoin
    ? [device]
    : sortBy([device, file], (each) => rankOf(firstOf(each)), 'writers.0');
  return { side, id: movedIdOf(side.writers[0]), writers: side.writers };
}

function freeName(name, takenNames) {
  const isTaken = (candidate) => takenNames.some((taken) => fold(taken) === fold(candidate));
  let free = name;
  for (let number = 2; isTaken(free); number++) free = `${clip(name, PROFILE_NAME_MAX - 3)} ${number}`;
  return free;
}

// One of the first profile's records under its new id. `others` are the records of the side that it joins.
export function moved(record, { id: profileId, writers = [] }, others) {
  const recordId = recordIdOf({ ...addressOf(record.recordId), profileId });
  if (record.recordId !== FIRST_RECORD_ID) return { ...record, recordId };
  const takenNames = others
    .filter((other) => isProfileRecord(other) && !other.deleted && other.recordId !== recordId)
    .map(({ name }) => name);
  return { ...record, recordId, name: freeName(record.name, takenNames), movedFrom: writers };
}
