import type { IsoDate } from '@Types/dates';
import { parseIsoDate } from '@Utils/dates';
import type { Moment } from 'moment';

import { readNumber } from './values';
import type { XmlElement } from './xmlElements';

/** Values of `Exception/Type`. 4 is monthly by date; those outside 2 to 6 are daily. */
const YEARLY_BY_DATE = 2;
const YEARLY_BY_POSITION = 3;
const MONTHLY_BY_POSITION = 5;
const WEEKLY = 6;

const LAST_POSITION = 4;

/** The weekdays (0 is Sunday) of each `MonthItem`: day, weekday, weekend day, Sunday, Monday... */
const MONTH_ITEMS = [
  [0, 1, 2, 3, 4, 5, 6],
  [1, 2, 3, 4, 5],
  [0, 6],
  [0],
  [1],
  [2],
  [3],
  [4],
  [5],
  [6],
];

/** Tests a rule such as "the second Monday" or "the last weekday". */
function isAtMonthPosition(exception: XmlElement, date: Moment): boolean {
  const weekdays = MONTH_ITEMS[readNumber(exception, 'MonthItem') ?? 0] ?? [];
  const position = readNumber(exception, 'MonthPosition') ?? 0;
  const firstWeekday = date.clone().startOf('month').day();
  const days = Array.from({ length: date.daysInMonth() }, (_, index) => index + 1).filter((day) =>
    weekdays.includes((firstWeekday + day - 1) % 7),
  );
  return days.at(position === LAST_POSITION ? -1 : position) === date.date();
}

/** Returns a test for whether `exception` occurs `dayOffset` days after `start`. */
export function createOccurrenceTest(
  exception: XmlElement,
  start: IsoDate,
): (dayOffset: number) => boolean {
  const type = readNumber(exception, 'Type') ?? 0;
  const period = readNumber(exception, 'Period') || 1;
  if (type < YEARLY_BY_DATE || type > WEEKLY) return (dayOffset) => dayOffset % period === 0;

  const firstDate = parseIsoDate(start);
  return (dayOffset) => {
    const date = firstDate.clone().add(dayOffset, 'days');
    if (type === WEEKLY) {
      const weekOffset = Math.floor((firstDate.day() + dayOffset) / 7);
      const weekdayBits = readNumber(exception, 'DaysOfWeek') ?? 0;
      return weekOffset % period === 0 && (weekdayBits & (1 << date.day())) !== 0;
    }
    const monthOffset = (date.year() - firstDate.year()) * 12 + date.month() - firstDate.month();
    const isInMonth =
      type === YEARLY_BY_DATE || type === YEARLY_BY_POSITION
        ? date.month() === readNumber(exception, 'Month')
        : monthOffset % period === 0;
    if (!isInMonth) return false;
    return type === YEARLY_BY_POSITION || type === MONTHLY_BY_POSITION
      ? isAtMonthPosition(exception, date)
      : date.date() === readNumber(exception, 'MonthDay');
  };
}
