import { TabScreen } from '@Components/TabScreen';
import type { ReactElement } from 'react';

export function SettingsScreen(): ReactElement {
  return <TabScreen title="Settings" caption="Mizuito" />;
}
