import { escapeCell } from '@Import/cellNotation';
import Papa from 'papaparse';

import { describeDependencies, getFailure, parseLines, parseText } from './parsing';

/** Parses a table with one task for each of `values` in the column `header`. */
function parseColumn(header, values, options = {}) {
  return parseLines([`name\t${header}`, ...values.map((value) => `A\t${value}`)], options).tasks;
}

describe('dates', () => {
  test.each([
    '2027/3/2',
    '2027-03-02T08:00:00',
    '20270302',
    '46448',
    '2-Mar-27',
    '02-Mar-27 A',
    '02-Mar-27*',
    '2nd March 2027',
    'Tuesday, March 2, 2027',
    'Mar 2, 2027 8:00 AM',
    'Tue 3/2/27',
    'mar 02/03/27',
    '2 de marzo de 2027',
    '2027年3月2日(火)',
    '2027年3月2日 星期二',
    '2027年3月2号',
    '令和９年３月２日',
    'R9.3.2',
    '2027. 3. 2.',
    "'27.03.02",
    '2027년 3월 2일',
  ])('%s is 2 March 2027', (text) => {
    expect(parseColumn('start', [text])).toMatchObject([{ start: '2027-03-02' }]);
  });

  test.each([
    ['期間', '2027/3/1～2027/3/5'],
    ['工期', '2027年3月1日至2027年3月5日'],
    ['공사기간', '2027.03.01 ~ 2027.03.05'],
    ['Period', '1 Mar 2027 - 5 Mar 2027'],
  ])('a column %s may hold both dates as %s', (header, text) => {
    expect(parseColumn(header, [text])).toMatchObject([{ start: '2027-03-01', durationDays: 5 }]);
  });

  test('a Japanese table may start with a two-digit year', () => {
    expect(parseColumn('開始日', ['27/03/02 (火)'])).toMatchObject([{ start: '2027-03-02' }]);
  });

  test('one day above 12 settles the order for the whole file', () => {
    expect(parseColumn('start', ['01/03/2027', '15/03/2027'])[0].start).toBe('2027-03-01');
  });

  test('an order that nothing settles fails with both readings', () => {
    expect(getFailure(() => parseColumn('start', ['01/03/2027']))).toMatchObject({
      code: 'ambiguousDateOrder',
      readings: [
        { order: 'dayFirst', date: '2027-03-01' },
        { order: 'monthFirst', date: '2027-01-03' },
      ],
    });
  });

  test('a given order is used', () => {
    expect(parseColumn('start', ['02/03/2027'], { dateOrder: 'monthFirst' })[0].start).toBe(
      '2027-02-03',
    );
  });

  test('a file that mixes both orders is refused', () => {
    const failure = getFailure(() =>
      parseColumn('start', ['15/03/2027', '16/03/2027', '03/17/2027']),
    );
    expect(failure).toMatchObject({ code: 'invalidDate', rowNumber: 4 });
  });
});

test.each([
  ['start', '2027-02-30', 'invalidDate'],
  ['start', 'next week', 'invalidDate'],
  ['start', 'Mar-27', 'invalidDate'],
  ['start', '1989-12-31', 'dateOutOfRange'],
  ['duration', 'long', 'invalidDuration'],
  ['duration', '-2', 'invalidDuration'],
  ['progress', '120%', 'invalidProgress'],
])('a %s of "%s" fails with %s and its cell', (column, value, code) => {
  expect(getFailure(() => parseColumn(column, [value]))).toEqual({
    code,
    rowNumber: 2,
    column,
    value,
  });
});

test.each([
  ['duration', '3 days?', 3],
  ['duration', '2 wks', 10],
  ['duration', '12h', 2],
  ['日数', '３日', 3],
  ['Duration (weeks)', '2', 10],
])('%s "%s" is %d working days', (header, text, durationDays) => {
  expect(parseColumn(header, [text])).toMatchObject([{ durationDays }]);
});

test.each([
  { values: ['60', '1'], expected: [60, 1] },
  { values: ['0,6', '1'], expected: [60, 100] },
  { values: ['１％', ''], expected: [1, 0] },
  { values: ['Done', '-'], expected: [100, 0] },
])('progress $values is $expected', ({ values, expected }) => {
  expect(parseColumn('progress', values).map(({ progress }) => progress)).toEqual(expected);
});

describe('predecessors', () => {
  test.each([
    ['id', ['id,WBS,name,predecessors', '1,1,S,', '2,1.1,A,', '3,2,B,2']],
    ['WBS number', ['WBS,name,predecessors', '1,S,', '1.1,T,', '1.10,A,', '2,B,1.10FS']],
    ['position', ['name,predecessors', 'S,', ',', 'A,', 'B,3']],
    ['name', ['name,predecessors', 'A,', 'B,a']],
  ])('are found by %s', (_, lines) => {
    expect(describeDependencies(parseLines(lines))).toEqual(['A FS+0 B']);
  });

  test.each([
    ['unknownPredecessor', ['1,A,', '3,B,2']],
    ['ambiguousPredecessor', ['2,A,', '2,C,', '3,B,2']],
  ])('are left out and listed as %s', (code, lines) => {
    const { dependencies, warnings } = parseLines(['id,name,predecessors', ...lines]);
    expect(dependencies).toEqual([]);
    expect(warnings[0]).toMatchObject({ code, name: 'B', predecessor: '2' });
  });
});

test.each(['=1+1', '<b>', '1.10', "'=A1", '- trim', 'a, "b", c', '\uFA19田'])(
  'the escaped text %s returns unchanged',
  (text) => {
    const csv = Papa.unparse([
      ['name', 'memo'],
      [escapeCell(text), escapeCell(text)],
    ]);
    expect(parseText(csv).tasks).toMatchObject([{ name: text, memo: text }]);
  },
);

test.each(['5 días hábiles', '5 días laborables', '7 días naturales', '7日历天'])(
  'a duration of %s is five working days',
  (text) => {
    expect(parseColumn('duration', [text])).toMatchObject([{ durationDays: 5 }]);
  },
);
