import { createRequiredContext } from '@Contexts/createRequiredContext';
import type { ScheduleRow } from '@Scheduling/index';
import { type PropsWithChildren, type ReactElement, useDeferredValue, useMemo } from 'react';

import { useChart } from './ChartContext';
import { useChartRange } from './hooks/useChartRange';
import { TILE_ROW_COUNT, TILE_WIDTH } from './model/metrics';
import type { TimeScale } from './model/timeScale';

export interface MountedRow {
  row: ScheduleRow;
  position: number;
}

/** The layers' origin moves in steps of this width, which keeps coordinates small and stable. */
const ORIGIN_STEP = 128 * TILE_WIDTH;

/** The part of a tile that is mounted beyond the viewport's end, at least. */
const MIN_OVERSCAN = 0.75;

// One context each, so that a scroll along one axis renders nothing of the other.
const [ScaleContext, useTimeScale] = createRequiredContext<TimeScale>('ScaleContext');
const [ColumnsContext, useMountedColumns] = createRequiredContext<number[]>('ColumnsContext');
const [BandsContext, useMountedBands] = createRequiredContext<number[]>('BandsContext');
const [RowsContext, useMountedRows] = createRequiredContext<MountedRow[]>('RowsContext');
export { useMountedBands, useMountedColumns, useMountedRows, useTimeScale };

/**
 * Lists the tiles to mount along one axis: those in view at once, and those around them in the
 * background, where they delay neither the first paint nor a frame of a scroll. Both ends then move
 * in the same render.
 */
function useOverscan(axis: 'columns' | 'bands'): number[] {
  const first = useChartRange((range) => range[axis].first);
  const deferredFirst = useDeferredValue<number | null>(first, null);
  const hasOverscan = deferredFirst !== null && Math.abs(deferredFirst - first) <= 1;
  const start = hasOverscan ? deferredFirst - 1 : first;
  const end = useChartRange((range) => {
    const { last, length } = range[axis];
    return hasOverscan ? Math.max(deferredFirst + Math.ceil(length + MIN_OVERSCAN), last) : last;
  });
  return useMemo(
    () => Array.from({ length: end - start + 1 }, (_, offset) => start + offset),
    [start, end],
  );
}

/** Provides the scale of the chart, and the tiles and rows to mount. */
export function MountedRangeProvider({ children }: PropsWithChildren): ReactElement {
  const { model, bounds } = useChart();
  const columns = useOverscan('columns');
  const bands = useOverscan('bands');
  const dayWidth = useChartRange((range) => range.dayWidth);
  const minX = bounds.startDay * dayWidth - bounds.timelineWidth;
  const originX = Math.floor(minX / ORIGIN_STEP) * ORIGIN_STEP;
  const scale = useMemo(() => ({ dayWidth, originX }), [dayWidth, originX]);
  const rows = useMemo(() => {
    const firstPosition = Math.max(bands[0], 0) * TILE_ROW_COUNT;
    return model.layout.rows
      .slice(firstPosition, (bands[0] + bands.length) * TILE_ROW_COUNT)
      .flatMap((row, offset) => (row ? { row, position: firstPosition + offset } : []));
  }, [bands, model.layout]);

  return (
    <ScaleContext value={scale}>
      <ColumnsContext value={columns}>
        <BandsContext value={bands}>
          <RowsContext value={rows}>{children}</RowsContext>
        </BandsContext>
      </ColumnsContext>
    </ScaleContext>
  );
}
