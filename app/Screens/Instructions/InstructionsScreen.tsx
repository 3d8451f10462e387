import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { ScreenProps } from '@Routes/types';
import type { ReactElement } from 'react';

import { InstructionList } from './Components/InstructionList';
import { InstructionSplitView } from './Components/InstructionSplitView';
import { useInstructionList } from './hooks/useInstructionList';

export function InstructionsScreen(props: ScreenProps<'Instructions'>): ReactElement {
  return useWindowLayout().isWide ? (
    <InstructionSplitView {...props.route.params} />
  ) : (
    <ListScreen {...props} />
  );
}

function ListScreen({ navigation, route }: ScreenProps<'Instructions'>): ReactElement {
  const { projectId, filter } = route.params;
  const list = useInstructionList(projectId, filter);
  return (
    <InstructionList
      list={list}
      onOpen={(instructionId) =>
        navigation.navigate('InstructionDetail', { projectId, instructionId })
      }
    />
  );
}
