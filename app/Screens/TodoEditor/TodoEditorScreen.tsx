import { EmptyState } from '@Components/EmptyState';
import { QueryView } from '@Components/QueryView';
import { Screen } from '@Components/Screen';
import type { ScreenProps } from '@Routes/types';
import { useFeatureProjects } from '@Stores/hooks/useFeatureProjects';
import { useTodoItem } from '@Stores/hooks/useTodoItems';
import type { TodoItem } from '@Stores/todos';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TodoForm } from './Components/TodoForm';

export function TodoEditorScreen({ route }: ScreenProps<'TodoEditor'>): ReactElement {
  const { projectId = null, type = 'todo', itemId } = route.params ?? {};
  if (itemId) return <StoredItemEditor key={itemId} type={type} itemId={itemId} />;
  return <TodoForm initialValues={{ type, projectId, text: '', dueDate: null }} />;
}

interface StoredItemEditorProps {
  type: TodoItem['type'];
  itemId: string;
}

function StoredItemEditor({ type, itemId }: StoredItemEditorProps): ReactElement {
  const { t } = useTranslation();
  const query = useTodoItem(type, itemId);
  const visibleProjectIds = [null, ...useFeatureProjects('todos').map(({ id }) => id)];
  const item = query.status === 'ready' ? query.data : null;

  if (item && visibleProjectIds.includes(item.record.projectId)) {
    const { projectId, text } = item.record;
    const dueDate = item.type === 'todo' ? item.record.dueDate : null;
    return <TodoForm item={item} initialValues={{ type, projectId, text, dueDate }} />;
  }
  return (
    <Screen card="form" title={t(`todos.${type}.title`)}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={ListX}
            title={t('todos.missing.title')}
            message={t('todos.missing.message')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
