import {
  selectLastReportWithNumbers,
  selectProgressAtDate,
  selectReportEntries,
} from '@Database/dailyReports';
import { selectRecord } from '@Database/records';
import { type ReportKey, selectReportDraft } from '@Database/reportDrafts';
import type { SqlConnection } from '@Database/SqlConnection';
import type { ReportDraft } from '@Types/dailyReports';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import type { DailyReport, ReportEntry, Task } from '@Types/records';
import { deriveDailyReportId } from '@Utils/ids';

import { loadProjectData } from '../projectData';
import type { Workspace } from '../workspace';

/** The stored data behind one day's report. */
export interface ReportSource extends ReportKey {
  reportId: string;
  data: ProjectData;
  /** Null until the report has been saved. */
  report: DailyReport | null;
  entries: readonly ReportEntry[];
  /** The last report before `date` that has a temperature or a headcount to suggest. */
  previousReport: DailyReport | null;
  /** For each task whose progress has a later date, its progress at the start of `date`. */
  pastProgressByTaskId: ReadonlyMap<string, number>;
  draft: ReportDraft | null;
}

export function hasProgressAfter({ progressDate }: Task, date: IsoDate): boolean {
  return progressDate !== null && progressDate > date;
}

export async function loadReportSource(
  workspace: Workspace,
  sql: SqlConnection,
  { projectId, date }: ReportKey,
): Promise<ReportSource> {
  const reportId = deriveDailyReportId(projectId, date);
  const data = await loadProjectData(workspace, sql, projectId);
  const taskIds = data.tasks.filter((task) => hasProgressAfter(task, date)).map(({ id }) => id);
  const reportedProgress = await selectProgressAtDate(sql, projectId, date, taskIds);
  return {
    projectId,
    date,
    reportId,
    data,
    report: await selectRecord(sql, 'dailyReport', reportId),
    entries: await selectReportEntries(sql, [reportId]),
    previousReport: await selectLastReportWithNumbers(sql, projectId, date),
    pastProgressByTaskId: new Map(taskIds.map((id) => [id, reportedProgress.get(id) ?? 0])),
    draft: await selectReportDraft(sql, { projectId, date }),
  };
}
