import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon, { type IconName } from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import AssistantScreen from '../screens/assistant/AssistantScreen';
import HomeScreen from '../screens/HomeScreen';
import FileScreen from '../screens/profile/FileScreen';
import TrackerScreen from '../screens/tracker/TrackerScreen';
import { useTheme } from '../styles/theme';
import { radius, spacing, typography } from '../styles/tokens';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 66;

/** The default button shows no pressed state on iOS. */
const renderTabButton = ({ href, ref, ...buttonProps }: BottomTabBarButtonProps) => (
  <Touchable {...buttonProps} />
);

const TabNavigation = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const getTabOptions = (title: string, icon: IconName): BottomTabNavigationOptions => ({
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <View style={[styles.iconPill, focused && { backgroundColor: colors.surfaceTint }]}>
        <Icon name={icon} size={22} color={focused ? 'link' : 'textSecondary'} />
      </View>
    ),
  });

  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarButton: renderTabButton,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xs,
          borderColor: colors.surfaceTint,
        },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={getTabOptions(t('tabs.home'), 'home')}
      />
      <Tab.Screen
        name="Tracker"
        component={TrackerScreen}
        options={getTabOptions(t('tabs.tracker'), 'check-square')}
      />
      <Tab.Screen
        name="Assistant"
        component={AssistantScreen}
        options={getTabOptions(t('tabs.assistant'), 'message-circle')}
      />
      <Tab.Screen
        name="File"
        component={FileScreen}
        options={getTabOptions(t('tabs.file'), 'file-text')}
      />
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  iconPill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  label: {
    ...typography.tabLabel,
    fontWeight: 'normal',
    marginTop: spacing.xs,
    marginHorizontal: -spacing.xs,
    letterSpacing: -0.4,
  },
});

export default TabNavigation;
