import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { createDeviceLock } from '../../../src/services/device/deviceLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const { authenticate } = createDeviceLock();

beforeEach(() => {
  authenticateAsync.mockReset();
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
