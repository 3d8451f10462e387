import type { Instruction } from '@Types/records';

import type { SqlConnection } from './SqlConnection';

export type OpenInstruction = Pick<Instruction, 'projectId' | 'toId'>;

/** Returns the instructions, in all projects, that are neither received nor withdrawn. */
export function selectOpenInstructions(sql: SqlConnection): Promise<OpenInstruction[]> {
  return sql.getAllAsync(
    `SELECT project_id AS projectId, to_id AS toId FROM instructions
     WHERE received_at IS NULL AND withdrawn_at IS NULL AND NOT deleted`,
    [],
  );
}

/** Returns the ids of the instructions whose issue, receipt or withdrawal is still queued. */
export async function selectPendingInstructionIds(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    "SELECT record_id AS id FROM pending_changes WHERE record_type = 'instruction'",
    [],
  );
  return rows.map(({ id }) => id);
}
