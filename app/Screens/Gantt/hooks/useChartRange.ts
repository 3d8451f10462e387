// Each hook renders again only when its own part of the range changes.
import type { ScheduleRow } from '@Scheduling/index';
import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import { useChart } from '../ChartContext';
import { type ChartRange, ROW_STEP } from '../model/chartRange';
import { TILE_ROW_COUNT, TILE_WIDTH } from '../model/metrics';
import type { TimeScale } from '../model/timeScale';
import { clampToLimits, type Limits } from '../model/viewport';

export interface MountedRow {
  row: ScheduleRow;
  position: number;
}

/** The layers' origin moves in steps of this width, which keeps coordinates small and stable. */
const ORIGIN_STEP = 128 * TILE_WIDTH;

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

export function useChartRange<Value>(selectValue: (range: ChartRange) => Value): Value {
  return useStore(useChart().rangeStore, selectValue);
}

export function useTimeScale(): TimeScale {
  const { startDay, timelineWidth } = useChart().bounds;
  const dayWidth = useChartRange((range) => range.dayWidth);
  const originX = Math.floor((startDay * dayWidth - timelineWidth) / ORIGIN_STEP) * ORIGIN_STEP;
  return useMemo(() => ({ dayWidth, originX }), [dayWidth, originX]);
}

/**
 * Widens a range that is in view by `margin` at each end. React renders the margins in the
 * background, so that they delay neither the first paint nor a frame of a scroll.
 */
function useOverscan(first: number, last: number, margin: number): Limits {
  const deferredFirst = useDeferredValue(first - margin, first);
  const deferredLast = useDeferredValue(last + margin, last);
  return [
    clampToLimits(deferredFirst, [first - margin * 2, first]),
    clampToLimits(deferredLast, [last, last + margin * 2]),
  ];
}

function useMountedPositions(): Limits {
  const [firstPosition, lastPosition] = useOverscan(
    useChartRange((range) => range.firstPosition),
    useChartRange((range) => range.lastPosition),
    ROW_STEP,
  );
  return [Math.max(firstPosition, 0), lastPosition];
}

export function useMountedColumns(): number[] {
  const firstColumn = useChartRange((range) => range.firstColumn);
  const lastColumn = useChartRange((range) => range.lastColumn);
  return listIntegers(...useOverscan(firstColumn, lastColumn, 1));
}

/** A band is `TILE_ROW_COUNT` rows. */
export function useMountedBands(): number[] {
  const [firstBand, lastBand] = useMountedPositions().map((position) =>
    Math.floor(position / TILE_ROW_COUNT),
  );
  return listIntegers(firstBand, lastBand);
}

export function useMountedRows(): MountedRow[] {
  const { rows } = useChart().model.layout;
  const [firstPosition, lastPosition] = useMountedPositions();
  return useMemo(() => {
    const mountedRows: MountedRow[] = [];
    for (let position = firstPosition; position <= lastPosition; position++) {
      const row = rows[position];
      if (row) mountedRows.push({ row, position });
    }
    return mountedRows;
  }, [firstPosition, lastPosition, rows]);
}
