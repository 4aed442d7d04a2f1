import * as Iap from 'expo-iap';
import noop from 'lodash/noop';
import { PRODUCT_IDS } from '../config/limits';
import { FREE } from '../rules/plan';

const typeOf = (id) => (id === 'lifetime' ? 'in-app' : 'subs');

const OUTCOMES = {
  'user-cancelled': 'cancel',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'owned',
};
const outcomeOf = (error) => OUTCOMES[error?.code] ?? 'error';

// The stores list only what is still in force, grace periods included, so an expired subscription is just absent.
const isInForce = (purchase) =>
  purchase.purchaseState === 'purchased' && !purchase.revocationDateIOS && !purchase.isSuspendedAndroid;

// Google lists trials and offers beside the base plan. The base plan has one phase, whose price is the one shown.
const basePlanOf = (product) =>
  product.subscriptionOffers?.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);

function entitlementOf(purchases) {
  const best = [...PRODUCT_IDS]
    .reverse()
    .map((id) => purchases.find((purchase) => purchase.productId === id))
    .find(Boolean);
  return best
    ? { tier: 'premium', source: best.productId, expiresAt: best.expirationDateIOS ?? undefined }
    : FREE;
}

// Google refunds what is not acknowledged in three days. A failure here is tried again at the next check.
const finish = (purchase) =>
  purchase.isAcknowledgedAndroid
    ? undefined
    : Iap.finishTransaction({ purchase, isConsumable: false }).catch(noop);

// Billing through StoreKit and Play Billing, with no server between.
export function createStoreBilling() {
  const connect = () => Iap.initConnection();

  async function fetchProducts() {
    await connect();
    return Iap.fetchProducts({ skus: PRODUCT_IDS, type: 'all' });
  }

  async function getEntitlement() {
    await connect();
    const purchases = (await Iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: true })).filter(
      isInForce,
    );
    await Promise.all(purchases.map(finish));
    return entitlementOf(purchases);
  }

  // The result arrives through the listeners; the request's own promise only reports a refusal to start.
  function request(id, product) {
    const listeners = [];
    const offerToken = basePlanOf(product)?.offerTokenAndroid;
    const google = { skus: [id], ...(offerToken && { subscriptionOffers: [{ sku: id, offerToken }] }) };
    return new Promise((resolve) => {
      const onError = (error) => resolve({ outcome: outcomeOf(error) });
      // Apple answers a change of plan that starts at the next renewal with the present plan.
      const isAnswer = (purchase) =>
        PRODUCT_IDS.includes(purchase.productId) && typeOf(purchase.productId) === typeOf(id);
      listeners.push(
        Iap.purchaseUpdatedListener((purchase) => {
          if (isAnswer(purchase)) resolve({ outcome: isInForce(purchase) ? 'success' : 'pending', purchase });
        }),
        Iap.purchaseErrorListener(onError),
      );
      Iap.requestPurchase({ type: typeOf(id), request: { apple: { sku: id }, google } }).catch(onError);
    }).finally(() => listeners.forEach((listener) => listener.remove()));
  }

  return {
    isSandbox: false,
    async getProducts() {
      const products = await fetchProducts();
      return PRODUCT_IDS.flatMap((id) => products.filter((product) => product.id === id)).map((product) => ({
        id: product.id,
        price: basePlanOf(product)?.displayPrice ?? product.displayPrice,
      }));
    },
    async purchase(id) {
      const product = (await fetchProducts()).find((candidate) => candidate.id === id);
      if (!product) return { outcome: 'error' };
      const { outcome, purchase } = await request(id, product);
      if (outcome === 'owned') return { outcome: 'success', entitlement: await getEntitlement() };
      if (outcome !== 'success') return { outcome };
      await finish(purchase);
      return { outcome, entitlement: entitlementOf([purchase]) };
    },
    async restore() {
      await connect();
      await Iap.restorePurchases();
      return getEntitlement();
    },
    getEntitlement,
    // An approval, a renewal or a refund can arrive at any time.
    watch(onChange) {
      const listener = Iap.purchaseUpdatedListener(onChange);
      return () => listener.remove();
    },
  };
}
