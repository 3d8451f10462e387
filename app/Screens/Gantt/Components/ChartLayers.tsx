import { createStyles } from '@Hooks/useTheme';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useChart } from '../ChartContext';
import { HEADER_HEIGHT } from '../model/metrics';
import { DependencyTile } from './Bars/DependencyTile';
import { DraggedBar } from './Bars/DraggedBar';
import { EdgeChips } from './Bars/EdgeChips';
import { ProgressLineTile } from './Bars/ProgressLineTile';
import { TaskBars } from './Bars/TaskBars';
import { TileGrid } from './Bars/TileGrid';
import { ChartFooter } from './Rows/ChartFooter';
import { PaneRows } from './Rows/PaneRows';
import { SelectionBand } from './Rows/SelectionBand';
import { RowLayer, TimeLayer } from './ScrollLayer';
import { TableMarks } from './Table/TableMarks';
import { GridColumn, TodayLine } from './Timeline/GridColumn';
import { HeaderColumn, TodayPill } from './Timeline/HeaderColumn';
import { TileColumns } from './Timeline/TileColumns';

/**
 * From back to front: grid, names, bars, header. The lists inside the layers follow the mounted
 * range on their own, so a scroll renders no layer.
 */
export const ChartLayers = memo(function ChartLayers(): ReactElement {
  const styles = useStyles();
  const { model, bounds, columns } = useChart();
  const timelineStyle = [styles.body, { left: bounds.paneWidth }];
  return (
    <>
      <View style={[styles.paneBorder, { left: bounds.paneWidth - 1 }]} />
      <View aria-hidden style={timelineStyle}>
        <TimeLayer>
          <TileColumns component={GridColumn} />
          <TodayLine />
        </TimeLayer>
      </View>

      <View style={styles.body}>
        <RowLayer>
          <SelectionBand />
          <PaneRows />
          {columns.length > 0 && <TableMarks />}
          <ChartFooter />
        </RowLayer>
      </View>

      <View style={timelineStyle}>
        <RowLayer>
          <TimeLayer>
            <TileGrid component={DependencyTile} />
            <TaskBars />
            {model.showsProgressLine && <TileGrid component={ProgressLineTile} />}
            <DraggedBar />
          </TimeLayer>
          <EdgeChips />
        </RowLayer>
      </View>

      <View aria-hidden style={[timelineStyle, styles.header]}>
        <TimeLayer>
          <TileColumns component={HeaderColumn} />
          <TodayPill />
        </TimeLayer>
      </View>
      <View style={styles.headerBorder} />
    </>
  );
});

const useStyles = createStyles(({ colors }) => ({
  body: {
    position: 'absolute',
    top: HEADER_HEIGHT,
    bottom: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  header: { top: 0, height: HEADER_HEIGHT },
  headerBorder: {
    position: 'absolute',
    top: HEADER_HEIGHT - 1,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.line,
  },
  paneBorder: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.line },
}));
