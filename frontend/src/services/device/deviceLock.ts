import type { DeviceLockService } from '../deviceLockService';

export const createDeviceLock = (): DeviceLockService => ({});
