import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function DailyReportsScreen(): ReactElement {
  return <Screen title="DailyReports" />;
}
