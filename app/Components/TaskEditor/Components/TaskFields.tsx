import { DiscardDraftRow } from '@Components/Draft/DiscardDraftRow';
import { DraftBanner } from '@Components/Draft/DraftBanner';
import { FormTextField } from '@Components/FormTextField';
import { TextConflictNotice } from '@Components/TextConflictNotice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TaskFormState } from '../hooks/useTaskForm';
import { useTaskPreview } from '../hooks/useTaskPreview';
import { useFieldStyles } from '../styles';
import type { OpenTask, PickerType } from '../types';
import { AssigneeFields } from './AssigneeFields';
import { BaselineRow } from './BaselineRow';
import { CategoryField } from './CategoryField';
import { DateFields } from './DateFields';
import { PanelBody } from './PanelBody';
import { PredecessorFields } from './PredecessorFields';
import { ProgressField } from './ProgressField';
import { RestrictionBanner } from './RestrictionBanner';
import { TaskFigures } from './TaskFigures';

interface TaskFieldsProps {
  task: OpenTask;
  form: TaskFormState;
  onOpenPicker: (type: PickerType) => void;
}

const NAME_RULES = { isRequired: true };

export function TaskFields({ task, form, onOpenPicker }: TaskFieldsProps): ReactElement {
  const { data, row } = task;
  const { control, draft } = form;
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const preview = useTaskPreview(form);
  return (
    <PanelBody>
      <RestrictionBanner task={task} />
      {draft.isRestored && <DraftBanner />}
      <FormTextField
        control={control}
        name="name"
        label={t('taskEditor.name')}
        rules={NAME_RULES}
        returnKeyType="done"
      />
      {row.isSummary ? (
        <TaskFigures row={preview.row ?? row} />
      ) : (
        <>
          <DateFields control={control} calendar={data.calendar} preview={preview} />
          <ProgressField control={control} data={data} />
        </>
      )}
      <BaselineRow data={data} row={preview.row ?? row} />
      <View style={styles.row}>
        <CategoryField control={control} data={data} type="workType" onOpenPicker={onOpenPicker} />
        <CategoryField control={control} data={data} type="group" onOpenPicker={onOpenPicker} />
      </View>
      {!row.isSummary && <AssigneeFields form={form} onAdd={() => onOpenPicker('assignee')} />}
      <PredecessorFields
        task={task}
        form={form}
        preview={preview}
        onAdd={() => onOpenPicker('predecessor')}
      />
      <FormTextField multiline control={control} name="memo" label={t('taskEditor.memo')} />
      <TextConflictNotice
        recordId={row.taskId}
        control={control}
        name="memo"
        onUseText={(text) => form.setValue('memo', text, { shouldDirty: true })}
      />
      {draft.isRestored && <DiscardDraftRow onDiscard={draft.discardDraft} />}
    </PanelBody>
  );
}
