import { Button } from '@Components/Button';
import { CATEGORY_ICONS } from '@Components/categoryIcons';
import { EmptyState } from '@Components/EmptyState';
import { QueryView } from '@Components/QueryView';
import { ReadOnlyBanner } from '@Components/ReadOnlyBanner';
import { Screen } from '@Components/Screen';
import { SPACING } from '@Constants/theme';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import type { ScreenProps } from '@Routes/types';
import { FlashList } from '@shopify/flash-list';
import { countCategoryTasks, listCategories } from '@Stores/categories';
import { useProjectData } from '@Stores/hooks/useProjectData';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { Category } from '@Types/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryDialog } from './Components/CategoryDialog';
import { CategoryRow } from './Components/CategoryRow';
import { DeleteCategoryButton } from './Components/DeleteCategoryButton';
import { MoveCategoryButtons } from './Components/MoveCategoryButtons';

export function CategoriesScreen({ route }: ScreenProps<'Categories'>): ReactElement {
  const { type } = route.params;
  const { t } = useTranslation();
  const project = useRouteProject();
  const access = useProjectAccess(project);
  const query = useProjectData(project.id);
  const [editedCategory, setEditedCategory] = useState<Category | 'new' | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const categories = query.status === 'ready' ? listCategories(query.data, type) : [];
  const canReorder = access.canEdit && categories.length > 1;
  return (
    <Screen
      title={t(`projectSettings.${type}.title`)}
      subtitle={project.name}
      actions={
        canReorder && (
          <Button
            variant="text"
            label={t(isReordering ? 'common.done' : 'projectSettings.categories.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )
      }
      footer={
        access.canEdit && (
          <Button
            label={t(`projectSettings.${type}.add`)}
            onPress={() => setEditedCategory('new')}
          />
        )
      }
    >
      <QueryView query={query}>
        {(data) => (
          <FlashList
            data={categories}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            ListHeaderComponent={<ReadOnlyBanner access={access} />}
            ListEmptyComponent={
              <EmptyState
                icon={CATEGORY_ICONS[type]}
                title={t(`projectSettings.${type}.emptyTitle`)}
                message={t(`projectSettings.${type}.emptyMessage`)}
                style={styles.empty}
              />
            }
            renderItem={({ item: category, index }) => {
              const taskCount = countCategoryTasks(data, type, category.id);
              return (
                <CategoryRow
                  type={type}
                  category={category}
                  taskCount={taskCount}
                  onPress={access.canEdit ? () => setEditedCategory(category) : undefined}
                >
                  {canReorder && isReordering ? (
                    <MoveCategoryButtons
                      type={type}
                      category={category}
                      isFirst={index === 0}
                      isLast={index === categories.length - 1}
                    />
                  ) : (
                    access.role !== 'viewer' && (
                      <DeleteCategoryButton type={type} category={category} taskCount={taskCount} />
                    )
                  )}
                </CategoryRow>
              );
            }}
          />
        )}
      </QueryView>
      {editedCategory && (
        <CategoryDialog
          projectId={project.id}
          type={type}
          categories={categories}
          category={editedCategory === 'new' ? undefined : editedCategory}
          onClose={() => setEditedCategory(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
  empty: { paddingTop: 80 },
});
