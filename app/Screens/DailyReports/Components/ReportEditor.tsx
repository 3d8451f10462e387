import { QueryView } from '@Components/QueryView';
import { RainDayProvider } from '@Components/RainDay/RainDayProvider';
import { Screen } from '@Components/Screen';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useToday } from '@Hooks/useToday';
import { useReportSource } from '@Stores/hooks/useDailyReports';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportDate } from '../hooks/useReportDate';
import { ReadOnlyReport } from './ReadOnlyReport';
import { ReportForm } from './ReportForm';

/** Shows the route's report. `onFinish` is called after it has been saved or deleted. */
export function ReportEditor({ onFinish }: { onFinish: () => void }): ReactElement {
  const { t } = useTranslation();
  const project = useRouteProject();
  const access = useProjectAccess(project);
  const today = useToday();
  const [date] = useReportDate();
  const query = useReportSource(project.id, date);

  if (query.status !== 'ready') {
    return (
      <Screen title={t('dailyReports.title')} subtitle={project.name}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const props = { source: query.data, access, today };
  if (!access.canEdit) {
    return <ReadOnlyReport key={query.data.reportId} {...props} onFinish={onFinish} />;
  }
  return (
    <RainDayProvider data={query.data.data}>
      <ReportForm key={query.data.reportId} {...props} onFinish={onFinish} />
    </RainDayProvider>
  );
}
