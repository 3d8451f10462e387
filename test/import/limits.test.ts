import { randomBytes } from 'node:crypto';

import { openScheduleFile, parseScheduleFile } from '@Import/index';
import { zipSync } from 'fflate';

import { buildProjectXml } from './fixtures';
import { buildWorkbookWithRows, getFailure, parseLines, parseText } from './parsing';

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

test('a sheet of 200,000 filled rows is refused before it is parsed', () => {
  const bytes = buildWorkbookWithRows('<row><c><v>1</v></c></row>'.repeat(200_000));
  const steps = openScheduleFile({ fileName: 'plan.xlsx', bytes });
  expect(getFailure(() => steps.next()).code).toBe('taskLimit');
});

test('rows that are only formatted do not count towards the limit', () => {
  const bytes = buildWorkbookWithRows('<row><c s="0"/></row>'.repeat(200_000));
  expect(parseScheduleFile({ fileName: 'plan.xlsx', bytes }).tasks).toHaveLength(1);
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
