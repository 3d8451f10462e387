import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from '@Routes/types';

import { NOT_FOUND_PATH, parsePath } from './parsePath';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [],
  getStateFromPath: parsePath,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Sites: '', Today: 'today', Todos: 'todos', Settings: 'settings' } },
      NewProject: 'new-site',
      Import: 'import',
      Gantt: 'sites/:projectId',
      EditProject: 'sites/:projectId/edit',
      DuplicateProject: 'sites/:projectId/duplicate',
      DailyReports: 'sites/:projectId/daily-reports',
      DailyReportEditor: 'sites/:projectId/daily-reports/:date',
      Instructions: 'sites/:projectId/instructions',
      NewInstruction: 'sites/:projectId/new-instruction',
      InstructionDetail: 'sites/:projectId/instructions/:instructionId',
      ProjectTodos: 'sites/:projectId/todos',
      ProjectStatus: 'sites/:projectId/status',
      Workload: 'sites/:projectId/workload',
      Report: 'sites/:projectId/report',
      Members: 'sites/:projectId/members',
      ProjectSettings: 'sites/:projectId/settings',
      ProjectCalendar: 'sites/:projectId/calendar',
      Categories: 'sites/:projectId/categories/:type',
      TodoEditor: 'todos/edit',
      About: 'about',
      SignIn: 'sign-in',
      Account: 'account',
      Sync: 'sync',
      Plan: 'plan',
      NotFound: NOT_FOUND_PATH,
    },
  },
};
