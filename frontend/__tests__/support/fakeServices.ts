import { DateTime } from 'luxon';

import { createFakeBilling } from '../../dev/billing.fake';
import { createApiServices } from '../../src/services/api/createApiServices';
import { createFakeEntitlements, createFakeUpdates } from './fakeAccountServices';
import { createFakeCamera } from './fakeCamera';
import { createFakeLock } from './fakeLock';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeSpeech } from './fakeSpeech';

export const createMemoryStorage = (entries = {}) => {
  const values = new Map(Object.entries(entries));
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
};

/** In-memory services on 10 January 2027. Pass a fake for each API service that the test calls. */
export const createFakeServices = (overrides = {}) => {
  let idCount = 0;
  const generateId = () => `id-${++idCount}`;
  const storage = createMemoryStorage();
  const clock = {
    getCurrentTime: () => DateTime.fromISO('2027-01-10T10:00', { zone: 'Europe/Paris' }),
  };

  return {
    ...createApiServices({ apiUrl: '', storage, secureStorage: createMemoryStorage(), generateId }),
    entitlements: createFakeEntitlements(),
    updates: createFakeUpdates(),
    clock,
    storage,
    ids: { generateId },
    clipboard: { copyText: jest.fn(async () => {}) },
    links: { openUrl: jest.fn(async () => {}), openSettings: jest.fn() },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    documents: {
      shareHtmlAsPdf: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      deleteGeneratedFiles: jest.fn(async () => {}),
    },
    notifications: createFakeNotifications(),
    billing: createFakeBilling(clock),
    camera: createFakeCamera(),
    speech: createFakeSpeech(),
    deviceLock: createFakeLock(),
    ...overrides,
  };
};
