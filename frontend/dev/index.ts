import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { createFakeBilling } from './billing.fake';
import { createBrowserServices } from './browser/createBrowserServices';

const isBrowser = Platform.OS === 'web';
// On a phone, localhost is the phone: the API is on the machine that serves the bundle.
const apiHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const apiUrl = `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
const services = isBrowser ? createBrowserServices(apiUrl) : createDeviceServices(apiUrl);

registerApp({ ...services, billing: createFakeBilling(services.clock) });
