import type { Instruction } from '@Types/records';

export type InstructionStatus = 'issued' | 'received' | 'withdrawn';

export function getInstructionStatus({ receivedAt, withdrawnAt }: Instruction): InstructionStatus {
  if (withdrawnAt !== null) return 'withdrawn';
  return receivedAt === null ? 'issued' : 'received';
}
