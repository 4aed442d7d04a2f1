import { PROFILE_NAME_MAX } from '../../config/limits';
import { nameFault } from '../../rules/family/names';
import { OWN_PREFERENCES } from '../../rules/family/preferences';
import { isLastAdult } from '../../rules/family/profiles';
import { profileRecordId, RECORD_KINDS } from '../../rules/sync/records';
import { cleanLine } from '../../utils/text';
import { REFUSED } from './parentSessionStore';

// What a parent does to profiles. Each action gives 'saved', 'refused' or the code of what stood in its way.
export function createFamilyActions({
  services,
  records,
  profiles,
  premium,
  access,
  parentLock,
  parentSession,
  channels,
}) {
  function faultIn({ id, name, isKid }) {
    const before = profiles.get(id);
    if (id && !before) return REFUSED;
    if (!premium.isActive() && (!before || (isKid && !before.isKid))) return 'needsPremium';
    if (before && isKid && isLastAdult(before, profiles.all())) return 'lastAdult';
    return nameFault(
      name,
      PROFILE_NAME_MAX,
      profiles
        .all()
        .filter((other) => other.id !== id)
        .map((other) => other.name),
    );
  }

  function setPreference(profileId, name, value) {
    const isOwn = profileId === profiles.activeId() && OWN_PREFERENCES.includes(name);
    if (!isOwn && !parentSession.isOpen()) return REFUSED;
    records.commit([{ kind: 'preference', profileId, subject: name, fields: { value } }]);
    return 'saved';
  }

  function removeRecordsOf(profileId) {
    const deletionsOf = (kind) =>
      [...records.table(kind, profileId).keys()].map((subject) => ({
        kind,
        profileId,
        subject,
        fields: null,
      }));
    records.commit(RECORD_KINDS.flatMap(deletionsOf));
  }

  const isFreshInstall = () =>
    profiles.all().length === 1 && !records.ownersOf('subscription').length && records.isReadable();
  // There is then nothing yet for the parent check to protect.
  const isUnprotected = () => isFreshInstall() && !parentLock.get().pin && !profiles.isChild();

  return {
    faultIn,
    setPreference,
    removeRecordsOf,
    isFreshInstall,
    isUnprotected,
    guardedUnlessFresh: parentSession.guardedUnless(isUnprotected),
    deletedIds: () =>
      records.ownersOf('profile').filter((id) => records.versionOf(profileRecordId(id))?.deleted),

    // `keptChannelIds` are the channels that an adult keeps on becoming a kid.
    save: parentSession.guarded((draft, keptChannelIds = []) => {
      const fault = faultIn(draft);
      if (fault) return fault;
      const { id, name, avatarColor, avatarIcon, isKid } = draft;
      const before = profiles.get(id);
      // A kid turns the check on, and the parent who is making one is not sent back to it.
      parentSession.grant(parentSession.visit());
      if (before && isKid && !before.isKid) channels.approveOnly(id, keptChannelIds);
      const createdAt =
        before?.createdAt ??
        Math.max(services.clock.now(), ...profiles.all().map((other) => other.createdAt + 1));
      const fields = {
        name: cleanLine(name),
        avatarColor,
        ...(avatarIcon && { avatarIcon }),
        isKid,
        createdAt,
      };
      records.commit([{ kind: 'profile', profileId: id ?? services.crypto.uuid(), subject: '', fields }]);
      if (id === profiles.activeId() && before.isKid !== isKid) profiles.noteActiveIsKid(isKid);
      return 'saved';
    }),

    remove: parentSession.guarded((profileId) => {
      const profile = profiles.get(profileId);
      if (!profile || isLastAdult(profile, profiles.all())) return 'lastAdult';
      records.commit([{ kind: 'profile', profileId, subject: '', fields: null }]);
      records.whenAllRead(() => removeRecordsOf(profileId));
      return 'saved';
    }),

    switchTo: parentSession.guarded(async (profileId) => {
      const profile = profiles.get(profileId);
      if (!profile) return REFUSED;
      if (access.isLocked(profile)) return 'needsPremium';
      parentSession.end();
      return (await profiles.switchTo(profile)) ? 'saved' : 'unsaved';
    }),
  };
}
