import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import { DAY_MS } from '../../config/limits';
import { hasElapsed } from '../../rules/feed/refresh';
import { firstProfileMove, isFirstProfileUsed, isOfFirstProfile, moved } from '../../rules/sync/firstProfile';
import { areStrangers, isBlank, isBroughtAlong, joinedVersion } from '../../rules/sync/joining';
import {
  descendsFrom,
  isExpiredTombstone,
  isWorthWriting,
  joinWrites,
  planRecord,
  takenVersion,
} from '../../rules/sync/merge';
import { isKnownRecord, isProfileRecord, profileRecordId } from '../../rules/sync/records';
import { remade } from '../../rules/sync/versions';
import { Problem } from '../../utils/problem';

const NO_FILE = { records: [], writes: {}, prunedThrough: 0 };

// Gives a function that merges the library with the sync file once. `link` is this device's note of what it has seen.
export function createMergeRound(
  { services, log, longWork, records, recordIntake, family },
  link,
  cloudFile,
) {
  const { inSteps } = longWork;
  const { isChild } = recordIntake;
  // The last file that was taken in, and the last edits that it is known to hold.
  let agreed = {};

  async function indexOf(file) {
    const byId = new Map();
    await inSteps(file.records, (record) => byId.set(record.recordId, record));
    return byId;
  }

  async function noteSeen(writes) {
    if (!(await link.set({ seen: joinWrites(writes, link.get().seen) }))) throw new Problem('unsaved');
  }

  // Gives the file's records as they are to be taken in.
  async function keepPeopleApart(file, meeting) {
    const { seen, writer } = link.get();
    const device = {
      profiles: records.ownersOf('profile').map(profileRecordId).map(records.versionOf).filter(Boolean),
      writers: isEmpty(seen) ? [writer] : Object.keys(seen),
    };
    const inFile = { profiles: file.records.filter(isProfileRecord), writers: Object.keys(file.writes) };
    const move = firstProfileMove(device, inFile, meeting);
    if (!move) return file.records;
    const own = records.all();
    if (move.side === device) {
      if (!meeting.isFirstJoin || isFirstProfileUsed(own))
        await recordIntake.moveFirstProfile(move, file.records);
      return file.records;
    }
    return file.records.map((record) => (isOfFirstProfile(record) ? moved(record, move, own) : record));
  }

  async function takeIn(file, byId, isStale = () => false) {
    const { seen } = link.get();
    const now = services.clock.now();
    const meeting = { areStrangers: areStrangers(seen, file.writes), isFirstJoin: isEmpty(seen) };
    const isNobodys = isEmpty(file.writes) && isBlank(file.records);
    const incoming = isNobodys ? [] : await keepPeopleApart(file, meeting);
    if (!meeting.areStrangers)
      return recordIntake.take(incoming, (mine, theirs) =>
        !mine && isStale(theirs) ? mine : takenVersion(mine, theirs),
      );

    const hasRecord = (id) =>
      [records.versionOf(id), byId.get(id)].some((version) => version?.deleted === false);
    const joining = { ...meeting, isChild, hasRecord, now };
    await recordIntake.stayingAdult(async () => {
      await recordIntake.take(incoming, (mine, theirs) => joinedVersion(mine, theirs, joining));
      await inSteps(records.all(), ({ recordId }) => {
        const mine = !byId.has(recordId) && records.versionOf(recordId);
        if (mine && isBroughtAlong(mine, isChild)) recordIntake.put(remade(mine, now));
      });
      records.publish();
    });
    // Once the file's writers are noted, the two are strangers no more.
    return recordIntake.saved();
  }

  // A copy may be months old, and hold what the file has since deleted and forgotten. Its writers are noted with a
  // count of 0, so that each of them still writes back whatever of its own is missing.
  async function takeInCopy(copy, { prunedThrough }) {
    const hasNewcomer = Object.keys(copy.writes).some((writer) => !(writer in link.get().seen));
    await takeIn(copy, await indexOf(copy), ({ modifiedAt }) => !hasNewcomer && modifiedAt <= prunedThrough);
    await noteSeen(mapValues(copy.writes, () => 0));
  }

  // Writes the file if it lacks anything, and then notes on the device that it holds everything.
  async function giveBack(file, byId) {
    const { seen, writer } = link.get();
    const now = services.clock.now();
    const known = { now, prunedThrough: file.prunedThrough, hadEverything: descendsFrom(file.writes, seen) };
    const next = { ...file, records: [] };
    const settled = [];
    let isChanged = !known.hadEverything;
    await inSteps(records.all(), (listed) => {
      const mine = listed.queued === 'new' ? recordIntake.offer(listed) : listed;
      const theirs = byId.get(mine.recordId);
      const { inFile, onDevice } = planRecord(mine, theirs, known);
      if (inFile) next.records.push(inFile);
      else if (theirs && isExpiredTombstone(theirs, now))
        next.prunedThrough = Math.max(next.prunedThrough, theirs.modifiedAt);
      isChanged ||= isWorthWriting(inFile, theirs, now);
      if (onDevice !== mine) settled.push([mine, onDevice]);
    });
    await inSteps(file.records, (record) => isKnownRecord(record) || next.records.push(record));

    if (isChanged) {
      // A device that has nothing yet has not begun a library of its own, and can still join any.
      if (!isEmpty(seen) || !isBlank(next.records))
        next.writes = { ...seen, [writer]: (seen[writer] ?? 0) + 1 };
      await cloudFile.write(next);
      // What was seen is stored before any record stops being queued, or a kill could make one look deleted.
      await noteSeen(next.writes);
    }
    await inSteps(settled, ([mine, onDevice]) => {
      const isQuiet = onDevice?.deleted === mine.deleted;
      if (records.versionOf(mine.recordId) === mine) records.replace(mine.recordId, onDevice, { isQuiet });
    });
    return isChanged ? next : file;
  }

  // With `canWait`, this device's edits stay queued unless the file has lost something. Gives whether it holds them.
  async function merge({ canWait, setsAside, isWanted }) {
    const found = await cloudFile.read({ setsAside });
    const copies = await cloudFile.readCopies();
    if (!isWanted()) return false;
    const file = found ?? NO_FILE;
    const at = services.clock.now();
    // Tombstones expire even when nothing else happens.
    if (hasElapsed(agreed.at, DAY_MS, at)) agreed = {};
    if (found && found === agreed.file && !copies.length) {
      const holdsEdits = agreed.edits === records.store.getState().lastEdits;
      if (holdsEdits || canWait) return holdsEdits;
    }

    const byId = await indexOf(file);
    if (file !== agreed.file) await takeIn(file, byId);
    await noteSeen(file.writes);
    for (const copy of copies) await takeInCopy(copy.file, file);
    records.publish();
    const isShared = (profileId) => records.versionOf(profileRecordId(profileId)).queued !== 'new';
    family.deletedIds().filter(isShared).forEach(family.removeRecordsOf);
    agreed = {};
    if (canWait && !copies.length && descendsFrom(file.writes, link.get().seen)) {
      agreed = { file, at };
      return false;
    }

    const edits = records.store.getState().lastEdits;
    agreed = { file: await giveBack(file, byId), edits, at };
    for (const { name } of copies) await cloudFile.removeCopy(name).catch(log.record);
    return true;
  }

  return (options) => merge(options).finally(records.publish);
}
