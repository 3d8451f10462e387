import { applyChanges } from '@Database/applyChanges';
import { readCorrectedTime } from '@Database/clock';
import { selectInstruction } from '@Database/instructions';
import type { RecordFields } from '@Types/changes';
import type { IsoDateTime } from '@Types/dates';
import { EditError } from '@Types/EditError';
import type { Instruction } from '@Types/records';
import { createId } from '@Utils/ids';
import { getInstructionStatus } from '@Utils/instructionStatus';

import { getProjectAccess } from './access';
import { applyEdit } from './edits';
import type { Workspace } from './workspace';
import type { WorkspaceState } from './workspaceState';

/** The user's part in an instruction, and what the user can still do with it. */
export interface InstructionAccess {
  isSender: boolean;
  isRecipient: boolean;
  /** As the member addressed, or on behalf of a free-text recipient. */
  canReceive: boolean;
  canWithdraw: boolean;
}

type NewInstruction = Pick<
  Instruction,
  'projectId' | 'fromName' | 'toName' | 'toId' | 'subject' | 'body'
>;
type InstructionKey = Pick<Instruction, 'id' | 'projectId'>;

export function getInstructionAccess(
  state: WorkspaceState,
  instruction: Instruction,
): InstructionAccess {
  const { projectId, fromId, toId } = instruction;
  const project = state.projects.get(projectId);
  const canEdit = project !== undefined && getProjectAccess(state, project).canEdit;
  const status = getInstructionStatus(instruction);
  // A guest's instruction has no `fromId` until its project has been uploaded.
  const isSender = fromId === null ? project?.ownerId === null : fromId === state.user?.id;
  const isRecipient = toId === state.user?.id;
  return {
    isSender,
    isRecipient,
    canReceive: status === 'issued' && (toId === null ? canEdit : isRecipient),
    canWithdraw: status !== 'withdrawn' && isSender && canEdit,
  };
}

export async function issueInstruction(
  workspace: Workspace,
  instruction: NewInstruction,
): Promise<void> {
  const fromId = workspace.store.getState().user?.id ?? null;
  await workspace.database.write(async (transaction) => {
    const issuedAt = await readCorrectedTime(transaction);
    const fields = { ...instruction, fromId, issuedAt, deleted: false };
    await applyEdit(workspace, transaction, [{ type: 'instruction', id: createId(), fields }]);
  });
}

/** Writes the fields that `getFields` derives from the instruction as it is in the transaction. */
function updateInstruction(
  { database, store }: Workspace,
  { id, projectId }: InstructionKey,
  getFields: (
    instruction: Instruction,
    access: InstructionAccess,
    now: IsoDateTime,
  ) => RecordFields<'instruction'>,
): Promise<void> {
  return database.write(async (transaction) => {
    const instruction = await selectInstruction(transaction.sql, projectId, id);
    if (!instruction) throw new EditError('recordMissing', `No instruction has id ${id}.`);
    const access = getInstructionAccess(store.getState(), instruction);
    const fields = getFields(instruction, access, await readCorrectedTime(transaction));
    await applyChanges(transaction, [{ type: 'instruction', id, fields }]);
  });
}

/** Sets the receipt, once. `userName` is logged when it is set for a free-text recipient. */
export function receiveInstruction(
  workspace: Workspace,
  key: InstructionKey,
  userName: string,
): Promise<void> {
  return updateInstruction(workspace, key, (instruction, { canReceive }, receivedAt) => {
    if (instruction.receivedAt !== null) return {};
    if (!canReceive) {
      throw new EditError('readOnlyRole', `The user cannot receive instruction ${key.id}.`);
    }
    return instruction.toId === null ? { receivedAt, receiptRecordedBy: userName } : { receivedAt };
  });
}

export function withdrawInstruction(workspace: Workspace, key: InstructionKey): Promise<void> {
  return updateInstruction(workspace, key, (instruction, { canWithdraw }, withdrawnAt) => {
    if (instruction.withdrawnAt !== null) return {};
    if (!canWithdraw) {
      throw new EditError('readOnlyRole', `The user cannot withdraw instruction ${key.id}.`);
    }
    return { withdrawnAt };
  });
}
