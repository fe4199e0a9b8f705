import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { PlanScreen } from '@/screens/plan/PlanScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TripsScreen } from '@/screens/trips/TripsScreen';

import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name='Plan' component={PlanScreen} />
      <Tab.Screen name='Trips' component={TripsScreen} />
      <Tab.Screen name='Insights' component={InsightsScreen} />
      <Tab.Screen name='Settings' component={SettingsScreen} />
    </Tab.Navigator>
  );
}
