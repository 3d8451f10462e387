import { SplitView } from '@Components/SplitView';
import { useNavigation } from '@react-navigation/native';
import type { ScreenProps, StackParamList } from '@Routes/types';
import { type ReactElement, useEffect } from 'react';

import { useInstructionList } from '../hooks/useInstructionList';
import { InstructionDetail } from './InstructionDetail';
import { InstructionList } from './InstructionList';

type Navigation = ScreenProps<'Instructions' | 'InstructionDetail'>['navigation'];

export function InstructionSplitView(params: StackParamList['Instructions']): ReactElement {
  const { projectId, filter, instructionId } = params;
  const navigation = useNavigation<Navigation>();
  const list = useInstructionList(projectId, filter);
  const selectedId = instructionId ?? list.matches[list.filter].at(0)?.id;

  // Storing the default keeps an instruction that arrives later from replacing the one being read.
  useEffect(() => {
    if (selectedId !== instructionId) navigation.setParams({ instructionId: selectedId });
  }, [instructionId, navigation, selectedId]);

  const listPane = (
    <InstructionList
      list={list}
      selectedId={selectedId}
      onOpen={(id) => navigation.setParams({ instructionId: id })}
    />
  );
  if (list.query.status === 'ready' && !selectedId) return listPane;
  return (
    <SplitView
      list={listPane}
      detail={selectedId && <InstructionDetail instructionId={selectedId} />}
    />
  );
}
