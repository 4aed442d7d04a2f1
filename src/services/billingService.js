import AsyncStorage from '@react-native-async-storage/async-storage';
import { clockService } from './clockService';
import { createStoreBilling } from './storeBilling';

// The bundler removes this branch, and the sandbox with it, from a release build.
export function createBillingService() {
  if (__DEV__ && process.env.EXPO_PUBLIC_BILLING === 'sandbox') {
    return require('./sandboxBilling').createSandboxBilling({ shelf: AsyncStorage, clock: clockService });
  }
  return createStoreBilling();
}
