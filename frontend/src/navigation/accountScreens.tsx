import AccountScreen from '../screens/account/AccountScreen';
import PaywallScreen from '../screens/account/PaywallScreen';
import { Stack } from './stack';

export type AccountRoutes = {
  Account: undefined;
  Paywall: undefined;
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="Paywall" component={PaywallScreen} />
  </Stack.Group>
);
