import {
  selectInstruction,
  selectRecipientNames,
  selectUnreceivedInstructions,
} from '@Database/instructions';
import { selectProjectRecords } from '@Database/records';
import type { QueryState } from '@Types/query';
import type { Instruction, RecordType } from '@Types/records';
import { compareText } from '@Utils/collections';
import { useCallback } from 'react';

import { NO_RECORD_TYPES, type Query, useLiveQuery } from './useLiveQuery';
import { useUser, useWorkspaceState } from './useWorkspaceState';

const TRIGGERS: readonly RecordType[] = ['instruction'];

/** Returns the project's instructions, newest first. */
export function useInstructions(projectId: string): QueryState<Instruction[]> {
  const query = useCallback<Query<Instruction[]>>(
    async (sql) =>
      (await selectProjectRecords(sql, 'instruction', projectId)).sort(
        (left, right) =>
          compareText(right.issuedAt, left.issuedAt) || compareText(right.id, left.id),
      ),
    [projectId],
  );
  return useLiveQuery(TRIGGERS, query);
}

export function useInstruction(
  projectId: string,
  instructionId: string,
): QueryState<Instruction | null> {
  const query = useCallback<Query<Instruction | null>>(
    (sql) => selectInstruction(sql, projectId, instructionId),
    [projectId, instructionId],
  );
  return useLiveQuery(TRIGGERS, query);
}

/** Returns what the user has yet to receive, in the projects that have instructions switched on. */
export function useUnreceivedInstructions(): Instruction[] {
  const userId = useUser()?.id;
  const projects = useWorkspaceState((state) => state.projects);
  const query = useCallback<Query<Instruction[]>>(
    async (sql) => (userId ? selectUnreceivedInstructions(sql, userId) : []),
    [userId],
  );
  const state = useLiveQuery(TRIGGERS, query);
  if (state.status !== 'ready') return [];
  return state.data.filter(({ projectId }) => projects.get(projectId)?.featureToggles.instructions);
}

/** Returns the names to suggest as a free-text recipient. */
export function useRecipientNames(projectId: string): string[] {
  const query = useCallback<Query<string[]>>(
    (sql) => selectRecipientNames(sql, projectId),
    [projectId],
  );
  const state = useLiveQuery(NO_RECORD_TYPES, query);
  return state.status === 'ready' ? state.data : [];
}
