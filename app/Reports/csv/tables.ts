// Every cell that holds a user's text passes through `escapeCell`.
import {
  END_OF_DAY_TIME,
  escapeCell,
  formatAssignees,
  formatPredecessors,
} from '@Import/cellNotation';
import { getSchedule } from '@Scheduling/index';
import type { IsoDateTime } from '@Types/dates';
import { groupBy } from '@Utils/collections';
import { getInstructionStatus } from '@Utils/instructionStatus';
import moment from 'moment';

import { formatPercent } from '../formats';
import { type EntryDetail, listEntryDetails } from '../reportEntries';
import { indexTaskDetails, listRowDependencies } from '../taskDetails';
import type { CsvInput } from '../types';

const TASK_COLUMNS = [
  'wbs',
  'name',
  'start',
  'end',
  'duration',
  'progress',
  'assignees',
  'predecessors',
  'workType',
  'group',
  'memo',
] as const;
const INSTRUCTION_COLUMNS = [
  'issuedAt',
  'from',
  'to',
  'subject',
  'instruction',
  'status',
  'receivedAt',
  'recordedBy',
  'withdrawnAt',
] as const;
const ENTRY_COLUMNS = ['wbs', 'task', 'previousProgress', 'progress'] as const;

export function buildTaskTable({ data, t }: CsvInput): string[][] {
  const getTaskDetail = indexTaskDetails(data);
  const dependenciesBySuccessor = groupBy(listRowDependencies(data), ({ to }) => to);
  const rows = getSchedule(data).rows.map((row) => {
    const { task, assignments, workType, group } = getTaskDetail(row);
    const predecessors = (dependenciesBySuccessor.get(row) ?? []).map(
      ({ from, type, lagDays }) => ({ wbs: from.wbs, type, lagDays }),
    );
    return [
      escapeCell(row.wbs),
      escapeCell(task.name || t('common.untitledTask')),
      row.start,
      row.isEndOfDay ? `${row.end} ${END_OF_DAY_TIME}` : row.end,
      String(row.durationDays),
      formatPercent(row.progress),
      escapeCell(formatAssignees(assignments)),
      formatPredecessors(predecessors),
      escapeCell(workType?.name ?? ''),
      escapeCell(group?.name ?? ''),
      escapeCell(task.memo),
    ];
  });
  return [TASK_COLUMNS.map((column) => t(`report.columns.${column}`)), ...rows];
}

function formatEntry({ row, taskName, previousProgress, progress }: EntryDetail): string[] {
  return [
    escapeCell(row?.wbs ?? ''),
    escapeCell(taskName),
    formatPercent(previousProgress),
    formatPercent(progress),
  ];
}

/** One row per task and day. A day's own fields are on its first row, so that headcounts can be summed. */
export function buildDailyReportTable({
  data,
  records,
  decimalSeparator,
  t,
}: CsvInput): string[][] {
  const schedule = getSchedule(data);
  const header = [
    t('report.columns.date'),
    t('dailyReports.fields.weather'),
    t('dailyReports.fields.tempC'),
    t('report.columns.headcount'),
    t('dailyReports.fields.notes'),
    t('report.columns.author'),
    ...ENTRY_COLUMNS.map((column) => t(`report.columns.${column}`)),
  ];
  const rows = records.dailyReports.flatMap((report) => {
    const dayCells = [
      report.weather ? t(`dailyReports.weather.${report.weather}`) : '',
      String(report.tempC ?? '').replace('.', decimalSeparator),
      String(report.headcount ?? ''),
      escapeCell(report.notes),
      escapeCell(report.authorName),
    ];
    const [firstEntry = ENTRY_COLUMNS.map(() => ''), ...otherEntries] = listEntryDetails(
      report,
      schedule,
    ).map(formatEntry);
    return [
      [report.date, ...dayCells, ...firstEntry],
      ...otherEntries.map((cells) => [report.date, ...dayCells.map(() => ''), ...cells]),
    ];
  });
  return [header, ...rows];
}

/** Formats in the device's time zone, without the offset that a spreadsheet cannot parse. */
function formatInstant(instant: IsoDateTime | null): string {
  return instant === null ? '' : moment(instant).format('YYYY-MM-DD HH:mm');
}

export function buildInstructionTable({ records, t }: CsvInput): string[][] {
  const rows = records.instructions.map((instruction) => [
    formatInstant(instruction.issuedAt),
    escapeCell(instruction.fromName),
    escapeCell(instruction.toName),
    escapeCell(instruction.subject),
    escapeCell(instruction.body),
    t(`instructions.status.${getInstructionStatus(instruction)}`),
    formatInstant(instruction.receivedAt),
    escapeCell(instruction.receiptRecordedBy ?? ''),
    formatInstant(instruction.withdrawnAt),
  ]);
  return [INSTRUCTION_COLUMNS.map((column) => t(`report.columns.${column}`)), ...rows];
}
