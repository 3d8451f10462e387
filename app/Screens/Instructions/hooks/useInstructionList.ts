import { useInstructions } from '@Stores/hooks/useInstructions';
import { useUser } from '@Stores/hooks/useWorkspaceState';
import type { QueryState } from '@Types/query';
import type { Instruction } from '@Types/records';
import { getInstructionStatus } from '@Utils/instructionStatus';
import { useState } from 'react';

export const FILTERS = ['all', 'unreceived', 'toMe'] as const;
type Filter = (typeof FILTERS)[number];

export interface InstructionListState {
  query: QueryState<Instruction[]>;
  /** The instructions under each filter. They are empty until `query` is ready. */
  matches: Record<Filter, Instruction[]>;
  filter: Filter;
  setFilter: (filter: Filter) => void;
}

export function useInstructionList(
  projectId: string,
  initialFilter: Filter = 'all',
): InstructionListState {
  const user = useUser();
  const query = useInstructions(projectId);
  const [filter, setFilter] = useState(initialFilter);
  const all = query.status === 'ready' ? query.data : [];
  const matches = {
    all,
    unreceived: all.filter((instruction) => getInstructionStatus(instruction) === 'issued'),
    toMe: all.filter(({ toId }) => toId === user?.id),
  };
  return { query, matches, filter, setFilter };
}
