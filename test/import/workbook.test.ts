import { utils } from '@e965/xlsx';
import { parseScheduleFile } from '@Import/index';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { buildWorkbook, getFailure, getRows } from './parsing';
import { buildWorkbookFromMarkup } from './rawWorkbooks';

const MARCH_1_SERIAL = 46_447;
const DATE_1904_OFFSET = 1462;

function parseBytes(bytes, options = {}) {
  return parseScheduleFile({ fileName: 'plan.xlsx', bytes, ...options });
}

function buildRows(serial = MARCH_1_SERIAL) {
  return [
    ['作業名', 'Start', 'Progress'],
    ['基礎配筋', { t: 'n', v: serial, z: 'm"月"d"日"' }, { t: 'n', v: 0.01, z: '0%' }],
  ];
}

test.each(['xlsx', 'xls'])(
  '%s cells are read by value, whatever their format shows',
  (bookType) => {
    const { tasks } = parseBytes(buildWorkbook({ Plan: buildRows() }, { bookType }));
    expect(tasks).toMatchObject([{ name: '基礎配筋', start: '2027-03-01', progress: 1 }]);
  },
);

test('the 1904 date system gives the same dates', () => {
  const bytes = buildWorkbook(
    { Plan: buildRows(MARCH_1_SERIAL - DATE_1904_OFFSET) },
    { date1904: true },
  );
  expect(parseBytes(bytes).tasks).toMatchObject([{ start: '2027-03-01' }]);
});

test('the sheet with the schedule is found behind a cover sheet', () => {
  const bytes = buildWorkbook({ Cover: [['Riverside Clinic']], Plan: buildRows() });
  expect(parseBytes(bytes).tasks).toMatchObject([{ name: '基礎配筋' }]);
});

test('a named sheet is read instead', () => {
  const bytes = buildWorkbook({ Plan: buildRows(), Extras: [['Task'], ['Fence']] });
  expect(parseBytes(bytes, { sheetName: 'Extras' }).tasks).toMatchObject([{ name: 'Fence' }]);
});

test('a merged work type applies to each of its rows', () => {
  const sheet = utils.aoa_to_sheet([
    ['Trade', 'Task'],
    ['Rebar', 'A'],
    [null, 'B'],
    [null, 'C'],
  ]);
  sheet['!merges'] = [utils.decode_range('A2:A3')];
  const { tasks, workTypes } = parseBytes(buildWorkbook({ Plan: sheet }));
  expect(tasks.map(({ workTypeId }) => workTypeId)).toEqual([
    workTypes[0].id,
    workTypes[0].id,
    null,
  ]);
});

test("a cell's indent nests its task", () => {
  const parts = unzipSync(
    buildWorkbook({ Plan: [['Task'], ['A'], [{ t: 's', v: 'B', z: '@' }], ['C']] }),
  );
  const styles = strFromU8(parts['xl/styles.xml']);
  parts['xl/styles.xml'] = strToU8(
    styles.replace('/></cellXfs>', '><alignment indent="1"/></xf></cellXfs>'),
  );
  expect(getRows(parseBytes(zipSync(parts))).map(({ wbs }) => wbs)).toEqual(['1', '1.1', '2']);
});

test('a cell without an address keeps its column after an empty cell', () => {
  const bytes = buildWorkbookFromMarkup([
    '<row r="2"><c r="A2" s="0"/><c t="str"><v>Not a name</v></c></row>' +
      '<row r="3"><c t="str"><v>Formwork</v></c></row>',
  ]);
  expect(parseBytes(bytes).tasks).toMatchObject([{ name: 'Formwork' }]);
});

test("a formula's stored result is read", () => {
  const bytes = buildWorkbook({
    Plan: [
      ['Task', 'Start'],
      ['A', { t: 'n', v: MARCH_1_SERIAL, f: 'IF(C2<1,D2,E2)', z: 'm/d' }],
    ],
  });
  expect(parseBytes(bytes).tasks).toMatchObject([{ start: '2027-03-01' }]);
});

test('a date typed as the number 3.10 is not read as 3.1', () => {
  const bytes = buildWorkbook({
    Plan: [
      ['任务', '开始'],
      ['A', { t: 'n', v: 3.1, z: '0.00' }],
    ],
  });
  expect(parseBytes(bytes, { year: 2027 }).tasks).toMatchObject([{ start: '2027-03-10' }]);
});

test('an error value in a date column names its cell', () => {
  const bytes = buildWorkbook({
    Plan: [
      ['Task', 'Start'],
      ['A', { t: 'e', v: 0x17 }],
    ],
  });
  expect(getFailure(() => parseBytes(bytes))).toMatchObject({ code: 'invalidDate', rowNumber: 2 });
});

test('a truncated workbook is refused', () => {
  const bytes = buildWorkbook({ Plan: buildRows() }).subarray(0, 2000);
  expect(getFailure(() => parseBytes(bytes)).code).toBe('damagedWorkbook');
});
