import type { IsoDate } from '@Types/dates';
import type { DailyReport, ReportEntry } from '@Types/records';
import { compareText } from '@Utils/collections';

import { selectRecords } from './records';
import type { SqlConnection } from './SqlConnection';

/** Returns the project's last `limit` reports up to and including `lastDate`, newest first. */
export async function selectLatestReports(
  sql: SqlConnection,
  projectId: string,
  lastDate: IsoDate,
  limit: number,
): Promise<DailyReport[]> {
  const reports = await selectRecords(
    sql,
    'dailyReport',
    `id IN (SELECT id FROM daily_reports WHERE project_id = ? AND date <= ? AND NOT deleted
            ORDER BY date DESC LIMIT ?)`,
    [projectId, lastDate, limit],
  );
  return reports.sort((left, right) => compareText(right.date, left.date));
}

/** Returns the project's last report before `date` that has a temperature or a headcount. */
export async function selectLastReportWithNumbers(
  sql: SqlConnection,
  projectId: string,
  date: IsoDate,
): Promise<DailyReport | null> {
  const reports = await selectRecords(
    sql,
    'dailyReport',
    `id = (SELECT id FROM daily_reports WHERE project_id = ? AND date < ? AND NOT deleted
           AND (temp_c IS NOT NULL OR headcount IS NOT NULL) ORDER BY date DESC LIMIT 1)`,
    [projectId, date],
  );
  return reports.at(0) ?? null;
}

/** Returns the reports of all projects for `date`. */
export function selectReportsOnDate(sql: SqlConnection, date: IsoDate): Promise<DailyReport[]> {
  return selectRecords(sql, 'dailyReport', 'date = ?', [date]);
}

export function selectReportEntries(
  sql: SqlConnection,
  reportIds: readonly string[],
): Promise<ReportEntry[]> {
  return selectRecords(sql, 'reportEntry', 'report_id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(reportIds),
  ]);
}

/**
 * Returns the progress that other reports give each task at the start of `date`: the result of the
 * last earlier entry, or else the starting value of the first later one.
 */
export async function selectProgressAtDate(
  sql: SqlConnection,
  projectId: string,
  date: IsoDate,
  taskIds: readonly string[],
): Promise<Map<string, number>> {
  if (taskIds.length === 0) return new Map();
  const rows = await sql.getAllAsync<{ taskId: string; progress: number }>(
    `WITH entries AS (
       SELECT task_id, progress, previous_progress, julianday(date) - julianday(?) AS day_offset
       FROM report_entries AS entry JOIN daily_reports AS report ON report.id = entry.report_id
       WHERE entry.project_id = ? AND NOT entry.deleted AND NOT report.deleted
         AND task_id IN (SELECT value FROM json_each(?))
     ), ranked_entries AS (
       SELECT *,
         row_number() OVER (PARTITION BY task_id ORDER BY day_offset > 0, abs(day_offset)) AS rank
       FROM entries WHERE day_offset <> 0
     )
     SELECT task_id AS taskId,
       iif(day_offset < 0, coalesce(progress, previous_progress), previous_progress) AS progress
     FROM ranked_entries WHERE rank = 1`,
    [date, projectId, JSON.stringify(taskIds)],
  );
  return new Map(rows.map(({ taskId, progress }) => [taskId, progress]));
}
