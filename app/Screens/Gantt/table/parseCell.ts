import { MAX_HOURS_PER_DAY } from '@Constants/fields';
import { MAX_TYPED_DAY_COUNT } from '@Constants/limits';
import { parseAssignees, parsePredecessors } from '@Import/cellNotation';
import { parseTypedDate } from '@Import/parseTypedDate';
import { normalizeCode } from '@Import/table/codes';
import { parseTimeSpan, type TimeSpan } from '@Import/timeSpan';
import type { DateOrder } from '@Import/types';
import { getSchedule, type ScheduleRow, type TaskEdit } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import type { Membership } from '@Types/records';
import { createId } from '@Utils/ids';
import { parseNumber } from '@Utils/parseNumber';
import { normalizeText } from '@Utils/text';

import { listPredecessors } from './cellText';
import type { ValueField } from './columns';

type CellErrorCode =
  | 'invalidDate'
  | 'endBeforeStart'
  | 'invalidDuration'
  | 'invalidProgress'
  | 'invalidLag'
  | 'invalidHours'
  | 'unknownPredecessor'
  | 'ambiguousPredecessor'
  | 'calculated'
  | 'missingRow';

/** Text that is no value for its cell. `value` is the part that is at fault. */
export class CellError extends Error {
  readonly code: CellErrorCode;
  readonly value: string;

  constructor(code: CellErrorCode, value: string) {
    super(`Parsing the cell text "${value}" failed with ${code}.`);
    this.code = code;
    this.value = value;
  }
}

interface CellContext {
  data: ProjectData;
  row: ScheduleRow;
  members: readonly Membership[];
  /** Settles a date that is valid in several orders. */
  dateOrder: DateOrder;
}

/** A summary's dates and progress come from the rows below it. */
export function isCalculatedCell(row: ScheduleRow, field: ValueField): boolean {
  return row.isSummary && field !== 'name' && field !== 'predecessors';
}

/** Every other field needs a value, and keeps the one it has when its cell is emptied. */
export function isClearableField(field: ValueField): boolean {
  return field === 'progress' || field === 'predecessors' || field === 'assignees';
}

function parseDate(text: string, { row, dateOrder }: CellContext): IsoDate {
  const date = parseTypedDate(text, dateOrder, row.start);
  if (!date) throw new CellError('invalidDate', text);
  return date;
}

function parseEndAsDuration(text: string, context: CellContext): number {
  const range = { start: context.row.start, end: parseDate(text, context) };
  if (range.end < range.start) throw new CellError('endBeforeStart', text);
  return getSchedule(context.data).workingCalendar.countWorkingDays(range);
}

/** Returns null unless `span` is a whole number of working days within the limit. */
function toDayCount(span: TimeSpan | null, { project }: ProjectData): number | null {
  if (span?.unit !== 'workingDays' && span?.unit !== 'weeks') return null;
  const dayCount = span.amount * (span.unit === 'weeks' ? project.workWeek.length : 1);
  return Number.isInteger(dayCount) && Math.abs(dayCount) <= MAX_TYPED_DAY_COUNT ? dayCount : null;
}

function parseDuration(text: string, data: ProjectData): number {
  const dayCount = toDayCount(parseTimeSpan(text), data);
  if (dayCount === null || dayCount < 0) throw new CellError('invalidDuration', text);
  return dayCount;
}

function parseProgress(text: string): number {
  const percent = text === '' ? 0 : parseNumber(text.replace(/[%％]$/, ''));
  if (percent === null || !Number.isInteger(percent) || percent < 0 || percent > 100) {
    throw new CellError('invalidProgress', text);
  }
  return percent;
}

/** `reference` is a WBS number or a name. */
function findTaskId(reference: string, data: ProjectData): string {
  const code = normalizeCode(reference);
  const numberedRow = getSchedule(data).rows.find(({ wbs }) => wbs === code);
  if (numberedRow) return numberedRow.taskId;
  const name = normalizeText(reference);
  const namedTasks = data.tasks.filter((task) => normalizeText(task.name) === name);
  if (namedTasks.length === 0) throw new CellError('unknownPredecessor', reference);
  if (namedTasks.length > 1) throw new CellError('ambiguousPredecessor', reference);
  return namedTasks[0].id;
}

function parsePredecessorList(text: string, { data, row }: CellContext): TaskEdit['predecessors'] {
  const initial = listPredecessors(data, row.taskId).map(({ item }) => item);
  const usedIds = new Set<string>();
  const edited = parsePredecessors(text).map(({ reference, type, lag }) => {
    const fromTaskId = findTaskId(reference, data);
    const lagDays = toDayCount(lag, data);
    if (lagDays === null) throw new CellError('invalidLag', reference);
    // A dependency that stays keeps its record, so that it merges with other people's edits.
    const id =
      initial.find(
        (item) => item.fromTaskId === fromTaskId && item.type === type && !usedIds.has(item.id),
      )?.id ?? createId();
    usedIds.add(id);
    return { id, fromTaskId, type, lagDays };
  });
  return { initial, edited };
}

/** A person who stays keeps their record. A new one with a member's name is that member. */
function parseAssigneeList(
  text: string,
  { data, row, members }: CellContext,
): TaskEdit['assignments'] {
  const initial = data.assignments.filter(({ taskId }) => taskId === row.taskId);
  const assigneesByName = new Map(
    parseAssignees(text).map((assignee) => [normalizeText(assignee.personName), assignee]),
  );
  const edited = [...assigneesByName].map(([name, assignee]) => {
    if (assignee.hoursPerDay > MAX_HOURS_PER_DAY)
      throw new CellError('invalidHours', assignee.personName);
    const assignment = initial.find(({ personName }) => normalizeText(personName) === name);
    if (assignment) return { ...assignee, id: assignment.id, memberId: assignment.memberId };
    const member = members.find(({ displayName }) => normalizeText(displayName) === name);
    return { ...assignee, id: createId(), memberId: member?.id ?? null };
  });
  return { initial, edited };
}

/** Returns the edit that the trimmed `text` stands for. Throws `CellError`. */
export function parseCell(
  field: ValueField,
  text: string,
  context: CellContext,
): Pick<TaskEdit, 'fields' | 'predecessors' | 'assignments'> {
  if (isCalculatedCell(context.row, field)) throw new CellError('calculated', text);
  switch (field) {
    case 'name':
      return { fields: { name: text } };
    case 'start':
      return { fields: { start: parseDate(text, context) } };
    case 'end':
      return { fields: { durationDays: parseEndAsDuration(text, context) } };
    case 'duration':
      return { fields: { durationDays: parseDuration(text, context.data) } };
    case 'progress':
      return { fields: { progress: parseProgress(text) } };
    case 'predecessors':
      return { fields: {}, predecessors: parsePredecessorList(text, context) };
    case 'assignees':
      return { fields: {}, assignments: parseAssigneeList(text, context) };
  }
}
