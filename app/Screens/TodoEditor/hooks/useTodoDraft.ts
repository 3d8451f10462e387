import { type DraftFields, type FormDraftState, isString, useFormDraft } from '@Hooks/useFormDraft';
import { useEditableProjects } from '@Stores/hooks/useEditableProjects';
import type { TodoItem, TodoValues } from '@Stores/todos';
import { isSupportedDate } from '@Utils/dates';
import type { UseFormReturn } from 'react-hook-form';

const NEW_FORM_NAMES = { todo: 'newTodo', memo: 'newMemo' } as const;

/** Without `item`, there is one draft for each type and project that the form opens with. */
export function useTodoDraft(
  form: UseFormReturn<TodoValues>,
  { type, projectId }: TodoValues,
  item?: TodoItem,
): FormDraftState<TodoValues> {
  const projects = useEditableProjects('todos');
  const fields: DraftFields<TodoValues> = {
    type: (value) => value === 'todo' || value === 'memo',
    projectId: (value) => value === null || projects.some(({ id }) => id === value),
    text: isString,
    dueDate: (value) => value === null || (isString(value) && isSupportedDate(value)),
  };
  return useFormDraft(
    form,
    item
      ? { formName: type, recordId: item.record.id, fields }
      : { formName: NEW_FORM_NAMES[type], recordId: projectId, fields, requiredField: 'text' },
  );
}
