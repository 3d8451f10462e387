// Builds the SQL that turns the rows of a record table into JSON.
import type { RecordType } from '@Types/records';

import { type FieldDefinition, getFieldDefinitions } from './recordTables';

export function toColumnName(field: string): string {
  return `"${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`;
}

function buildValueExpression(field: string, { encoding }: FieldDefinition): string {
  const column = toColumnName(field);
  if (encoding === 'boolean') return `json(iif(${column}, 'true', 'false'))`;
  return encoding === 'json' ? `json(${column})` : column;
}

/** Returns the expression for a JSON object with `fields`, by default the whole record. */
export function buildRecordExpression(type: RecordType, fields?: readonly string[]): string {
  const definitions = getFieldDefinitions(type);
  const members = (fields ?? Object.keys(definitions)).map(
    (field) => `'${field}', ${buildValueExpression(field, definitions[field])}`,
  );
  return `json_object(${members.join(', ')})`;
}
