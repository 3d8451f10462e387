import { createStyles } from '@Hooks/useTheme';
import type { StackParamList } from '@Routes/types';
import { TaskEditorPanel } from '@Screens/TaskEditor/TaskEditorPanel';
import type { GanttView } from '@Stores/ganttView';
import { useGanttView } from '@Stores/hooks/useGanttView';
import type { ProjectData } from '@Types/projectData';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChartContext } from '../ChartContext';
import { useGantt } from '../hooks/useGantt';
import { HEADER_HEIGHT, TOOLBAR_HEIGHT, TOUCH_ROW_HEIGHT } from '../model/metrics';
import { EmptyChart } from './EmptyChart';
import { GanttChart } from './GanttChart';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { GanttToolbar } from './Toolbar/GanttToolbar';

interface GanttContentProps {
  data: ProjectData;
  storedView: GanttView;
  params: StackParamList['Gantt'];
}

export function GanttContent({ data, storedView, params }: GanttContentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [view, updateView] = useGanttView(data.project.id, storedView);
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const rowHeight = TOUCH_ROW_HEIGHT;
  const gantt = useGantt({ data, view, updateView, rowHeight, onOpenTask: setEditedTaskId });
  const { chart, naming, keyboardHeight, selectTask } = gantt;

  useEffect(() => {
    if (params.taskId) selectTask(params.taskId);
  }, [params, selectTask]);

  // On a small phone the keyboard leaves room for the row being named, but not for the toolbar too.
  const hasToolbar =
    height - insets.top - keyboardHeight >= TOOLBAR_HEIGHT + HEADER_HEIGHT + rowHeight;

  return (
    <View style={styles.screen}>
      <ChartContext value={chart}>
        <View style={[styles.screen, { paddingTop: insets.top }]}>
          {hasToolbar && <GanttToolbar gantt={gantt} view={view} updateView={updateView} />}
          {keyboardHeight === 0 && <ReadOnlyNotice />}
          <View style={styles.screen} onLayout={gantt.handleChartLayout}>
            {chart.model.layout.rows.length > 0 ? (
              <GanttChart gantt={gantt} updateView={updateView} />
            ) : (
              <EmptyChart
                onAdd={() => naming.startDraft(null)}
                onClearFilter={() => updateView({ groupId: null })}
              />
            )}
          </View>
        </View>
      </ChartContext>
      {editedTaskId && (
        <TaskEditorPanel
          key={editedTaskId}
          data={data}
          taskId={editedTaskId}
          onClose={() => setEditedTaskId(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
