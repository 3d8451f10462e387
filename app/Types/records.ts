import type { IsoDate, IsoDateTime, IsoWeekday } from './dates';

export const INDUSTRY_PRESETS = [
  'building',
  'civil',
  'renovation',
  'electricalMechanical',
  'general',
] as const;
export type IndustryPreset = (typeof INDUSTRY_PRESETS)[number];

export const FEATURES = ['dailyReports', 'instructions', 'workload', 'todos'] as const;
export type Feature = (typeof FEATURES)[number];

export const REPORT_FIELDS = ['weather', 'tempC', 'headcount', 'notes'] as const;
export type ReportField = (typeof REPORT_FIELDS)[number];

export const DEPENDENCY_TYPES = ['FS', 'SS', 'FF', 'SF'] as const;
export type DependencyType = (typeof DEPENDENCY_TYPES)[number];

export const WEATHER_TYPES = ['sunny', 'cloudy', 'rain', 'snow', 'wind'] as const;
export type Weather = (typeof WEATHER_TYPES)[number];

export type Role = 'owner' | 'editor' | 'viewer';
export type Plan = 'free' | 'paid';

/** A colour as `#RRGGBB`. */
export type HexColor = string;

export interface GeoLocation {
  lat: number;
  lon: number;
}

interface BaseRecord {
  id: string;
  deleted: boolean;
}

interface ProjectRecord extends BaseRecord {
  projectId: string;
}

export interface Project extends BaseRecord {
  name: string;
  color: HexColor;
  startDate: IsoDate;
  industryPreset: IndustryPreset;
  featureToggles: Record<Feature, boolean>;
  requiredReportFields: ReportField[];
  workWeek: IsoWeekday[];
  location: GeoLocation | null;
  createdAt: IsoDateTime;
  /** Written by the server; null until the project has been uploaded. */
  ownerId: string | null;
  /** Written by the server. */
  ownerPlan: Plan | null;
  /** Written by the server. */
  ownerPlanExpiresAt: IsoDateTime | null;
  /** Written by the server, on any plan: the project is not among its owner's three oldest. */
  isBeyondFreeLimit: boolean;
}

/** A holiday, or with `isWorking` an extra working date. Its id derives from project and date. */
export interface CalendarException extends ProjectRecord {
  date: IsoDate;
  isWorking: boolean;
  reason: string;
}

export interface Task extends ProjectRecord {
  parentId: string | null;
  /** Sparse position among siblings; ties sort by id. */
  order: number;
  name: string;
  /** The start that a user chose. */
  start: IsoDate;
  /** The start that propagation from predecessors wrote. A direct move clears it. */
  propagatedStart: IsoDate | null;
  /** Working days; 0 is a milestone. */
  durationDays: number;
  /** Places a milestone at the end of its day instead of the start. */
  isEndOfDay: boolean;
  workTypeId: string | null;
  groupId: string | null;
  progress: number;
  /** The date that `progress` was reported for. The two fields merge as one value. */
  progressDate: IsoDate | null;
  memo: string;
}

export interface Dependency extends ProjectRecord {
  fromTaskId: string;
  toTaskId: string;
  type: DependencyType;
  lagDays: number;
}

export interface Assignment extends ProjectRecord {
  taskId: string;
  personName: string;
  /** The id of a `Membership`, when the person is a member. */
  memberId: string | null;
  hoursPerDay: number;
}

/** A task's dates in the agreed plan. Its id derives from project and task; it outlives the task. */
export interface BaselineTask extends ProjectRecord {
  taskId: string;
  start: IsoDate;
  end: IsoDate;
  durationDays: number;
  isSummary: boolean;
  savedOn: IsoDate;
}

/** A work type or a group. */
export interface Category extends ProjectRecord {
  name: string;
  color: HexColor;
  order: number;
}

/** Its id derives from project and date. */
export interface DailyReport extends ProjectRecord {
  date: IsoDate;
  weather: Weather | null;
  tempC: number | null;
  headcount: number | null;
  notes: string;
  /** Written by the server, which keeps the first author. */
  authorId: string | null;
}

/** One task in a daily report. Its id derives from report and task. */
export interface ReportEntry extends ProjectRecord {
  reportId: string;
  taskId: string;
  taskName: string;
  previousProgress: number;
  /** Null when the slider was not moved. */
  progress: number | null;
}

export interface Instruction extends ProjectRecord {
  fromName: string;
  /** The sender's user id, written by the server. */
  fromId: string | null;
  toName: string;
  /** The recipient's user id; null for a free-text recipient. */
  toId: string | null;
  subject: string;
  body: string;
  issuedAt: IsoDateTime;
  receivedAt: IsoDateTime | null;
  /** The name of the user who recorded the receipt for a free-text recipient. */
  receiptRecordedBy: string | null;
  withdrawnAt: IsoDateTime | null;
}

export interface Todo extends BaseRecord {
  /** Null for a global to-do. */
  projectId: string | null;
  text: string;
  done: boolean;
  dueDate: IsoDate | null;
  createdAt: IsoDateTime;
}

export interface Memo extends BaseRecord {
  /** Null for a global memo. */
  projectId: string | null;
  text: string;
  updatedAt: IsoDateTime;
}

/** Written by the server alone. */
export interface Membership extends ProjectRecord {
  userId: string | null;
  displayName: string;
  /** Null unless the current user owns the project. */
  email: string | null;
  role: Role;
  status: 'invited' | 'active' | 'removed';
  invitedAt: IsoDateTime;
}

/** A text that a concurrent edit overwrote. The server creates it; a device can only delete it. */
export interface TextConflict extends BaseRecord {
  projectId: string | null;
  recordType: 'task' | 'dailyReport' | 'memo';
  recordId: string;
  text: string;
  createdAt: IsoDateTime;
}

export interface RecordMap {
  project: Project;
  membership: Membership;
  calendarException: CalendarException;
  workType: Category;
  group: Category;
  task: Task;
  dependency: Dependency;
  assignment: Assignment;
  baselineTask: BaselineTask;
  dailyReport: DailyReport;
  reportEntry: ReportEntry;
  instruction: Instruction;
  todo: Todo;
  memo: Memo;
  textConflict: TextConflict;
}

export type RecordType = keyof RecordMap;
