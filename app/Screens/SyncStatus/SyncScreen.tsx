import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function SyncScreen(): ReactElement {
  return <Screen title="Sync" />;
}
