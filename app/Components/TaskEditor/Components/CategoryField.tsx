import { ColorDot } from '@Components/ColorDot';
import { SelectField } from '@Components/SelectField';
import { type CategoryType, listCategories } from '@Stores/categories';
import type { ProjectData } from '@Types/projectData';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFieldStyles } from '../styles';
import type { TaskFormValues } from '../taskFormValues';

interface CategoryFieldProps {
  control: Control<TaskFormValues>;
  data: ProjectData;
  type: CategoryType;
  onOpenPicker: (type: CategoryType) => void;
}

export function CategoryField({
  control,
  data,
  type,
  onOpenPicker,
}: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const { field } = useController({ control, name: `${type}Id` });
  const category = listCategories(data, type).find(({ id }) => id === field.value);
  return (
    <SelectField
      label={t(`taskEditor.${type}.label`)}
      valueLabel={category?.name ?? t('common.none')}
      isEmpty={!category}
      leading={category && <ColorDot color={category.color} />}
      onPress={() => onOpenPicker(type)}
      containerStyle={styles.column}
    />
  );
}
