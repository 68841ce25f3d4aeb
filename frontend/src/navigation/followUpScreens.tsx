import PaymentCheckScreen from '../screens/followUp/PaymentCheckScreen';
import WhatIfScreen from '../screens/followUp/WhatIfScreen';
import { Stack } from './stack';

export type FollowUpRoutes = {
  WhatIf: undefined;
  PaymentCheck: { code: string };
};

export const followUpScreens = (
  <Stack.Group>
    <Stack.Screen name="WhatIf" component={WhatIfScreen} />
    <Stack.Screen name="PaymentCheck" component={PaymentCheckScreen} />
  </Stack.Group>
);
