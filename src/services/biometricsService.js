import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

export const biometricsService = {
  async isAvailable() {
    try {
      return (await hasHardwareAsync()) && (await isEnrolledAsync());
    } catch {
      return false;
    }
  },
  // A child may know the device passcode, and a photograph can fool Android's camera-only face unlock.
  async authenticate({ promptMessage, cancelLabel }) {
    try {
      const options = { disableDeviceFallback: true, fallbackLabel: '', biometricsSecurityLevel: 'strong' };
      return (await authenticateAsync({ promptMessage, cancelLabel, ...options })).success === true;
    } catch {
      return false;
    }
  },
};
