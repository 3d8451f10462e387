import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function AboutScreen(): ReactElement {
  return <Screen title="About" />;
}
