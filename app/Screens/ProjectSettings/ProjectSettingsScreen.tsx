import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function ProjectSettingsScreen(): ReactElement {
  return <Screen title="ProjectSettings" />;
}
