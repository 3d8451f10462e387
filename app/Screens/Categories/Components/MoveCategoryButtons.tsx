import { IconButton } from '@Components/IconButton';
import { useRunEdit } from '@Hooks/useRunEdit';
import { type CategoryType, moveCategory } from '@Stores/categories';
import type { Category } from '@Types/records';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface MoveCategoryButtonsProps {
  type: CategoryType;
  category: Category;
  isFirst: boolean;
  isLast: boolean;
}

export function MoveCategoryButtons(props: MoveCategoryButtonsProps): ReactElement {
  const { type, category, isFirst, isLast } = props;
  const { t } = useTranslation();
  const runEdit = useRunEdit();
  return (
    <>
      <IconButton
        icon={ArrowUp}
        label={t('projectSettings.categories.moveUp', { name: category.name })}
        disabled={isFirst}
        onPress={() => runEdit((workspace) => moveCategory(workspace, type, category, -1))}
      />
      <IconButton
        icon={ArrowDown}
        label={t('projectSettings.categories.moveDown', { name: category.name })}
        disabled={isLast}
        onPress={() => runEdit((workspace) => moveCategory(workspace, type, category, 1))}
      />
    </>
  );
}
