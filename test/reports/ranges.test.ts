import { filterRecordsByRange } from '@Reports/datedRecords';
import { getPresetRanges, getProjectRange } from '@Reports/ranges';

import { createChain, MONDAY, NEXT_TUESDAY, SUNDAY, TUESDAY } from '../scheduling/fixtures';
import { createDailyReport, createInstruction, getMondayInstant } from './fixtures';

const ONE_DAY = { start: MONDAY, end: MONDAY };

it('derives the presets from today', () => {
  expect(getPresetRanges(ONE_DAY, SUNDAY, 1)).toEqual({
    thisWeek: { start: MONDAY, end: SUNDAY },
    nextThreeWeeks: { start: MONDAY, end: '2027-03-21' },
    thisMonth: { start: MONDAY, end: '2027-03-31' },
    wholeProject: ONE_DAY,
  });
});

it("starts the week on the language's first weekday", () => {
  expect(getPresetRanges(ONE_DAY, SUNDAY, 7).thisWeek.start).toBe(SUNDAY);
});

it('extends the whole project to a report after the last task', () => {
  expect(getProjectRange(createChain(), [NEXT_TUESDAY])).toEqual({
    start: MONDAY,
    end: NEXT_TUESDAY,
  });
});

it('selects records by their local date', () => {
  const instructions = ['00:00', '23:59', '24:00'].map((time) =>
    createInstruction({ issuedAt: getMondayInstant(time) }),
  );
  const dailyReports = [MONDAY, TUESDAY].map((date) => createDailyReport({ date }));
  expect(filterRecordsByRange({ dailyReports, instructions }, ONE_DAY)).toEqual({
    dailyReports: dailyReports.slice(0, 1),
    instructions: instructions.slice(0, 2),
  });
});
