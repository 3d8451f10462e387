import { getFailure, getRows, parseLines } from './parsing';

/** Parses one task for each "start,end" in `dateLines`, on 20 January 2027. */
function parseDates(dateLines, { title = '', header = 'name,start,end', ...options } = {}) {
  const lines = [title, header, ...dateLines.map((dates) => `A,${dates}`)];
  return parseLines(lines, { startDate: '2027-01-20', ...options });
}

function getSpans(dateLines, options) {
  return getRows(parseDates(dateLines, options)).map(({ start, end }) => `${start} ${end}`);
}

test.each([
  '3/15',
  '15/3',
  '3.15',
  '15-Mar',
  'Mon 15th March',
  'Mar 15',
  '15 de marzo',
  '15-mar.',
  '３月１５日（月）',
  '3月15号',
  '3월 15일',
])('%s is the nearest 15 March', (text) => {
  expect(parseDates([text])).toMatchObject({ assumedYear: 2027, tasks: [{ start: '2027-03-15' }] });
});

test.each([
  '3/15～3/19',
  '3/15-3/19',
  '3.15—3.19',
  '3月15日～19日',
  '15 Mar to 19 Mar 2027',
  '15–19 Mar',
  'Mar 15-19',
  'del 15 al 19 de marzo',
])('the range %s gives both dates', (text) => {
  expect(getSpans([text], { header: 'name,期間' })).toEqual(['2027-03-15 2027-03-19']);
});

test('a period may be three cells under one header', () => {
  expect(getSpans(['3/1,～,3/5'], { header: '作業,工期,,' })).toEqual(['2027-03-01 2027-03-05']);
});

test('a date that is written once for a day applies to all of its tasks', () => {
  const { tasks } = parseLines(['日付,作業', '3/1,A', '3/2,B', ',C'], { year: 2027 });
  expect(tasks.map(({ start }) => start)).toEqual(['2027-03-01', '2027-03-02', '2027-03-02']);
});

test('a range of numbers under another header is no period', () => {
  expect(parseLines(['name,depth', 'A,1.5-2.5']).hasFileDates).toBe(false);
});

test('dates continue past New Year', () => {
  expect(getSpans(['12/14,12/18', '12/21,1/8', '1/11,1/15', '12/7,12/9'])).toEqual([
    '2026-12-14 2026-12-18',
    '2026-12-21 2027-01-08',
    '2027-01-11 2027-01-15',
    '2026-12-07 2026-12-09',
  ]);
});

test('a trade that is listed last can start in the first month', () => {
  expect(getSpans(['4/15,8/31', '9/1,12/24', '4/5,4/9']).at(-1)).toBe('2027-04-05 2027-04-09');
});

describe('a date that fits two years', () => {
  const dateLines = ['4/1,10/29', '11/1,3/31', '4/17,4/21'];

  test('fails with both readings', () => {
    expect(getFailure(() => parseDates(dateLines))).toMatchObject({
      code: 'ambiguousYear',
      value: '4/17',
      readings: [
        { yearRule: 'withinSchedule', date: '2027-04-17' },
        { yearRule: 'afterPreviousRow', date: '2028-04-17' },
      ],
    });
  });

  test('follows the given rule', () => {
    expect(getSpans(dateLines, { yearRule: 'afterPreviousRow' })[2]).toBe('2028-04-17 2028-04-21');
  });
});

test.each([
  [['4/15,4/16', '12/20,12/21'], '2026-12-20', '2027-12-20'],
  [['1/15,1/18', '12/20,12/21'], '2026-12-20', '2027-12-20'],
  [['9/14,9/15', '3/31,3/31'], '2026-03-31', '2027-03-31'],
])('after a long gap in %j, the year is asked for', (dateLines, earlierDate, laterDate) => {
  expect(getFailure(() => parseDates(dateLines)).readings).toEqual([
    { yearRule: 'withinSchedule', date: earlierDate },
    { yearRule: 'afterPreviousRow', date: laterDate },
  ]);
});

test.each([
  ['Programme 2028', 2028],
  ['令和9年度 工程表', 2028],
  ['作成日 2027/12/20', 2028],
  ['1998 Oak Street', 2027],
])('under the title "%s", 1/17 is in %d', (title, year) => {
  expect(parseDates(['1/17'], { title }).assumedYear).toBe(year);
});

test('a weekday settles the year', () => {
  expect(parseDates(['1/17(月)']).assumedYear).toBe(2028);
});

test('a later date with a year settles the year', () => {
  expect(parseDates(['11/15', '2029-01-10']).assumedYear).toBe(2028);
});

test('a given year moves every date', () => {
  expect(getSpans(['12/20,1/7', '1/10,1/14'], { year: 2027 })).toEqual([
    '2027-12-20 2028-01-07',
    '2028-01-10 2028-01-14',
  ]);
});

test('a Japanese table has the month first', () => {
  expect(getSpans(['3/1,3/4'], { header: '作業,開始,終了' })).toEqual(['2027-03-01 2027-03-04']);
});

test.each([
  [['3/1,3/4'], 'ambiguousDateOrder'],
  [['3/18,3/16'], 'endBeforeStart'],
  [['2/22,2/29'], 'invalidDate'],
])('%j fails with %s', (dateLines, code) => {
  expect(getFailure(() => parseDates(dateLines)).code).toBe(code);
});

test('a file with years assumes none', () => {
  expect(parseDates(['2027-03-01']).assumedYear).toBeUndefined();
});
