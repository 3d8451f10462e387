import type { ChangeCounts, ChangeSummary, RejectedChange, RejectionReason } from '@Types/sync';

import { summarizeChanges, summarizeReportDraft } from './changeSummaries';
import type { PendingRecord } from './pendingQueue';
import { selectJsonRows } from './records';
import { selectReportDraft, selectReportDraftKeys, writeReportDraft } from './reportDrafts';
import type { SqlConnection } from './SqlConnection';

async function insertSummaries(
  sql: SqlConnection,
  summaries: readonly ChangeSummary[],
  reason: RejectionReason,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO rejected_changes (project_id, reason, summary)
     SELECT value ->> 'projectId', ?, value FROM json_each(?)`,
    [reason, JSON.stringify(summaries)],
  );
}

/** Keeps the pending values of `pendingRecords` readable after they leave the queue. */
export async function insertRejectedChanges(
  sql: SqlConnection,
  pendingRecords: readonly PendingRecord[],
  reason: RejectionReason,
): Promise<void> {
  if (pendingRecords.length === 0) return;
  await insertSummaries(sql, await summarizeChanges(sql, pendingRecords), reason);
}

/** Replaces the project's report drafts, which can no longer be saved, with rejected changes. */
export async function rejectReportDrafts(
  sql: SqlConnection,
  projectId: string,
  reason: RejectionReason,
): Promise<void> {
  for (const key of await selectReportDraftKeys(sql)) {
    const draft = key.projectId === projectId && (await selectReportDraft(sql, key));
    if (!draft) continue;
    await insertSummaries(sql, await summarizeReportDraft(sql, key, draft), reason);
    await writeReportDraft(sql, key, null);
  }
}

/** A push answers `forbidden` to a viewer and to a removed member alike; only a pull tells which. */
export async function markRejectionsAsAccessLost(
  sql: SqlConnection,
  projectId: string,
): Promise<void> {
  await sql.runAsync(
    "UPDATE rejected_changes SET reason = 'accessLost' WHERE project_id = ? AND reason = 'forbidden'",
    [projectId],
  );
}

/** Newest first. */
export async function selectRejectedChanges(sql: SqlConnection): Promise<RejectedChange[]> {
  const expression = "json_object('id', id, 'reason', reason, 'summary', json(summary))";
  const changes = await selectJsonRows<RejectedChange>(sql, expression, 'rejected_changes', []);
  return changes.sort((left, right) => right.id - left.id);
}

export async function deleteRejectedChanges(
  sql: SqlConnection,
  ids: readonly number[],
): Promise<void> {
  await sql.runAsync('DELETE FROM rejected_changes WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

/** Counts pending and rejected changes by project id; global records count under null. */
export async function selectChangeCounts(
  sql: SqlConnection,
): Promise<Map<string | null, ChangeCounts>> {
  const rows = await sql.getAllAsync<ChangeCounts & { projectId: string | null }>(
    `SELECT project_id AS projectId, sum(pending) AS pendingCount, sum(rejected) AS rejectedCount
     FROM (SELECT project_id, count(*) AS pending, 0 AS rejected FROM pending_changes GROUP BY 1
           UNION ALL SELECT project_id, 0, count(*) FROM rejected_changes GROUP BY 1)
     GROUP BY project_id`,
    [],
  );
  return new Map(rows.map(({ projectId, ...counts }) => [projectId, counts]));
}
