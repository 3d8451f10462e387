import { useServices } from '@Contexts/RuntimeContext';
import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import { type ReactElement, useDeferredValue, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createChartGesture } from '../gestures/createChartGesture';
import { useDragHandlers } from '../hooks/useDragHandlers';
import type { Gantt } from '../hooks/useGantt';
import { MountedRangeProvider } from '../MountedRangeProvider';
import { ChartLayers } from './ChartLayers';
import { DragOverlay } from './DragOverlay';
import { MouseLayer } from './Mouse/MouseLayer';
import { Scrollbar } from './Mouse/Scrollbar';
import { RangeTracker } from './RangeTracker';
import { NameField } from './Rows/NameField';
import { ScrollIndicator } from './ScrollIndicator';
import { CellEditor } from './Table/CellEditor';
import { TableHeader } from './Table/TableHeader';
import { TableResizer } from './Table/TableResizer';
import { HeaderCorner } from './Timeline/HeaderCorner';
import { HeaderTarget } from './Timeline/HeaderTarget';

interface GanttChartProps {
  gantt: Gantt;
  updateView: UpdateGanttView;
}

export function GanttChart({ gantt, updateView }: GanttChartProps): ReactElement {
  const { model, bounds, viewport, touch, isPaneNarrow, columns } = gantt.chart;
  const { revealPosition } = gantt.viewportCommands;
  const { deskInput } = useServices();
  const chartRef = useRef<View>(null);
  const hasTable = columns.length > 0;
  // The scrollbars and the resizer render in the background, after the chart itself.
  const hasHandles = useDeferredValue(true, false);
  const handlers = useDragHandlers(gantt.chart);
  const context = useMemo(
    () => ({ viewport, bounds, touch, handlers }),
    [viewport, bounds, touch, handlers],
  );
  const gesture = useMemo(() => createChartGesture(context, updateView), [context, updateView]);

  return (
    <View ref={chartRef} style={styles.chart}>
      {hasTable && <CellEditor revealPosition={revealPosition} />}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID="gantt-chart" style={styles.chart}>
          {hasTable ? (
            <TableHeader />
          ) : (
            <HeaderCorner onTogglePane={() => updateView({ isPaneNarrow: !isPaneNarrow })} />
          )}
          <MountedRangeProvider>
            <ChartLayers />
          </MountedRangeProvider>
          {model.access.canEdit && <HeaderTarget />}
          <DragOverlay context={context} />
        </View>
      </GestureDetector>
      <NameField naming={gantt.naming} revealPosition={revealPosition} />
      <RangeTracker />
      {deskInput ? <MouseLayer chartRef={chartRef} updateView={updateView} /> : <ScrollIndicator />}
      {hasHandles && (
        <>
          {deskInput && <Scrollbar axis="x" />}
          {deskInput && bounds.contentHeight > bounds.bodyHeight && <Scrollbar axis="y" />}
          {hasTable && <TableResizer onResize={(tableWidth) => updateView({ tableWidth })} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { flex: 1, overflow: 'hidden' } });
