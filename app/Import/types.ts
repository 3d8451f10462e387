import type { IsoDate, IsoWeekday } from '@Types/dates';
import type { Assignment, CalendarException, Category, Dependency, Task } from '@Types/records';
import type { Calendar } from '@Types/schedule';

export const COLUMN_FIELDS = [
  'name',
  'start',
  'end',
  'duration',
  'progress',
  'predecessors',
  'id',
  'wbs',
  'level',
  'assignees',
  'workType',
  'group',
  'memo',
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The zero-based column of each field. A field that is absent or null is not imported. */
export type ColumnMapping = Partial<Record<ColumnField, number | null>>;

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Where a date without a year goes when it fits both among the rows above and after them. */
export const YEAR_RULES = ['withinSchedule', 'afterPreviousRow'] as const;
export type YearRule = (typeof YEAR_RULES)[number];

export interface ScheduleFile {
  fileName: string;
  bytes: Uint8Array;
}

export interface ImportOptions {
  /** Replaces the file's work week. A spreadsheet defaults to Monday to Friday. */
  workWeek?: readonly IsoWeekday[];
  /** Replaces the file's calendar and `workWeek`. */
  calendar?: Calendar;
  dateOrder?: DateOrder;
  /** Replaces `ImportedSchedule.assumedYear`. */
  year?: number;
  yearRule?: YearRule;
  /** Overrides the recognised columns, field by field. */
  columns?: ColumnMapping;
  /** Defaults to the sheet with the most recognised headers. */
  sheetName?: string;
  /** The start of a file without dates; one without years starts near it. Defaults to today. */
  startDate?: IsoDate;
}

/** A spreadsheet's row as the spreadsheet numbers it, or an MS Project task by its ID. */
export interface RowReference {
  rowNumber: number;
  name: string;
}

export type ImportWarning =
  | { code: 'columnsGuessed' | 'predecessorsByPosition' | 'progressAsFraction' }
  | (RowReference & RowWarning);

export type RowWarning =
  | { code: 'unnamedRow' | 'nonTaskRow' | 'inactiveTask' | 'endOfDayMilestone' }
  | { code: 'extraWorkingDate' | 'undatedTask' | 'milestoneEndIgnored'; date: IsoDate }
  | { code: 'summaryDatesChanged'; start: IsoDate; end: IsoDate }
  | { code: 'durationChanged'; statedDays: number; days: number }
  | { code: 'lagRounded' | 'lagReduced'; predecessor: string; statedDays: number; days: number }
  | { code: SkippedDependencyCode; predecessor: string }
  | { code: 'valueIgnored' | 'hoursLimited' | 'parentMissing' | 'extraCells'; value: string };

type SkippedDependencyCode =
  | 'unknownPredecessor'
  | 'ambiguousPredecessor'
  | 'duplicateDependency'
  | 'cycle'
  | 'summaryDependencyType';

/** A record before it belongs to a project. Its id is unique within one import only. */
type Imported<Item> = Omit<Item, 'projectId' | 'deleted'>;

export type ImportedTask = Imported<Task>;
export type ImportedDependency = Imported<Dependency>;
export type ImportedAssignment = Imported<Assignment>;
export type ImportedCategory = Pick<Category, 'id' | 'name'>;
export type ImportedException = Pick<CalendarException, 'date' | 'isWorking' | 'reason'>;

/** A valid `ScheduleInput`. */
export interface ImportedSchedule {
  /** The project's title in the file, or the file name without its extension. */
  name: string;
  calendar: Calendar;
  /** The exceptions of `calendar` with their reasons, without those of `ImportOptions.calendar`. */
  calendarExceptions: ImportedException[];
  tasks: ImportedTask[];
  dependencies: ImportedDependency[];
  assignments: ImportedAssignment[];
  workTypes: ImportedCategory[];
  groups: ImportedCategory[];
  /** False when the schedule starts at `ImportOptions.startDate`. */
  hasFileDates: boolean;
  /** The year of the first date, when the file leaves it out. */
  assumedYear?: number;
  warnings: ImportWarning[];
}

export interface TableColumn {
  index: number;
  header: string;
  /** The first value below the header. */
  example: string;
}

/** How a spreadsheet is read, for the user to correct. */
export interface TableLayout {
  sheetNames: string[];
  sheetName: string;
  columns: TableColumn[];
  mapping: ColumnMapping;
}
