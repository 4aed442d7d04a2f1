import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const biometricsService = {
  // Weak biometrics count as enrolled, but `authenticate` does not accept them.
  async isAvailable() {
    try {
      return (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;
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
