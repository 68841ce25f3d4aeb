import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Navigates from outside a screen, such as after a tap on a notification. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
