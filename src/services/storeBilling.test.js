import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { createBillingService } from './billingService';
import { createSandboxBilling } from './sandboxBilling';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-iap', () => {
  const listeners = { updated: new Set(), error: new Set() };
  const listen = (set) => (listener) => set.add(listener) && { remove: () => set.delete(listener) };
  return {
    listeners,
    ...Object.fromEntries(
      [
        'initConnection',
        'fetchProducts',
        'getAvailablePurchases',
        'requestPurchase',
        'finishTransaction',
        'restorePurchases',
        'currentEntitlementIOS',
      ].map((name) => [name, jest.fn()]),
    ),
    purchaseUpdatedListener: listen(listeners.updated),
    purchaseErrorListener: listen(listeners.error),
  };
});

const { listeners } = jest.requireMock('expo-iap');
const offer = (offerTokenAndroid, displayPrice, price, phases) => ({
  price,
  offerTokenAndroid,
  displayPrice,
  pricingPhasesAndroid: { pricingPhaseList: Array(phases).fill({}) },
});
const bought = (productId, more) => ({ productId, purchaseState: 'purchased', ...more });
const storeAnswers = (kind, value) =>
  Iap.requestPurchase.mockImplementation(async () => listeners[kind].forEach((listener) => listener(value)));
const billing = createBillingService();

beforeEach(() => {
  jest.resetAllMocks();
  Iap.finishTransaction.mockResolvedValue();
  Iap.fetchProducts.mockResolvedValue([
    { id: 'lifetime', displayPrice: '30 €', price: 30 },
    {
      price: 0,
      id: 'monthly',
      displayPrice: 'Free',
      subscriptionOffers: [offer('trial', 'Free', 0, 2), offer('base', '2 €', 2, 1)],
    },
  ]);
});

test('a phone uses the store, and shows its prices for the base plan', async () => {
  expect([billing.isSandbox, await billing.getProducts()]).toEqual([
    false,
    [
      { id: 'monthly', price: '2 €', amount: 2 },
      { id: 'lifetime', price: '30 €', amount: 30 },
    ],
  ]);
});

test('a purchase is requested for its base plan, and finished', async () => {
  const purchase = bought('monthly', { expirationDateIOS: 5 });
  storeAnswers('updated', purchase);
  expect(await billing.purchase('monthly')).toEqual({
    outcome: 'success',
    entitlement: { tier: 'premium', source: 'monthly', expiresAt: 5 },
  });
  expect(Iap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: {
      apple: { sku: 'monthly' },
      google: { skus: ['monthly'], subscriptionOffers: [{ sku: 'monthly', offerToken: 'base' }] },
    },
  });
  expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  expect(listeners.updated.size + listeners.error.size).toBe(0);
});

test.each([
  ['error', { code: 'user-cancelled' }, 'cancel'],
  ['error', { code: 'deferred-payment' }, 'pending'],
  ['error', { code: 'network-error' }, 'error'],
  ['updated', bought('lifetime', { purchaseState: 'pending' }), 'pending'],
])('%s %j gives %s and nothing is finished', async (kind, value, outcome) => {
  storeAnswers(kind, value);
  expect(await billing.purchase('lifetime')).toEqual({ outcome });
  expect(Iap.finishTransaction).not.toHaveBeenCalled();
});

test.each([
  ['an expired subscription, which the store leaves out', [], undefined],
  ['a refund', [bought('lifetime', { revocationDateIOS: 1 })], undefined],
  ['a suspended subscription', [bought('yearly', { isSuspendedAndroid: true })], undefined],
  ['both kinds', [bought('monthly'), bought('lifetime')], 'lifetime'],
])('restoring %s', async (name, purchases, source) => {
  Iap.getAvailablePurchases.mockResolvedValue(purchases);
  expect(await billing.restore()).toEqual({ tier: source ? 'premium' : 'free', source });
  expect(Iap.restorePurchases).toHaveBeenCalled();
});

test.each([
  [
    { expirationDateIOS: 5, renewalInfoIOS: { willAutoRenew: false } },
    { expiresAt: 5, willRenew: false },
  ],
  [{ autoRenewingAndroid: true }, { willRenew: true }],
  [{ expirationDateIOS: null, renewalInfoIOS: null }, {}],
])('a subscription with %j tells %j', async (fields, told) => {
  Iap.getAvailablePurchases.mockResolvedValue([bought('yearly', fields)]);
  expect(await billing.getEntitlement()).toEqual({ tier: 'premium', source: 'yearly', ...told });
});

describe('on iOS alone', () => {
  const isApple = Platform.OS === 'ios';
  beforeEach(() => Iap.getAvailablePurchases.mockResolvedValue([]));

  test('a subscription in its grace period holds until that ends', async () => {
    const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate: 9 };
    Iap.currentEntitlementIOS.mockImplementation(async (id) => {
      if (id === 'monthly') throw new Error('sku-not-found');
      return bought(id, { expirationDateIOS: 5, renewalInfoIOS });
    });
    expect(await billing.getEntitlement()).toEqual(
      isApple ? { tier: 'premium', source: 'yearly', expiresAt: 9, willRenew: true } : { tier: 'free' },
    );
  });

  test('no answer about the grace period is not "free"', async () => {
    Iap.currentEntitlementIOS.mockRejectedValue({ code: 'network-error' });
    expect(await billing.getEntitlement().catch((error) => error)).toEqual(
      isApple ? { code: 'network-error' } : { tier: 'free' },
    );
  });

  test.each(['getEntitlement', 'getProducts', 'purchase', 'restore'])(
    '%s names blocked purchases',
    async (call) => {
      for (const refusing of [Iap.getAvailablePurchases, Iap.fetchProducts, Iap.restorePurchases]) {
        refusing.mockRejectedValue({ code: 'iap-not-available' });
      }
      await expect(billing[call]('yearly')).rejects.toMatchObject({
        code: isApple ? 'storeBlocked' : 'iap-not-available',
      });
    },
  );

  if (isApple)
    test('a repeated purchase, which no listener hears of, is answered', async () => {
      Iap.requestPurchase.mockResolvedValue(bought('lifetime'));
      expect(await billing.purchase('lifetime')).toEqual({
        outcome: 'success',
        entitlement: { tier: 'premium', source: 'lifetime' },
      });
    });
});

test('the sandbox has amounts too, and its subscriptions do not renew', async () => {
  let saved;
  const shelf = { getItem: async () => saved, setItem: async (key, value) => (saved = value) };
  const sandbox = createSandboxBilling({ shelf, clock: { now: () => 0 } });
  expect(await sandbox.getProducts()).toContainEqual({ id: 'yearly', price: '$14.99', amount: 14.99 });
  expect((await sandbox.purchase('monthly', async () => 'success')).entitlement).toEqual({
    tier: 'premium',
    source: 'monthly',
    expiresAt: 30 * 86400000,
    willRenew: false,
  });
});
