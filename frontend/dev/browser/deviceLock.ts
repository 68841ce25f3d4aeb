import type { DeviceLockService } from '../../src/services/deviceLockService';

export const createBrowserLock = (): DeviceLockService => ({});
