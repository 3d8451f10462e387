import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { ProgressSlider } from '@Components/ProgressSlider';
import { useTheme } from '@Hooks/useTheme';
import type { ProjectData } from '@Types/projectData';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TaskFormValues } from '../taskFormValues';

interface ProgressFieldProps {
  control: Control<TaskFormValues>;
  data: ProjectData;
}

export function ProgressField({ control, data }: ProgressFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getAccent } = useTheme();
  const { field } = useController({ control, name: 'progress' });
  const workTypeId = useWatch({ control, name: 'workTypeId' });
  const { color } = data.workTypes.find(({ id }) => id === workTypeId) ?? data.project;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="caption" tone="secondaryText">
          {t('taskEditor.progress')}
        </AppText>
        <AppText variant="figure">{`${field.value}%`}</AppText>
      </View>
      <ProgressSlider
        label={t('taskEditor.progress')}
        value={field.value}
        color={getAccent(color)}
        onChange={field.onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8, paddingBottom: 2 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
