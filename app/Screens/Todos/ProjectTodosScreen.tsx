import { Button } from '@Components/Button';
import { QueryView } from '@Components/QueryView';
import { ReadOnlyBanner } from '@Components/ReadOnlyBanner';
import { Screen } from '@Components/Screen';
import { SIZE, SPACING } from '@Constants/theme';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { useNavigation } from '@react-navigation/native';
import { useTodoItems } from '@Stores/hooks/useTodoItems';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { filterTodoItems } from './buildTodoRows';
import { NewMemoButton } from './Components/NewMemoButton';
import { TodoList } from './Components/TodoList';

export function ProjectTodosScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useRouteProject();
  const access = useProjectAccess(project);
  const query = useTodoItems();
  const { isWide } = useWindowLayout();
  const newTodoButton = (
    <Button
      isCompact={isWide}
      label={t('todos.todo.new')}
      onPress={() => navigation.navigate('TodoEditor', { projectId: project.id })}
    />
  );
  return (
    <Screen
      isFullWidth
      title={t('common.features.todos')}
      subtitle={project.name}
      actions={
        access.canEdit && (
          <>
            <NewMemoButton projectId={project.id} />
            {isWide && newTodoButton}
          </>
        )
      }
      footer={access.canEdit && !isWide && newTodoButton}
    >
      <View style={styles.banner}>
        <ReadOnlyBanner access={access} />
      </View>
      <QueryView query={query}>
        {(items) => <TodoList items={filterTodoItems(items, [project.id])} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { maxWidth: SIZE.contentMaxWidth, paddingHorizontal: SPACING.page },
});
