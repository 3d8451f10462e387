import { useConfirm } from '@Contexts/ConfirmProvider';
import { useRunEdit } from '@Hooks/useRunEdit';
import { useUserName, useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import {
  getInstructionAccess,
  type InstructionAccess,
  receiveInstruction,
  withdrawInstruction,
} from '@Stores/instructions';
import type { Instruction } from '@Types/records';
import { useTranslation } from 'react-i18next';

interface InstructionActions {
  access: InstructionAccess;
  /** Sets the receipt at once, for the member addressed. */
  markReceived: () => Promise<void>;
  /** Asks first, then records a free-text recipient's receipt. */
  confirmReceipt: () => Promise<void>;
  confirmWithdrawal: () => Promise<void>;
}

export function useInstructionActions(instruction: Instruction): InstructionActions {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const runEdit = useRunEdit();
  const access = useWorkspaceState((state) => getInstructionAccess(state, instruction));
  // Only a guest can have no name, and a guest is the sender of every instruction on the device.
  const userName = useUserName() || instruction.fromName;

  async function markReceived(): Promise<void> {
    await runEdit((workspace) => receiveInstruction(workspace, instruction, userName));
  }

  async function confirmReceipt(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('instructions.record.title', { name: instruction.toName }),
      message: t('instructions.record.message'),
      confirmLabel: t('instructions.record.action'),
    });
    if (isConfirmed) await markReceived();
  }

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('instructions.withdraw.title'),
      message: t('instructions.withdraw.message'),
      confirmLabel: t('instructions.withdraw.action'),
      isDestructive: true,
    });
    if (isConfirmed) await runEdit((workspace) => withdrawInstruction(workspace, instruction));
  }

  return { access, markReceived, confirmReceipt, confirmWithdrawal };
}
