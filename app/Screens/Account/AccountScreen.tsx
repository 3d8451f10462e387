import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function AccountScreen(): ReactElement {
  return <Screen title="Account" />;
}
