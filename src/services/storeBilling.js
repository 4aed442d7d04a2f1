import * as Iap from 'expo-iap';
import max from 'lodash/max';
import noop from 'lodash/noop';
import { Platform } from 'react-native';
import { PRODUCT_IDS } from '../config/limits';
import { FREE } from '../rules/family/plan';
import { Problem } from '../utils/problem';

const typeOf = (id) => (id === 'lifetime' ? 'in-app' : 'subs');
const SUBSCRIPTION_IDS = PRODUCT_IDS.filter((id) => typeOf(id) === 'subs');
const isApple = () => Platform.OS === 'ios';

const OUTCOMES = {
  'user-cancelled': 'cancel',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'owned',
};
const outcomeOf = (error) => OUTCOMES[error?.code] ?? 'error';

// The stores list only what is still in force, so an expired subscription is just absent.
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
  if (!best) return FREE;
  const premium = { tier: 'premium', source: best.productId };
  if (typeOf(best.productId) !== 'subs') return premium;
  // Google tells the end of a subscription only to a server.
  const renewal = best.renewalInfoIOS;
  return {
    ...premium,
    expiresAt: max([best.expirationDateIOS, renewal?.gracePeriodExpirationDate]) ?? undefined,
    willRenew: renewal?.willAutoRenew ?? best.autoRenewingAndroid ?? undefined,
  };
}

// expo-iap's list skips a subscription past its date, though Apple may be holding it open while a payment is
// retried. With no answer about one of them, it is not known that the person has nothing.
async function inGracePeriod() {
  const answers = await Promise.allSettled(SUBSCRIPTION_IDS.map((id) => Iap.currentEntitlementIOS(id)));
  const purchases = answers.map(({ value }) => value).filter((purchase) => purchase && isInForce(purchase));
  const failed = answers.find(({ status }) => status === 'rejected');
  if (failed && !purchases.length) throw failed.reason;
  return purchases;
}

// Where Screen Time blocks purchases, expo-iap refuses even to read what was bought.
async function askStore(question) {
  try {
    await Iap.initConnection();
    return await question();
  } catch (error) {
    throw isApple() && error?.code === 'iap-not-available' ? new Problem('storeBlocked') : error;
  }
}

// Google refunds what is not acknowledged in three days. A failure here is tried again at the next check.
const finish = (purchase) =>
  purchase.isAcknowledgedAndroid
    ? undefined
    : Iap.finishTransaction({ purchase, isConsumable: false }).catch(noop);

// Billing through StoreKit and Play Billing, with no server between.
export function createStoreBilling() {
  const fetchProducts = () => askStore(() => Iap.fetchProducts({ skus: PRODUCT_IDS, type: 'all' }));

  const getEntitlement = () =>
    askStore(async () => {
      const listed = (await Iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: true })).filter(isInForce);
      const purchases = isApple() && !listed.length ? await inGracePeriod() : listed;
      await Promise.all(purchases.map(finish));
      return entitlementOf(purchases);
    });

  // The result arrives through the listeners. On iOS they hear of a transaction only once, so buying what is
  // already owned is answered by the request's own promise alone.
  function request(id, product) {
    const listeners = [];
    const offerToken = basePlanOf(product)?.offerTokenAndroid;
    const google = { skus: [id], ...(offerToken && { subscriptionOffers: [{ sku: id, offerToken }] }) };
    return new Promise((resolve) => {
      const onError = (error) => resolve({ outcome: outcomeOf(error) });
      // Apple answers a change of plan that starts at the next renewal with the present plan.
      const isAnswer = (purchase) =>
        PRODUCT_IDS.includes(purchase.productId) && typeOf(purchase.productId) === typeOf(id);
      function onPurchase(purchase) {
        if (isAnswer(purchase)) resolve({ outcome: isInForce(purchase) ? 'success' : 'pending', purchase });
      }
      listeners.push(Iap.purchaseUpdatedListener(onPurchase), Iap.purchaseErrorListener(onError));
      Iap.requestPurchase({ type: typeOf(id), request: { apple: { sku: id }, google } })
        .then((result) => isApple() && [result].flat().filter(Boolean).forEach(onPurchase))
        .catch(onError);
    }).finally(() => listeners.forEach((listener) => listener.remove()));
  }

  return {
    isSandbox: false,
    async getProducts() {
      const products = await fetchProducts();
      return PRODUCT_IDS.flatMap((id) => products.filter((product) => product.id === id)).map((product) => ({
        id: product.id,
        price: basePlanOf(product)?.displayPrice ?? product.displayPrice,
        amount: basePlanOf(product)?.price ?? product.price ?? undefined,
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
      await askStore(() => Iap.restorePurchases());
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
