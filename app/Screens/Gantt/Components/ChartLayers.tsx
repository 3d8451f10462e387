import { createStyles } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import { getRowExtent } from '@Scheduling/index';
import { type ReactElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useChart } from '../ChartContext';
import { HEADER_HEIGHT, TILE_ROW_COUNT, TILE_WIDTH } from '../model/metrics';
import type { MountedRange } from '../model/viewport';
import { DependencyTile } from './Bars/DependencyTile';
import { DraggedBar } from './Bars/DraggedBar';
import { EdgeChip } from './Bars/EdgeChip';
import { ProgressLineTile } from './Bars/ProgressLineTile';
import { TaskBar } from './Bars/TaskBar';
import { ChartFooter } from './Rows/ChartFooter';
import { NameRow } from './Rows/NameRow';
import { RowLayer, TimeLayer } from './ScrollLayer';
import { TableMarks } from './Table/TableMarks';
import { TableRow } from './Table/TableRow';
import { DateTargets } from './Timeline/DateTargets';
import { GridColumn, TodayLine } from './Timeline/GridColumn';
import { HeaderColumn, TodayPill } from './Timeline/HeaderColumn';

/** The layers' origin moves in steps of this many tiles, which keeps coordinates small and stable. */
const ORIGIN_COLUMN_STEP = 128;

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** Mounts the days and rows of `range`. From back to front: grid, names, bars, header. */
export function ChartLayers({ range }: { range: MountedRange }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { model, bounds, touch, selectionStore, isLocked, columns: tableColumns } = useChart();
  const selectedTaskId = useStore(selectionStore, ({ selection }) => selection?.taskId);
  const hasTable = tableColumns.length > 0;
  const PaneRow = hasTable ? TableRow : NameRow;
  const { dayWidth, firstColumn, lastColumn, firstBand, lastBand } = range;
  const originStep = ORIGIN_COLUMN_STEP * TILE_WIDTH;
  const minX = bounds.startDay * dayWidth - bounds.timelineWidth;
  const originX = Math.floor(minX / originStep) * originStep;
  const scale = useMemo(() => ({ dayWidth, originX }), [dayWidth, originX]);
  const columns = listIntegers(firstColumn, lastColumn);
  const rows = useMemo(
    () =>
      listIntegers(firstBand * TILE_ROW_COUNT, (lastBand + 1) * TILE_ROW_COUNT - 1).flatMap(
        (position) => {
          const row = model.layout.rows[position];
          return row ? [{ row, position }] : [];
        },
      ),
    [firstBand, lastBand, model],
  );

  useEffect(() => {
    const editableRows = isLocked ? [] : rows.filter(({ row }) => model.canEditRow(row));
    touch.hitTargets.set(
      editableRows.map(({ row, position }) => ({
        ...getRowExtent(row),
        taskId: row.taskId,
        position,
        isSummary: row.isSummary,
        isSelected: row.taskId === selectedTaskId,
      })),
    );
  }, [isLocked, model, rows, selectedTaskId, touch]);

  const timelineStyle = { left: bounds.paneWidth };
  return (
    <>
      <View style={[styles.paneBorder, { left: bounds.paneWidth - 1 }]} />
      <View aria-hidden style={[styles.body, timelineStyle]}>
        <TimeLayer scale={scale} lastColumn={lastColumn}>
          {columns.map((column) => (
            <GridColumn key={column} column={column} scale={scale} />
          ))}
          <TodayLine scale={scale} />
        </TimeLayer>
      </View>

      <View style={styles.body}>
        <RowLayer>
          {rows.map(({ row, position }) => (
            <PaneRow key={row.taskId} row={row} position={position} />
          ))}
          {hasTable && <TableMarks />}
          <ChartFooter />
        </RowLayer>
      </View>

      <View style={[styles.body, timelineStyle]}>
        <RowLayer>
          <TimeLayer scale={scale} lastColumn={lastColumn}>
            {listIntegers(firstBand, lastBand).flatMap((band) =>
              columns.map((column) => (
                <DependencyTile
                  key={`${band} ${column}`}
                  band={band}
                  column={column}
                  scale={scale}
                />
              )),
            )}
            {rows.map(({ row, position }) => (
              <TaskBar key={row.taskId} row={row} position={position} scale={scale} />
            ))}
            {model.showsProgressLine &&
              listIntegers(firstBand, lastBand).flatMap((band) =>
                columns.map((column) => (
                  <ProgressLineTile
                    key={`${band} ${column}`}
                    band={band}
                    column={column}
                    scale={scale}
                    today={today}
                  />
                )),
              )}
            <DraggedBar scale={scale} range={range} />
          </TimeLayer>
          {rows.map(({ row, position }) => (
            <EdgeChip key={row.taskId} row={row} position={position} />
          ))}
        </RowLayer>
      </View>

      <View aria-hidden style={[styles.header, timelineStyle]}>
        <TimeLayer scale={scale} lastColumn={lastColumn}>
          {columns.map((column) => (
            <HeaderColumn key={column} column={column} scale={scale} />
          ))}
          <TodayPill scale={scale} />
        </TimeLayer>
      </View>
      {model.access.canEdit && (
        <View style={[styles.header, timelineStyle]}>
          <TimeLayer scale={scale} lastColumn={lastColumn}>
            {columns.map((column) => (
              <DateTargets key={column} column={column} scale={scale} />
            ))}
          </TimeLayer>
        </View>
      )}
      <View style={styles.headerBorder} />
    </>
  );
}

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
  header: { position: 'absolute', top: 0, right: 0, height: HEADER_HEIGHT, overflow: 'hidden' },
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
