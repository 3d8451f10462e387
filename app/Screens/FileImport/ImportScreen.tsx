import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function ImportScreen(): ReactElement {
  return <Screen title="Import" />;
}
