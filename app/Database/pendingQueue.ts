import type { RecordType } from '@Types/records';
import type { Timestamp } from '@Utils/timestamps';

import type { SqlConnection } from './SqlConnection';

export interface QueueEntry {
  type: RecordType;
  id: string;
  projectId: string | null;
  /** For each pending field, the timestamp of the value that its first unsent edit replaced. */
  baseTimestamps: Record<string, Timestamp>;
}

/** Adds `entries` to the queue. A field that is already pending keeps its base timestamp. */
export async function enqueueEntries(
  sql: SqlConnection,
  entries: readonly QueueEntry[],
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO pending_changes (record_type, record_id, project_id, base_timestamps, local_revision)
     SELECT value ->> 'type', value ->> 'id', value ->> 'projectId', value ->> 'baseTimestamps', 1
     FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET
       base_timestamps = json_patch(excluded.base_timestamps, base_timestamps),
       local_revision = local_revision + 1`,
    [JSON.stringify(entries)],
  );
}
