import { isChild } from '../../rules/family/access';
import { preferencesOf } from '../../rules/family/preferences';
import { defaultAdult, firstAdultOf, oldestFirst } from '../../rules/family/profiles';
import { profileRecordId } from '../../rules/sync/records';
import { memoEach, memoLast } from '../../utils/memo';
import { isFlag, isText, shape } from '../../utils/validators';

const isActiveProfile = shape({ profileId: isText, wasKid: isFlag });

// Who there is, and whose profile is active. `switches` counts the changes of profile. Whatever belongs to the
// person before (screens, search, Undo, playback) is dropped at each.
export function createProfileStore({
  makeStore,
  makeDeviceStore,
  records,
  overlay,
  parentLock,
  firstProfileName,
}) {
  const store = makeStore({ switches: 0 });
  const activeProfile = makeDeviceStore('holder', { profileId: '', wasKid: false }, isActiveProfile);

  const listAt = memoLast(() =>
    records
      .ownersOf('profile')
      .filter((id) => records.table('profile', id).size)
      .map((id) => ({ ...records.table('profile', id).get(''), id }))
      .sort(oldestFirst),
  );
  const all = () => listAt(records.revision('profile'));
  const get = (id) => all().find((profile) => profile.id === id);
  const activeId = () => activeProfile.get().profileId;
  const wasKid = () => activeProfile.get().wasKid;
  const hasKid = () => all().some((profile) => profile.isKid);
  const preferencesAt = memoEach((id) => preferencesOf(records.table('preference', id)));
  const preferencesFor = (id) => preferencesAt(id, records.revision('preference'));

  // Profiles also change through sync, and no change may turn this device's parent check off or leave no adult.
  function keepSafe() {
    if (hasKid() && !parentLock.get().enabled) parentLock.setEnabled(true);
    if (get(activeId())?.isKid && !wasKid()) activeProfile.set({ wasKid: true });
    if (firstAdultOf(all())) return;
    const { id, ...fields } = defaultAdult(
      (taken) => records.versionOf(profileRecordId(taken)),
      firstProfileName,
    );
    records.commit([{ kind: 'profile', profileId: id, subject: '', fields, isDefault: true }]);
  }

  function setActive(next) {
    const saving = activeProfile.set(next);
    store.setState(({ switches }) => ({ switches: switches + 1 }));
    return saving;
  }
  store.subscribe(overlay.clear);

  return {
    store,
    all,
    get,
    activeId,
    active: () => get(activeId()),
    wasKid,
    isChild: () => isChild({ profile: get(activeId()), wasKid: wasKid() }),
    hasKid,
    preferencesFor,
    preferences: () => preferencesFor(activeId()),
    onSwitch: (action) => store.subscribe(action),
    // Gives whether it happened. A switch to a kid that did not reach the disk would open the adult's profile at
    // the next launch, so it is taken back.
    async switchTo({ id, isKid }) {
      const before = activeProfile.get();
      if ((await setActive({ profileId: id, wasKid: isKid })) || !isKid) return true;
      setActive(before);
      return false;
    },
    // For the same person under another id, so nothing that they have open is dropped.
    carryOnAs: ({ id, isKid }) => activeProfile.set({ profileId: id, wasKid: isKid }),
    // For a parent's own change to the active profile, on this device.
    noteActiveIsKid: (isKid) => activeProfile.set({ wasKid: isKid }),
    afterLoad() {
      keepSafe();
      records.store.subscribe((state, before) => state.profile !== before.profile && keepSafe());
      // With no note of who was here, only a library that cannot hold a child opens by itself.
      const isSafe = !hasKid() && !activeProfile.isUnreadable() && records.isReadable();
      if (!activeId() && isSafe) activeProfile.set({ profileId: firstAdultOf(all()).id });
    },
  };
}
