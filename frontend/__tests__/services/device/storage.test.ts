import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import {
  createDeviceSecureStorage,
  createDeviceStorage,
  MAX_VALUE_BYTES,
} from '../../../src/services/device/storage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  setItemAsync: jest.fn(),
}));

it('stores a value at the size limit', async () => {
  const storage = createDeviceStorage();

  await storage.setItem('key', 'a'.repeat(MAX_VALUE_BYTES));

  expect(await storage.getItem('key')).toHaveLength(MAX_VALUE_BYTES);
});

it('keeps the previous value instead of writing one that Android could not read back', async () => {
  const storage = createDeviceStorage();
  await storage.setItem('key', 'previous');

  await expect(storage.setItem('key', 'é'.repeat(MAX_VALUE_BYTES / 2 + 1))).rejects.toThrow(
    RangeError
  );

  expect(await AsyncStorage.getItem('key')).toBe('previous');
});

it('keeps secrets out of backups and of other devices', async () => {
  await createDeviceSecureStorage().setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 6,
  });
});
