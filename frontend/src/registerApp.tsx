import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import App from './App';
import type { Services } from './services/services';

export const registerApp = (services: Services): void => {
  SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
};
