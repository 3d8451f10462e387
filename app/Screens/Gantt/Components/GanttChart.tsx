import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createChartGesture } from '../gestures/createChartGesture';
import { useDragHandlers } from '../hooks/useDragHandlers';
import type { Gantt } from '../hooks/useGantt';
import { useMountedRange } from '../hooks/useMountedRange';
import { ChartLayers } from './ChartLayers';
import { DragOverlay } from './DragOverlay';
import { NameField } from './Rows/NameField';
import { HeaderCorner } from './Timeline/HeaderCorner';

interface GanttChartProps {
  gantt: Gantt;
  updateView: UpdateGanttView;
}

export function GanttChart({ gantt, updateView }: GanttChartProps): ReactElement {
  const { model, bounds, viewport, touch, dragStore, commands, isPaneNarrow } = gantt.chart;
  const range = useMountedRange(viewport, bounds);
  const handlers = useDragHandlers(model, commands, dragStore, touch.dayOffsetLimits);
  const context = useMemo(
    () => ({ viewport, bounds, touch, handlers }),
    [viewport, bounds, touch, handlers],
  );
  const gesture = useMemo(() => createChartGesture(context, updateView), [context, updateView]);

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID="gantt-chart" style={styles.chart}>
          <HeaderCorner onTogglePane={() => updateView({ isPaneNarrow: !isPaneNarrow })} />
          {range && <ChartLayers range={range} />}
          <DragOverlay context={context} />
        </View>
      </GestureDetector>
      <NameField naming={gantt.naming} revealPosition={gantt.viewportCommands.revealPosition} />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { flex: 1, overflow: 'hidden' } });
