import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function PlanScreen(): ReactElement {
  return <Screen title="Plan" />;
}
