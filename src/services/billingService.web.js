import { clockService } from './clockService';
import { createSandboxBilling } from './sandboxBilling';

export const createBillingService = () =>
  createSandboxBilling({ shelf: window.localStorage, clock: clockService });
