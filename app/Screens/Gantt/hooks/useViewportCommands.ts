import { getRowExtent, type ScheduleRow, toDayNumber } from '@Scheduling/index';
import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import { useMemo } from 'react';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { BAR_MARGIN, TODAY_MARGIN } from '../model/metrics';
import { MAX_DAY_WIDTH, MIN_DAY_WIDTH } from '../model/timeScale';
import {
  type ChartBounds,
  clampToLimits,
  getScrollXLimits,
  type Viewport,
  zoomViewport,
} from '../model/viewport';
import type { ChartModel } from './useChartModel';

export interface ViewportCommands {
  /** The day width at which the whole project is in view. */
  fitDayWidth: number;
  zoomToFit: () => void;
  /** Zooms around today when it is in view, and otherwise around the first bar that is. */
  zoomTo: (dayWidth: number) => void;
  scrollToToday: () => void;
  /** Scrolls sideways, unless a part of the bar is in view. */
  revealBar: (row: ScheduleRow) => void;
  /** Scrolls up or down by the least distance that shows the whole row. */
  revealPosition: (position: number, isAnimated?: boolean) => void;
}

const FIT_MARGIN = 20;

export function useViewportCommands(
  viewport: Viewport,
  bounds: ChartBounds,
  model: ChartModel,
  updateView: UpdateGanttView,
): ViewportCommands {
  const { layout } = model;
  const { startDay, endDay } = model.projectExtent;
  const today = toDayNumber(model.today);
  const safeWidth = bounds.safeTimelineWidth;

  return useMemo(() => {
    const fitDayWidth = clampToLimits((safeWidth - FIT_MARGIN * 2) / (endDay - startDay), [
      MIN_DAY_WIDTH,
      MAX_DAY_WIDTH,
    ]);

    function getTimelineX(day: number): number {
      return day * viewport.dayWidth.get() - viewport.scrollX.get();
    }

    function findZoomAnchorX(): number {
      const scrollY = viewport.scrollY.get();
      const { rowHeight, bodyHeight } = bounds;
      const barDays = layout.rows
        .slice(Math.ceil(scrollY / rowHeight), Math.ceil((scrollY + bodyHeight) / rowHeight))
        .flatMap((row) => (row && !row.isSummary ? getRowExtent(row).startDay : []));
      const anchorX = [today, ...barDays].map(getTimelineX).find((x) => x >= 0 && x <= safeWidth);
      return anchorX ?? safeWidth / 2;
    }

    function applyZoom(dayWidth: number, day: number, x: number): void {
      scheduleOnUI(() => {
        'worklet';
        zoomViewport(viewport, bounds, { dayWidth, day, x });
        viewport.layoutDayWidth.set(dayWidth);
      });
      updateView({ dayWidth });
    }

    function scrollToDay(day: number, x: number): void {
      const dayWidth = viewport.dayWidth.get();
      const limits = getScrollXLimits(bounds, dayWidth);
      viewport.scrollX.set(withTiming(clampToLimits(day * dayWidth - x, limits)));
    }

    return {
      fitDayWidth,
      zoomToFit: () => applyZoom(fitDayWidth, startDay, FIT_MARGIN),
      zoomTo: (dayWidth) => {
        const x = findZoomAnchorX();
        const day = (viewport.scrollX.get() + x) / viewport.dayWidth.get();
        // Zooming out shows more of the project, rather than the empty days before it.
        const maxX = Math.max(day - startDay, 0) * dayWidth + BAR_MARGIN;
        applyZoom(dayWidth, day, Math.min(x, maxX));
      },
      scrollToToday: () => scrollToDay(today, Math.min(TODAY_MARGIN, safeWidth / 2)),
      revealBar: (row) => {
        const extent = getRowExtent(row);
        if (getTimelineX(extent.endDay) <= 0 || getTimelineX(extent.startDay) >= safeWidth) {
          scrollToDay(extent.startDay, BAR_MARGIN);
        }
      },
      revealPosition: (position, isAnimated = true) => {
        const top = position * bounds.rowHeight;
        const minScrollY = top + bounds.rowHeight - bounds.bodyHeight;
        const scrollY = viewport.scrollY.get();
        const nextScrollY = clampToLimits(scrollY, [minScrollY, top]);
        if (nextScrollY === scrollY) return;
        viewport.scrollY.set(isAnimated ? withTiming(nextScrollY) : nextScrollY);
      },
    };
  }, [bounds, endDay, layout, updateView, safeWidth, startDay, today, viewport]);
}
