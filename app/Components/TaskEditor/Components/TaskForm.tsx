import { Button } from '@Components/Button';
import { CoverableView } from '@Components/CoverableView';
import { useDiscardGuard } from '@Hooks/useDiscardGuard';
import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useTaskForm } from '../hooks/useTaskForm';
import type { OpenTask, PickerType, TaskEditorHandle } from '../types';
import { AssigneePicker } from './AssigneePicker';
import { CategoryPicker } from './CategoryPicker';
import { PredecessorPicker } from './PredecessorPicker';
import { TaskFields } from './TaskFields';
import { TaskHeader } from './TaskHeader';
import { TaskPanel } from './TaskPanel';

interface TaskFormProps {
  ref?: Ref<TaskEditorHandle>;
  task: OpenTask;
  onClose: () => void;
}

export function TaskForm({ ref, task, onClose }: TaskFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useTaskForm(task);
  const { isDirty, isSubmitting } = form.formState;
  const { removeDraft } = form.draft;
  const { confirmDiscard } = useDiscardGuard(isDirty, removeDraft);
  const [pickerType, setPickerType] = useState<PickerType | null>(null);
  const pickerProps = { task, form, onClose: () => setPickerType(null) };
  const isDeleted = task.restriction === 'deleted';
  useImperativeHandle(ref, () => ({ taskId: task.row.taskId, confirmDiscard }));

  const submitForm = form.handleSubmit(async (values) => {
    if (!(await form.saveValues(values))) return;
    await removeDraft();
    onClose();
  });

  function closeWithoutDraft(): void {
    void removeDraft();
    onClose();
  }

  function requestClose(): void {
    Keyboard.dismiss();
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) onClose();
    });
  }

  function openPicker(type: PickerType): void {
    Keyboard.dismiss();
    setPickerType(type);
  }

  return (
    <TaskPanel onRequestClose={requestClose}>
      <CoverableView isCovered={pickerType !== null}>
        <TaskHeader task={task} onRequestClose={requestClose} onClose={closeWithoutDraft}>
          {(task.restriction === null || isDeleted) && (
            <Button
              isCompact
              label={t(isDeleted ? 'taskEditor.saveAsNew' : 'common.save')}
              isBusy={isSubmitting}
              onPress={submitForm}
              style={styles.saveButton}
            />
          )}
        </TaskHeader>
        <TaskFields task={task} form={form} onOpenPicker={openPicker} />
      </CoverableView>
      {pickerType === 'workType' && <CategoryPicker {...pickerProps} type="workType" />}
      {pickerType === 'group' && <CategoryPicker {...pickerProps} type="group" />}
      {pickerType === 'assignee' && <AssigneePicker {...pickerProps} />}
      {pickerType === 'predecessor' && <PredecessorPicker {...pickerProps} />}
    </TaskPanel>
  );
}

const styles = StyleSheet.create({
  saveButton: { minWidth: 88, maxWidth: '60%', marginLeft: 8 },
});
