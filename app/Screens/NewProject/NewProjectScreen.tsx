import { Button } from '@Components/Button';
import { FormColorField } from '@Components/FormColorField';
import { FormScrollView } from '@Components/FormScrollView';
import { HeaderButton } from '@Components/HeaderButton';
import { ProjectNameField } from '@Components/ProjectNameField';
import { Screen } from '@Components/Screen';
import { StartDateField } from '@Components/StartDateField';
import { WorkWeekField } from '@Components/WorkWeekField';
import { useCreateProject } from '@Hooks/useCreateProject';
import { useProjectDefaults } from '@Hooks/useProjectDefaults';
import type { ScreenProps } from '@Routes/types';
import { buildProjectChanges } from '@Stores/projects';
import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PresetField } from './Components/PresetField';

export function NewProjectScreen({ navigation }: ScreenProps<'NewProject'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: useProjectDefaults() });
  const submitProject = useCreateProject(formState.isDirty);
  const submitForm = handleSubmit((values) =>
    submitProject((projectId) => buildProjectChanges(projectId, values, t)),
  );

  return (
    <Screen
      card="form"
      onSubmit={formState.isSubmitting ? undefined : submitForm}
      title={t('sites.new.title')}
      actions={
        <HeaderButton
          icon={FileInput}
          label={t('sites.menu.import')}
          onPress={() => navigation.replace('Import')}
        />
      }
      footer={
        <Button
          label={t('sites.new.submit')}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormScrollView>
        <ProjectNameField autoFocus control={control} name="name" />
        <StartDateField control={control} name="startDate" />
        <Controller
          control={control}
          name="industryPreset"
          render={({ field }) => <PresetField value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="workWeek"
          render={({ field }) => <WorkWeekField value={field.value} onChange={field.onChange} />}
        />
        <FormColorField control={control} name="color" />
      </FormScrollView>
    </Screen>
  );
}
