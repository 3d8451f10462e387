import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { RouteProjectContext } from '@Contexts/RouteProjectContext';
import { type Route, StackActions, useNavigation } from '@react-navigation/native';
import { getRole, isFeatureAvailable } from '@Stores/access';
import { useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import type { Feature } from '@Types/records';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackParamList } from '../types';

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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projectId }: { projectId?: string } = route.params ?? {};
  const project = useWorkspaceState((state) => (projectId ? state.projects.get(projectId) : null));
  const feature = ROUTE_FEATURES[route.name];
  const isFeatureMissing = useWorkspaceState(
    (state) => project && feature && !isFeatureAvailable(project, getRole(state, project), feature),
  );

  if (project !== undefined && !isFeatureMissing) {
    return <RouteProjectContext value={project}>{children}</RouteProjectContext>;
  }
  const cause = isFeatureMissing ? 'missingFeature' : 'missingProject';
  return (
    <EmptyState
      icon={isFeatureMissing ? EyeOff : MapPinOff}
      title={t(`navigation.${cause}.title`)}
      message={t(`navigation.${cause}.message`)}
    >
      <Button
        label={t('navigation.backToSites')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Sites' }))}
      />
    </EmptyState>
  );
}
