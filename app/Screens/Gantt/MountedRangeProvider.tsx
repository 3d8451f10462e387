import { createRequiredContext } from '@Contexts/createRequiredContext';
import type { ScheduleRow } from '@Scheduling/index';
import { type PropsWithChildren, type ReactElement, useDeferredValue, useMemo } from 'react';

import { useChart } from './ChartContext';
import { useChartRange } from './hooks/useChartRange';
import { TILE_ROW_COUNT, TILE_WIDTH } from './model/metrics';
import type { TimeScale } from './model/timeScale';
import { clampToLimits } from './model/viewport';

export interface MountedRow {
  row: ScheduleRow;
  position: number;
}

/** The layers' origin moves in steps of this width, which keeps coordinates small and stable. */
const ORIGIN_STEP = 128 * TILE_WIDTH;

// One context each, so that a scroll along one axis renders nothing of the other.
const [ScaleContext, useTimeScale] = createRequiredContext<TimeScale>('ScaleContext');
const [ColumnsContext, useMountedColumns] = createRequiredContext<number[]>('ColumnsContext');
const [BandsContext, useMountedBands] = createRequiredContext<number[]>('BandsContext');
const [RowsContext, useMountedRows] = createRequiredContext<MountedRow[]>('RowsContext');
export { useMountedBands, useMountedColumns, useMountedRows, useTimeScale };

/**
 * Lists the tile indexes from `first` to `last`, and one more at each end. React renders those two
 * in the background, so that they delay neither the first paint nor a frame of a scroll.
 */
function useOverscan(first: number, last: number): number[] {
  const start = clampToLimits(useDeferredValue(first - 1, first), [first - 2, first]);
  const end = clampToLimits(useDeferredValue(last + 1, last), [last, last + 2]);
  return useMemo(
    () => Array.from({ length: end - start + 1 }, (_, offset) => start + offset),
    [start, end],
  );
}

/** Provides the scale of the chart, and the tiles and rows to mount. */
export function MountedRangeProvider({ children }: PropsWithChildren): ReactElement {
  const { model, bounds } = useChart();
  const columns = useOverscan(
    useChartRange((range) => range.firstColumn),
    useChartRange((range) => range.lastColumn),
  );
  const bands = useOverscan(
    useChartRange((range) => range.firstBand),
    useChartRange((range) => range.lastBand),
  );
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
