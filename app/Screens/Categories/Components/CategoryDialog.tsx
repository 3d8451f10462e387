import { Dialog } from '@Components/Dialog';
import { FormColorField } from '@Components/FormColorField';
import { FormTextField } from '@Components/FormTextField';
import { MAX_NAME_LENGTH } from '@Constants/fields';
import { useRunEdit } from '@Hooks/useRunEdit';
import {
  type CategoryFields,
  type CategoryType,
  createCategory,
  findCategoryByName,
  updateCategory,
} from '@Stores/categories';
import type { Category } from '@Types/records';
import { suggestAccent } from '@Utils/suggestAccent';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

const NAME_RULES = { isRequired: true, maxLength: MAX_NAME_LENGTH };

interface CategoryDialogProps {
  projectId: string;
  type: CategoryType;
  categories: readonly Category[];
  /** Without it, the dialog creates one. */
  category?: Category;
  onClose: () => void;
}

export function CategoryDialog(props: CategoryDialogProps): ReactElement {
  const { projectId, type, categories, category, onClose } = props;
  const { t } = useTranslation();
  const runEdit = useRunEdit();
  const { control, formState, handleSubmit, setError } = useForm<CategoryFields>({
    defaultValues: {
      name: category?.name ?? '',
      color: category?.color ?? suggestAccent(categories),
    },
  });
  const { dirtyFields, isSubmitting } = formState;

  const saveCategory = handleSubmit(async (values) => {
    const otherCategories = categories.filter(({ id }) => id !== category?.id);
    if (dirtyFields.name && findCategoryByName(otherCategories, values.name)) {
      setError('name', { message: t('projectSettings.categories.duplicateName') });
      return;
    }
    const changedFields = {
      name: dirtyFields.name ? values.name.trim() : undefined,
      color: dirtyFields.color ? values.color : undefined,
    };
    const isSaved = await runEdit((workspace) =>
      category
        ? updateCategory(workspace, type, category, changedFields)
        : createCategory(workspace, projectId, type, values),
    );
    if (isSaved) onClose();
  });

  return (
    <Dialog
      title={t(`projectSettings.${type}.${category ? 'edit' : 'add'}`)}
      confirmLabel={t('common.save')}
      isBusy={isSubmitting}
      onConfirm={saveCategory}
      onCancel={onClose}
    >
      <FormTextField
        autoFocus={!category}
        control={control}
        name="name"
        label={t('projectSettings.categories.name')}
        rules={NAME_RULES}
      />
      <FormColorField control={control} name="color" />
    </Dialog>
  );
}
