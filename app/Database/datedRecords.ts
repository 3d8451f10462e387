import type { DatedRecords } from '@Reports/types';
import { compareText, groupBy } from '@Utils/collections';

import { selectProjectRecords } from './records';
import type { SqlConnection } from './SqlConnection';

export async function selectDatedRecords(
  sql: SqlConnection,
  projectId: string,
): Promise<DatedRecords> {
  const reports = await selectProjectRecords(sql, 'dailyReport', projectId);
  const entries = await selectProjectRecords(sql, 'reportEntry', projectId);
  const instructions = await selectProjectRecords(sql, 'instruction', projectId);
  const memberships = await selectProjectRecords(sql, 'membership', projectId);
  const entriesByReportId = groupBy(entries, ({ reportId }) => reportId);
  const namesByUserId = new Map(
    memberships.map(({ userId, displayName }) => [userId, displayName]),
  );

  return {
    dailyReports: reports
      .sort((left, right) => compareText(left.date, right.date))
      .map((report) => ({
        ...report,
        authorName: (report.authorId && namesByUserId.get(report.authorId)) ?? '',
        entries: entriesByReportId.get(report.id) ?? [],
      })),
    instructions: instructions.sort((left, right) => compareText(left.issuedAt, right.issuedAt)),
  };
}
