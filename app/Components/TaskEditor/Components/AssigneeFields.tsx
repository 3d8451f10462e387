import { AppText } from '@Components/AppText';
import { FormNumberField } from '@Components/FormNumberField';
import { IconButton } from '@Components/IconButton';
import { MAX_HOURS_PER_DAY } from '@Constants/fields';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TaskFormState } from '../hooks/useTaskForm';
import { useFieldStyles } from '../styles';
import { ListSection } from './ListSection';

interface AssigneeFieldsProps {
  form: TaskFormState;
  onAdd: () => void;
}

const HOURS_RULES = { min: 0, max: MAX_HOURS_PER_DAY, isRequired: true };

export function AssigneeFields({ form, onAdd }: AssigneeFieldsProps): ReactElement {
  const { control, assignments } = form;
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const hoursLabel = t('taskEditor.assignees.hours');
  return (
    <ListSection
      title={t('taskEditor.assignees.title')}
      addLabel={t('taskEditor.assignees.add')}
      onAdd={onAdd}
    >
      {assignments.fields.map(({ id, personName, memberId }, index) => (
        <View key={id} style={[fieldStyles.item, fieldStyles.inline]}>
          <View style={fieldStyles.fill}>
            <AppText numberOfLines={3}>{personName}</AppText>
            {memberId !== null && (
              <AppText variant="caption" tone="secondaryText">
                {t('taskEditor.assignees.member')}
              </AppText>
            )}
          </View>
          <FormNumberField
            control={control}
            name={`assignments.${index}.hoursPerDay`}
            label={hoursLabel}
            aria-label={`${hoursLabel}: ${personName}`}
            rules={HOURS_RULES}
            containerStyle={styles.hours}
          />
          <IconButton
            icon={X}
            label={t('taskEditor.remove', { name: personName })}
            onPress={() => assignments.remove(index)}
            style={fieldStyles.removeButton}
          />
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({ hours: { width: 144 } });
