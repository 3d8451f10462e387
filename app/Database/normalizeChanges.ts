import { MAX_TEXT_LENGTH } from '@Constants/limits';
import type { Change } from '@Types/changes';
import { EditError } from '@Types/EditError';
import type { RecordType } from '@Types/records';
import { getFieldValue } from '@Utils/records';

export type FieldValues = Record<string, unknown>;

/** NUL and unpaired surrogates, which neither SQLite nor PostgreSQL stores as text. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

function normalizeValue(field: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  if (value.length > MAX_TEXT_LENGTH) {
    throw new EditError(
      'textTooLong',
      `Field ${field} has ${value.length} characters; the limit is ${MAX_TEXT_LENGTH}.`,
    );
  }
  return value.replace(UNSTORABLE_CHARACTERS, '\uFFFD');
}

/** Merges `changes` into one set of storable values per record, by record type and id. */
export function normalizeChanges(
  changes: readonly Change[],
): Map<RecordType, Map<string, FieldValues>> {
  const valuesByType = new Map<RecordType, Map<string, FieldValues>>();
  for (const { type, id, fields } of changes) {
    const valuesById = valuesByType.get(type) ?? new Map<string, FieldValues>();
    const values = valuesById.get(id) ?? {};
    for (const field in fields) {
      const value = getFieldValue(fields, field);
      if (field !== 'id' && value !== undefined) values[field] = normalizeValue(field, value);
    }
    if (Object.keys(values).length > 0) valuesByType.set(type, valuesById.set(id, values));
  }
  return valuesByType;
}
