import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function InstructionDetailScreen(): ReactElement {
  return <Screen title="InstructionDetail" />;
}
