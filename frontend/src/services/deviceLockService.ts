export type DeviceLockService = object;
