import { Button } from '@Components/Button';
import { Chip, ChipRow } from '@Components/Chip';
import { QueryView } from '@Components/QueryView';
import { TAB_BAR_CLEARANCE, TabScreen } from '@Components/TabScreen';
import { useToday } from '@Hooks/useToday';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { ScreenProps, TabParamList } from '@Routes/types';
import { useFeatureProjects } from '@Stores/hooks/useFeatureProjects';
import { useTodoItems } from '@Stores/hooks/useTodoItems';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filterTodoItems, getTodoSection } from './buildTodoRows';
import { NewMemoButton } from './Components/NewMemoButton';
import { TodoList } from './Components/TodoList';

type TodosScreenProps = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, 'Todos'>,
  ScreenProps<'Tabs'>
>;

/** The selected project is a route parameter, which the tab bar's "+" passes to the editor. */
export function TodosScreen({ navigation, route }: TodosScreenProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const projects = useFeatureProjects('todos');
  const query = useTodoItems();
  const [isGlobalOnly, setIsGlobalOnly] = useState(false);
  const projectId = route.params?.projectId;
  const isProjectMissing = projectId !== undefined && !projects.some(({ id }) => id === projectId);

  useEffect(() => {
    if (isProjectMissing) navigation.setParams({ projectId: undefined });
  }, [isProjectMissing, navigation]);

  const filters = [
    { key: 'all', label: t('common.all'), projectIds: [null, ...projects.map(({ id }) => id)] },
    { key: 'global', label: t('todos.personal'), projectIds: [null] },
    ...projects.map(({ id, name }) => ({ key: id, label: name, projectIds: [id] })),
  ];
  const filterKey = projectId ?? (isGlobalOnly ? 'global' : 'all');
  const filter = filters.find(({ key }) => key === filterKey) ?? filters[0];

  function selectFilter(key: string): void {
    setIsGlobalOnly(key === 'global');
    navigation.setParams({ projectId: projects.find(({ id }) => id === key)?.id });
  }

  function describeCounts(): string {
    if (query.status !== 'ready') return t('common.features.todos');
    const { todos } = filterTodoItems(query.data, filter.projectIds);
    const openLabel = t('todos.openCount', { count: todos.filter(({ done }) => !done).length });
    const count = todos.filter((todo) => getTodoSection(todo, today) === 'overdue').length;
    return count === 0 ? openLabel : `${openLabel} · ${t('todos.overdueCount', { count })}`;
  }

  return (
    <TabScreen
      title={t('navigation.tabs.Todos')}
      caption={describeCounts()}
      actions={<NewMemoButton projectId={projectId} />}
    >
      {projects.length > 0 && (
        <ChipRow>
          {filters.map(({ key, label }) => (
            <Chip
              key={key}
              label={label}
              isSelected={key === filter.key}
              onPress={() => selectFilter(key)}
            />
          ))}
        </ChipRow>
      )}
      <QueryView query={query}>
        {(items) => (
          <TodoList
            key={filter.key}
            items={filterTodoItems(items, filter.projectIds)}
            hasProjectNames={filter.key === 'all'}
            bottomPadding={TAB_BAR_CLEARANCE}
            emptyAction={
              <Button
                label={t('todos.todo.new')}
                onPress={() => navigation.navigate('TodoEditor', { projectId })}
              />
            }
          />
        )}
      </QueryView>
    </TabScreen>
  );
}
