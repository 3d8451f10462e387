import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function EditProjectScreen(): ReactElement {
  return <Screen title="EditProject" />;
}
