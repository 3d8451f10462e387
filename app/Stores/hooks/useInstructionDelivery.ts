import {
  type OpenInstruction,
  selectOpenInstructions,
  selectPendingInstructionIds,
} from '@Database/instructionDelivery';
import type { RecordType } from '@Types/records';
import { groupBy } from '@Utils/collections';

import { useLiveQuery } from './useLiveQuery';
import { useUser } from './useWorkspaceState';

export type { OpenInstruction };

const TRIGGERS: readonly RecordType[] = ['instruction'];

/** Returns the instructions that await a receipt, by project id. */
export function useOpenInstructions(): Map<string, OpenInstruction[]> {
  const state = useLiveQuery(TRIGGERS, selectOpenInstructions);
  return groupBy(state.status === 'ready' ? state.data : [], ({ projectId }) => projectId);
}

/** Returns the ids of the instructions with a change that the server lacks; none for the guest. */
export function usePendingInstructionIds(): string[] {
  const isGuest = useUser() === null;
  const state = useLiveQuery('everyCommit', selectPendingInstructionIds);
  return state.status === 'ready' && !isGuest ? state.data : [];
}
