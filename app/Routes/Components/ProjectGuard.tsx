import { RouteProjectContext } from '@Contexts/RouteProjectContext';
import type { Route } from '@react-navigation/native';
import { getRole, isFeatureAvailable } from '@Stores/access';
import { useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import type { Feature } from '@Types/records';
import type { PropsWithChildren, ReactNode } from 'react';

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

/** Provides a route's project, and replaces the screen when its project or feature is gone. */
export function ProjectGuard({ route, children }: ProjectGuardProps): ReactNode {
  const { projectId }: { projectId?: string } = route.params ?? {};
  const project = useWorkspaceState((state) => (projectId ? state.projects.get(projectId) : null));
  const feature = ROUTE_FEATURES[route.name];
  const isFeatureMissing = useWorkspaceState(
    (state) => project && feature && !isFeatureAvailable(project, getRole(state, project), feature),
  );

  if (project !== undefined && !isFeatureMissing) {
    return <RouteProjectContext value={project}>{children}</RouteProjectContext>;
  }
  return <Unavailable cause={isFeatureMissing ? 'missingFeature' : 'missingProject'} />;
}
