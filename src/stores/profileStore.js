import { createStore } from 'zustand/vanilla';
import { standingOf } from '../rules/access';
import { needsPremium } from '../rules/plan';
import { preferencesOf } from '../rules/preferences';
import { defaultAdult, firstAdultOf, oldestFirst } from '../rules/profiles';
import { memoLast } from '../utils/memo';
import { isFlag, isText, shape } from '../utils/shape';
import { createDeviceValue } from './deviceValue';

// Who there is, and who is holding the device. `session` grows at each switch, and whatever belongs to the
// person before (screens, search, Undo, playback) is dropped when it does.
export function createProfileStore({ vault, records, premium, lockSettings, firstProfileName }) {
  const store = createStore(() => ({ session: 0 }));
  const holder = createDeviceValue(
    vault,
    'holder',
    { profileId: '', wasKid: false },
    shape({ profileId: isText, wasKid: isFlag }),
  );

  const listAt = memoLast(() =>
    records
      .profileIds()
      .map((id) => ({ ...records.table('profile', id).get(''), id }))
      .sort(oldestFirst),
  );
  const all = () => listAt(records.revision('profile'));
  const get = (id) => all().find((profile) => profile.id === id);
  const activeId = () => holder.get().profileId;
  const hasKid = () => all().some((profile) => profile.isKid);
  const isLocked = (profile) => needsPremium(profile, all(), premium.isActive());
  const preferencesFor = (id) => preferencesOf(records.table('preference', id));
  const preferencesAt = memoLast(preferencesFor);

  function standing() {
    const profile = get(activeId());
    return standingOf({
      profile,
      wasKid: holder.get().wasKid,
      needsPremium: Boolean(profile) && isLocked(profile),
    });
  }

  // Profiles also change through sync, and no change may lift this device's guard.
  function keepSafe() {
    if (hasKid() && !lockSettings.get().enabled) lockSettings.set({ enabled: true });
    if (get(activeId())?.isKid && !holder.get().wasKid) holder.set({ wasKid: true });
    if (firstAdultOf(all())) return;
    const { id, ...fields } = defaultAdult(all(), firstProfileName);
    records.commit([{ kind: 'profile', profileId: id, subject: '', fields, isDefault: true }]);
  }

  return {
    store,
    holder,
    all,
    get,
    activeId,
    active: () => get(activeId()),
    hasKid,
    isLocked,
    standing,
    preferencesFor,
    preferences: () => preferencesAt(activeId(), records.revision('preference')),
    onSwitch: (action) => store.subscribe(action),
    // Call once the records, the holder and the lock have loaded.
    begin() {
      keepSafe();
      records.store.subscribe((state, before) => state.profile !== before.profile && keepSafe());
      // With no note of who was here, only a library that cannot hold a child opens by itself.
      const isSafe = !hasKid() && !holder.isUnreadable() && records.isComplete();
      if (!activeId() && isSafe) holder.set({ profileId: firstAdultOf(all()).id });
    },
  };
}
