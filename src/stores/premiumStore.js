import { createStore } from 'zustand/vanilla';
import { PRODUCT_IDS, STORE_TIMEOUT_MS } from '../config/limits';
import { FREE, isPremium } from '../rules/plan';
import { isNumber, oneOf, optional, shape } from '../utils/shape';
import { withTimeout } from '../utils/timeout';
import { createDeviceValue } from './deviceValue';

const isEntitlement = shape({
  tier: oneOf(['free', 'premium']),
  source: optional(oneOf(PRODUCT_IDS)),
  expiresAt: optional(isNumber),
  checkedAt: isNumber,
});

// The Entitlement, and the store's word on it. A purchase gives 'success', 'cancel', 'pending' or 'error'.
export function createPremiumStore({ services, vault, pass, asAdult }) {
  const entitlement = createDeviceValue(vault, 'entitlement', { ...FREE, checkedAt: 0 }, isEntitlement);
  const store = createStore(() => ({ isPremium: false }));
  let answers = 0;

  function judge() {
    const premium = isPremium(entitlement.get(), services.clock.now());
    if (premium !== store.getState().isPremium) store.setState({ isPremium: premium });
  }
  function record({ tier, source, expiresAt }) {
    answers++;
    entitlement.set({ tier, source, expiresAt, checkedAt: services.clock.now() });
    judge();
  }
  const askStore = (question) =>
    withTimeout(services.clock, STORE_TIMEOUT_MS, async () => question(services.billing));

  async function check() {
    const asked = answers;
    const answer = await askStore((billing) => billing.getEntitlement(entitlement.get())).catch(() => null);
    // An answer from before a purchase must not undo it.
    if (answer && asked === answers) record(answer);
    else judge();
  }

  return {
    store,
    entitlement: entitlement.store,
    check,
    isActive: () => store.getState().isPremium,
    async load() {
      await entitlement.load();
      // The grace period is for a store that cannot be reached, so nothing lapses before it has been asked.
      store.setState({ isPremium: entitlement.get().tier === 'premium' });
    },
    watch: () => askStore((billing) => billing.watch(check)).catch(() => undefined),
    products: () => askStore((billing) => billing.getProducts()).catch(() => []),
    buy: asAdult((id, approve) =>
      pass.during(async () => {
        const result = await services.billing.purchase(id, approve).catch(() => ({ outcome: 'error' }));
        if (result.entitlement) record(result.entitlement);
        return result.outcome;
      }),
    ),
    restore: asAdult(() =>
      pass.during(async () => {
        const answer = await services.billing.restore().catch(() => null);
        if (!answer) return 'error';
        record(answer);
        return answer.tier === 'premium' ? 'restored' : 'nothing';
      }),
    ),
  };
}
