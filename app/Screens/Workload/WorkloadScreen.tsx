import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function WorkloadScreen(): ReactElement {
  return <Screen title="Workload" />;
}
