import { useServices } from '@Contexts/RuntimeContext';
import { useWorkspace } from '@Contexts/WorkspaceContext';
import type { Route } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { navigationRef } from './navigationRef';
import type { RouteName } from './types';

/** The Gantt is titled by its site alone. */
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
  ProjectStatus: 'status.title',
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

/** Keeps the title of a PC window on the current screen, its site and the app's name. */
export function useWindowTitle(): void {
  const { t } = useTranslation();
  const { setWindowTitle } = useServices();
  const { store } = useWorkspace();

  useEffect(() => {
    if (!setWindowTitle) return undefined;
    const updateTitle = (): void => {
      const route: Route<string> | undefined = navigationRef.isReady()
        ? navigationRef.getCurrentRoute()
        : undefined;
      const key = route && TITLE_KEYS[route.name as RouteName];
      const { projectId = '' }: { projectId?: string } = route?.params ?? {};
      const projectName = store.getState().projects.get(projectId)?.name;
      const parts = [key && t(key), projectName, t('settings.about.appName')];
      setWindowTitle(parts.filter(Boolean).join(' · '));
    };
    updateTitle();
    const subscriptions = [
      navigationRef.addListener('ready', updateTitle),
      navigationRef.addListener('state', updateTitle),
      store.subscribe((state, previousState) => {
        if (state.projects !== previousState.projects) updateTitle();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [setWindowTitle, store, t]);
}
