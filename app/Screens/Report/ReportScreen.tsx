import { QueryView } from '@Components/QueryView';
import { Screen } from '@Components/Screen';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useDatedRecords } from '@Stores/hooks/useDatedRecords';
import { useProjectData } from '@Stores/hooks/useProjectData';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportBuilder } from './Components/ReportBuilder';

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const project = useRouteProject();
  const dataQuery = useProjectData(project.id);
  const recordsQuery = useDatedRecords(project.id);

  if (dataQuery.status === 'ready' && recordsQuery.status === 'ready') {
    return <ReportBuilder data={dataQuery.data} allRecords={recordsQuery.data} />;
  }
  return (
    <Screen title={t('report.title')} subtitle={project.name}>
      <QueryView<unknown> query={dataQuery.status === 'ready' ? recordsQuery : dataQuery}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
