import { randomBytes } from 'node:crypto';

import { parseScheduleFile } from '@Import/index';
import { zipSync } from 'fflate';

import { buildProjectXml } from './fixtures';
import { getFailure, parseLines, parseText } from './parsing';
import { buildRowMarkup, buildWorkbookFromMarkup, buildXlsWithNumbers } from './rawWorkbooks';

const MEGABYTE = 1024 * 1024;

function getFailureCode(fileName, bytes) {
  return getFailure(() => parseScheduleFile({ fileName, bytes })).code;
}

function buildLines(header, count, formatLine) {
  return [header, ...Array.from({ length: count }, (_, index) => formatLine(index))];
}

test('a file over 20 MB is refused', () => {
  expect(getFailureCode('plan.csv', new Uint8Array(20 * MEGABYTE + 1))).toBe('fileTooLarge');
});

test('a workbook is refused by its declared unpacked size', () => {
  const archive = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(MEGABYTE / 8) }));
  const unpackedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(100 * MEGABYTE + 1, unpackedSizeOffset);
  expect(getFailureCode('plan.xlsx', archive)).toBe('unpackedTooLarge');
});

test('a sheet of more than 100,000 filled rows is refused', () => {
  const bytes = buildWorkbookFromMarkup(['<row><c/><c><v>1</v></c></row>'.repeat(100_000)]);
  expect(getFailureCode('plan.xlsx', bytes)).toBe('taskLimit');
});

test('rows that are only formatted do not count towards the limit', () => {
  const rows = `<row><c t="str"><v>A</v></c></row>${'<row><c s="0"/></row>'.repeat(100_000)}`;
  const bytes = buildWorkbookFromMarkup([rows]);
  expect(parseScheduleFile({ fileName: 'plan.xlsx', bytes }).tasks).toHaveLength(1);
});

describe('a cell in the last column of each row', () => {
  function buildWideWorkbook(lastCell) {
    const rows = Array.from({ length: 400 }, (_, index) =>
      buildRowMarkup(index + 2, [' t="str"><v>Formwork</v></c>']).replace(
        '</row>',
        `<c r="XFD${index + 2}"${lastCell}</row>`,
      ),
    );
    return buildWorkbookFromMarkup([rows.join('')]);
  }

  test.each([
    ['only formatted', ' s="0"/>'],
    ['a formula with an empty result', ' t="str"><f>IF(B1,"x","")</f><v></v></c>'],
  ])('does not count when it is %s', (_, lastCell) => {
    const bytes = buildWideWorkbook(lastCell);
    expect(parseScheduleFile({ fileName: 'plan.xlsx', bytes }).tasks).toHaveLength(400);
  });

  test('is refused when it has a value', () => {
    expect(getFailureCode('plan.xlsx', buildWideWorkbook('><v>1</v></c>'))).toBe('cellLimit');
  });
});

test('a workbook with more than 24 MB of texts is refused', () => {
  const bytes = buildWorkbookFromMarkup([''], `<si><t>${'x'.repeat(24 * MEGABYTE)}</t></si>`);
  expect(getFailureCode('plan.xlsx', bytes)).toBe('cellLimit');
});

test('an XLS workbook with more than 300,000 filled cells is refused', () => {
  expect(getFailureCode('plan.xls', buildXlsWithNumbers(300_000))).toBe('cellLimit');
});

test('a CSV file of more than 6,000,000 cells is refused', () => {
  const lines = buildLines('name,memo', 6_000, () => `A${','.repeat(1_000)}`);
  expect(getFailure(() => parseLines(lines)).code).toBe('cellLimit');
});

test.each([
  ['plan.csv', '', 'emptyFile'],
  ['plan.csv', 'name,start', 'noTasks'],
  ['plan.pdf', '%PDF-1.7', 'unsupportedFormat'],
  ['plan.png', '\x89PNG\r\n\x1A\n\0\0\0\rIHDR\0\0', 'unsupportedFormat'],
  ['plan.MPP', 'binary', 'nativeProjectFile'],
])('%s holding %j fails with %s', (fileName, content, expected) => {
  expect(getFailureCode(fileName, Buffer.from(content, 'latin1'))).toBe(expected);
});

test('a chain of 20,000 tasks imports whole', () => {
  const lines = buildLines('id,name,predecessors', 20_000, (index) => `${index + 1},A,${index}SS`);
  expect(parseLines(lines).dependencies).toHaveLength(19_999);
});

test('a table of 20,001 tasks is refused', () => {
  expect(getFailure(() => parseLines(buildLines('name', 20_001, () => 'A'))).code).toBe(
    'taskLimit',
  );
});

test('an XML file of 20,001 tasks is refused', () => {
  expect(getFailure(() => parseText(buildProjectXml(Array(20_001).fill({})))).code).toBe(
    'taskLimit',
  );
});

test('more than 40,000 dependencies are refused', () => {
  const lines = buildLines('name,predecessors', 10_001, () => 'A,1;2;3;4');
  expect(getFailure(() => parseLines(lines)).code).toBe('dependencyLimit');
});

test('the 21st outline level is refused with its row', () => {
  const lines = buildLines('name,level', 21, (index) => `A,${index}`);
  expect(getFailure(() => parseLines(lines))).toMatchObject({ code: 'depthLimit', rowNumber: 22 });
});

test('a text over 10,000 characters is refused with its cell', () => {
  const failure = getFailure(() => parseLines(['name,memo', `A,${'x'.repeat(10_001)}`]));
  expect(failure).toMatchObject({ code: 'textTooLong', rowNumber: 2, column: 'memo' });
});

test('a duration that ends after 2099 is refused with its row', () => {
  const failure = getFailure(() => parseLines(['name,start,days', 'A,2099-12-01,40']));
  expect(failure).toMatchObject({ code: 'dateOutOfRange', rowNumber: 2 });
});
