import type { ReportedProgress } from '@Scheduling/index';

import { selectJsonRows } from './records';
import type { SqlConnection } from './SqlConnection';

/** Returns the progress in every entry of the project's daily reports, in no particular order. */
export function selectReportedProgress(
  sql: SqlConnection,
  projectId: string,
): Promise<ReportedProgress[]> {
  return selectJsonRows(
    sql,
    `json_object('taskId', task_id, 'date', date, 'progress', coalesce(progress, previous_progress))`,
    `report_entries AS entry JOIN daily_reports AS report ON report.id = entry.report_id
     WHERE entry.project_id = ? AND NOT entry.deleted AND NOT report.deleted`,
    [projectId],
  );
}
