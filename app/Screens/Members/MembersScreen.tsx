import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function MembersScreen(): ReactElement {
  return <Screen title="Members" />;
}
