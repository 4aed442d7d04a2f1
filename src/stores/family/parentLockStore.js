import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import pick from 'lodash/pick';
import without from 'lodash/without';
import { makeRecoveryCode, plainRecoveryCode } from '../../rules/family/parentCheck';
import { isFlag, isNumber, isText, oneOf, optional, parseJson, shape } from '../../utils/validators';

// A new PIN goes to the other slot before anything points to it, so a kill leaves the old or the new one whole.
const SLOTS = ['parent-pin-a', 'parent-pin-b'];
// A recovery code, until the parent says that it is kept.
const NEW_CODE = 'parent-recovery-code';
const isDigest = shape({ salt: isText, hash: isText });
const isLock = shape({
  enabled: isFlag,
  biometrics: isFlag,
  pin: optional(
    shape({
      slot: oneOf(SLOTS),
      length: isNumber,
      recovery: optional(isDigest),
      newRecovery: optional(isDigest),
    }),
  ),
});

// ParentLock as it is stored. That a PIN exists is kept with the app's data, and its hash only in the keystore.
// The recovery codes' hashes are in both, so that either can be unreadable.
export function createParentLockStore({ services, makeDeviceStore, log, storage }) {
  const lock = makeDeviceStore('lock', { enabled: true, biometrics: false, pin: null }, isLock);
  // Keystore changes wait for each other, since one may read a slot before rewriting it.
  let turn = Promise.resolve();
  function inTurn(action) {
    const result = turn.then(action);
    turn = result.catch(log.record);
    return result;
  }

  async function digestOf(secret, salt = services.crypto.uuid()) {
    return { salt, hash: await services.crypto.hash(`${salt}:${secret}`) };
  }
  const matches = async (secret, digest) =>
    isDigest(digest) && (await digestOf(secret, digest.salt)).hash === digest.hash;
  const clear = (keys) => Promise.allSettled(keys.map(async (key) => services.keystore.remove(key)));
  const recoveryOf = (source) => pick(source, ['recovery', 'newRecovery']);

  // With the record unreadable, only the keystore can say whether there was a PIN. If it cannot, there was.
  async function findPin() {
    for (const slot of SLOTS) {
      const found = await services.keystore.get(slot).then(parseJson, () => ({}));
      if (found) return { slot, length: found.length ?? 0, ...recoveryOf(found) };
    }
    return null;
  }

  // Brings the keystore into line with the record. The iOS keychain also outlives an uninstall.
  async function tidyKeystore() {
    const { pin } = lock.get();
    await clear([...without(SLOTS, pin?.slot), ...(pin?.newRecovery ? [] : [NEW_CODE])]);
    const digest = pin && parseJson(await services.keystore.get(pin.slot));
    if (!isDigest(digest) || isEqual(recoveryOf(digest), recoveryOf(pin))) return;
    await services.keystore.set(
      pin.slot,
      JSON.stringify({ ...pick(digest, ['salt', 'hash', 'length']), ...recoveryOf(pin) }),
    );
  }

  async function replacePin(pin) {
    const before = lock.get().pin;
    if (!(await lock.set({ pin }))) {
      lock.set({ pin: before });
      return false;
    }
    await tidyKeystore().catch(log.record);
    return true;
  }

  // The code that has yet to be kept, which is made if there is none.
  async function newCode() {
    const held = lock.get().pin?.newRecovery && (await services.keystore.get(NEW_CODE));
    if (held && (await matches(plainRecoveryCode(held), lock.get().pin?.newRecovery))) {
      return { code: held, newRecovery: lock.get().pin.newRecovery };
    }
    const code = makeRecoveryCode(services.crypto.randomBelow);
    await services.keystore.set(NEW_CODE, code);
    return { code, newRecovery: await digestOf(plainRecoveryCode(code)) };
  }

  return {
    store: lock.store,
    get: lock.get,
    setEnabled: (enabled) => lock.set({ enabled }),
    setBiometrics: (biometrics) => lock.set({ biometrics }),
    // What the keystore says is not stored over the record, which may be readable again at the next launch,
    // unless the record is set aside for good.
    async afterLoad() {
      if (!lock.isUnreadable() || lock.has('pin')) return;
      lock.store.setState({ pin: await findPin() });
      storage.store.subscribe(
        () => !lock.isUnreadable() && !lock.has('pin') && lock.set({ pin: lock.get().pin }),
      );
    },
    start: () => lock.isUnreadable() || inTurn(tidyKeystore).catch(noop),
    // Gives a judge of PINs, or null if the keystore has lost the hash or will not give it.
    async pinJudge() {
      const digest = await services.keystore.get(lock.get().pin.slot).then(parseJson, () => null);
      return isDigest(digest) ? (pin) => matches(pin, digest) : null;
    },
    async isRecoveryCode(typed) {
      const digests = Object.values(recoveryOf(lock.get().pin));
      return (await Promise.all(digests.map((digest) => matches(plainRecoveryCode(typed), digest)))).includes(
        true,
      );
    },
    savePin: (pin) =>
      inTurn(async () => {
        const before = lock.get().pin;
        const slot = SLOTS.find((candidate) => candidate !== before?.slot);
        const { newRecovery } = await newCode();
        await services.keystore.set(slot, JSON.stringify({ ...(await digestOf(pin)), length: pin.length }));
        return replacePin({ slot, length: pin.length, ...recoveryOf(before), newRecovery });
      }),
    removePin: () => inTurn(() => replacePin(null)),
    // Gives null unless the code is sure to work.
    readNewCode: () =>
      inTurn(async () => {
        const { code, newRecovery } = await newCode();
        const { pin } = lock.get();
        return pin.newRecovery === newRecovery || (await replacePin({ ...pin, newRecovery })) ? code : null;
      }),
    keepNewCode: () =>
      inTurn(() => {
        const { newRecovery, ...pin } = lock.get().pin;
        return !newRecovery || replacePin({ ...pin, recovery: newRecovery });
      }),
  };
}
