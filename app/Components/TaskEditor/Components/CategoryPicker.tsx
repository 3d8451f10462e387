import type { Option } from '@Components/OptionSheet';
import { PickerPage } from '@Components/PickerPage';
import { useRunEdit } from '@Hooks/useRunEdit';
import { type CategoryType, createCategory, listCategories } from '@Stores/categories';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormPickerProps } from '../hooks/useTaskForm';

interface CategoryPickerProps extends FormPickerProps {
  type: CategoryType;
}

export function CategoryPicker({ task, form, type, onClose }: CategoryPickerProps): ReactElement {
  const { data, restriction } = task;
  const { t } = useTranslation();
  const runEdit = useRunEdit();
  const options: Option<string | null>[] = [
    { value: null, label: t('common.none') },
    ...listCategories(data, type).map(({ id, name, color }) => ({ value: id, label: name, color })),
  ];

  function selectCategory(id: string | null): void {
    form.setValue(`${type}Id`, id, { shouldDirty: true });
    onClose();
  }

  function handleCreate(name: string): void {
    void runEdit(async (workspace) =>
      selectCategory(await createCategory(workspace, data.project.id, type, { name })),
    );
  }

  return (
    <PickerPage
      searchLabel={t(`taskEditor.${type}.search`)}
      options={options}
      selectedValue={form.getValues(`${type}Id`)}
      onSelect={selectCategory}
      onCreate={restriction === null ? handleCreate : undefined}
      onClose={onClose}
    />
  );
}
