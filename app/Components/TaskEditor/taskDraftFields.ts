import { type DraftFields, isString } from '@Hooks/useFormDraft';
import { isSupportedDate } from '@Utils/dates';

import type { TaskFormValues } from './taskFormValues';
import type { OpenTask } from './types';

/** The form of a summary has none of these. */
const LEAF_FIELDS: DraftFields<TaskFormValues> = {
  start: (value) => isString(value) && isSupportedDate(value),
  durationDays: isString,
  isEndOfDay: (value) => typeof value === 'boolean',
  progress: Number.isFinite,
};

/** Omits the lists: a stored one would hide a colleague's new items and show deleted ones. */
export function getTaskDraftFields({ data, row }: OpenTask): DraftFields<TaskFormValues> {
  return {
    name: isString,
    memo: isString,
    workTypeId: (value) => value === null || data.workTypes.some(({ id }) => id === value),
    groupId: (value) => value === null || data.groups.some(({ id }) => id === value),
    ...(!row.isSummary && LEAF_FIELDS),
  };
}
