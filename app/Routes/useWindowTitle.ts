import { useWorkspace } from '@Contexts/WorkspaceContext';
import type { Route } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { RouteName } from './types';

/** A screen without a key is titled by its site alone. */
const TITLE_KEYS = {
  Tabs: 'navigation.tabs.Sites',
  Sites: 'navigation.tabs.Sites',
  Today: 'navigation.tabs.Today',
  Todos: 'navigation.tabs.Todos',
  Settings: 'navigation.tabs.Settings',
  NewProject: 'sites.new.title',
  EditProject: 'sites.edit.title',
  DuplicateProject: 'sites.duplicate.title',
  Import: 'fileImport.title',
  Gantt: null,
  DailyReports: 'common.features.dailyReports',
  DailyReportEditor: 'dailyReports.title',
  Instructions: 'common.features.instructions',
  InstructionDetail: 'instructions.title',
  NewInstruction: 'instructions.new',
  ProjectTodos: 'common.features.todos',
  TodoEditor: 'common.features.todos',
  Workload: 'common.features.workload',
  ProjectStatus: null,
  Report: 'sites.menu.report',
  Members: 'sites.menu.members',
  ProjectSettings: 'projectSettings.title',
  ProjectCalendar: 'projectSettings.calendar.title',
  Categories: 'projectSettings.title',
  About: 'settings.about.title',
  SignIn: 'account.signIn.title',
  Account: 'account.title',
  Sync: 'sync.title',
  Plan: 'account.plan.title',
  NotFound: 'navigation.missingPage.title',
} as const satisfies Record<RouteName, ParseKeys | null>;

/** Returns a function that gives the title of a PC window: screen, site and app. */
export function useWindowTitle(): (route: Route<string> | undefined) => string {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  return (route) => {
    const key = route && TITLE_KEYS[route.name as RouteName];
    const { projectId = '' }: { projectId?: string } = route?.params ?? {};
    const projectName = store.getState().projects.get(projectId)?.name;
    return [key && t(key), projectName, t('settings.about.appName')].filter(Boolean).join(' · ');
  };
}
