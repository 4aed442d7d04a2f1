import { PRODUCT_IDS, REFRESH_EVERY_MS, STORE_TIMEOUT_MS } from '../../config/limits';
import { FREE, isPremium } from '../../rules/family/plan';
import { withTimeout } from '../../utils/timeout';
import { isFlag, isNumber, oneOf, optional, shape } from '../../utils/validators';

const isEntitlement = shape({
  tier: oneOf(['free', 'premium']),
  source: optional(oneOf(PRODUCT_IDS)),
  expiresAt: optional(isNumber),
  willRenew: optional(isFlag),
  mayStillRenew: optional(isFlag),
  checkedAt: isNumber,
});

// The Entitlement, and the store's word on it. A purchase gives 'success', 'cancel', 'pending' or 'error'.
export function createPremiumStore({ services, makeStore, makeDeviceStore, appStatus, parentSession }) {
  const entitlement = makeDeviceStore('entitlement', { ...FREE, checkedAt: 0 }, isEntitlement);
  const store = makeStore({ isPremium: false });
  let answers = 0;
  let interrupted = null;
  let stopWatching;

  function judge() {
    const premium = isPremium(entitlement.get(), services.clock.now());
    if (premium !== store.getState().isPremium) store.setState({ isPremium: premium });
  }
  function record({ tier, source, expiresAt, willRenew }) {
    answers++;
    // Buying the one-time option does not cancel a subscription, and the store then no longer mentions it.
    const before = entitlement.get();
    const wasRenewing =
      before.tier === 'premium' && before.source !== 'lifetime' && before.willRenew !== false;
    const mayStillRenew = source === 'lifetime' && Boolean(before.mayStillRenew || wasRenewing);
    entitlement.set({ tier, source, expiresAt, willRenew, mayStillRenew, checkedAt: services.clock.now() });
    judge();
  }
  const askStore = (question) =>
    withTimeout(services.clock, STORE_TIMEOUT_MS, async () => question(services.billing));

  async function check() {
    const asked = answers;
    const answer = await askStore((billing) => billing.getEntitlement(entitlement.get()))
      // Where Screen Time blocks purchases, the store will never answer, so its last word stands.
      .catch((error) => (error.code === 'storeBlocked' ? entitlement.get() : null));
    // An answer from before a purchase must not undo it.
    if (answer && asked === answers) record(answer);
    else judge();
  }

  return {
    store,
    entitlement: entitlement.get,
    check,
    noteCancelled: () => entitlement.set({ mayStillRenew: false }),
    setInterrupted: (action) => (interrupted = action),
    goOn() {
      const action = interrupted;
      interrupted = null;
      action?.();
    },
    isActive: () => store.getState().isPremium,
    afterLoad() {
      // The grace period is for a store that cannot be reached, so nothing lapses before it has been asked.
      store.setState({ isPremium: entitlement.get().tier === 'premium' });
    },
    async start() {
      appStatus.everyInFront(REFRESH_EVERY_MS, check);
      appStatus.on('isForeground', true, check);
      appStatus.on('isOnline', true, check);
      check();
      stopWatching = await askStore((billing) => billing.watch(check)).catch(() => undefined);
    },
    stop: () => stopWatching?.(),
    // Gives the products, or the code of why there are none.
    products: () =>
      askStore((billing) => billing.getProducts()).then(
        (products) => (products.length ? { products } : { problem: 'noStore' }),
        (error) => ({ problem: error.code === 'storeBlocked' ? error.code : 'noStore' }),
      ),
    buy: parentSession.guardedForChild(async (id, approve) => {
      const purchase = () => services.billing.purchase(id, approve).catch(() => ({ outcome: 'error' }));
      // The sandbox's sheet is the app's own.
      const result = await (services.billing.isSandbox
        ? purchase()
        : parentSession.duringSystemSheet(purchase));
      if (result.entitlement) record(result.entitlement);
      return result.outcome;
    }),
    restore: parentSession.guardedForChild(async () => {
      const answer = await services.billing.restore().catch(() => null);
      if (!answer) return 'error';
      record(answer);
      return answer.tier === 'premium' ? 'restored' : 'nothing';
    }),
  };
}
