import type { Workspace } from './workspace';
import type { History, HistoryStep, WorkspaceState } from './workspaceState';

const MAX_STEP_COUNT = 100;
const EMPTY_HISTORY: History = { undo: [], redo: [] };

export function getHistory(state: WorkspaceState, projectId: string): History {
  return state.histories.get(projectId) ?? EMPTY_HISTORY;
}

/** Makes `step` the next one to undo, and clears the redo stack. */
export function recordStep(workspace: Workspace, projectId: string, step: HistoryStep): void {
  if (step.length === 0) return;
  updateHistory(workspace, projectId, ({ undo }) => ({ undo: appendStep(undo, step), redo: [] }));
}

/** Removes the last step of `stack`, and adds `inverseStep` to the opposite stack. */
export function transferStep(
  workspace: Workspace,
  projectId: string,
  stack: keyof History,
  inverseStep: HistoryStep,
): void {
  updateHistory(workspace, projectId, ({ undo, redo }) =>
    stack === 'undo'
      ? { undo: undo.slice(0, -1), redo: appendStep(redo, inverseStep) }
      : { undo: appendStep(undo, inverseStep), redo: redo.slice(0, -1) },
  );
}

function appendStep(steps: readonly HistoryStep[], step: HistoryStep): readonly HistoryStep[] {
  return step.length === 0 ? steps : [...steps, step].slice(-MAX_STEP_COUNT);
}

function updateHistory(
  { store }: Workspace,
  projectId: string,
  getNextHistory: (history: History) => History,
): void {
  store.setState((state) => ({
    histories: new Map(state.histories).set(
      projectId,
      getNextHistory(getHistory(state, projectId)),
    ),
  }));
}
