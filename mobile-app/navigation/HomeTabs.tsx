import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common/Icon';
import { colors, fontFamily, typography } from '../design-system/tokens';
import { useIdleWork } from '../hooks/useIdleWork';
import { FindScreen } from '../screens/FindScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { MyRidesScreen } from '../screens/MyRidesScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import type { TabRoutes } from './routes';
import { screenLayout } from './screenLayout';

const Tabs = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 60;

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
  };
}

export function HomeTabs(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  useIdleWork();
  return (
    <Tabs.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          ...typography.caption,
          fontFamily: fontFamily.semibold,
          fontWeight: 'normal',
        },
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen name="Find" component={FindScreen} options={tab('Find', 'magnify')} />
      <Tabs.Screen
        name="MyRides"
        component={MyRidesScreen}
        options={tab('My Rides', 'car-outline')}
      />
      <Tabs.Screen name="History" component={HistoryScreen} options={tab('History', 'history')} />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={tab('Profile', 'account-outline')}
      />
    </Tabs.Navigator>
  );
}
