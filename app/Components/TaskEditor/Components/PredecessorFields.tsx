import { AppText } from '@Components/AppText';
import { Field, FieldError } from '@Components/Field';
import { FormNumberField } from '@Components/FormNumberField';
import { IconButton } from '@Components/IconButton';
import { SegmentedControl } from '@Components/SegmentedControl';
import { MAX_TYPED_DAY_COUNT } from '@Constants/limits';
import { SIZE } from '@Constants/theme';
import { useTaskLabel } from '@Hooks/useTaskLabel';
import { getSchedule } from '@Scheduling/index';
import type { TaskPreview } from '@Stores/taskEditor';
import type { EditErrorCode } from '@Types/EditError';
import { DEPENDENCY_TYPES } from '@Types/records';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TaskFormState } from '../hooks/useTaskForm';
import { useFieldStyles } from '../styles';
import type { TaskFormValues } from '../taskFormValues';
import type { OpenTask } from '../types';
import { ListSection } from './ListSection';

interface PredecessorFieldsProps {
  task: OpenTask;
  form: TaskFormState;
  preview: TaskPreview;
  onAdd: () => void;
}

const LAG_RULES = { min: -MAX_TYPED_DAY_COUNT, max: MAX_TYPED_DAY_COUNT, isInteger: true };
const DEPENDENCY_ERROR_CODES: EditErrorCode[] = [
  'cycle',
  'duplicateDependency',
  'summaryDependencyType',
];

export function PredecessorFields({
  task,
  form,
  preview,
  onAdd,
}: PredecessorFieldsProps): ReactElement {
  const { control, predecessors } = form;
  const { t } = useTranslation();
  const getTaskLabel = useTaskLabel(task.data);
  const { rowsByTaskId } = getSchedule(task.data);
  const errorCode = DEPENDENCY_ERROR_CODES.find((code) => code === preview.errorCode);
  return (
    <ListSection
      title={t('taskEditor.predecessors.title')}
      addLabel={t('taskEditor.predecessors.add')}
      onAdd={onAdd}
    >
      {predecessors.fields.map(({ id, recordId, fromTaskId }, index) => (
        <PredecessorItem
          key={id}
          control={control}
          index={index}
          taskLabel={getTaskLabel(fromTaskId)}
          hasSummary={task.row.isSummary || rowsByTaskId.get(fromTaskId)?.isSummary === true}
          isIgnored={preview.ignoredDependencyIds.includes(recordId)}
          onRemove={() => predecessors.remove(index)}
        />
      ))}
      <FieldError message={errorCode && t(`common.editErrors.${errorCode}`)} />
    </ListSection>
  );
}

interface PredecessorItemProps {
  control: Control<TaskFormValues>;
  index: number;
  taskLabel: string;
  /** A dependency from or to a summary can only be FS. */
  hasSummary: boolean;
  isIgnored: boolean;
  onRemove: () => void;
}

function PredecessorItem(props: PredecessorItemProps): ReactElement {
  const { control, index, taskLabel, hasSummary, isIgnored, onRemove } = props;
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { field: typeField } = useController({ control, name: `predecessors.${index}.type` });
  const types = DEPENDENCY_TYPES.filter(
    (type) => !hasSummary || type === 'FS' || type === typeField.value,
  );
  const lagLabel = t('taskEditor.predecessors.lag');
  return (
    <View style={[fieldStyles.item, styles.item]}>
      <View style={fieldStyles.inline}>
        <AppText numberOfLines={2} style={fieldStyles.fill}>
          {taskLabel}
        </AppText>
        <IconButton
          icon={X}
          label={t('taskEditor.remove', { name: taskLabel })}
          onPress={onRemove}
          style={fieldStyles.removeButton}
        />
      </View>
      {isIgnored && (
        <AppText variant="caption" tone="warning" style={styles.ignoredNote}>
          {t('taskEditor.predecessors.ignored')}
        </AppText>
      )}
      <View style={fieldStyles.row}>
        <Field
          label={t(`taskEditor.predecessors.types.${typeField.value}`)}
          containerStyle={fieldStyles.column}
        >
          <SegmentedControl
            label={`${t('taskEditor.predecessors.type')}: ${taskLabel}`}
            options={types.map((type) => ({
              value: type,
              label: t(`taskEditor.predecessors.typeCodes.${type}`),
            }))}
            value={typeField.value}
            onChange={typeField.onChange}
            style={styles.types}
          />
        </Field>
        <FormNumberField
          control={control}
          name={`predecessors.${index}.lagDays`}
          label={lagLabel}
          aria-label={`${lagLabel}: ${taskLabel}`}
          rules={LAG_RULES}
          containerStyle={fieldStyles.column}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: 0 },
  ignoredNote: { marginBottom: 8 },
  types: { minHeight: SIZE.field },
});
