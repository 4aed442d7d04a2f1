import { createStore } from 'zustand/vanilla';
import { LOCK_OUT_MS, SECOND_MS } from '../config/limits';
import { isRightSum, isValidPin, makeSum, NO_TRIES, spendTry } from '../rules/parentCheck';
import { isNumber, shape } from '../utils/shape';
import { createDeviceValue } from './deviceValue';
import { REFUSED } from './passStore';

const RECOVERED = { mayChangePin: true, mustChoosePin: true };

// The parent check: its answers, its lock-out and its settings. An answer gives 'passed', 'wrong', 'locked',
// 'busy', 'unsaved' (the try could not be stored), 'keystore' (the PIN's hash cannot be read) or 'refused'.
export function createLockStore({
  services,
  vault,
  lockSettings: settings,
  pass,
  presence,
  overlay,
  profiles,
}) {
  const store = createStore(() => ({ sum: null }));
  const tries = createDeviceValue(vault, 'tries', NO_TRIES, shape({ wrong: isNumber, waitMs: isNumber }));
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
    pass.grant(visit, rights);
    if (wrong) overlay.toast({ key: 'check.wrongTries', values: { count: wrong } });
    return 'passed';
  }

  async function alone(action) {
    if (isBusy) return 'busy';
    if (tries.get().waitMs > 0) return 'locked';
    isBusy = true;
    try {
      return await action(pass.visit(), tries.get());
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
        return (await judge(answer))
          ? succeed(presence.get().isForeground ? visit : null, before.wrong, rights)
          : 'wrong';
      } finally {
        countDown();
      }
    });

  const newSum = () => store.setState(({ sum }) => ({ sum: makeSum(services.crypto.randomBelow, sum) }));
  const mayChangePin = () => pass.isOpen() && (!settings.get().pin || pass.store.getState().mayChangePin);

  async function changePin(change) {
    if (!mayChangePin()) return REFUSED;
    if (!(await change().catch(() => false))) return 'unsaved';
    pass.store.setState({ mayChangePin: false, mustChoosePin: false });
    return 'saved';
  }

  return {
    store,
    tries: tries.store,
    newSum,
    mayChangePin,
    waitSec: () => Math.ceil(tries.get().waitMs / SECOND_MS),
    async load() {
      if (!(await tries.load()) && tries.isUnreadable()) tries.set({ waitMs: LOCK_OUT_MS });
      countDown();
    },

    async answerSum(answer) {
      const { sum } = store.getState();
      if (settings.get().pin || !sum) return REFUSED;
      const outcome = await attempt(() => (typed) => isRightSum(sum, typed), answer);
      if (outcome === 'wrong' || outcome === 'passed') newSum();
      return outcome;
    },
    answerPin: async (pin, rights) =>
      settings.get().pin ? attempt(settings.pinJudge, pin, rights) : REFUSED,
    answerRecoveryCode: (code) => attempt(() => settings.isRecoveryCode, code, RECOVERED),
    // The system limits its own tries, and a cancel is not a wrong answer.
    answerBiometrics: (prompt, { isRecovery } = {}) =>
      alone(async (visit, before) => {
        if (!settings.get().biometrics || !(await services.biometrics.isAvailable())) return REFUSED;
        const isParent = await services.biometrics.authenticate(prompt);
        return isParent ? succeed(visit, before.wrong, isRecovery ? RECOVERED : {}) : REFUSED;
      }),

    savePin: async (pin, recoveryCode) =>
      isValidPin(pin) ? changePin(() => settings.savePin(pin, recoveryCode)) : REFUSED,
    removePin: () => changePin(settings.removePin),
    setEnabled: pass.guarded((enabled) => {
      if (!enabled && profiles.hasKid()) return REFUSED;
      pass.grant(pass.visit());
      return settings.set({ enabled });
    }),
    setBiometrics: pass.guarded((biometrics, prompt) =>
      pass.during(async () => {
        if (biometrics && !(await services.biometrics.authenticate(prompt))) return REFUSED;
        return settings.set({ biometrics });
      }),
    ),
  };
}
