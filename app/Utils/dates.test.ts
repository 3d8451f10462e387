import {
  addDays,
  countDaysBetween,
  getToday,
  getWeekday,
  isSupportedDate,
  listDates,
} from './dates';

describe('isSupportedDate', () => {
  it.each(['1990-01-01', '2028-02-29', '2099-12-31'])('accepts %s', (date) => {
    expect(isSupportedDate(date)).toBe(true);
  });

  it.each(['1989-12-31', '2100-01-01', '2027-02-29', '2027-3-1', '2027-03-01T00:00', ''])(
    'rejects "%s"',
    (date) => {
      expect(isSupportedDate(date)).toBe(false);
    },
  );
});

it.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-12-31', 1, '2028-01-01'],
  ['2027-03-01', -1, '2027-02-28'],
])('addDays(%s, %i) is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

it('counts negative days to an earlier date', () => {
  expect(countDaysBetween('2027-03-08', '2027-03-01')).toBe(-7);
});

it('numbers Monday 1 and Sunday 7', () => {
  expect(['2027-03-01', '2027-03-07'].map(getWeekday)).toEqual([1, 7]);
});

it('lists both ends of a range', () => {
  expect(listDates({ start: '2027-02-28', end: '2027-03-01' })).toEqual([
    '2027-02-28',
    '2027-03-01',
  ]);
});

it('lists nothing for a reversed range', () => {
  expect(listDates({ start: '2027-03-08', end: '2027-03-01' })).toEqual([]);
});

describe('getToday', () => {
  afterEach(() => jest.useRealTimers());

  it('returns the local date until midnight', () => {
    jest.useFakeTimers({ now: new Date(2027, 2, 1, 23, 59) });
    expect(getToday()).toBe('2027-03-01');
  });
});
