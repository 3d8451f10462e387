import { buildCalendar, getWorkingCalendar } from '@Scheduling/index';

import {
  createException,
  FRIDAY,
  MONDAY,
  NEXT_MONDAY,
  SATURDAY,
  SUNDAY,
  TUESDAY,
  WEDNESDAY,
} from './fixtures';

function createCalendar(fields = {}) {
  return getWorkingCalendar({
    workWeek: [1, 2, 3, 4, 5],
    holidays: [],
    extraWorkingDates: [],
    ...fields,
  });
}

it('ends a two-day task from Friday on Monday', () => {
  expect(createCalendar().getEndDate(FRIDAY, 2)).toBe(NEXT_MONDAY);
});

it('ends a milestone on its start', () => {
  expect(createCalendar().getEndDate(FRIDAY, 0)).toBe(FRIDAY);
});

it('skips a holiday', () => {
  expect(createCalendar({ holidays: [TUESDAY] }).addWorkingDays(MONDAY, 1)).toBe(WEDNESDAY);
});

it('works on an extra Saturday', () => {
  expect(createCalendar({ extraWorkingDates: [SATURDAY] }).addWorkingDays(FRIDAY, 1)).toBe(
    SATURDAY,
  );
});

it('subtracts neither a repeated holiday nor one on a Sunday twice', () => {
  const calendar = createCalendar({ holidays: [SUNDAY, TUESDAY, TUESDAY] });
  expect(calendar.countWorkingDays({ start: MONDAY, end: NEXT_MONDAY })).toBe(5);
});

it('prefers an extra working date to a holiday on the same date', () => {
  const calendar = createCalendar({ holidays: [MONDAY], extraWorkingDates: [MONDAY] });
  expect(calendar.isWorkingDay(MONDAY)).toBe(true);
});

it('counts no days in a reversed range', () => {
  expect(createCalendar().countWorkingDays({ start: FRIDAY, end: MONDAY })).toBe(0);
});

it.each(['1989-12-29', '1990-01-01', '2000-02-29', '2099-12-31', '2100-03-01'])(
  'converts %s to an index and back',
  (date) => {
    const calendar = createCalendar();
    expect(calendar.getDate(calendar.getIndex(date))).toBe(date);
  },
);

it('names a date that does not exist', () => {
  expect(() => createCalendar().getIndex('2027-02-30')).toThrow('"2027-02-30"');
});

it('builds a calendar from the exceptions that are not deleted', () => {
  const exceptions = [
    createException(FRIDAY),
    createException(SATURDAY, true),
    { ...createException(MONDAY), deleted: true },
  ];
  expect(buildCalendar([1, 5], exceptions)).toEqual({
    workWeek: [1, 5],
    holidays: [FRIDAY],
    extraWorkingDates: [SATURDAY],
  });
});
