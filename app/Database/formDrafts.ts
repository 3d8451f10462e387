import { getProjectId } from '@Utils/records';

import { selectLocalValue, selectLocalValues, writeLocalValue } from './localValues';
import { selectRecord } from './records';
import type { SqlConnection } from './SqlConnection';

/** The changed fields of a form. `baseValue` is the value from which the user started. */
export type FormDraft = Partial<Record<string, { value: unknown; baseValue: unknown }>>;

/** For each form, the type of the record that `recordId` denotes. */
const RECORD_TYPES_BY_FORM = {
  task: 'task',
  todo: 'todo',
  memo: 'memo',
  newInstruction: 'project',
  newTodo: 'project',
  newMemo: 'project',
} as const;

export interface FormDraftKey {
  formName: keyof typeof RECORD_TYPES_BY_FORM;
  /** The edited record, or the project of a new one. Null for a new global item. */
  recordId: string | null;
}

const KEY_PREFIX = 'formDraft:';

function formatKey({ formName, recordId }: FormDraftKey): string {
  return `${KEY_PREFIX}${formName}:${recordId ?? ''}`;
}

export function selectFormDraft(sql: SqlConnection, key: FormDraftKey): Promise<FormDraft | null> {
  return selectLocalValue(sql, formatKey(key));
}

/** A `draft` without fields removes the stored one. */
export function writeFormDraft(
  sql: SqlConnection,
  key: FormDraftKey,
  draft: FormDraft,
): Promise<void> {
  return writeLocalValue(sql, formatKey(key), Object.keys(draft).length > 0 ? draft : null);
}

async function selectFormDraftKeys(sql: SqlConnection): Promise<FormDraftKey[]> {
  const drafts = await selectLocalValues(sql, KEY_PREFIX);
  return [...drafts.keys()].map((key) => {
    const [, formName, recordId] = key.split(':');
    return { formName: formName as FormDraftKey['formName'], recordId: recordId || null };
  });
}

export async function deleteFormDrafts(
  sql: SqlConnection,
  recordIds: readonly string[],
): Promise<void> {
  if (recordIds.length === 0) return;
  for (const key of await selectFormDraftKeys(sql)) {
    if (key.recordId && recordIds.includes(key.recordId)) await writeFormDraft(sql, key, {});
  }
}

/** Ignores the drafts of deleted records and projects, which no screen can open. */
export async function hasFormDrafts(sql: SqlConnection): Promise<boolean> {
  for (const { formName, recordId } of await selectFormDraftKeys(sql)) {
    if (recordId === null) return true;
    const record = await selectRecord(sql, RECORD_TYPES_BY_FORM[formName], recordId);
    if (!record) continue;
    const projectId = getProjectId(record);
    if (projectId === null || (await selectRecord(sql, 'project', projectId))) return true;
  }
  return false;
}
