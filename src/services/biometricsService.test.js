import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { biometricsService } from './biometricsService';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', false],
  ['BIOMETRIC_WEAK', false],
  ['BIOMETRIC_STRONG', true],
])('with the level %s, face unlock is available: %s', async (level, isAvailable) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await biometricsService.isAvailable()).toBe(isAvailable);
});

test('it is unavailable when the system does not answer', async () => {
  getEnrolledLevelAsync.mockRejectedValue(new Error('No module'));
  expect(await biometricsService.isAvailable()).toBe(false);
});
