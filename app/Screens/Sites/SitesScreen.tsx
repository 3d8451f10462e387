import { TabScreen } from '@Components/TabScreen';
import type { ReactElement } from 'react';

export function SitesScreen(): ReactElement {
  return <TabScreen title="Sites" caption="Mizuito" />;
}
