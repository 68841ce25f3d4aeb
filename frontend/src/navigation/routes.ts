import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AccountRoutes } from './accountScreens';
import type { AgencyRoutes } from './agencyScreens';
import type { AssistantRoutes } from './assistantScreens';
import type { BenefitRoutes } from './benefitScreens';
import type { FollowUpRoutes } from './followUpScreens';
import type { TrackerRoutes } from './trackerScreens';

export type TabRoutes = {
  Home: undefined;
  Tracker: undefined;
  Assistant: undefined;
  File: undefined;
};

export type StackRoutes = AccountRoutes &
  AgencyRoutes &
  AssistantRoutes &
  BenefitRoutes &
  FollowUpRoutes &
  TrackerRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export interface ScreenProps<Name extends keyof StackRoutes> {
  navigation: NativeStackNavigationProp<StackRoutes, Name>;
  route: RouteProp<StackRoutes, Name>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
