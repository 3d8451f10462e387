import { toDayNumber } from '@Scheduling/index';
import type { Point } from '@Utils/dependencyPath';
import { useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ChartRange, getChartRange } from '../model/chartRange';
import { BAR_MARGIN, TODAY_MARGIN } from '../model/metrics';
import {
  type ChartBounds,
  clampToLimits,
  getScrollXLimits,
  getScrollYLimits,
  type Viewport,
} from '../model/viewport';
import type { ChartModel } from './useChartModel';

/** The rows that fit on the smallest phone in landscape. */
const FIRST_SCREEN_ROW_COUNT = 5;

/** Opens on today and its first row, or on the project's start when today is outside it. */
function getInitialScroll(
  { layout, projectExtent, today }: ChartModel,
  dayWidth: number,
  rowHeight: number,
): Point {
  const day = toDayNumber(today);
  const projectX = projectExtent.startDay * dayWidth - BAR_MARGIN;
  if (day < projectExtent.startDay || day >= projectExtent.endDay) return { x: projectX, y: 0 };
  const position = layout.rows.findIndex((row) => row && !row.isSummary && row.end >= today);
  return {
    x: Math.max(projectX, day * dayWidth - TODAY_MARGIN),
    y: position < FIRST_SCREEN_ROW_COUNT ? 0 : (position - 1) * rowHeight,
  };
}

/** Creates the scroll and zoom state with the range that it shows, and keeps it inside `bounds`. */
export function useViewport(
  model: ChartModel,
  bounds: ChartBounds,
  initialDayWidth: number,
): { viewport: Viewport; rangeStore: StoreApi<ChartRange> } {
  const [initialScroll] = useState(() =>
    getInitialScroll(model, initialDayWidth, bounds.rowHeight),
  );
  const scrollX = useSharedValue(initialScroll.x);
  const scrollY = useSharedValue(initialScroll.y);
  const dayWidth = useSharedValue(initialDayWidth);
  const layoutDayWidth = useSharedValue(initialDayWidth);
  const [rangeStore] = useState(() =>
    createStore(() =>
      getChartRange(
        { ...initialScroll, dayWidth: initialDayWidth, layoutDayWidth: initialDayWidth },
        bounds,
      ),
    ),
  );

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const x = clampToLimits(scrollX.get(), getScrollXLimits(bounds, dayWidth.get()));
      const y = clampToLimits(scrollY.get(), getScrollYLimits(bounds));
      // Setting an unchanged value would stop its animation.
      if (x !== scrollX.get()) scrollX.set(x);
      if (y !== scrollY.get()) scrollY.set(y);
    });
  }, [bounds, dayWidth, scrollX, scrollY]);

  const viewport = useMemo(
    () => ({ scrollX, scrollY, dayWidth, layoutDayWidth }),
    [scrollX, scrollY, dayWidth, layoutDayWidth],
  );
  return { viewport, rangeStore };
}
