import { fromDayNumber } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';

import { BAR_MARGIN } from '../model/metrics';
import { useChartRange } from './useChartRange';

/** Returns the first day of the month near the timeline's left edge, where a revealed bar starts. */
export function useLeadingMonth(): IsoDate {
  return useChartRange(({ firstDay, dayWidth }) => {
    const date = fromDayNumber(firstDay + Math.ceil(BAR_MARGIN / dayWidth));
    return `${date.slice(0, 7)}-01`;
  });
}
