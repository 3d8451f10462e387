// Run by timeZones.test.ts in a child process, because a Jest worker cannot change its time zone.
import { computeSchedule } from '@Scheduling/index';
import { addDays, countDaysBetween, getWeekday, toLocalIsoDate, toLocalNoon } from '@Utils/dates';

import { createData, createTask } from './fixtures';

// Daylight saving time in Los Angeles starts on 2027-03-14 and ends on 2027-11-07.
const { rows } = computeSchedule(
  createData([
    createTask('spring', { start: '2027-03-12', durationDays: 2 }),
    createTask('autumn', { start: '2027-11-05', durationDays: 2 }),
  ]),
);

console.log(
  JSON.stringify({
    taskDates: rows.map(({ start, end }) => [start, end]),
    weekday: getWeekday('2027-03-01'),
    nextDate: addDays('2027-11-07', 1),
    dayCount: countDaysBetween('2027-03-13', '2027-03-15'),
    noonDate: toLocalIsoDate(toLocalNoon('2027-03-14')),
    localDates: ['2027-03-01T02:00Z', '2027-03-01T20:00Z'].map((instant) =>
      toLocalIsoDate(new Date(instant)),
    ),
  }),
);
