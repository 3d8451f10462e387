import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function ProjectCalendarScreen(): ReactElement {
  return <Screen title="ProjectCalendar" />;
}
