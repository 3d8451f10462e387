import type { Instruction } from '@Types/records';

import { selectRecords } from './records';
import type { SqlConnection } from './SqlConnection';

export async function selectInstruction(
  sql: SqlConnection,
  projectId: string,
  instructionId: string,
): Promise<Instruction | null> {
  const [instruction] = await selectRecords(sql, 'instruction', 'id = ? AND project_id = ?', [
    instructionId,
    projectId,
  ]);
  return instruction ?? null;
}

/** Returns the instructions to `userId`, in all projects, that are neither received nor withdrawn. */
export function selectUnreceivedInstructions(
  sql: SqlConnection,
  userId: string,
): Promise<Instruction[]> {
  const condition = 'to_id = ? AND received_at IS NULL AND withdrawn_at IS NULL';
  return selectRecords(sql, 'instruction', condition, [userId]);
}

/** Returns the project's earlier free-text recipients, latest first, then its other assignees. */
export async function selectRecipientNames(
  sql: SqlConnection,
  projectId: string,
): Promise<string[]> {
  const rows = await sql.getAllAsync<{ name: string }>(
    `SELECT name FROM (
       SELECT to_name AS name, issued_at FROM instructions WHERE project_id = ? AND to_id IS NULL
       UNION ALL
       SELECT person_name, '' FROM assignments
       WHERE project_id = ? AND member_id IS NULL AND NOT deleted
     ) GROUP BY name ORDER BY max(issued_at) DESC, name`,
    [projectId, projectId],
  );
  return rows.map(({ name }) => name);
}
