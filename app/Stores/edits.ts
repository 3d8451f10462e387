import { type AppliedChange, applyChanges } from '@Database/applyChanges';
import type { Transaction } from '@Database/Database';
import { groupChangesByProject } from '@Database/groupChangesByProject';
import { buildRevertChanges } from '@Database/revertChanges';
import type { Change } from '@Types/changes';
import type { ProjectData } from '@Types/projectData';
import { getToday } from '@Utils/dates';

import { assertEditAllowed, type EditOrigin } from './editRules';
import { getHistory, recordStep, transferStep } from './history';
import { loadProjectData } from './projectData';
import type { Workspace } from './workspace';
import type { History } from './workspaceState';

/** `applyChanges` within what the user's roles and the plans allow. */
export async function applyEdit(
  workspace: Workspace,
  transaction: Transaction,
  changes: readonly Change[],
  origin: EditOrigin = 'edit',
): Promise<AppliedChange[]> {
  const { sql } = transaction;
  for (const [projectId, projectChanges] of await groupChangesByProject(sql, changes)) {
    if (projectId) await assertEditAllowed(workspace, sql, projectId, projectChanges, origin);
  }
  return applyChanges(transaction, changes);
}

/** Commits an edit that is no step of a schedule's undo history. */
export function commitChanges(
  workspace: Workspace,
  changes: readonly Change[],
  origin: EditOrigin = 'edit',
): Promise<AppliedChange[]> {
  return workspace.database.write((transaction) =>
    applyEdit(workspace, transaction, changes, origin),
  );
}

/**
 * Commits an edit of a project's schedule as one undo step, and returns what `buildEdit` returned.
 * `buildEdit` runs inside the transaction: it gets the schedule as it is after every earlier edit,
 * and can read other records or write local values atomically with this one.
 */
export function editSchedule<Edit extends readonly Change[] | { changes: readonly Change[] }>(
  workspace: Workspace,
  projectId: string,
  buildEdit: (data: ProjectData, transaction: Transaction) => Edit | Promise<Edit>,
  origin: EditOrigin = 'edit',
): Promise<Edit> {
  return workspace.database.write(async (transaction) => {
    const data = await loadProjectData(workspace, transaction.sql, projectId);
    const edit: Edit = await buildEdit(data, transaction);
    const changes: readonly Change[] = 'changes' in edit ? edit.changes : edit;
    await assertEditAllowed(workspace, transaction.sql, projectId, changes, origin);
    const step = await applyChanges(transaction, changes);
    transaction.commitCallbacks.push(() => recordStep(workspace, projectId, step));
    return edit;
  });
}

/** Reverts the last step of the project's undo or redo stack, as a new edit. */
export function revertLastStep(
  workspace: Workspace,
  projectId: string,
  stack: keyof History,
): Promise<void> {
  return workspace.database.write(async (transaction) => {
    const step = getHistory(workspace.store.getState(), projectId)[stack].at(-1);
    if (!step) return;
    const changes = await buildRevertChanges(transaction.sql, step, getToday());
    await assertEditAllowed(workspace, transaction.sql, projectId, changes, stack);
    const inverseStep = await applyChanges(transaction, changes);
    transaction.commitCallbacks.push(() => transferStep(workspace, projectId, stack, inverseStep));
  });
}
