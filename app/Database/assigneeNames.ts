import type { SqlConnection } from './SqlConnection';

/** Returns the names that are assigned in any project: those of `projectId` first, then by use. */
export async function selectAssigneeNames(
  sql: SqlConnection,
  projectId: string,
): Promise<string[]> {
  const rows = await sql.getAllAsync<{ personName: string }>(
    `SELECT person_name AS personName FROM assignments
     WHERE NOT deleted AND project_id IN (SELECT id FROM projects WHERE NOT deleted)
     GROUP BY person_name
     ORDER BY max(project_id = ?) DESC, count(*) DESC, person_name`,
    [projectId],
  );
  return rows.map((row) => row.personName);
}
