// Builds workbooks that SheetJS does not write: with empty cells, or with millions of cells.
import { CFB } from '@e965/xlsx';
import { formatColumnLetter } from '@Import/table/sheet';
import { unzipSync, zipSync } from 'fflate';

import { buildWorkbook } from './parsing';

const NUMBER_RECORD_HEADER = Buffer.from([0x03, 0x02, 14, 0]);
const NUMBER_RECORD_BYTES = 18;

/** Each of `cells` is the markup after a cell's address; an empty one is left out. */
export function buildRowMarkup(rowNumber: number, cells: string[]) {
  const markups = cells.map(
    (cell, index) => cell && `<c r="${formatColumnLetter(index)}${rowNumber}"${cell}`,
  );
  return `<row r="${rowNumber}">${markups.join('')}</row>`;
}

/** Each sheet has the header "Name" in A1, followed by its `<row>` elements in `sheetRows`. */
export function buildWorkbookFromMarkup(sheetRows: string[], sharedStrings = '') {
  const sheets = Object.fromEntries(sheetRows.map((_, index) => [`Plan ${index + 1}`, [['Name']]]));
  const parts = unzipSync(buildWorkbook(sheets));

  function insertMarkup(path: string, endTag: string, markup: string) {
    const [start, end] = Buffer.from(parts[path]).toString().split(endTag);
    parts[path] = Buffer.from(start.replace(/<dimension .*?>/, '') + markup + endTag + end);
  }

  sheetRows.forEach((rows, index) =>
    insertMarkup(`xl/worksheets/sheet${index + 1}.xml`, '</sheetData>', rows),
  );
  insertMarkup('xl/sharedStrings.xml', '</sst>', sharedStrings);
  return zipSync(parts, { level: 1 });
}

/** Returns an XLS workbook of one task, with `numberCount` numbers beside it, 250 to a row. */
export function buildXlsWithNumbers(numberCount: number) {
  const bytes = buildWorkbook({ Plan: [['Name'], ['Formwork', 25]] }, { bookType: 'xls' });
  const container = CFB.read(Buffer.from(bytes), { type: 'buffer' });
  const stream = Buffer.from(CFB.find(container, 'Workbook').content);
  const start = stream.indexOf(NUMBER_RECORD_HEADER);
  const records = Array.from({ length: numberCount }, (_, index) => {
    const record = Buffer.from(stream.subarray(start, start + NUMBER_RECORD_BYTES));
    record.writeUInt16LE(1 + Math.floor(index / 250), 4);
    record.writeUInt16LE(1 + (index % 250), 6);
    return record;
  });
  const content = Buffer.concat([stream.subarray(0, start), ...records, stream.subarray(start)]);
  CFB.utils.cfb_add(container, 'Workbook', content);
  return new Uint8Array(CFB.write(container, { type: 'buffer' }));
}
