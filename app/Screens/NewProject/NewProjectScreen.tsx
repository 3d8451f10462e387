import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function NewProjectScreen(): ReactElement {
  return <Screen title="NewProject" />;
}
