import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/device/createDeviceServices';

// app.config.js refuses a store build without this address.
registerApp(createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? ''));
