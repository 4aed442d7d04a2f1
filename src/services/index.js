import once from 'lodash/once';
import { createBillingService } from './billingService';
import { biometricsService } from './biometricsService';
import { clockService } from './clockService';
import { cryptoService } from './cryptoService';
import { deviceService } from './deviceService';
import { endpoints } from './endpoints';
import { errorService } from './errorService';
import { fileService } from './fileService';
import { getText } from './httpService';
import { keystoreService } from './keystoreService';
import { keyValueService } from './keyValueService';
import { networkService } from './networkService';
import { createPlatformService } from './platformService';
import { screenService } from './screenService';
import { syncFolderService } from './syncFolderService';
import { systemBackupService } from './systemBackupService';

const SERVICES = {
  billing: () => createBillingService(),
  biometrics: () => biometricsService,
  clock: () => clockService,
  crypto: () => cryptoService,
  device: () => deviceService,
  errors: () => errorService,
  files: () => fileService,
  keystore: () => keystoreService,
  keyValue: () => keyValueService,
  network: () => networkService,
  platform: () => createPlatformService({ getText, endpoints: endpoints() }),
  screen: () => screenService,
  syncFolder: () => syncFolderService,
  systemBackup: () => systemBackupService,
};

// Each service loads when it is first used: the first row waits for none but storage, and a native module that
// a build lacks fails only the feature that needs it.
export const createServices = () =>
  Object.defineProperties(
    {},
    Object.fromEntries(Object.entries(SERVICES).map(([name, load]) => [name, { get: once(load) }])),
  );
