import type { WheelStep } from '@Services/InputServices';
import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import { useEffect, useRef } from 'react';

import { useChart } from '../ChartContext';
import {
  clampToLimits,
  getScrollXLimits,
  getScrollYLimits,
  stretchViewport,
} from '../model/viewport';

/** The wheel distance that halves or doubles the day width. */
const ZOOM_DOUBLING_DISTANCE = 300;
/** A zoom is laid out and stored once the wheel has been still for this long. */
const ZOOM_DEBOUNCE_MILLIS = 120;

/** Returns the handler that scrolls the chart, or zooms it around the pointer. */
export function useWheel(updateView: UpdateGanttView): (step: WheelStep) => void {
  const { viewport, bounds } = useChart();
  const { scrollX, scrollY, dayWidth, layoutDayWidth } = viewport;
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  function zoomChart(step: WheelStep): void {
    const x = Math.max(step.x - bounds.paneWidth, 0);
    stretchViewport(viewport, bounds, {
      dayWidth: dayWidth.get() * 2 ** (-step.deltaY / ZOOM_DOUBLING_DISTANCE),
      day: (scrollX.get() + x) / dayWidth.get(),
      x,
    });
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => {
      layoutDayWidth.set(dayWidth.get());
      updateView({ dayWidth: dayWidth.get() });
    }, ZOOM_DEBOUNCE_MILLIS);
  }

  return (step) => {
    if (step.isZoom) return zoomChart(step);
    scrollX.set(
      clampToLimits(scrollX.get() + step.deltaX, getScrollXLimits(bounds, dayWidth.get())),
    );
    scrollY.set(clampToLimits(scrollY.get() + step.deltaY, getScrollYLimits(bounds)));
  };
}
