import { QueryView } from '@Components/QueryView';
import { RainDayProvider } from '@Components/RainDay/RainDayProvider';
import { Screen } from '@Components/Screen';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import type { ScreenProps } from '@Routes/types';
import { useProjectData } from '@Stores/hooks/useProjectData';
import type { ReactElement } from 'react';

import { GanttContent } from './Components/GanttContent';

export function GanttScreen({ route }: ScreenProps<'Gantt'>): ReactElement {
  const project = useRouteProject();
  const dataQuery = useProjectData(project.id);

  if (dataQuery.status !== 'ready') {
    return (
      <Screen title={project.name}>
        <QueryView query={dataQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <RainDayProvider data={dataQuery.data}>
      <GanttContent key={project.id} data={dataQuery.data} params={route.params} />
    </RainDayProvider>
  );
}
