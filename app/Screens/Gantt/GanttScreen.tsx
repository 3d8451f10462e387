import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function GanttScreen(): ReactElement {
  return <Screen title="Gantt" />;
}
