import partition from 'lodash/partition';
import { FIRST_PROFILE_ID, firstAdultOf } from '../../rules/family/profiles';
import { isPrivateRemoval, isRemoval } from '../../rules/sync/edits';
import { isFirstProfileUsed, isOfFirstProfile, moved } from '../../rules/sync/firstProfile';
import { isKnownRecord, isProfileRecord, profileRecordId } from '../../rules/sync/records';
import { Problem } from '../../utils/problem';

// Takes the records of a sync file or a backup into the library.
export function createRecordIntake({ storage, longWork, records, profiles }) {
  const put = (record) => records.replace(record.recordId, { ...record, queued: 'offered' });

  async function saved() {
    if (!(await storage.isSaved('records/'))) throw new Problem('unsaved');
  }

  return {
    put,
    saved,
    // From the record itself, since the list of profiles waits for `publish`.
    isChild: (profileId) => Boolean(records.versionOf(profileRecordId(profileId))?.isKid),

    // `decide` is given the device's version and the other, and gives the one to hold. Profiles go first, since it
    // may ask whose a record is.
    async take(incoming, decide) {
      for (const some of partition(incoming, isProfileRecord)) {
        await longWork.inSteps(some, (theirs) => {
          if (!isKnownRecord(theirs)) return;
          const mine = records.versionOf(theirs.recordId);
          const version = decide(mine, theirs);
          if (version !== mine) put(version);
        });
      }
    },

    // Notes that a record is about to leave the device, so that its deletion will have to as well.
    offer(record) {
      const mine = records.versionOf(record.recordId);
      if (mine?.queued !== 'new' || isRemoval(mine)) return mine;
      const offered = { ...mine, queued: 'offered' };
      records.replace(mine.recordId, offered, { isQuiet: true });
      return offered;
    },

    // The copies are on disk before the originals go, and are made again for any edit that came meanwhile.
    async moveFirstProfile(move, others) {
      const own = () => records.all().filter(isOfFirstProfile);
      const copy = () =>
        own()
          .filter((record) => !isPrivateRemoval(record))
          .forEach((record) => put(moved(record, move, others)));
      copy();
      await saved();
      copy();
      own().forEach(({ recordId }) => records.replace(recordId, undefined));
      records.publish();
      if (profiles.activeId() === FIRST_PROFILE_ID) profiles.carryOnAs(profiles.get(move.id));
    },

    // An adult who has not used the first profile stays in an adult's, whatever `job` makes of that one.
    async stayingAdult(job) {
      const isUnused =
        profiles.activeId() === FIRST_PROFILE_ID && !profiles.isChild() && !isFirstProfileUsed(records.all());
      await job();
      if (isUnused && profiles.activeId() === FIRST_PROFILE_ID && profiles.isChild())
        profiles.carryOnAs(firstAdultOf(profiles.all()));
    },
  };
}
