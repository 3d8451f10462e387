import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function DuplicateProjectScreen(): ReactElement {
  return <Screen title="DuplicateProject" />;
}
