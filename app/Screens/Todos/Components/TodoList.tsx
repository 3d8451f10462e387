import { EmptyState } from '@Components/EmptyState';
import { SIZE, SPACING } from '@Constants/theme';
import { useToday } from '@Hooks/useToday';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEditableProjects } from '@Stores/hooks/useEditableProjects';
import { useProjects } from '@Stores/hooks/useWorkspaceState';
import type { TodoItems } from '@Stores/todos';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { buildTodoRows, type TodoListRow } from '../buildTodoRows';
import { MemoCard } from './MemoCard';
import { TodoCard } from './TodoCard';
import { TodoSectionHeader } from './TodoSectionHeader';

interface TodoListProps {
  items: TodoItems;
  hasProjectNames?: boolean;
  bottomPadding?: number;
  /** The button of the empty state. */
  emptyAction?: ReactNode;
}

export function TodoList(props: TodoListProps): ReactElement {
  const { items, hasProjectNames = false, bottomPadding = 0, emptyAction } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const projects = useProjects();
  const editableProjects = useEditableProjects('todos');
  const { isWide } = useWindowLayout();
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);
  // A wide window shows the memos beside the to-dos.
  const columns = (
    isWide
      ? [
          { ...items, memos: [] },
          { ...items, todos: [] },
        ]
      : [items]
  )
    .map((columnItems) => buildTodoRows(columnItems, today, isDoneExpanded))
    .filter((rows) => rows.length > 0);

  function renderRow({ item: row }: { item: TodoListRow }): ReactElement {
    if (row.type === 'header') {
      return (
        <TodoSectionHeader
          section={row.section}
          itemCount={row.itemCount}
          isExpanded={isDoneExpanded}
          onToggle={row.section === 'done' ? () => setIsDoneExpanded(!isDoneExpanded) : undefined}
        />
      );
    }
    const { type, record } = row;
    const project = projects.find(({ id }) => id === record.projectId);
    const cardProps = {
      project,
      hasProjectName: hasProjectNames,
      onPress: () =>
        navigation.navigate('TodoEditor', { projectId: project?.id, type, itemId: record.id }),
    };
    if (type === 'memo') return <MemoCard {...cardProps} memo={record} />;
    const canEdit = !project || editableProjects.includes(project);
    return <TodoCard {...cardProps} todo={record} today={today} canEdit={canEdit} />;
  }

  if (columns.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.empty, { paddingBottom: bottomPadding }]}>
        <EmptyState
          icon={ListChecks}
          title={t('todos.empty.title')}
          message={t('todos.empty.message')}
        >
          {emptyAction}
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <View style={styles.columns}>
      {columns.map((rows, index) => (
        <View key={index} style={styles.list}>
          <FlashList
            data={rows}
            renderItem={renderRow}
            keyExtractor={(row) => (row.type === 'header' ? row.section : row.record.id)}
            getItemType={(row) => row.type}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingHorizontal: SPACING.page,
              paddingBottom: bottomPadding,
            }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  list: { flex: 1, maxWidth: SIZE.contentMaxWidth },
});
