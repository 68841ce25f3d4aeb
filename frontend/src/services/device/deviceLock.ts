import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { i18n } from '../../i18n/i18n';
import type { AuthenticationResult, DeviceLockService } from '../deviceLockService';
import { isPausedBySystemScreen } from './systemScreens';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

const promptOwner = async (promptMessage: string): Promise<AuthenticationResult> => {
  // `isEnrolledAsync` ignores the passcode, and `not_available` also reports a faulty sensor.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unsecured';

  // The library's default label is in English.
  const result = await authenticateAsync({ promptMessage, cancelLabel: i18n.t('actions.cancel') });
  if (result.success) return 'success';
  return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
};

/** Android takes its thumbnail before the lock's cover is drawn; iOS shows the cover. */
const setScreenCaptureBlocked = (isBlocked: boolean): void => {
  if (Platform.OS !== 'android') return;
  // Both reject without an activity, and then there is no window to protect.
  (isBlocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync()).catch(() => {});
};

export const createDeviceLock = (): DeviceLockService => ({
  authenticate: promptMessage => promptOwner(promptMessage).catch(() => 'failed'),
  isPausedBySystemScreen,
  setScreenCaptureBlocked,
});
