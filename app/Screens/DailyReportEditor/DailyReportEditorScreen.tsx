import { QueryView } from '@Components/QueryView';
import { Screen } from '@Components/Screen';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useToday } from '@Hooks/useToday';
import type { ScreenProps } from '@Routes/types';
import { useReportSource } from '@Stores/hooks/useDailyReports';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import { isSupportedDate } from '@Utils/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyReport } from './Components/ReadOnlyReport';
import { ReportForm } from './Components/ReportForm';

export function DailyReportEditorScreen({ route }: ScreenProps<'DailyReportEditor'>): ReactElement {
  const { t } = useTranslation();
  const project = useRouteProject();
  const access = useProjectAccess(project);
  const today = useToday();
  const { date } = route.params;
  const query = useReportSource(project.id, isSupportedDate(date) && date < today ? date : today);

  if (query.status !== 'ready') {
    return (
      <Screen title={t('dailyReports.title')} subtitle={project.name}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const Report = access.canEdit ? ReportForm : ReadOnlyReport;
  return <Report key={query.data.reportId} source={query.data} access={access} today={today} />;
}
