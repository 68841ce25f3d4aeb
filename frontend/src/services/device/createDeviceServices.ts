import { createApiServices } from '../api/createApiServices';
import { createUnavailableBilling } from '../billingService';
import type { Services } from '../services';
import { createDeviceCamera } from './camera';
import { createDeviceLock } from './deviceLock';
import { createDeviceDocuments } from './documents';
import { createDeviceNotifications } from './notifications';
import { createDeviceSpeech } from './speech';
import { createDeviceSecureStorage, createDeviceStorage } from './storage';
import { createSystemServices } from './system';

export const createDeviceServices = (apiUrl: string): Services => {
  const system = createSystemServices();
  const storage = createDeviceStorage();
  const secureStorage = createDeviceSecureStorage();

  return {
    ...system,
    ...createApiServices({ apiUrl, storage, secureStorage, generateId: system.ids.generateId }),
    storage,
    documents: createDeviceDocuments(),
    notifications: createDeviceNotifications(),
    billing: createUnavailableBilling(),
    camera: createDeviceCamera(),
    speech: createDeviceSpeech(),
    deviceLock: createDeviceLock(),
  };
};
