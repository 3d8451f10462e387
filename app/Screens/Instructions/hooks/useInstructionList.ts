import { useInstructions } from '@Stores/hooks/useInstructions';
import { useUser } from '@Stores/hooks/useWorkspaceState';
import type { QueryState } from '@Types/query';
import type { Instruction } from '@Types/records';
import { getInstructionStatus } from '@Utils/instructionStatus';
import { matchesQuery } from '@Utils/text';
import { useState } from 'react';

const FILTERS = ['all', 'unreceived', 'toMe'] as const;
type Filter = (typeof FILTERS)[number];

export interface InstructionListState {
  query: QueryState<Instruction[]>;
  /** The instructions that match `searchText`, under each filter. Empty until `query` is ready. */
  matches: Record<Filter, Instruction[]>;
  /** The filters on offer. Nothing can be addressed to the guest. */
  filters: readonly Filter[];
  filter: Filter;
  setFilter: (filter: Filter) => void;
  /** Null while the search field is closed. */
  searchText: string | null;
  setSearchText: (searchText: string | null) => void;
}

export function useInstructionList(
  projectId: string,
  initialFilter: Filter = 'all',
): InstructionListState {
  const user = useUser();
  const query = useInstructions(projectId);
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState<string | null>(null);
  const all = (query.status === 'ready' ? query.data : []).filter(
    ({ subject, body, fromName, toName }) =>
      !searchText ||
      [subject, body, fromName, toName].some((text) => matchesQuery(text, searchText)),
  );
  const matches = {
    all,
    unreceived: all.filter((instruction) => getInstructionStatus(instruction) === 'issued'),
    toMe: all.filter(({ toId }) => toId === user?.id),
  };
  const filters = FILTERS.filter((name) => user !== null || name !== 'toMe');
  return { query, matches, filters, filter, setFilter, searchText, setSearchText };
}
