import { fromDayNumber } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useChart } from '../ChartContext';
import { BAR_MARGIN } from '../model/metrics';

const DAY_ZERO_MILLIS = Date.parse(fromDayNumber(0));
const DAY_MILLIS = 86_400_000;

/** Returns the first day of the month at the timeline's left edge. */
export function useLeadingMonth(): IsoDate | null {
  const { scrollX, dayWidth } = useChart().viewport;
  const [monthStartDay, setMonthStartDay] = useState<number | null>(null);
  useAnimatedReaction(
    () => {
      const day = Math.floor((scrollX.get() + BAR_MARGIN / 2) / dayWidth.get());
      return day - new Date(DAY_ZERO_MILLIS + day * DAY_MILLIS).getUTCDate() + 1;
    },
    (next, previous) => {
      if (next !== previous) scheduleOnRN(setMonthStartDay, next);
    },
  );
  return monthStartDay === null ? null : fromDayNumber(monthStartDay);
}
