import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { SettingsScreen } from '@Screens/Settings/SettingsScreen';
import { SitesScreen } from '@Screens/Sites/SitesScreen';
import { TodayScreen } from '@Screens/Today/TodayScreen';
import { TodosScreen } from '@Screens/Todos/TodosScreen';
import type { ReactElement } from 'react';

import { TabBar } from './Components/TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Sites" component={SitesScreen} />
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Todos" component={TodosScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
