import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createDeviceLock } from '../../../src/services/device/deviceLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn(async () => {}) }));

const { authenticate, setScreenCaptureBlocked } = createDeviceLock();

beforeEach(() => {
  authenticateAsync.mockReset();
  preventScreenCaptureAsync.mockClear();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

it('authenticates on a phone that only has a passcode', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await expect(authenticate('Déverrouiller')).resolves.toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Déverrouiller',
    cancelLabel: 'Annuler',
  });
});

it('reports a phone without biometrics or passcode, and shows no prompt', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  await expect(authenticate('Déverrouiller')).resolves.toBe('unsecured');
  expect(authenticateAsync).not.toHaveBeenCalled();
});

it.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'failed'],
  ['not_available', 'failed'],
])('reads the error %s as %s', async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  await expect(authenticate('Déverrouiller')).resolves.toBe(expectedResult);
});

it('reads a native exception as a failure', async () => {
  authenticateAsync.mockRejectedValue(new Error('missing activity'));

  await expect(authenticate('Déverrouiller')).resolves.toBe('failed');
});

it.each([
  ['android', 1],
  ['ios', 0],
])('on %s, asks %i times to block screen capture', (platform, callCount) => {
  jest.replaceProperty(Platform, 'OS', platform);

  setScreenCaptureBlocked(true);

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(callCount);
});
