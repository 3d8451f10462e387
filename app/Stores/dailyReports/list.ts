import { selectLatestReports, selectReportEntries } from '@Database/dailyReports';
import { selectProjectRecords } from '@Database/records';
import { selectReportDraftKeys } from '@Database/reportDrafts';
import type { SqlConnection } from '@Database/SqlConnection';
import { buildCalendar, getWorkingCalendar } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import type { DailyReport, Project, ReportEntry } from '@Types/records';
import { groupBy } from '@Utils/collections';
import { addDays, listDates } from '@Utils/dates';

export interface ReportDay {
  date: IsoDate;
  /** Null for a recent working day without a report, and for a day that has only a draft. */
  report: DailyReport | null;
  entries: readonly ReportEntry[];
  hasDraft: boolean;
}

export const REPORT_PAGE_SIZE = 30;

/** The calendar days, today included, in which a working day without a report is listed. */
const RECENT_DAY_COUNT = 14;

async function listRecentWorkingDates(
  sql: SqlConnection,
  project: Project,
  today: IsoDate,
): Promise<IsoDate[]> {
  const exceptions = await selectProjectRecords(sql, 'calendarException', project.id);
  const calendar = getWorkingCalendar(buildCalendar(project.workWeek, exceptions));
  return listDates({ start: addDays(today, 1 - RECENT_DAY_COUNT), end: today }).filter(
    (date) => date >= project.startDate && calendar.isWorkingDay(date),
  );
}

/** Returns the first `limit` days of the project's report list, newest first. */
export async function loadReportDays(
  sql: SqlConnection,
  project: Project,
  today: IsoDate,
  limit: number,
): Promise<ReportDay[]> {
  const reports = await selectLatestReports(sql, project.id, today, limit);
  const reportsByDate = new Map(reports.map((report) => [report.date, report]));
  const reportIds = reports.map(({ id }) => id);
  const entries = await selectReportEntries(sql, reportIds);
  const entriesByReportId = groupBy(entries, (entry) => entry.reportId);
  const draftDates = (await selectReportDraftKeys(sql))
    .filter(({ projectId }) => projectId === project.id)
    .map(({ date }) => date);
  const recentDates = await listRecentWorkingDates(sql, project, today);

  const dates = new Set([...reportsByDate.keys(), ...draftDates, ...recentDates]);
  return [...dates]
    .sort()
    .reverse()
    .slice(0, limit)
    .map((date) => {
      const report = reportsByDate.get(date) ?? null;
      return {
        date,
        report,
        entries: (report && entriesByReportId.get(report.id)) ?? [],
        hasDraft: draftDates.includes(date),
      };
    });
}
