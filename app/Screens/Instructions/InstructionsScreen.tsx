import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function InstructionsScreen(): ReactElement {
  return <Screen title="Instructions" />;
}
