import type { RecordMap, RecordType } from '@Types/records';

export interface FieldDefinition {
  /** How the column encodes the value, when it is not a plain string or number. */
  encoding?: 'boolean' | 'json';
  /** The value in a new record whose change omits the field. Without it the field is required. */
  defaultValue?: string | number | boolean | null;
  /** The server decides the value, so the field is never queued. */
  isServerOwned?: boolean;
}

interface RecordTable<Type extends RecordType> {
  name: string;
  /** Each field's column is its name in snake case. */
  fields: Record<keyof RecordMap[Type], FieldDefinition>;
}

const REQUIRED: FieldDefinition = {};
const REQUIRED_JSON: FieldDefinition = { encoding: 'json' };
const DEFAULT_NULL: FieldDefinition = { defaultValue: null };
const DEFAULT_EMPTY: FieldDefinition = { defaultValue: '' };
const DEFAULT_ZERO: FieldDefinition = { defaultValue: 0 };
const DEFAULT_FALSE: FieldDefinition = { encoding: 'boolean', defaultValue: false };
const SERVER_OWNED: FieldDefinition = { defaultValue: null, isServerOwned: true };

const BASE_FIELDS = { id: REQUIRED, deleted: DEFAULT_FALSE };
const PROJECT_FIELDS = { ...BASE_FIELDS, projectId: REQUIRED };
const OPTIONAL_PROJECT_FIELDS = { ...BASE_FIELDS, projectId: DEFAULT_NULL };
const CATEGORY_FIELDS = { ...PROJECT_FIELDS, name: REQUIRED, color: REQUIRED, order: DEFAULT_ZERO };

/** Parents come before the record types that refer to them. */
export const RECORD_TABLES: { [Type in RecordType]: RecordTable<Type> } = {
  project: {
    name: 'projects',
    fields: {
      ...BASE_FIELDS,
      name: REQUIRED,
      color: REQUIRED,
      startDate: REQUIRED,
      industryPreset: REQUIRED,
      featureToggles: REQUIRED_JSON,
      requiredReportFields: REQUIRED_JSON,
      workWeek: REQUIRED_JSON,
      location: { encoding: 'json', defaultValue: null },
      createdAt: REQUIRED,
      ownerId: SERVER_OWNED,
      ownerPlan: SERVER_OWNED,
      ownerPlanExpiresAt: SERVER_OWNED,
      isBeyondFreeLimit: { ...DEFAULT_FALSE, isServerOwned: true },
    },
  },
  membership: {
    name: 'memberships',
    fields: {
      ...PROJECT_FIELDS,
      userId: DEFAULT_NULL,
      displayName: DEFAULT_EMPTY,
      email: DEFAULT_NULL,
      role: REQUIRED,
      status: REQUIRED,
      invitedAt: REQUIRED,
    },
  },
  calendarException: {
    name: 'calendar_exceptions',
    fields: { ...PROJECT_FIELDS, date: REQUIRED, isWorking: DEFAULT_FALSE, reason: DEFAULT_EMPTY },
  },
  workType: { name: 'work_types', fields: CATEGORY_FIELDS },
  group: { name: 'task_groups', fields: CATEGORY_FIELDS },
  task: {
    name: 'tasks',
    fields: {
      ...PROJECT_FIELDS,
      parentId: DEFAULT_NULL,
      order: DEFAULT_ZERO,
      name: REQUIRED,
      start: REQUIRED,
      propagatedStart: DEFAULT_NULL,
      durationDays: REQUIRED,
      isEndOfDay: DEFAULT_FALSE,
      workTypeId: DEFAULT_NULL,
      groupId: DEFAULT_NULL,
      progress: DEFAULT_ZERO,
      progressDate: DEFAULT_NULL,
      memo: DEFAULT_EMPTY,
    },
  },
  dependency: {
    name: 'dependencies',
    fields: {
      ...PROJECT_FIELDS,
      fromTaskId: REQUIRED,
      toTaskId: REQUIRED,
      type: { defaultValue: 'FS' },
      lagDays: DEFAULT_ZERO,
    },
  },
  assignment: {
    name: 'assignments',
    fields: {
      ...PROJECT_FIELDS,
      taskId: REQUIRED,
      personName: REQUIRED,
      memberId: DEFAULT_NULL,
      hoursPerDay: REQUIRED,
    },
  },
  baselineTask: {
    name: 'baseline_tasks',
    fields: {
      ...PROJECT_FIELDS,
      taskId: REQUIRED,
      start: REQUIRED,
      end: REQUIRED,
      durationDays: REQUIRED,
      isSummary: DEFAULT_FALSE,
      savedOn: REQUIRED,
    },
  },
  dailyReport: {
    name: 'daily_reports',
    fields: {
      ...PROJECT_FIELDS,
      date: REQUIRED,
      weather: DEFAULT_NULL,
      tempC: DEFAULT_NULL,
      headcount: DEFAULT_NULL,
      notes: DEFAULT_EMPTY,
      authorId: SERVER_OWNED,
    },
  },
  reportEntry: {
    name: 'report_entries',
    fields: {
      ...PROJECT_FIELDS,
      reportId: REQUIRED,
      taskId: REQUIRED,
      taskName: REQUIRED,
      previousProgress: REQUIRED,
      progress: DEFAULT_NULL,
    },
  },
  instruction: {
    name: 'instructions',
    fields: {
      ...PROJECT_FIELDS,
      fromName: REQUIRED,
      fromId: SERVER_OWNED,
      toName: REQUIRED,
      toId: DEFAULT_NULL,
      subject: REQUIRED,
      body: DEFAULT_EMPTY,
      issuedAt: REQUIRED,
      receivedAt: DEFAULT_NULL,
      receiptRecordedBy: DEFAULT_NULL,
      withdrawnAt: DEFAULT_NULL,
    },
  },
  todo: {
    name: 'todos',
    fields: {
      ...OPTIONAL_PROJECT_FIELDS,
      text: REQUIRED,
      done: DEFAULT_FALSE,
      dueDate: DEFAULT_NULL,
      createdAt: REQUIRED,
    },
  },
  memo: {
    name: 'memos',
    fields: { ...OPTIONAL_PROJECT_FIELDS, text: REQUIRED, updatedAt: REQUIRED },
  },
  textConflict: {
    name: 'text_conflicts',
    fields: {
      ...OPTIONAL_PROJECT_FIELDS,
      recordType: REQUIRED,
      recordId: REQUIRED,
      text: REQUIRED,
      createdAt: REQUIRED,
    },
  },
};

export function getFieldDefinitions(type: RecordType): Record<string, FieldDefinition> {
  return RECORD_TABLES[type].fields;
}

/** Parents first. */
export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];

/** Returns the fields that a device pushes, each with its own timestamp. */
export function listSyncedFields(type: RecordType): string[] {
  return Object.entries(getFieldDefinitions(type))
    .filter(
      ([field, { isServerOwned }]) => field !== 'id' && field !== 'projectId' && !isServerOwned,
    )
    .map(([field]) => field);
}
