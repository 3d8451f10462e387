// Gives a year to dates that are typed without one, such as "1/20".
import { toDayNumber } from '@Scheduling/index';
import type { DateRange, IsoDate } from '@Types/dates';

import { getYear, replaceYear } from '../dates';
import { ImportError, type ImportErrorDetails } from '../ImportError';
import type { YearRule } from '../types';

export interface CellDate {
  /** Its year is provisional unless `hasYear`. */
  date: IsoDate;
  hasYear: boolean;
}

interface RowDates {
  start?: CellDate;
  end?: CellDate;
}

type LocateCell = (field: keyof RowDates) => ImportErrorDetails;

/** A task is not taken to continue the row above after a longer gap. */
const MAX_GAP_DAYS = 62;

function countDaysOutside(date: IsoDate, { start, end }: DateRange): number {
  const dayNumber = toDayNumber(date);
  return Math.max(toDayNumber(start) - dayNumber, dayNumber - toDayNumber(end), 0);
}

/** True for a `date` too far before the rows above to be taken for an early task without asking. */
function isFarBefore(date: IsoDate, span: DateRange): boolean {
  if (date >= span.start) return false;
  return getYear(date) < getYear(span.start) || countDaysOutside(date, span) > MAX_GAP_DAYS;
}

/**
 * Returns the occurrence of `date` under each rule. They differ where a schedule passes twelve
 * months or starts its next trade, and after a gap of more than half a year.
 */
function findOccurrences(
  date: IsoDate,
  previous: DateRange,
  span: DateRange,
): Partial<Record<YearRule, IsoDate>> {
  const dates = [0, 1, -1]
    .flatMap((offset) => replaceYear(date, getYear(previous.start) + offset) ?? [])
    .sort((left, right) => countDaysOutside(left, previous) - countDaysOutside(right, previous));
  const nearestDate = dates.at(0);
  if (!nearestDate) return {};
  // The first row is not always the earliest task, so all of its month counts.
  const spannedDate = dates.find((other) => other >= span.start.slice(0, 7) && other <= span.end);
  if (spannedDate) {
    const isNear = countDaysOutside(nearestDate, previous) <= MAX_GAP_DAYS;
    return { afterPreviousRow: isNear ? nearestDate : spannedDate, withinSchedule: spannedDate };
  }
  const laterDate = isFarBefore(nearestDate, span) && dates.find((other) => other > span.end);
  return { afterPreviousRow: laterDate || nearestDate, withinSchedule: nearestDate };
}

function chooseOccurrence(
  { afterPreviousRow, withinSchedule }: Partial<Record<YearRule, IsoDate>>,
  yearRule: YearRule | undefined,
  getDetails: () => ImportErrorDetails,
): IsoDate {
  if (!afterPreviousRow || !withinSchedule) throw new ImportError('invalidDate', getDetails());
  if (withinSchedule === afterPreviousRow) return afterPreviousRow;
  if (yearRule) return yearRule === 'withinSchedule' ? withinSchedule : afterPreviousRow;
  throw new ImportError('ambiguousYear', {
    ...getDetails(),
    readings: [
      { yearRule: 'withinSchedule', date: withinSchedule },
      { yearRule: 'afterPreviousRow', date: afterPreviousRow },
    ],
  });
}

/** One of the two dates has a year. An end in an earlier month is in the next year. */
function completeRow(start: CellDate, end: CellDate, locateCell: LocateCell): DateRange {
  const yearCount = end.date.slice(5, 7) < start.date.slice(5, 7) ? 1 : 0;
  const startDate = start.hasYear
    ? start.date
    : replaceYear(start.date, getYear(end.date) - yearCount);
  const endDate = end.hasYear ? end.date : replaceYear(end.date, getYear(start.date) + yearCount);
  if (!startDate || !endDate) {
    throw new ImportError('invalidDate', locateCell(startDate ? 'end' : 'start'));
  }
  return { start: startDate, end: endDate };
}

/**
 * Returns a function that is called with each row's dates, from the top. The first date keeps its
 * provisional year, and each later one takes its year from the rows above.
 */
export function createYearResolver(
  yearRule: YearRule | undefined,
): (row: RowDates, locateCell: LocateCell) => Partial<DateRange> {
  let previous: DateRange | undefined;
  let span: DateRange | undefined;

  return (row, locateCell) => {
    let start = row.start ?? row.end;
    const end = row.end ?? row.start;
    if (!start || !end) return {};
    if (!start.hasYear && !end.hasYear) {
      const getDetails = (): ImportErrorDetails => locateCell(row.start ? 'start' : 'end');
      const date =
        previous && span
          ? chooseOccurrence(findOccurrences(start.date, previous, span), yearRule, getDetails)
          : start.date;
      start = { date, hasYear: true };
    }
    previous = completeRow(start, end, locateCell);
    span = {
      start: span && span.start < previous.start ? span.start : previous.start,
      end: span && span.end > previous.end ? span.end : previous.end,
    };
    return { start: row.start && previous.start, end: row.end && previous.end };
  };
}
