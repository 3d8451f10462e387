import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { QueryView } from '@Components/QueryView';
import { Screen } from '@Components/Screen';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useNavigation } from '@react-navigation/native';
import { getSchedule } from '@Scheduling/index';
import { useProjectData } from '@Stores/hooks/useProjectData';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusContent } from './Components/StatusContent';

export function ProjectStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useRouteProject();
  const query = useProjectData(project.id);
  const span = query.status === 'ready' && getSchedule(query.data).span;
  if (span) return <StatusContent data={query.data} span={span} />;

  return (
    <Screen title={t('status.title')} subtitle={project.name}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={TrendingUp}
            title={t('status.empty.title')}
            message={t('status.empty.message')}
          >
            <Button
              label={t('status.empty.action')}
              onPress={() => navigation.navigate('Gantt', { projectId: project.id }, { pop: true })}
            />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
