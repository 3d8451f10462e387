import { z } from 'zod';

import {
  dateSchema,
  dateTimeSchema,
  idSchema,
  planSchema,
  roleSchema,
  textSchema,
} from '../common/schemas.js';

const MAX_PROJECT_NAME_LENGTH = 80;
/** More than the days from 1990 to 2099. */
const MAX_DAY_COUNT = 50_000;

const color = z.string().regex(/^#[0-9a-fA-F]{6}$/);
const durationDays = z.int().min(0).max(MAX_DAY_COUNT);
const progress = z.int().min(0).max(100);

const base = { id: idSchema, deleted: z.boolean() };
const inProject = { ...base, projectId: idSchema };
const inProjectOrGlobal = { ...base, projectId: idSchema.nullable() };
const category = z.object({ ...inProject, name: textSchema, color, order: z.int() });

/** The fields of each record type. A field is stored in the column of its snake_case name. */
export const RECORD_SCHEMAS = {
  project: z.object({
    ...base,
    name: textSchema.min(1).max(MAX_PROJECT_NAME_LENGTH),
    color,
    startDate: dateSchema,
    industryPreset: z.enum(['building', 'civil', 'renovation', 'electricalMechanical', 'general']),
    featureToggles: z.strictObject({
      dailyReports: z.boolean(),
      instructions: z.boolean(),
      workload: z.boolean(),
      todos: z.boolean(),
    }),
    requiredReportFields: z.array(z.enum(['weather', 'tempC', 'headcount', 'notes'])).max(4),
    workWeek: z.array(z.int().min(1).max(7)).min(1).max(7),
    location: z
      .strictObject({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) })
      .nullable(),
    createdAt: dateTimeSchema,
    ownerId: idSchema.nullable(),
    ownerPlan: planSchema.nullable(),
    ownerPlanExpiresAt: dateTimeSchema.nullable(),
    isBeyondFreeLimit: z.boolean(),
  }),
  membership: z.object({
    ...inProject,
    userId: idSchema.nullable(),
    displayName: textSchema,
    email: textSchema.nullable(),
    role: roleSchema,
    status: z.enum(['invited', 'active', 'removed']),
    invitedAt: dateTimeSchema,
  }),
  calendarException: z.object({
    ...inProject,
    date: dateSchema,
    isWorking: z.boolean(),
    reason: textSchema,
  }),
  workType: category,
  group: category,
  task: z.object({
    ...inProject,
    parentId: idSchema.nullable(),
    order: z.int(),
    name: textSchema,
    start: dateSchema,
    propagatedStart: dateSchema.nullable(),
    durationDays,
    isEndOfDay: z.boolean(),
    workTypeId: idSchema.nullable(),
    groupId: idSchema.nullable(),
    progress,
    progressDate: dateSchema.nullable(),
    memo: textSchema,
  }),
  dependency: z.object({
    ...inProject,
    fromTaskId: idSchema,
    toTaskId: idSchema,
    type: z.enum(['FS', 'SS', 'FF', 'SF']),
    lagDays: z.int().min(-MAX_DAY_COUNT).max(MAX_DAY_COUNT),
  }),
  assignment: z.object({
    ...inProject,
    taskId: idSchema,
    personName: textSchema,
    memberId: idSchema.nullable(),
    hoursPerDay: z.number().min(0).max(24),
  }),
  baselineTask: z.object({
    ...inProject,
    taskId: idSchema,
    start: dateSchema,
    end: dateSchema,
    durationDays,
    isSummary: z.boolean(),
    savedOn: dateSchema,
  }),
  dailyReport: z.object({
    ...inProject,
    date: dateSchema,
    weather: z.enum(['sunny', 'cloudy', 'rain', 'snow', 'wind']).nullable(),
    tempC: z.number().nullable(),
    headcount: z.int32().min(0).nullable(),
    notes: textSchema,
    authorId: idSchema.nullable(),
  }),
  reportEntry: z.object({
    ...inProject,
    reportId: idSchema,
    taskId: idSchema,
    taskName: textSchema,
    previousProgress: progress,
    progress: progress.nullable(),
  }),
  instruction: z.object({
    ...inProject,
    fromName: textSchema,
    fromId: idSchema.nullable(),
    toName: textSchema,
    toId: idSchema.nullable(),
    subject: textSchema,
    body: textSchema,
    issuedAt: dateTimeSchema,
    receivedAt: dateTimeSchema.nullable(),
    receiptRecordedBy: textSchema.nullable(),
    withdrawnAt: dateTimeSchema.nullable(),
  }),
  todo: z.object({
    ...inProjectOrGlobal,
    text: textSchema,
    done: z.boolean(),
    dueDate: dateSchema.nullable(),
    createdAt: dateTimeSchema,
  }),
  memo: z.object({ ...inProjectOrGlobal, text: textSchema, updatedAt: dateTimeSchema }),
  textConflict: z.object({
    ...inProjectOrGlobal,
    recordType: z.enum(['task', 'dailyReport', 'memo']),
    recordId: idSchema,
    text: textSchema,
    createdAt: dateTimeSchema,
  }),
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordMap = { [Type in RecordType]: z.infer<(typeof RECORD_SCHEMAS)[Type]> };

/** Parents first: the order in which records are merged and written. */
export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];
