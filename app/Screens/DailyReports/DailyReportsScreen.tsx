import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { ScreenProps } from '@Routes/types';
import type { ReactElement } from 'react';

import { ReportList } from './Components/ReportList';
import { ReportSplitView } from './Components/ReportSplitView';

export function DailyReportsScreen({
  navigation,
  route,
}: ScreenProps<'DailyReports'>): ReactElement {
  const { projectId } = route.params;
  const { isWide } = useWindowLayout();
  if (isWide) return <ReportSplitView />;
  return (
    <ReportList onOpen={(date) => navigation.navigate('DailyReportEditor', { projectId, date })} />
  );
}
