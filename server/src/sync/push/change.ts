import { z } from 'zod';

import { mapRecordTypes, RECORD_DEFINITIONS } from '../../records/record.registry.js';
import { RECORD_SCHEMAS, type RecordType } from '../../records/record.schemas.js';
import { type FieldTimestamps, unpackTimestamps } from '../../records/timestamps.js';
import { pushRecordSchema, type RejectionCode } from '../sync.schemas.js';

/** Refuses one record of a push. */
export class Rejection extends Error {
  constructor(
    readonly code: RejectionCode,
    readonly field?: string,
  ) {
    super(code);
  }
}

/** One pushed record. */
export interface Change {
  type: RecordType;
  id: string;
  projectId: string | null;
  scopeId: string;
  fields: Record<string, unknown>;
  timestamps: FieldTimestamps;
  baseTimestamps?: FieldTimestamps;
  /** Set, with empty `fields`, when only the record's identity is valid. */
  rejection?: Rejection;
}

const identitySchema = pushRecordSchema.pick({ type: true, id: true, projectId: true }).refine(
  ({ type, id, projectId }) => {
    const { scopeColumn } = RECORD_DEFINITIONS[type];
    return scopeColumn === 'id'
      ? projectId === id
      : projectId !== null || scopeColumn === 'scope_id';
  },
  { path: ['projectId'] },
);

const CONTENT_SCHEMAS = mapRecordTypes((type) => {
  const shape: Record<string, z.ZodType> = RECORD_SCHEMAS[type].shape;
  const entries = RECORD_DEFINITIONS[type].deviceFields.map(
    (field) => [field, shape[field].optional()] as const,
  );
  return pushRecordSchema
    .pick({ timestamp: true, timestamps: true, baseTimestamps: true })
    .extend({ fields: z.strictObject(Object.fromEntries(entries)) });
});

function createValidationRejection({ issues: [issue] }: z.ZodError): Rejection {
  const path = issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue.path;
  return new Rejection('invalid_record', path.join('.').replace(/^fields\./, '') || 'record');
}

/** A push sets the switches that it lists, or all those of a field of which it lists none. */
function addSwitchTimestamps(
  type: RecordType,
  timestamps: FieldTimestamps,
  listedTimestamps: FieldTimestamps = {},
): void {
  const switches = RECORD_DEFINITIONS[type].switches.filter(({ field }) => field in timestamps);
  const listedSwitches = switches.filter(({ key }) => key in listedTimestamps);
  for (const { field, key } of switches) {
    const isWholeField = !listedSwitches.some((listed) => listed.field === field);
    if (isWholeField) timestamps[key] = timestamps[field];
    else if (key in listedTimestamps) timestamps[key] = listedTimestamps[key];
  }
}

/** Returns a `Rejection` when `input` identifies no record. */
export function parseChange(input: unknown, userId: string): Change | Rejection {
  const identity = identitySchema.safeParse(input);
  if (!identity.success) return createValidationRejection(identity.error);
  const { type, id, projectId } = identity.data;
  const scopeId = projectId ?? userId;

  const content = CONTENT_SCHEMAS[type].safeParse(input);
  if (!content.success) {
    const rejection = createValidationRejection(content.error);
    return { type, id, projectId, scopeId, fields: {}, timestamps: {}, rejection };
  }
  const { fields, baseTimestamps } = content.data;
  const timestamps = unpackTimestamps(Object.keys(fields), content.data);
  addSwitchTimestamps(type, timestamps, content.data.timestamps);
  return { type, id, projectId, scopeId, fields, timestamps, baseTimestamps };
}
