import { useServices } from '@Contexts/RuntimeContext';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '@Screens/About/AboutScreen';
import { AccountScreen } from '@Screens/Account/AccountScreen';
import { CategoriesScreen } from '@Screens/Categories/CategoriesScreen';
import { DailyReportEditorScreen } from '@Screens/DailyReports/DailyReportEditorScreen';
import { DailyReportsScreen } from '@Screens/DailyReports/DailyReportsScreen';
import { DuplicateProjectScreen } from '@Screens/DuplicateProject/DuplicateProjectScreen';
import { EditProjectScreen } from '@Screens/EditProject/EditProjectScreen';
import { ImportScreen } from '@Screens/FileImport/ImportScreen';
import { GanttScreen } from '@Screens/Gantt/GanttScreen';
import { InstructionDetailScreen } from '@Screens/Instructions/InstructionDetailScreen';
import { InstructionsScreen } from '@Screens/Instructions/InstructionsScreen';
import { MembersScreen } from '@Screens/Members/MembersScreen';
import { NewInstructionScreen } from '@Screens/NewInstruction/NewInstructionScreen';
import { NewProjectScreen } from '@Screens/NewProject/NewProjectScreen';
import { PlanScreen } from '@Screens/Plan/PlanScreen';
import { ProjectCalendarScreen } from '@Screens/ProjectCalendar/ProjectCalendarScreen';
import { ProjectSettingsScreen } from '@Screens/ProjectSettings/ProjectSettingsScreen';
import { ProjectStatusScreen } from '@Screens/ProjectStatus/ProjectStatusScreen';
import { ReportScreen } from '@Screens/Report/ReportScreen';
import { SignInScreen } from '@Screens/SignIn/SignInScreen';
import { SyncScreen } from '@Screens/SyncStatus/SyncScreen';
import { TodoEditorScreen } from '@Screens/TodoEditor/TodoEditorScreen';
import { ProjectTodosScreen } from '@Screens/Todos/ProjectTodosScreen';
import { WorkloadScreen } from '@Screens/Workload/WorkloadScreen';
import type { ReactElement } from 'react';

import { AccountBoundary } from './Components/AccountBoundary';
import { ProjectGuard } from './Components/ProjectGuard';
import { Scene } from './Components/Scene';
import { SideRailLayout } from './Components/SideRail';
import { Unavailable } from './Components/Unavailable';
import { MainTabs } from './MainTabs';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

/** iOS's swipe back would compete with scrolling the timeline and dragging a bar. */
const GANTT_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;

/** From iOS 26 a swipe back starts anywhere by default, which would compete with the sliders. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** A browser lays out a covered screen only below a transparent one. `Scene` hides it. */
const BROWSER_SCREEN_OPTIONS = { ...SCREEN_OPTIONS, presentation: 'transparentModal' } as const;

export function RootStack(): ReactElement {
  const { linking } = useServices();
  return (
    <Stack.Navigator
      screenOptions={linking ? BROWSER_SCREEN_OPTIONS : SCREEN_OPTIONS}
      layout={({ state, children }) => <SideRailLayout state={state}>{children}</SideRailLayout>}
      screenLayout={({ route, children }) => (
        <Scene>
          {/* Sign-in changes the account, and then has a further step. */}
          {route.name === 'SignIn' ? (
            children
          ) : (
            <AccountBoundary>
              <ProjectGuard route={route}>{children}</ProjectGuard>
            </AccountBoundary>
          )}
        </Scene>
      )}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="NewProject" component={NewProjectScreen} />
      <Stack.Screen name="EditProject" component={EditProjectScreen} />
      <Stack.Screen name="DuplicateProject" component={DuplicateProjectScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Gantt" component={GanttScreen} options={GANTT_OPTIONS} />
      <Stack.Screen name="DailyReports" component={DailyReportsScreen} />
      <Stack.Screen name="DailyReportEditor" component={DailyReportEditorScreen} />
      <Stack.Screen name="Instructions" component={InstructionsScreen} />
      <Stack.Screen name="InstructionDetail" component={InstructionDetailScreen} />
      <Stack.Screen name="NewInstruction" component={NewInstructionScreen} />
      <Stack.Screen name="ProjectTodos" component={ProjectTodosScreen} />
      <Stack.Screen name="TodoEditor" component={TodoEditorScreen} />
      <Stack.Screen name="ProjectStatus" component={ProjectStatusScreen} />
      <Stack.Screen name="Workload" component={WorkloadScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="ProjectSettings" component={ProjectSettingsScreen} />
      <Stack.Screen name="ProjectCalendar" component={ProjectCalendarScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="NotFound">{() => <Unavailable cause="missingPage" />}</Stack.Screen>
    </Stack.Navigator>
  );
}
