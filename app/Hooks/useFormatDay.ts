import type { IsoDate } from '@Types/dates';

import { useDateFormatter } from './useDateFormatter';
import { useToday } from './useToday';

/** Returns a function that formats a date with its weekday, and its year unless that is this one. */
export function useFormatDay(): (date: IsoDate) => string {
  const { formatDate } = useDateFormatter();
  const year = useToday().slice(0, 4);
  return (date) =>
    formatDate(date, date.startsWith(year) ? 'weekdayDayMonth' : 'weekdayDayMonthYear');
}
