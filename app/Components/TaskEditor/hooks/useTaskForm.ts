import { type FormDraftState, useFormDraft } from '@Hooks/useFormDraft';
import { useRunEdit } from '@Hooks/useRunEdit';
import { useToday } from '@Hooks/useToday';
import {
  commitAsNewTask,
  commitTaskEdit,
  previewTaskEdit,
  type TaskPreview,
} from '@Stores/taskEditor';
import isEqual from 'fast-deep-equal';
import { useCallback, useEffect, useEffectEvent } from 'react';
import {
  useFieldArray,
  type UseFieldArrayReturn,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';

import { getTaskDraftFields } from '../taskDraftFields';
import { buildTaskEdit, type TaskFormValues, toTaskFields } from '../taskFormValues';
import type { OpenTask } from '../types';

export interface TaskFormState extends UseFormReturn<TaskFormValues> {
  assignments: UseFieldArrayReturn<TaskFormValues, 'assignments'>;
  predecessors: UseFieldArrayReturn<TaskFormValues, 'predecessors'>;
  draft: FormDraftState<TaskFormValues>;
  /** Returns what saving `values` would do. A field that it omits counts as unchanged. */
  previewValues: (values: Partial<TaskFormValues>) => TaskPreview;
  /** Resolves to true when `values` were saved. Otherwise the user has been told why not. */
  saveValues: (values: TaskFormValues) => Promise<boolean>;
}

/** The props of a picker that writes its choice into the form. */
export interface FormPickerProps {
  task: OpenTask;
  form: TaskFormState;
  onClose: () => void;
}

export function useTaskForm(task: OpenTask): TaskFormState {
  const { data, row, values: storedValues, restriction } = task;
  const { taskId } = row;
  const today = useToday();
  const runEdit = useRunEdit();
  const form = useForm({ defaultValues: storedValues, mode: 'onTouched' });
  const { control, getValues, resetField } = form;
  const assignments = useFieldArray({ control, name: 'assignments' });
  const predecessors = useFieldArray({ control, name: 'predecessors' });
  const initialValues = form.formState.defaultValues as TaskFormValues;
  const draft = useFormDraft(form, {
    formName: 'task',
    recordId: taskId,
    fields: getTaskDraftFields(task),
    savedValues: storedValues,
  });

  // A field that the user has not changed follows what sync writes while the form is open.
  const updateUnchangedFields = useEffectEvent((values: TaskFormValues) => {
    for (const name of Object.keys(values) as (keyof TaskFormValues)[]) {
      const isUnchanged = isEqual(getValues(name), initialValues[name]);
      if (isUnchanged && !isEqual(values[name], initialValues[name])) {
        resetField(name, { defaultValue: values[name] });
      }
    }
  });
  useEffect(() => updateUnchangedFields(storedValues), [storedValues]);

  const previewValues = useCallback(
    (values: Partial<TaskFormValues>) =>
      previewTaskEdit(
        data,
        buildTaskEdit(taskId, initialValues, { ...initialValues, ...values }, today),
      ),
    [data, initialValues, taskId, today],
  );

  function saveValues(values: TaskFormValues): Promise<boolean> {
    const edit = buildTaskEdit(taskId, initialValues, values, today);
    return runEdit((workspace) =>
      restriction === 'deleted'
        ? commitAsNewTask(workspace, data.project.id, { ...edit, fields: toTaskFields(values) })
        : commitTaskEdit(workspace, data.project.id, edit, draft.getBaseValue('memo')),
    );
  }

  return { ...form, assignments, predecessors, draft, previewValues, saveValues };
}
