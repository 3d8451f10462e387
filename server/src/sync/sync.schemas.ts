import { z } from 'zod';

import { idSchema, roleSchema } from '../common/schemas.js';
import type { RecordValues } from '../records/record.registry.js';
import { RECORD_SCHEMAS, RECORD_TYPES, type RecordType } from '../records/record.schemas.js';
import { type FieldTimestamps, type Timestamp, TIMESTAMP_PATTERN } from '../records/timestamps.js';
import { userSchema } from '../users/users.schemas.js';

export const MAX_PUSH_BYTES = 10 * 1024 * 1024;
const MAX_PUSH_RECORD_COUNT = 1000;
const DEFAULT_PAGE_SIZE = 2500;
const MAX_PAGE_SIZE = 5000;
const MAX_WAIT_SECONDS = 25;

const timestampSchema = z.string().regex(TIMESTAMP_PATTERN);
const serverTimeSchema = z.number().describe('Epoch milliseconds.');

export interface SyncRecord {
  type: RecordType;
  record: RecordValues;
  timestamp: Timestamp;
  timestamps?: FieldTimestamps;
}

function createSyncRecordSchema(type: RecordType): z.ZodType<SyncRecord> {
  const name = type[0].toUpperCase() + type.slice(1);
  return z
    .object({
      type: z.literal(type),
      record: RECORD_SCHEMAS[type].meta({ id: name }),
      timestamp: z.string().describe('Covers every field that `timestamps` does not list.'),
      timestamps: z.record(z.string(), z.string()).optional(),
    })
    .meta({ id: `${name}SyncRecord` });
}

export const syncRecordSchema = z
  .union(RECORD_TYPES.map(createSyncRecordSchema))
  .meta({ id: 'SyncRecord' });

export const pushRecordSchema = z.object({
  type: z.enum(RECORD_TYPES),
  id: idSchema,
  projectId: idSchema.nullable().describe("A project's own id; null for a global record."),
  fields: z.record(z.string(), z.unknown()),
  timestamp: timestampSchema.describe('Covers every field that `timestamps` does not list.'),
  timestamps: z.record(z.string(), timestampSchema).optional(),
  baseTimestamps: z.record(z.string(), timestampSchema.or(z.literal(''))).optional(),
});

/** Documented as `pushRecordSchema`, but validated one by one so that a bad record fails alone. */
const unvalidatedRecordSchema = z
  .unknown()
  .meta({ ...z.toJSONSchema(pushRecordSchema, { target: 'openapi-3.0' }), id: 'PushRecord' });

export const pushRequestSchema = z
  .object({
    records: z.array(unvalidatedRecordSchema).max(MAX_PUSH_RECORD_COUNT),
    since: z.string().optional().describe("The device's cursor, or '' before its first pull."),
  })
  .meta({ id: 'PushRequest' });
export type PushRequest = z.infer<typeof pushRequestSchema>;

const rejectionCodeSchema = z
  .enum([
    'invalid_record',
    'forbidden',
    'project_mismatch',
    'instruction_immutable',
    'limit_exceeded',
    'project_unknown',
    'record_incomplete',
  ])
  .meta({ id: 'RejectionCode' });
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

const pushResultSchema = z
  .object({
    status: z.enum(['accepted', 'rejected']),
    code: rejectionCodeSchema.optional(),
    field: z.string().optional(),
    current: syncRecordSchema
      .optional()
      .describe("The server's record, to store like a pulled one."),
    isAbsent: z.boolean().optional().describe('The device must remove its copy of the record.'),
  })
  .meta({ id: 'PushResult' });
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z
  .object({
    results: z.array(pushResultSchema).describe('One per pushed record, in the same order.'),
    records: z.array(syncRecordSchema).describe('Memberships and text conflicts that it created.'),
    cursor: z.string().optional().describe('With `since`: that cursor, advanced past this push.'),
    serverTime: serverTimeSchema,
  })
  .meta({ id: 'PushResponse' });
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  since: z.string().default(''),
  wait: z.coerce
    .number()
    .min(0)
    .max(MAX_WAIT_SECONDS)
    .default(0)
    .describe('Seconds to wait for a change.'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullResponseSchema = z
  .object({
    records: z.array(syncRecordSchema),
    roleChanges: z.array(z.object({ projectId: z.string(), role: roleSchema })),
    lostProjectIds: z.array(z.string()),
    user: userSchema.optional(),
    restore: z
      .object({ projectIds: z.array(z.string()) })
      .optional()
      .describe('The server was restored from a backup, in which the user has these projects.'),
    cursor: z.string(),
    hasMore: z.boolean(),
    serverTime: serverTimeSchema,
  })
  .meta({ id: 'PullResponse' });
export type PullResponse = z.infer<typeof pullResponseSchema>;
