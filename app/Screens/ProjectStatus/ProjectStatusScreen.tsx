import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function ProjectStatusScreen(): ReactElement {
  return <Screen title="ProjectStatus" />;
}
