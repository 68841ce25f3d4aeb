import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../services';

/** Android writes a value above about 2 MB, then cannot read it back. */
export const MAX_VALUE_BYTES = 1_900_000;

const SECURE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const createDeviceStorage = (): KeyValueStorage => ({
  getItem: key => AsyncStorage.getItem(key),
  removeItem: key => AsyncStorage.removeItem(key),
  async setItem(key, value) {
    const byteCount = new TextEncoder().encode(value).length;
    if (byteCount > MAX_VALUE_BYTES) {
      throw new RangeError(`value of ${key} has ${byteCount} bytes, above ${MAX_VALUE_BYTES}`);
    }
    await AsyncStorage.setItem(key, value);
  },
});

/** Keys may contain only letters, digits, `.`, `-` and `_`. */
export const createDeviceSecureStorage = (): KeyValueStorage => ({
  getItem: key => SecureStore.getItemAsync(key, SECURE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_OPTIONS),
  removeItem: key => SecureStore.deleteItemAsync(key, SECURE_OPTIONS),
});
