import { Button } from '@Components/Button';
import { FormColorField } from '@Components/FormColorField';
import { FormScrollView } from '@Components/FormScrollView';
import { ProjectNameField } from '@Components/ProjectNameField';
import { ReadOnlyBanner } from '@Components/ReadOnlyBanner';
import { Screen } from '@Components/Screen';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useDiscardGuard } from '@Hooks/useDiscardGuard';
import { useRunEdit } from '@Hooks/useRunEdit';
import type { ScreenProps } from '@Routes/types';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import { updateProject } from '@Stores/projects';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export function EditProjectScreen({ navigation }: ScreenProps<'EditProject'>): ReactElement {
  const { t } = useTranslation();
  const project = useRouteProject();
  const access = useProjectAccess(project);
  const runEdit = useRunEdit();
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields, isSubmitting },
  } = useForm({ defaultValues: { name: project.name, color: project.color } });
  const { disableGuard } = useDiscardGuard(isDirty);

  const submitForm = handleSubmit(async ({ name, color }) => {
    const fields = {
      name: dirtyFields.name ? name.trim() : undefined,
      color: dirtyFields.color ? color : undefined,
    };
    if (!(await runEdit((workspace) => updateProject(workspace, project.id, fields)))) return;
    disableGuard();
    navigation.goBack();
  });

  return (
    <Screen
      card="form"
      onSubmit={isSubmitting ? undefined : submitForm}
      title={t('sites.edit.title')}
      subtitle={project.name}
      footer={
        access.canEdit && (
          <Button label={t('common.save')} isBusy={isSubmitting} onPress={submitForm} />
        )
      }
    >
      <FormScrollView>
        <ReadOnlyBanner access={access} />
        {access.canEdit && (
          <>
            <ProjectNameField control={control} name="name" />
            <FormColorField control={control} name="color" />
          </>
        )}
      </FormScrollView>
    </Screen>
  );
}
