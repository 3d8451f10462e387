import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { ScreenProps } from '@Routes/types';
import type { ReactElement } from 'react';

import { InstructionDetail } from './Components/InstructionDetail';
import { InstructionSplitView } from './Components/InstructionSplitView';

export function InstructionDetailScreen({ route }: ScreenProps<'InstructionDetail'>): ReactElement {
  const { isWide } = useWindowLayout();
  if (isWide) return <InstructionSplitView {...route.params} />;
  return <InstructionDetail instructionId={route.params.instructionId} />;
}
