import { LOCK_OUT_MS, SECOND_MS } from '../../config/limits';
import { isRightSum, isValidPin, makeSum, NO_TRIES, spendTry } from '../../rules/family/parentCheck';
import { isNumber, shape } from '../../utils/validators';
import { REFUSED } from './parentSessionStore';

const RECOVERED = { mayChangePin: true, mustChoosePin: true };

// The parent check: its answers, its lock-out and its settings. An answer gives 'passed', 'wrong', 'locked',
// 'busy', 'unsaved' (the try could not be stored), 'keystore' (the PIN's hash cannot be read) or 'refused'.
export function createParentCheckStore({
  services,
  makeStore,
  makeDeviceStore,
  parentLock,
  parentSession,
  overlay,
  profiles,
}) {
  const store = makeStore({ sum: null });
  const tries = makeDeviceStore('tries', NO_TRIES, shape({ wrong: isNumber, waitMs: isNumber }));
  let isBusy = false;
  let cancelTick;

  // The device's clock is the child's to change, so the wait runs on the steady one and its remainder is stored.
  // Time for which the app was closed does not count.
  function countDown() {
    const endsAt = services.clock.steadyNow() + Math.min(tries.get().waitMs, LOCK_OUT_MS);
    const tick = () => {
      const waitMs = Math.max(0, Math.round(endsAt - services.clock.steadyNow()));
      tries.set({ waitMs });
      if (waitMs) cancelTick = services.clock.after(Math.min(waitMs, SECOND_MS), tick);
    };
    cancelTick?.();
    if (tries.get().waitMs > 0) tick();
  }

  function succeed(visit, wrong, rights) {
    tries.set(NO_TRIES);
    parentSession.grant(visit, rights);
    if (wrong) overlay.toast({ key: 'check.wrongTries', values: { count: wrong } });
    return 'passed';
  }

  async function alone(action) {
    if (isBusy) return 'busy';
    if (tries.get().waitMs > 0) return 'locked';
    isBusy = true;
    try {
      return await action(parentSession.visit(), tries.get());
    } finally {
      isBusy = false;
    }
  }

  const attempt = (judgeOf, answer, rights) =>
    alone(async (visit, before) => {
      const judge = await judgeOf();
      if (!judge) return 'keystore';
      if (!(await tries.set(spendTry(before)))) {
        tries.set(before);
        return 'unsaved';
      }
      try {
        return (await judge(answer)) ? succeed(visit, before.wrong, rights) : 'wrong';
      } finally {
        countDown();
      }
    });

  const newSum = () => store.setState(({ sum }) => ({ sum: makeSum(services.crypto.randomBelow, sum) }));
  const mayChangePin = () =>
    parentSession.isOpen() && (!parentLock.get().pin || parentSession.store.getState().mayChangePin);

  async function changePin(change) {
    if (!mayChangePin()) return REFUSED;
    if (!(await change().catch(() => false))) return 'unsaved';
    parentSession.endPinChange();
    return 'saved';
  }

  return {
    store,

    newSum,
    mayChangePin,
    waitSec: () => Math.ceil(tries.get().waitMs / SECOND_MS),
    afterLoad() {
      if (tries.isUnreadable() && !tries.has('waitMs')) tries.set({ waitMs: LOCK_OUT_MS });
      countDown();
    },

    async answerSum(answer) {
      const { sum } = store.getState();
      if (parentLock.get().pin || !sum) return REFUSED;
      const outcome = await attempt(() => (typed) => isRightSum(sum, typed), answer);
      if (outcome === 'wrong' || outcome === 'passed') newSum();
      return outcome;
    },
    answerPin: async (pin, rights) =>
      parentLock.get().pin ? attempt(parentLock.pinJudge, pin, rights) : REFUSED,
    answerRecoveryCode: (code) => attempt(() => parentLock.isRecoveryCode, code, RECOVERED),
    // The system limits its own tries, and a cancel is not a wrong answer.
    answerBiometrics: (prompt, { isRecovery } = {}) =>
      alone(async (visit, before) => {
        if (!parentLock.get().biometrics || !(await services.biometrics.isAvailable())) return REFUSED;
        const isParent = await services.biometrics.authenticate(prompt);
        return isParent ? succeed(visit, before.wrong, isRecovery ? RECOVERED : {}) : REFUSED;
      }),

    // The PIN takes effect at once. Its recovery code is shown next.
    async savePin(pin) {
      const outcome = isValidPin(pin) ? await changePin(() => parentLock.savePin(pin)) : REFUSED;
      if (outcome === 'saved' && parentSession.isOpen()) parentSession.setShowsRecoveryCode(true);
      return outcome;
    },
    showsRecoveryCode() {
      const { visit, showsRecoveryCode } = parentSession.store.getState();
      return Boolean(parentLock.get().pin?.newRecovery) && (showsRecoveryCode ?? visit?.area === 'settings');
    },
    readRecoveryCode: async () =>
      parentSession.isOpen() ? parentLock.readNewCode().catch(() => null) : null,
    keepRecoveryCode: parentSession.guarded(() => parentLock.keepNewCode().catch(() => false)),
    removePin: () => changePin(parentLock.removePin),
    setEnabled: parentSession.guarded((enabled) => {
      if (!enabled && profiles.hasKid()) return REFUSED;
      parentSession.grant(parentSession.visit());
      return parentLock.setEnabled(enabled);
    }),
    setBiometrics: parentSession.guarded(async (biometrics, prompt) => {
      const authenticate = () => services.biometrics.authenticate(prompt);
      if (biometrics && !(await parentSession.duringSystemSheet(authenticate))) return REFUSED;
      return parentLock.setBiometrics(biometrics);
    }),
  };
}
