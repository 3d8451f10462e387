import { TabScreen } from '@Components/TabScreen';
import type { ReactElement } from 'react';

export function TodayScreen(): ReactElement {
  return <TabScreen title="Today" caption="Mizuito" />;
}
