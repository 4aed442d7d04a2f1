import { makeRecoveryCode, plainRecoveryCode } from '../rules/parentCheck';
import { isFlag, isNumber, isText, oneOf, optional, parseJson, shape } from '../utils/shape';
import { createDeviceValue } from './deviceValue';

// A new PIN goes to the other slot before anything points to it, so a kill leaves the old or the new one whole.
const SLOTS = ['parent-pin-a', 'parent-pin-b'];
const isDigest = shape({ salt: isText, hash: isText });
const isLock = shape({
  enabled: isFlag,
  biometrics: isFlag,
  pin: optional(shape({ slot: oneOf(SLOTS), length: isNumber, recovery: optional(isDigest) })),
});

// ParentLock as it is stored. That a PIN exists is kept with the app's data; its hash only in the keystore.
export function createLockSettings({ services, vault }) {
  const value = createDeviceValue(vault, 'lock', { enabled: true, biometrics: false, pin: null }, isLock);
  let clearing = Promise.resolve();

  async function digestOf(secret, salt = services.crypto.uuid()) {
    return { salt, hash: await services.crypto.hash(`${salt}:${secret}`) };
  }
  const matches = async (secret, digest) => (await digestOf(secret, digest.salt)).hash === digest.hash;
  const clear = (slots) => Promise.allSettled(slots.map(async (slot) => services.keystore.remove(slot)));

  // With the record unreadable, only the keystore can say whether there was a PIN. If it cannot, there was.
  async function findPin() {
    for (const slot of SLOTS) {
      const found = await services.keystore.get(slot).then(parseJson, () => ({}));
      if (found) return { slot, length: found.length ?? 0 };
    }
    return null;
  }

  async function replacePin(pin) {
    const before = value.get().pin;
    if (await value.set({ pin })) return clear(SLOTS.filter((slot) => slot !== pin?.slot)).then(() => true);
    value.set({ pin: before });
    return false;
  }

  return {
    store: value.store,
    get: value.get,
    set: value.set,
    async load() {
      if (!(await value.load()) && value.isUnreadable()) await value.set({ pin: await findPin() });
    },
    // The iOS keychain outlives an uninstall.
    clearLeftovers() {
      if (!value.get().pin && !value.isUnreadable()) clearing = clear(SLOTS);
    },
    // Gives a judge of PINs, or null if the keystore has lost the hash or will not give it.
    async pinJudge() {
      const digest = await services.keystore.get(value.get().pin.slot).then(parseJson, () => null);
      return isDigest(digest) ? (pin) => matches(pin, digest) : null;
    },
    async isRecoveryCode(typed) {
      const recovery = value.get().pin?.recovery;
      return Boolean(recovery) && matches(plainRecoveryCode(typed), recovery);
    },
    newRecoveryCode: () => makeRecoveryCode(services.crypto.randomBelow),
    async savePin(pin, recoveryCode) {
      await clearing;
      const slot = SLOTS.find((candidate) => candidate !== value.get().pin?.slot);
      await services.keystore.set(slot, JSON.stringify({ ...(await digestOf(pin)), length: pin.length }));
      return replacePin({
        slot,
        length: pin.length,
        recovery: await digestOf(plainRecoveryCode(recoveryCode)),
      });
    },
    removePin: () => replacePin(null),
  };
}
