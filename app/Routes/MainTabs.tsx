import { useServices } from '@Contexts/RuntimeContext';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { SettingsScreen } from '@Screens/Settings/SettingsScreen';
import { SitesScreen } from '@Screens/Sites/SitesScreen';
import { TodayScreen } from '@Screens/Today/TodayScreen';
import { TodosScreen } from '@Screens/Todos/TodosScreen';
import type { ReactElement } from 'react';

import { Scene } from './Components/Scene';
import { TabBar } from './Components/TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  const { linking } = useServices();
  const { isWide } = useWindowLayout();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      // A browser's Back retraces every tab; Android's returns to the first.
      backBehavior={linking ? 'fullHistory' : 'firstRoute'}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    >
      <Tabs.Screen name="Sites" component={SitesScreen} />
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Todos" component={TodosScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
