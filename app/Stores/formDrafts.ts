import {
  type FormDraft,
  type FormDraftKey,
  selectFormDraft,
  writeFormDraft,
} from '@Database/formDrafts';

import type { Workspace } from './workspace';

export type { FormDraft, FormDraftKey };

export function readFormDraft(
  { database }: Workspace,
  key: FormDraftKey,
): Promise<FormDraft | null> {
  return database.read((sql) => selectFormDraft(sql, key));
}

export function storeFormDraft(
  { database }: Workspace,
  key: FormDraftKey,
  draft: FormDraft,
): Promise<void> {
  return database.write(({ sql }) => writeFormDraft(sql, key, draft));
}
