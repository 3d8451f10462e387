import { changeCalendar } from '@Scheduling/index';

import {
  createChain,
  createData,
  createException,
  expectEditError,
  getRows,
  NEXT_MONDAY,
  NEXT_TUESDAY,
  THURSDAY,
  TUESDAY,
} from './fixtures';

const chain = createChain();
const rainDay = { date: TUESDAY, isWorking: false, reason: 'Rain' };
const chainWithHoliday = createData(chain.tasks, chain.dependencies, {
  calendarExceptions: [createException(TUESDAY)],
});

it('creates a complete exception with the derived id', () => {
  const { id, ...fields } = { ...createException(TUESDAY), reason: 'Rain' };
  expect(changeCalendar(chain, { exceptions: [rainDay] })[0]).toEqual({
    type: 'calendarException',
    id,
    fields,
  });
});

it('moves the finish by one working day for a holiday inside a critical task', () => {
  expect(getRows(chain, changeCalendar(chain, { exceptions: [rainDay] })).c.end).toBe(NEXT_MONDAY);
});

it('writes only the changed fields of an existing exception', () => {
  const changes = changeCalendar(chainWithHoliday, { exceptions: [rainDay] });
  expect(changes.map((change) => change.fields)).toEqual([{ reason: 'Rain' }]);
});

it('shortens a task but leaves its successor when a holiday is removed', () => {
  const { a, b } = getRows(
    chainWithHoliday,
    changeCalendar(chainWithHoliday, { removedDates: [TUESDAY] }),
  );
  expect([a.end, b.start]).toEqual([TUESDAY, THURSDAY]);
});

it('reschedules on a shorter work week', () => {
  expect(getRows(chain, changeCalendar(chain, { workWeek: [1, 2, 3] })).c.start).toBe(NEXT_TUESDAY);
});

it('changes nothing for the same work week in another order', () => {
  expect(changeCalendar(chain, { workWeek: [5, 4, 3, 2, 1] })).toEqual([]);
});

it('refuses an empty work week', () => {
  expectEditError(() => changeCalendar(chain, { workWeek: [] }), 'emptyWorkWeek');
});

it('refuses an exception after 2099', () => {
  const exceptions = [{ ...rainDay, date: '2100-01-01' }];
  expectEditError(() => changeCalendar(chain, { exceptions }), 'dateOutOfRange');
});
