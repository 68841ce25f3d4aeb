import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';

import SheetProvider from '../components/common/SheetProvider';
import { useAccountSync } from '../hooks/account/useAccountSync';
import { useContentRefresh } from '../hooks/app/useContentRefresh';
import { useReminderSync } from '../hooks/tracker/useReminderSync';
import { useOnboardingStore } from '../stores/onboardingStore';
import { useTheme } from '../styles/theme';
import { TRANSITION_MS } from '../styles/tokens';
import { accountScreens } from './accountScreens';
import { agencyScreens } from './agencyScreens';
import { assistantScreens } from './assistantScreens';
import { benefitScreens } from './benefitScreens';
import { followUpScreens } from './followUpScreens';
import { renderScreenLayout } from './renderScreenLayout';
import { navigationRef, Stack } from './stack';
import TabNavigation from './TabNavigation';
import { trackerScreens } from './trackerScreens';

/** A component of its own, so that its subscriptions do not render the navigator again. */
const BackgroundSync = () => {
  useContentRefresh();
  useAccountSync();
  useReminderSync();
  return null;
};

const AppNavigation = () => {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    background: colors.background,
    card: colors.surface,
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: navigationColors }}
      documentTitle={{ enabled: false }}
    >
      <SheetProvider>
        <Stack.Navigator
          initialRouteName={useOnboardingStore.getState().isCompleted ? 'Tabs' : 'Onboarding'}
          screenLayout={renderScreenLayout}
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'none' : 'default',
            animationDuration: TRANSITION_MS,
          }}
        >
          <Stack.Screen name="Tabs" component={TabNavigation} />
          {benefitScreens}
          {followUpScreens}
          {trackerScreens}
          {agencyScreens}
          {assistantScreens}
          {accountScreens}
        </Stack.Navigator>
        <BackgroundSync />
      </SheetProvider>
    </NavigationContainer>
  );
};

export default AppNavigation;
