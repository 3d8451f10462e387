import { IconButton } from '@Components/IconButton';
import { useConfirm } from '@Contexts/ConfirmProvider';
import { useRunEdit } from '@Hooks/useRunEdit';
import { useTheme } from '@Hooks/useTheme';
import { type CategoryType, deleteCategory } from '@Stores/categories';
import type { Category } from '@Types/records';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface DeleteCategoryButtonProps {
  type: CategoryType;
  category: Category;
  taskCount: number;
}

export function DeleteCategoryButton(props: DeleteCategoryButtonProps): ReactElement {
  const { type, category, taskCount } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const requestConfirmation = useConfirm();
  const runEdit = useRunEdit();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('projectSettings.categories.deleteTitle', { name: category.name }),
      message:
        taskCount === 0
          ? t('projectSettings.categories.unused')
          : t(`projectSettings.${type}.inUse`, { count: taskCount }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await runEdit((workspace) => deleteCategory(workspace, type, category));
  }

  return (
    <IconButton
      icon={Trash}
      color={colors.secondaryText}
      label={t('projectSettings.categories.delete', { name: category.name })}
      onPress={confirmDeletion}
    />
  );
}
