import { CoverableView } from '@Components/CoverableView';
import { useIsTaskEditorDocked } from '@Components/TaskEditor/hooks/useIsTaskEditorDocked';
import { TaskEditorPanel } from '@Components/TaskEditor/TaskEditorPanel';
import { createStyles } from '@Hooks/useTheme';
import type { StackParamList } from '@Routes/types';
import { useGanttView } from '@Stores/hooks/useGanttView';
import type { ProjectData } from '@Types/projectData';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChartContext } from '../ChartContext';
import { useDeskKeyboard } from '../hooks/useDeskKeyboard';
import { useGantt } from '../hooks/useGantt';
import { useTaskEditor } from '../hooks/useTaskEditor';
import { HEADER_HEIGHT, TOOLBAR_HEIGHT } from '../model/metrics';
import { EmptyChart } from './EmptyChart';
import { GanttChart } from './GanttChart';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { ShortcutSheet } from './Table/ShortcutSheet';
import { GanttToolbar } from './Toolbar/GanttToolbar';

interface GanttContentProps {
  data: ProjectData;
  params: StackParamList['Gantt'];
}

export function GanttContent({ data, params }: GanttContentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [view, updateView] = useGanttView(data.project.id);
  const [isShortcutListOpen, setIsShortcutListOpen] = useState(false);
  const { editedTaskId, editorRef, requestTask, closeEditor } = useTaskEditor();
  const isTaskEditorDocked = useIsTaskEditorDocked();
  const gantt = useGantt({ data, view, updateView, onOpenTask: requestTask });
  const { chart, keyboardHeight, selectTask } = gantt;
  const showShortcuts = (): void => setIsShortcutListOpen(true);
  useDeskKeyboard(chart.table, {
    isTaskEditorOpen: editedTaskId !== null,
    onCloseTaskEditor: () => requestTask(null),
    onShowShortcuts: showShortcuts,
  });

  useEffect(() => {
    if (params.taskId) selectTask(params.taskId);
  }, [params, selectTask]);

  // On a small phone the keyboard leaves room for the row being named, but not for the toolbar too.
  const hasToolbar =
    height - insets.top - keyboardHeight >= TOOLBAR_HEIGHT + HEADER_HEIGHT + chart.bounds.rowHeight;

  return (
    <View style={[styles.screen, styles.row]}>
      <ChartContext value={chart}>
        <CoverableView
          isCovered={editedTaskId !== null && !isTaskEditorDocked}
          style={{ paddingTop: insets.top }}
        >
          {hasToolbar && (
            <GanttToolbar
              gantt={gantt}
              view={view}
              updateView={updateView}
              onShowShortcuts={showShortcuts}
            />
          )}
          {keyboardHeight === 0 && <ReadOnlyNotice />}
          <View style={styles.screen} onLayout={gantt.handleChartLayout}>
            {chart.model.layout.rows.length > 0 ? (
              <GanttChart gantt={gantt} updateView={updateView} />
            ) : (
              <EmptyChart
                onAdd={gantt.startDraft}
                onClearFilter={() => updateView({ groupId: null })}
              />
            )}
          </View>
        </CoverableView>
      </ChartContext>
      {editedTaskId && (
        <TaskEditorPanel
          key={editedTaskId}
          ref={editorRef}
          data={data}
          taskId={editedTaskId}
          onClose={closeEditor}
        />
      )}
      {isShortcutListOpen && <ShortcutSheet onClose={() => setIsShortcutListOpen(false)} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: 'row' },
}));
