import type { TaskPreview } from '@Stores/taskEditor';
import type { IsoDate } from '@Types/dates';
import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import type { TaskFormValues } from '../taskFormValues';
import type { TaskFormState } from './useTaskForm';

export interface FormPreview extends TaskPreview {
  /** The start in the form that the preview was computed from. */
  requestedStart: IsoDate;
}

/** Reschedules only when a field that affects dates changes, and after that change is shown. */
export function useTaskPreview({ control, previewValues }: TaskFormState): FormPreview {
  const currentValues = useWatch({
    control,
    compute: ({ start, durationDays, isEndOfDay, predecessors }: TaskFormValues) => ({
      start,
      durationDays,
      isEndOfDay,
      predecessors,
    }),
  });
  const values = useDeferredValue(currentValues);
  return useMemo(
    () => ({ ...previewValues(values), requestedStart: values.start }),
    [previewValues, values],
  );
}
