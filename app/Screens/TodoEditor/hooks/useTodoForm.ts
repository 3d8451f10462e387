import { showToast } from '@Components/Toast';
import { useDiscardGuard } from '@Hooks/useDiscardGuard';
import type { FormDraftState } from '@Hooks/useFormDraft';
import { useRunEdit } from '@Hooks/useRunEdit';
import { useNavigation } from '@react-navigation/native';
import {
  createTodoItem,
  setTodoItemDeleted,
  type TodoItem,
  type TodoValues,
  updateTodoItem,
} from '@Stores/todos';
import type { Workspace } from '@Stores/workspace';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTodoDraft } from './useTodoDraft';

interface TodoFormState {
  control: Control<TodoValues>;
  draft: FormDraftState<TodoValues>;
  /** Stays true while the screen closes, so that a second tap repeats nothing. */
  isBusy: boolean;
  replaceText: (text: string) => void;
  saveItem: () => Promise<void>;
  deleteItem: (item: TodoItem) => Promise<void>;
}

/** Without `item`, saving creates one. */
export function useTodoForm(initialValues: TodoValues, item?: TodoItem): TodoFormState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runEdit = useRunEdit();
  const [isClosing, setIsClosing] = useState(false);
  const form = useForm({ defaultValues: initialValues });
  const draft = useTodoDraft(form, initialValues, item);
  const { control, formState, handleSubmit, setValue } = form;
  const { dirtyFields, isDirty, isSubmitting } = formState;
  const { disableGuard } = useDiscardGuard(
    item ? isDirty : Boolean(dirtyFields.text),
    draft.removeDraft,
  );

  async function commitAndClose(edit: (workspace: Workspace) => Promise<void>): Promise<boolean> {
    setIsClosing(true);
    const isSaved = await runEdit(edit);
    setIsClosing(isSaved);
    if (isSaved) {
      await draft.removeDraft();
      disableGuard();
      navigation.goBack();
    }
    return isSaved;
  }

  const saveItem = handleSubmit(async (values) => {
    const isSaved = await commitAndClose((workspace) =>
      item
        ? updateTodoItem(workspace, item, values, draft.getBaseValue('text'))
        : createTodoItem(workspace, values),
    );
    // The screen below may not list the new item.
    if (isSaved && !item) showToast({ message: t(`todos.${values.type}.added`) });
  });

  async function deleteItem(storedItem: TodoItem): Promise<void> {
    const isSaved = await commitAndClose((workspace) =>
      setTodoItemDeleted(workspace, storedItem, true),
    );
    if (!isSaved) return;
    showToast({
      message: t(`todos.${storedItem.type}.deleted`),
      action: {
        label: t('common.undo'),
        onPress: () => runEdit((workspace) => setTodoItemDeleted(workspace, storedItem, false)),
      },
    });
  }

  return {
    control,
    draft,
    isBusy: isSubmitting || isClosing,
    replaceText: (text) => setValue('text', text, { shouldDirty: true }),
    saveItem,
    deleteItem,
  };
}
