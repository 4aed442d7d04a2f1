import { PROFILE_NAME_MAX } from '../config/limits';
import { FEED_PREFERENCES } from '../rules/preferences';
import { isLastAdult, nameFault } from '../rules/profiles';
import { RECORD_KINDS } from '../rules/records';
import { cleanLine } from '../utils/text';
import { REFUSED } from './passStore';

// What a parent does to profiles. Each action gives 'saved', 'refused' or the code of what stood in its way.
export function createFamilyStore({ services, records, profiles, premium, pass, channels }) {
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
    const isOwnFeed = profileId === profiles.activeId() && FEED_PREFERENCES.includes(name);
    if (!isOwnFeed && !pass.isOpen()) return REFUSED;
    records.commit([{ kind: 'preference', profileId, subject: name, fields: { value } }]);
    return 'saved';
  }

  return {
    faultIn,
    setPreference,

    // `keptChannelIds` are the channels that an adult keeps on becoming a kid.
    save: pass.guarded((draft, keptChannelIds = []) => {
      const fault = faultIn(draft);
      if (fault) return fault;
      const { id, name, avatarColor, isKid } = draft;
      const before = profiles.get(id);
      // A kid turns the check on, and the parent who is making one is not sent back to it.
      pass.grant(pass.visit());
      if (before && isKid && !before.isKid) channels.approveOnly(id, keptChannelIds);
      const createdAt =
        before?.createdAt ??
        Math.max(services.clock.now(), ...profiles.all().map((other) => other.createdAt + 1));
      const fields = { name: cleanLine(name), avatarColor, isKid, createdAt };
      records.commit([{ kind: 'profile', profileId: id ?? services.crypto.uuid(), subject: '', fields }]);
      if (id === profiles.activeId() && before.isKid !== isKid) profiles.holder.set({ wasKid: isKid });
      return 'saved';
    }),

    remove: pass.guarded((profileId) => {
      const profile = profiles.get(profileId);
      if (!profile || isLastAdult(profile, profiles.all())) return 'lastAdult';
      const edits = RECORD_KINDS.flatMap((kind) =>
        [...records.table(kind, profileId).keys()].map((subject) => ({
          kind,
          profileId,
          subject,
          fields: null,
        })),
      );
      records.commit(edits);
      return 'saved';
    }),

    // A switch to a kid that did not reach the disk would open the adult's profile at the next launch.
    switchTo: pass.guarded(async (profileId) => {
      const profile = profiles.get(profileId);
      if (!profile) return REFUSED;
      if (profiles.isLocked(profile)) return 'needsPremium';
      const before = profiles.holder.get();
      const saving = profiles.holder.set({ profileId, wasKid: profile.isKid });
      pass.end();
      profiles.store.setState(({ session }) => ({ session: session + 1 }));
      if ((await saving) || !profile.isKid) return 'saved';
      profiles.holder.set(before);
      profiles.store.setState(({ session }) => ({ session: session + 1 }));
      return 'unsaved';
    }),
  };
}
