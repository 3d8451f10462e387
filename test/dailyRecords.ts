// Builders for daily reports and instructions. Each returns a `Change` that creates the record.
import type { Change, RecordFields } from '@Types/changes';
import { createId, deriveDailyReportId, deriveReportEntryId } from '@Utils/ids';

import { TODAY } from './records';

/** Returns the instant of `time` on `date` in the time zone of the test process. */
export function getInstant(time: string, date = TODAY) {
  return new Date(`${date}T${time}:00`).toISOString();
}

export function buildDailyReport(
  project: { id: string },
  fields: RecordFields<'dailyReport'> = {},
): Change<'dailyReport'> {
  const date = fields.date ?? TODAY;
  return {
    type: 'dailyReport',
    id: deriveDailyReportId(project.id, date),
    fields: { projectId: project.id, date, weather: 'sunny', deleted: false, ...fields },
  };
}

export function buildReportEntry(
  report: Change<'dailyReport'>,
  task: Change<'task'>,
  fields: RecordFields<'reportEntry'> = {},
): Change<'reportEntry'> {
  return {
    type: 'reportEntry',
    id: deriveReportEntryId(report.id, task.id),
    fields: {
      projectId: report.fields.projectId,
      reportId: report.id,
      taskId: task.id,
      taskName: task.fields.name,
      previousProgress: 0,
      deleted: false,
      ...fields,
    },
  };
}

export function buildInstruction(
  project: { id: string },
  fields: RecordFields<'instruction'> = {},
): Change<'instruction'> {
  return {
    type: 'instruction',
    id: createId(),
    fields: {
      projectId: project.id,
      fromName: 'Site office',
      toName: 'Rebar crew',
      subject: 'Keep gate B clear',
      issuedAt: getInstant('08:05'),
      deleted: false,
      ...fields,
    },
  };
}

/** The notes of `report` that a concurrent edit overwrote. */
export function buildOverwrittenNotes(
  report: Change<'dailyReport'>,
  text: string,
): Change<'textConflict'> {
  return {
    type: 'textConflict',
    id: createId(),
    fields: {
      projectId: report.fields.projectId,
      recordType: 'dailyReport',
      recordId: report.id,
      text,
      createdAt: getInstant('09:00'),
    },
  };
}
