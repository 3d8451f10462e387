import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { FormScrollView } from '@Components/FormScrollView';
import { Section } from '@Components/Section';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReportTask } from '@Stores/dailyReports/tasks';
import type { ReportDraft } from '@Types/dailyReports';
import { type ReactElement, type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTaskListItems } from '../hooks/useTaskListItems';
import type { TaskListItem } from '../taskListItems';
import type { ReportProps } from '../types';
import { ReportTaskCard } from './ReportTaskCard';
import { TaskPicker } from './TaskPicker';

interface ReportTaskListProps extends ReportProps {
  draft: ReportDraft;
  header: ReactElement;
  footer: ReactElement | null;
  /** Without it the list is read-only. */
  editing?: {
    listRef: RefObject<FlashListRef<TaskListItem> | null>;
    onChangeProgress: (task: ReportTask, progress: number) => void;
    onAddTask: (taskId: string) => void;
  };
}

export function ReportTaskList(props: ReportTaskListProps): ReactElement {
  const { source, access, draft, header, footer, editing } = props;
  const { t } = useTranslation();
  const { items, expandSection } = useTaskListItems(props, draft);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const scrollTargetRef = useRef<string | null>(null);

  function addTask(taskId: string): void {
    setIsPickerOpen(false);
    scrollTargetRef.current = taskId;
    editing?.onAddTask(taskId);
  }

  function scrollToAddedTask(): void {
    const index = items.findIndex(({ key }) => key === scrollTargetRef.current);
    if (index < 0) return;
    scrollTargetRef.current = null;
    void editing?.listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }

  function renderItem({ item }: { item: TaskListItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <Section
              title={t(`dailyReports.sections.${item.section}`)}
              action={
                editing &&
                item.section === 'active' && (
                  <Button
                    variant="text"
                    label={t('dailyReports.addTask')}
                    onPress={() => setIsPickerOpen(true)}
                  />
                )
              }
            >
              {item.taskCount === 0 && (
                <AppText tone="secondaryText" style={styles.noTasks}>
                  {t('dailyReports.noTasks')}
                </AppText>
              )}
            </Section>
          </View>
        );
      case 'task':
        return (
          <ReportTaskCard
            task={item.task}
            date={source.date}
            role={access.role}
            draftProgress={draft.progressByTaskId[item.task.taskId]}
            onChange={editing?.onChangeProgress}
          />
        );
      case 'showAll':
        return (
          <Button
            variant="text"
            label={t('dailyReports.showAll', { total: item.taskCount })}
            onPress={() => expandSection(item.section)}
          />
        );
    }
  }

  return (
    <>
      <FlashList
        ref={editing?.listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        renderScrollComponent={FormScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        onCommitLayoutEffect={scrollToAddedTask}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {isPickerOpen && (
        <TaskPicker
          data={source.data}
          excludedTaskIds={new Set(items.map(({ key }) => key))}
          onPick={addTask}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  heading: { paddingVertical: 4 },
  noTasks: { marginTop: -8, marginBottom: 10 },
});
