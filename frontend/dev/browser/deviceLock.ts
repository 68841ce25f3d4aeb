import type { AuthenticationResult, DeviceLockService } from '../../src/services/deviceLockService';
import { readSetting, recordEvent } from './settings';

/** The `authenticationResult` setting answers in place of the system prompt. */
export const createBrowserLock = (): DeviceLockService => ({
  async authenticate() {
    recordEvent('authenticationPrompts');
    return readSetting<AuthenticationResult>('authenticationResult', 'success');
  },
  isPausedBySystemScreen: () => false,
  setScreenCaptureBlocked: () => {},
});
