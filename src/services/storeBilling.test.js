import * as Iap from 'expo-iap';
import { createBillingService } from './billingService';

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
      ].map((name) => [name, jest.fn()]),
    ),
    purchaseUpdatedListener: listen(listeners.updated),
    purchaseErrorListener: listen(listeners.error),
  };
});

const { listeners } = jest.requireMock('expo-iap');
const offer = (offerTokenAndroid, displayPrice, phases) => ({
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
    { id: 'lifetime', displayPrice: '30 €' },
    {
      id: 'monthly',
      displayPrice: 'Free',
      subscriptionOffers: [offer('trial', 'Free', 2), offer('base', '2 €', 1)],
    },
  ]);
});

test('a phone uses the store, and shows its prices for the base plan', async () => {
  expect([billing.isSandbox, await billing.getProducts()]).toEqual([
    false,
    [
      { id: 'monthly', price: '2 €' },
      { id: 'lifetime', price: '30 €' },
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
