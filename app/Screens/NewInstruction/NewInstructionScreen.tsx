import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function NewInstructionScreen(): ReactElement {
  return <Screen title="NewInstruction" />;
}
