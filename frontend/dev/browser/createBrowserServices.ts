import { createApiServices } from '../../src/services/api/createApiServices';
import { createDeviceStorage } from '../../src/services/device/storage';
import { createSystemServices } from '../../src/services/device/system';
import type { Services } from '../../src/services/services';
import { createBrowserCamera } from './camera';
import { createBrowserClock } from './clock';
import { createBrowserLock } from './deviceLock';
import { createBrowserDocuments } from './documents';
import { createBrowserNotifications } from './notifications';
import { recordEvent } from './settings';
import { createBrowserSpeech } from './speech';

export const createBrowserServices = (apiUrl: string): Omit<Services, 'billing'> => {
  const system = createSystemServices();
  // AsyncStorage uses localStorage in a browser, which has no keychain.
  const storage = createDeviceStorage();

  return {
    ...system,
    ...createApiServices({
      apiUrl,
      storage,
      secureStorage: storage,
      generateId: system.ids.generateId,
    }),
    storage,
    clock: createBrowserClock(),
    links: { ...system.links, openSettings: () => recordEvent('settingsOpened') },
    haptics: { playSelection: () => {}, playSuccess: () => {} },
    documents: createBrowserDocuments(),
    notifications: createBrowserNotifications(),
    camera: createBrowserCamera(),
    speech: createBrowserSpeech(),
    deviceLock: createBrowserLock(),
  };
};
