import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { RouteProjectContext } from '@Contexts/RouteProjectContext';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface ProjectGuardProps extends PropsWithChildren {
  params: object | undefined;
}

/** Provides a route's project, and replaces the screen when it is deleted or access is lost. */
export function ProjectGuard({ params, children }: ProjectGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projectId }: { projectId?: string } = params ?? {};
  const project = useWorkspaceState((state) => (projectId ? state.projects.get(projectId) : null));

  if (project !== undefined) {
    return <RouteProjectContext value={project}>{children}</RouteProjectContext>;
  }
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('navigation.missingProject.title')}
      message={t('navigation.missingProject.message')}
    >
      <Button
        label={t('navigation.missingProject.action')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Sites' }))}
      />
    </EmptyState>
  );
}
