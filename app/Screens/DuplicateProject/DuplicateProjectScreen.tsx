import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { FormColorField } from '@Components/FormColorField';
import { FormScrollView } from '@Components/FormScrollView';
import { ProjectNameField } from '@Components/ProjectNameField';
import { QueryView } from '@Components/QueryView';
import { Screen } from '@Components/Screen';
import { StartDateField } from '@Components/StartDateField';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useCreateProject } from '@Hooks/useCreateProject';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useProjectDefaults } from '@Hooks/useProjectDefaults';
import { useTheme } from '@Hooks/useTheme';
import { useProjectData } from '@Stores/hooks/useProjectData';
import {
  buildCopyChanges,
  type CopyValues,
  getCopyDateRange,
  isCopyInDateRange,
} from '@Stores/projectTemplate';
import type { ProjectData } from '@Types/projectData';
import type { ReactElement } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function DuplicateProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const project = useRouteProject();
  const dataQuery = useProjectData(project.id);
  const { startDate, color } = useProjectDefaults();
  const { control, handleSubmit, formState } = useForm<CopyValues>({
    defaultValues: {
      name: t('sites.duplicate.defaultName', { name: project.name }),
      startDate,
      color,
    },
  });
  const submitProject = useCreateProject(formState.isDirty);

  return (
    <Screen
      card="form"
      title={t('sites.duplicate.title')}
      subtitle={project.name}
      footer={
        dataQuery.status === 'ready' && (
          <Button
            label={t('sites.new.submit')}
            isBusy={formState.isSubmitting}
            onPress={handleSubmit((values) =>
              submitProject((projectId) => buildCopyChanges(dataQuery.data, projectId, values)),
            )}
          />
        )
      }
    >
      <QueryView query={dataQuery}>
        {(data) => (
          <FormScrollView>
            <ProjectNameField control={control} name="name" />
            <StartDateField
              control={control}
              name="startDate"
              rules={{
                validate: (date) =>
                  isCopyInDateRange(data, date) || t('common.editErrors.dateOutOfRange'),
              }}
            />
            <CopyPreview control={control} data={data} />
            <FormColorField control={control} name="color" />
          </FormScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

interface CopyPreviewProps {
  control: Control<CopyValues>;
  data: ProjectData;
}

function CopyPreview({ control, data }: CopyPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const { getAccent } = useTheme();
  const [startDate, color] = useWatch({ control, name: ['startDate', 'color'] });
  const range = getCopyDateRange(data, startDate);
  const taskCountLabel = t('common.taskCount', { count: data.tasks.length });
  return (
    <Card tintColor={getAccent(color)} style={styles.preview}>
      <AppText variant="heading">
        {range ? `${taskCountLabel} · ${formatRange(range.start, range.end)}` : taskCountLabel}
      </AppText>
      <AppText variant="caption">{t('sites.duplicate.copied')}</AppText>
      <AppText variant="caption" tone="secondaryText">
        {t('sites.duplicate.notCopied')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ preview: { gap: 6 } });
