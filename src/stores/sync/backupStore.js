import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { isRemoval } from '../../rules/sync/edits';
import {
  areTwoPeople,
  FIRST_RECORD_ID,
  isFirstProfileUsed,
  isOfFirstProfile,
  moved,
  movedIdOf,
} from '../../rules/sync/firstProfile';
import { restoredVersion } from '../../rules/sync/joining';
import { addressOf, isProfileRecord, profileRecordId } from '../../rules/sync/records';
import { hasParts } from '../../rules/sync/stamps';
import { parseSyncFile, refuseLargeFile, writeSyncFile } from '../../rules/sync/syncFile';
import { withoutQueue } from '../../rules/sync/versions';

const COUNTED = ['profile', 'subscription', 'folder', 'watched', 'later', 'opened', 'blocked', 'muted'];

// Back up and Restore, in the sync file's format. `job` is the one under way. A `report` has a `problem`, or how many
// records of each kind were `added`, and how many of a child's were `leftRemoved`.
export function createBackupStore(app) {
  const { services, makeStore, log, appStatus, longWork, overlay, records, recordIntake } = app;
  const { profiles, parentSession, family, refresh, sync } = app;
  const { inSteps } = longWork;
  const store = makeStore({ job: null, report: null });

  // Of the deletions it has those of profiles and channels, so that a new phone never takes those back either.
  async function makeText({ marksMax = Infinity } = {}) {
    await appStatus.whenLoaded();
    const kept = [];
    await inSteps(records.all(), (record) => {
      // A child's channel can come back from wherever this is restored, so its removal will have to sync.
      if (record.addedByParent || record.isKid) recordIntake.offer(record);
      if (!isRemoval(record) || hasParts(record)) kept.push(withoutQueue(record));
    });
    records.publish();
    if (kept.length <= marksMax) return writeSyncFile({ records: kept }, inSteps);
    const [marks, others] = partition(kept, (record) => 'watched' in record);
    return writeSyncFile({ records: others.concat(sortBy(marks, 'modifiedAt').slice(-marksMax)) }, inSteps);
  }

  const countOf = (kind) =>
    sumBy(profiles.all(), ({ id }) =>
      sumBy([...records.table(kind, id).values()], (record) => Number(record.watched !== false)),
    );
  const counts = () => Object.fromEntries(COUNTED.map((kind) => [kind, countOf(kind)]));

  // The backup's first profile may be someone other than this device's.
  function keptApart(incoming) {
    const own = records.all();
    const [mine, theirs] = [own, incoming].map((side) =>
      side.find(({ recordId }) => recordId === FIRST_RECORD_ID),
    );
    if (!areTwoPeople(mine, theirs) || mine.deleted || theirs.deleted || !isFirstProfileUsed(own))
      return incoming;
    const id = movedIdOf(`${theirs.name} ${theirs.isKid}`);
    return incoming.map((record) => (isOfFirstProfile(record) ? moved(record, { id }, own) : record));
  }

  async function restore(text) {
    const file = await parseSyncFile(text, inSteps);
    await appStatus.whenLoaded();
    const before = counts();
    const incoming = keptApart(file.records);
    const childIds = new Set(
      incoming.filter(({ isKid }) => isKid).map(({ recordId }) => addressOf(recordId).profileId),
    );
    const isChild = (profileId) => childIds.has(profileId) || recordIntake.isChild(profileId);
    const restoring = { isChild, hasSynced: sync.hasSynced(), now: services.clock.now() };
    const hasOwner = (record) =>
      isProfileRecord(record) ||
      records.versionOf(profileRecordId(addressOf(record.recordId).profileId))?.deleted === false;
    let leftRemoved = 0;
    function decide(mine, theirs) {
      if (!hasOwner(theirs)) return mine;
      const version = restoredVersion(mine, theirs, restoring);
      if (version.deleted && (theirs.addedByParent || theirs.isKid)) leftRemoved++;
      return version;
    }
    await recordIntake.stayingAdult(async () => {
      await recordIntake.take(incoming, decide);
      records.publish({ isEdit: true });
    });
    await recordIntake.saved().finally(() => void refresh.runForUnfetched());
    return { added: mapValues(counts(), (count, kind) => Math.max(0, count - before[kind])), leftRemoved };
  }

  // Gives whether it was restored. `file` is { size, readText }.
  async function restoreFrom(file) {
    if (!file || store.getState().job) return false;
    store.setState({ job: 'restoring', report: null });
    try {
      refuseLargeFile(file.size);
      store.setState({ job: null, report: await restore(await file.readText()) });
      return true;
    } catch (error) {
      store.setState({ job: null, report: { problem: log.asProblem(error, 'listUnreadable').code } });
      return false;
    }
  }

  const dismissReport = () => store.setState({ report: null });
  profiles.onSwitch(dismissReport);

  return {
    store,
    makeText,
    dismissReport,
    restoreFrom: family.guardedUnlessFresh(restoreFrom),
    restore: family.guardedUnlessFresh(() =>
      parentSession.duringSystemSheet(services.files.pick).then(restoreFrom),
    ),
    backUp: parentSession.guarded(async () => {
      if (store.getState().job) return;
      store.setState({ job: 'backingUp' });
      try {
        const text = await makeText().finally(() => store.setState({ job: null }));
        const day = new Date(services.clock.now() + services.clock.zoneOffsetMs()).toISOString().slice(0, 10);
        const share = () =>
          services.files.share(`channel-feed-reader-backup-${day}.json`, text, 'application/json');
        // The share sheet leads out of the app, so it opens only if the parent is still there.
        if (parentSession.isOpen()) await parentSession.duringSystemSheet(share);
      } catch (error) {
        log.record(error);
        overlay.toast({ key: 'export.failed' });
      }
    }),
  };
}
