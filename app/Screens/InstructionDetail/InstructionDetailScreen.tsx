import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { ScreenProps } from '@Routes/types';
import { InstructionSplitView } from '@Screens/Instructions/Components/InstructionSplitView';
import type { ReactElement } from 'react';

import { InstructionDetail } from './Components/InstructionDetail';

export function InstructionDetailScreen({ route }: ScreenProps<'InstructionDetail'>): ReactElement {
  const { isWide } = useWindowLayout();
  if (isWide) return <InstructionSplitView {...route.params} />;
  return <InstructionDetail instructionId={route.params.instructionId} />;
}
