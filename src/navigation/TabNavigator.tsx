import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useEntitlementSync } from '../hooks/billing/useEntitlementSync';
import { useDeletedEntryPurge } from '../hooks/entries/useDeletedEntryPurge';
import { useReminderSync } from '../hooks/reminders/useReminderSync';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { RemindersOffer } from '../screens/reminders/RemindersOffer';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useNotificationNavigation } from './useNotificationNavigation';

const Tab = createBottomTabNavigator<TabParamList>();

/** Mounted from Setup to sign-out, so it also runs the background tasks. */
export function TabNavigator(): ReactNode {
  useDeletedEntryPurge();
  useEntitlementSync();
  useReminderSync();
  useNotificationNavigation();

  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        backBehavior="history"
        tabBar={renderTabBar}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Activity" component={ActivityScreen} />
        <Tab.Screen name="Insights" component={InsightsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <RemindersOffer />
    </>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}
