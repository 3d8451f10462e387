import { fromDayNumber } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';

import { BAR_MARGIN } from '../model/metrics';
import { useChartRange } from './useChartRange';

/** Returns the first day of the month at the timeline's left edge. */
export function useLeadingMonth(): IsoDate {
  return useChartRange(({ firstDay, dayWidth }) => {
    const date = fromDayNumber(firstDay + Math.round(BAR_MARGIN / 2 / dayWidth));
    return `${date.slice(0, 7)}-01`;
  });
}
