import type { ReportDraft } from '@Types/dailyReports';
import type { IsoDate } from '@Types/dates';
import { indexById } from '@Utils/collections';

import { selectLocalValue, writeLocalValue } from './localValues';
import { selectRecords } from './records';
import type { SqlConnection } from './SqlConnection';

export interface ReportKey {
  projectId: string;
  date: IsoDate;
}

const KEY_PREFIX = 'reportDraft';

function formatKey({ projectId, date }: ReportKey): string {
  return `${KEY_PREFIX}:${projectId}:${date}`;
}

export function selectReportDraft(sql: SqlConnection, key: ReportKey): Promise<ReportDraft | null> {
  return selectLocalValue(sql, formatKey(key));
}

/** A null `draft` removes the stored one. */
export function writeReportDraft(
  sql: SqlConnection,
  key: ReportKey,
  draft: ReportDraft | null,
): Promise<void> {
  return writeLocalValue(sql, formatKey(key), draft);
}

export async function selectReportDraftKeys(sql: SqlConnection): Promise<ReportKey[]> {
  const rows = await sql.getAllAsync<{ key: string }>(
    `SELECT key FROM local_values WHERE key GLOB '${KEY_PREFIX}:*'`,
    [],
  );
  return rows.map(({ key }) => {
    const [, projectId, date] = key.split(':');
    return { projectId, date };
  });
}

/** Ignores the drafts of deleted projects, which no screen can open. */
export async function hasReportDrafts(sql: SqlConnection): Promise<boolean> {
  const projectsById = indexById(await selectRecords(sql, 'project'));
  return (await selectReportDraftKeys(sql)).some(({ projectId }) => projectsById.has(projectId));
}
