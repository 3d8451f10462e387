import { selectRecords } from '@Database/records';
import { type ReportKey, selectReportDraftKeys } from '@Database/reportDrafts';
import type { SqlConnection } from '@Database/SqlConnection';
import { selectStoredRecords } from '@Database/storedRecords';
import type { TextConflict } from '@Types/records';
import { compareText, groupBy } from '@Utils/collections';
import isEqual from 'fast-deep-equal';

export interface UnfinishedReport extends ReportKey {
  cause: 'draft' | 'overwrittenNotes';
}

/** Returns the `conflicts` whose overwritten text is not part of `text`. */
export function listUnmergedConflicts(
  conflicts: readonly TextConflict[],
  text: string,
): TextConflict[] {
  return conflicts.filter((conflict) => !text.includes(conflict.text));
}

async function selectOverwrittenReportKeys(sql: SqlConnection): Promise<ReportKey[]> {
  const conflicts = groupBy(await selectRecords(sql, 'textConflict'), ({ recordId }) => recordId);
  const storedReports = await selectStoredRecords(sql, 'dailyReport', [...conflicts.keys()]);
  return [...storedReports.values()].flatMap(
    ({ record: { id, projectId, date, notes, deleted } }) =>
      !deleted && listUnmergedConflicts(conflicts.get(id) ?? [], notes).length > 0
        ? { projectId, date }
        : [],
  );
}

/** Returns, newest first, the reports with text that a printed report would lack. */
export async function loadUnfinishedReports(sql: SqlConnection): Promise<UnfinishedReport[]> {
  const overwrittenKeys = await selectOverwrittenReportKeys(sql);
  const draftKeys = (await selectReportDraftKeys(sql)).filter(
    (draftKey) => !overwrittenKeys.some((key) => isEqual(key, draftKey)),
  );
  return [
    ...overwrittenKeys.map((key): UnfinishedReport => ({ ...key, cause: 'overwrittenNotes' })),
    ...draftKeys.map((key): UnfinishedReport => ({ ...key, cause: 'draft' })),
  ].sort((left, right) => compareText(right.date, left.date));
}
