import { TabScreen } from '@Components/TabScreen';
import type { ReactElement } from 'react';

export function TodosScreen(): ReactElement {
  return <TabScreen title="Todos" caption="Mizuito" />;
}
