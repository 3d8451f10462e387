import { showToast } from '@Components/Toast';
import { MAX_PROJECT_NAME_LENGTH } from '@Constants/limits';
import { useCreateProject } from '@Hooks/useCreateProject';
import { useProjectDefaults } from '@Hooks/useProjectDefaults';
import { useRunEdit } from '@Hooks/useRunEdit';
import { useValidators } from '@Hooks/useValidators';
import type { ImportedSchedule } from '@Import/types';
import { StackActions, useNavigation } from '@react-navigation/native';
import { appendImportedSchedule, buildImportedProjectChanges } from '@Stores/importedSchedules';
import type { ProjectValues } from '@Stores/projects';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface ImportSubmit {
  /** The form for a new project's name and colour. */
  control: Control<ProjectValues>;
  isSubmitting: boolean;
  submitImport: () => void;
}

const NAME_RULES = { isRequired: true, maxLength: MAX_PROJECT_NAME_LENGTH };

/** Appends `schedule` to the project `targetProjectId`, or without one creates a project. */
export function useImportSubmit(
  schedule: ImportedSchedule | undefined,
  targetProjectId: string | undefined,
  onInvalid: () => void,
): ImportSubmit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { validateText } = useValidators();
  const runEdit = useRunEdit();
  const [defaultValues] = useState(useProjectDefaults());
  const { control, handleSubmit, setError, formState } = useForm({
    values: { ...defaultValues, name: schedule?.name.slice(0, MAX_PROJECT_NAME_LENGTH) ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const isNameEdited = Boolean(formState.dirtyFields.name);
  const submitProject = useCreateProject(isNameEdited && !targetProjectId);

  const submitImport = handleSubmit(async (values) => {
    if (!schedule) return;
    if (!targetProjectId) {
      // The form validates mounted fields only, and another tab may be showing.
      const message = validateText(values.name, NAME_RULES);
      if (message) {
        setError('name', { message });
        onInvalid();
        return;
      }
      await submitProject((projectId) =>
        buildImportedProjectChanges(projectId, values, schedule, t),
      );
      return;
    }
    await runEdit(async (workspace) => {
      const taskId = await appendImportedSchedule(workspace, targetProjectId, schedule);
      showToast({ message: t('fileImport.appended', { count: schedule.tasks.length }) });
      navigation.dispatch(StackActions.popTo('Gantt', { projectId: targetProjectId, taskId }));
    });
  });

  return { control, isSubmitting: formState.isSubmitting, submitImport };
}
