import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function ReportScreen(): ReactElement {
  return <Screen title="Report" />;
}
