import { useDateFormatter } from '@Hooks/useDateFormatter';
import type { IsoDate } from '@Types/dates';
import { getWeekday } from '@Utils/dates';
import { getWeekStart } from '@Utils/getWeekStart';

/** Days off have no column, so this gap marks where a week ends. */
export const WEEK_GAP = 12;

export interface DayColumn {
  date: IsoDate;
  /** The weekday, or the month where a new one starts. */
  caption: string;
  /** The date for screen readers. */
  label: string;
  marginLeft: number;
}

export function useDayColumns(dates: readonly IsoDate[]): DayColumn[] {
  const { weekdays, formatDate, formatWeekday } = useDateFormatter();
  return dates.map((date, index) => {
    const previousDate = dates[index - 1] ?? date;
    const weekStart = getWeekStart(date, weekdays);
    const isNewMonth = previousDate.slice(0, 7) !== date.slice(0, 7);
    return {
      date,
      caption: isNewMonth ? formatDate(date, 'month') : formatWeekday(getWeekday(date)),
      label: formatDate(date, 'weekdayDayMonth'),
      marginLeft: previousDate < weekStart ? WEEK_GAP : 0,
    };
  });
}
