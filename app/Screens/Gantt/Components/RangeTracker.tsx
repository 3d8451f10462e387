import { useCallback } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useChart } from '../ChartContext';
import { type ChartRange, getChartRange } from '../model/chartRange';

/** Reports the viewport from the UI thread to `rangeStore`, when it crosses a band or a day. */
export function RangeTracker(): null {
  const { viewport, bounds, rangeStore } = useChart();
  const { scrollX, scrollY, dayWidth, layoutDayWidth } = viewport;
  const setRange = useCallback((range: ChartRange) => rangeStore.setState(range), [rangeStore]);

  useAnimatedReaction(
    () => {
      const values = {
        x: scrollX.get(),
        y: scrollY.get(),
        dayWidth: dayWidth.get(),
        layoutDayWidth: layoutDayWidth.get(),
      };
      return getChartRange(values, bounds);
    },
    (next, previous) => {
      if (JSON.stringify(next) !== JSON.stringify(previous)) scheduleOnRN(setRange, next);
    },
  );
  return null;
}
