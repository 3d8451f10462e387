import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function DailyReportEditorScreen(): ReactElement {
  return <Screen title="DailyReportEditor" />;
}
