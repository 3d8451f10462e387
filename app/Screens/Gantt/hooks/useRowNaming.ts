import { usePlanGate } from '@Hooks/usePlanGate';
import { useRunEdit } from '@Hooks/useRunEdit';
import { addRow, renameRow } from '@Stores/ganttEdits';
import { createId } from '@Utils/ids';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChartModel } from './useChartModel';

/** A draft is a new row. It becomes a task only once it has a name. */
export type NamingTarget =
  | { type: 'draft'; aboveTaskIds: readonly string[] }
  | { type: 'task'; taskId: string; initialName: string };

interface NamingState {
  target: NamingTarget | null;
  text: string;
}

export interface RowNaming {
  store: StoreApi<NamingState>;
  /** Opens a draft below `aboveTaskId`, or at the end. An open draft is submitted instead. */
  startDraft: (aboveTaskId: string | null) => void;
  startRename: (taskId: string) => void;
  /** Saves the name. After a draft, the field stays open for the next row. */
  submitName: () => void;
  /** Saves the name and closes the field. */
  finishNaming: () => void;
}

const CLOSED_STATE: NamingState = { target: null, text: '' };

export function createNamingStore(): StoreApi<NamingState> {
  return createStore(() => CLOSED_STATE);
}

/** `onInsert` receives each task that is added below a chosen row. */
export function useRowNaming(
  store: StoreApi<NamingState>,
  { data, access, filterGroup }: ChartModel,
  onInsert: (taskId: string) => void,
): RowNaming {
  const runEdit = useRunEdit();
  const { explainLimit } = usePlanGate();

  const naming = useMemo((): RowNaming => {
    const projectId = data.project.id;

    /** Sets `nextState` at once, so that no keystroke waits. A failed save reopens the field. */
    async function saveName(nextState: NamingState, newTaskId = createId()): Promise<void> {
      const { target, text } = store.getState();
      const name = text.trim();
      store.setState(nextState);
      if (!target || !name || (target.type === 'task' && name === target.initialName)) return;

      const isSaved = await runEdit((workspace) =>
        target.type === 'task'
          ? renameRow(workspace, projectId, target.taskId, name)
          : addRow(workspace, projectId, {
              id: newTaskId,
              name,
              aboveTaskIds: target.aboveTaskIds,
              groupId: filterGroup?.id ?? null,
            }),
      );
      if (!isSaved) {
        // What was typed during the write is kept too.
        store.setState((state) => ({ target, text: `${name} ${state.text}`.trim() }));
      } else if (target.type === 'draft' && target.aboveTaskIds.length > 0) {
        onInsert(newTaskId);
      }
    }

    function openDraft(aboveTaskIds: string[], rowCount: number, newTaskId?: string): void {
      const isAtLimit = rowCount >= access.rowLimit;
      const draftState: NamingState = { target: { type: 'draft', aboveTaskIds }, text: '' };
      void saveName(isAtLimit ? CLOSED_STATE : draftState, newTaskId);
      if (isAtLimit) explainLimit('rowLimit', access.role);
    }

    function finishNaming(): void {
      void saveName(CLOSED_STATE);
    }

    function submitName(): void {
      const { target, text } = store.getState();
      if (target?.type !== 'draft' || !text.trim()) return finishNaming();
      const taskId = createId();
      const isAtEnd = target.aboveTaskIds.length === 0;
      openDraft(isAtEnd ? [] : [...target.aboveTaskIds, taskId], data.tasks.length + 1, taskId);
    }

    return {
      store,
      submitName,
      finishNaming,
      startDraft: (aboveTaskId) => {
        const { target, text } = store.getState();
        if (target?.type === 'draft' && text.trim()) submitName();
        else openDraft(aboveTaskId ? [aboveTaskId] : [], data.tasks.length);
      },
      startRename: (taskId) => {
        const initialName = data.tasks.find(({ id }) => id === taskId)?.name ?? '';
        void saveName({ target: { type: 'task', taskId, initialName }, text: initialName });
      },
    };
  }, [access, data, explainLimit, filterGroup, onInsert, runEdit, store]);

  // Leaving the screen or the app saves a name that is still being typed.
  const finishNaming = useEffectEvent(naming.finishNaming);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') finishNaming();
    });
    return () => {
      subscription.remove();
      finishNaming();
    };
  }, []);

  return naming;
}
