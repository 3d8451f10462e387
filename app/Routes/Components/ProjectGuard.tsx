import { RouteProjectContext } from '@Contexts/RouteProjectContext';
import { type Route, usePreventRemoveContext } from '@react-navigation/native';
import { getRole, isFeatureAvailable } from '@Stores/access';
import { useSyncSummary } from '@Stores/hooks/useSync';
import { useUser, useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import type { Feature } from '@Types/records';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';

import type { StackParamList } from '../types';
import { Unavailable } from './Unavailable';

interface ProjectGuardProps extends PropsWithChildren {
  route: Route<keyof StackParamList>;
}

const ROUTE_FEATURES: Partial<Record<keyof StackParamList, Feature>> = {
  DailyReports: 'dailyReports',
  DailyReportEditor: 'dailyReports',
  Instructions: 'instructions',
  InstructionDetail: 'instructions',
  NewInstruction: 'instructions',
  Workload: 'workload',
  ProjectTodos: 'todos',
};

/**
 * Provides a route's project, and replaces the screen when its project or feature is gone. A form
 * with unsaved changes stays, on the last known project, so that its text is not lost.
 */
export function ProjectGuard({ route, children }: ProjectGuardProps): ReactNode {
  const { projectId }: { projectId?: string } = route.params ?? {};
  const project = useWorkspaceState((state) => (projectId ? state.projects.get(projectId) : null));
  const feature = ROUTE_FEATURES[route.name];
  const isFeatureMissing = useWorkspaceState(
    (state) => project && feature && !isFeatureAvailable(project, getRole(state, project), feature),
  );
  const hasUnsavedChanges = usePreventRemoveContext().preventedRoutes[route.key]?.preventRemove;
  const [lastProject, setLastProject] = useState(project ?? null);
  if (project !== undefined && project !== lastProject) setLastProject(project);

  if (hasUnsavedChanges || (project !== undefined && !isFeatureMissing)) {
    return <RouteProjectContext value={lastProject}>{children}</RouteProjectContext>;
  }
  return isFeatureMissing ? <Unavailable cause="missingFeature" /> : <MissingProject />;
}

/** A link to a site can be opened before its account is on the device. */
function MissingProject(): ReactElement {
  const isGuest = useUser() === null;
  const { hasSynced } = useSyncSummary();
  if (isGuest) return <Unavailable cause="signedOut" />;
  return <Unavailable cause={hasSynced ? 'missingProject' : 'notDownloaded'} />;
}
