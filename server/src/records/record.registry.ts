import { v5 as uuidV5 } from 'uuid';

import { RECORD_SCHEMAS, RECORD_TYPES, type RecordMap, type RecordType } from './record.schemas.js';
import { PROJECT_SWITCHES, type Switch } from './switches.js';

/** The values of a record of any type. */
export interface RecordValues {
  [field: string]: unknown;
  id: string;
  deleted: boolean;
  projectId?: string | null;
}

interface RecordOptions<Values> {
  table: string;
  /** Holds the project id, or for a global record the user id. Default: `project_id`. */
  scopeColumn?: 'id' | 'project_id' | 'scope_id';
  /** Values of the fields that a creating push may omit. All other fields are required. */
  defaults?: Partial<Values>;
  /** Fields that no push may contain. */
  serverFields?: (keyof Values & string)[];
  /** Fields that hold the id of another record, which must not be in another project. */
  references?: { [Field in keyof Values]?: RecordType };
  /** A reference whose record must exist. Any other may arrive in a later push. */
  parentField?: keyof Values & string;
  /** The text field whose concurrently overwritten value is kept as a `textConflict`. */
  conflictField?: keyof Values & string;
  /** The parts of fields that merge one by one. */
  switches?: readonly Switch[];
  /** The limit of undeleted records in a project. */
  maxCount?: number;
  isHiddenFromViewers?: boolean;
  deriveId?(values: Values): string;
}

const RECORD_OPTIONS: { [Type in RecordType]: RecordOptions<RecordMap[Type]> } = {
  project: {
    table: 'projects',
    scopeColumn: 'id',
    defaults: { location: null, requiredReportFields: [], isBeyondFreeLimit: false },
    serverFields: ['ownerId', 'ownerPlan', 'ownerPlanExpiresAt', 'isBeyondFreeLimit'],
    switches: PROJECT_SWITCHES,
  },
  membership: {
    table: 'memberships',
    serverFields: ['userId', 'displayName', 'email', 'role', 'status', 'invitedAt'],
  },
  calendarException: {
    table: 'calendar_exceptions',
    defaults: { isWorking: false, reason: '' },
    deriveId: ({ projectId, date }) => uuidV5(`calendarException:${date}`, projectId),
  },
  workType: { table: 'work_types', defaults: { order: 0 } },
  group: { table: 'task_groups', defaults: { order: 0 } },
  task: {
    table: 'tasks',
    defaults: {
      parentId: null,
      order: 0,
      propagatedStart: null,
      isEndOfDay: false,
      workTypeId: null,
      groupId: null,
      progress: 0,
      progressDate: null,
      memo: '',
    },
    references: { parentId: 'task', workTypeId: 'workType', groupId: 'group' },
    conflictField: 'memo',
    maxCount: 20_000,
  },
  dependency: {
    table: 'dependencies',
    defaults: { type: 'FS', lagDays: 0 },
    references: { fromTaskId: 'task', toTaskId: 'task' },
    maxCount: 40_000,
  },
  assignment: {
    table: 'assignments',
    defaults: { memberId: null },
    references: { taskId: 'task', memberId: 'membership' },
  },
  baselineTask: {
    table: 'baseline_tasks',
    defaults: { isSummary: false },
    references: { taskId: 'task' },
    deriveId: ({ projectId, taskId }) => uuidV5(`baselineTask:${taskId}`, projectId),
  },
  dailyReport: {
    table: 'daily_reports',
    defaults: { weather: null, tempC: null, headcount: null, notes: '' },
    serverFields: ['authorId'],
    conflictField: 'notes',
    deriveId: ({ projectId, date }) => uuidV5(`dailyReport:${date}`, projectId),
  },
  reportEntry: {
    table: 'report_entries',
    defaults: { taskName: '', previousProgress: 0, progress: null },
    references: { reportId: 'dailyReport', taskId: 'task' },
    // Otherwise an entry could occupy its derived id before another project's report exists.
    parentField: 'reportId',
    deriveId: ({ reportId, taskId }) => uuidV5(`reportEntry:${taskId}`, reportId),
  },
  instruction: {
    table: 'instructions',
    defaults: {
      toId: null,
      body: '',
      receivedAt: null,
      receiptRecordedBy: null,
      withdrawnAt: null,
    },
    serverFields: ['fromId'],
  },
  todo: {
    table: 'todos',
    scopeColumn: 'scope_id',
    defaults: { done: false, dueDate: null },
    isHiddenFromViewers: true,
  },
  memo: {
    table: 'memos',
    scopeColumn: 'scope_id',
    conflictField: 'text',
    isHiddenFromViewers: true,
  },
  textConflict: {
    table: 'text_conflicts',
    scopeColumn: 'scope_id',
    serverFields: ['recordType', 'recordId', 'text', 'createdAt'],
    isHiddenFromViewers: true,
  },
};

interface RecordDefinition extends RecordOptions<RecordValues> {
  scopeColumn: 'id' | 'project_id' | 'scope_id';
  references: Record<string, RecordType>;
  fields: string[];
  /** The fields that a device writes, each with its own timestamp. */
  deviceFields: string[];
  switches: readonly Switch[];
  /** `deviceFields` and the keys of `switches`. */
  timestampKeys: string[];
}

export function mapRecordTypes<Value>(
  getValue: (type: RecordType) => Value,
): Record<RecordType, Value> {
  const entries = RECORD_TYPES.map((type) => [type, getValue(type)]);
  return Object.fromEntries(entries) as Record<RecordType, Value>;
}

export const RECORD_DEFINITIONS = mapRecordTypes((type): RecordDefinition => {
  const options = RECORD_OPTIONS[type] as Partial<RecordDefinition> & { table: string };
  const fields = Object.keys(RECORD_SCHEMAS[type].shape);
  const excludedFields = ['id', 'projectId', ...(options.serverFields ?? [])];
  const deviceFields = fields.filter((field) => !excludedFields.includes(field));
  const { switches = [] } = options;
  const timestampKeys = [...deviceFields, ...switches.map(({ key }) => key)];
  return {
    scopeColumn: 'project_id',
    references: {},
    ...options,
    fields,
    deviceFields,
    switches,
    timestampKeys,
  };
});
