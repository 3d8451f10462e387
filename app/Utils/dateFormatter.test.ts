import { createDateFormatter } from './dateFormatter';

test.each([
  ['en', 'Wednesday, 20 January'],
  ['ja', '1月20日 水曜日'],
  ['zh', '1月20日 星期三'],
  ['ko', '1월 20일 수요일'],
  ['es', 'miércoles, 20 de enero'],
])('a long date in %s is %s', (language, expected) => {
  expect(createDateFormatter(language).formatDate('2027-01-20', 'long')).toBe(expected);
});

test.each([
  ['en', '2027-01-25', '19 – 25 Jan'],
  ['ja', '2027-01-25', '1月19日〜25日'],
  ['ko', '2027-01-25', '1월 19일 ~ 25일'],
  ['en', '2027-02-02', '19 Jan – 2 Feb'],
  ['en', '2028-01-25', '19 Jan 2027 – 25 Jan 2028'],
])('a range in %s that ends on %s is %s', (language, end, expected) => {
  expect(createDateFormatter(language).formatRange('2027-01-19', end)).toBe(expected);
});

test('a Japanese week starts on Sunday', () => {
  expect(createDateFormatter('ja').weekdays).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

test('the Spanish initial of Wednesday is X', () => {
  expect(createDateFormatter('es').formatWeekday(3, 'narrow')).toBe('X');
});
