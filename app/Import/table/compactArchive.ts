// SheetJS holds a whole workbook in memory several times over. It gets a copy of the archive
// without formulas, empty cells and unused parts, which are most of a day-per-column Gantt.
import { MAX_UNPACKED_IMPORT_BYTES } from '@Constants/limits';
import { utils } from '@e965/xlsx';
import { strFromU8, strToU8, type Unzipped, unzipSync } from 'fflate';

import { ImportError } from '../ImportError';
import { scaleSteps, type Steps } from '../steps';
import { assertCellCount, assertSheetRowCount } from './sheetLimits';

/** SheetJS parses this much markup within a 256 MB heap. */
const MAX_COMPACTED_BYTES = 24 * 1024 * 1024;
const CHUNK_BYTES = 256 * 1024;
const UNUSED_PART = /\/(media|embeddings|pivotCache|charts|model)\/|calcChain|vbaProject/;
const SHEET_PART = /worksheets\/[^/]+\.xml$/;

const ROW_END = '</row>';
const CELL_ADDRESS_PREFIX = '<c r="';
const FORMULA = /<f(?: [^<>]*)?(?:\/>|>[^<]*<\/f>)/g;
// A cell or row without an address follows the previous one, which must then be kept.
const EMPTY_CELL = /<c [^<>]*(?:\/>|>(?:<v ?\/>|<v><\/v>)?<\/c>)(?=<c r=|<\/row>)/g;
const EMPTY_ROW = /<row [^<>]*(?:\/>|><\/row>)(?=<row r=|<\/sheetData>)/g;

function assertCompactedSize(byteCount: number): void {
  if (byteCount > MAX_COMPACTED_BYTES) throw new ImportError('cellLimit');
}

/** Checks the declared sizes first. fflate inflates no part beyond its declared size. */
export function unpackArchive(bytes: Uint8Array): Unzipped {
  let unpackedByteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize, size }) => {
      unpackedByteCount += Math.max(originalSize, size);
      return false;
    },
  });
  if (unpackedByteCount > MAX_UNPACKED_IMPORT_BYTES) throw new ImportError('unpackedTooLarge');
  return unzipSync(bytes, { filter: ({ name }) => !UNUSED_PART.test(name) });
}

/** Returns the remaining markup, with one character for each byte. */
function* compactSheet(part: Uint8Array): Steps<string> {
  let markup = '';
  let lastRow = '';
  for (let start = 0; start < part.length; start += CHUNK_BYTES) {
    yield start / part.length;
    const chunk = (lastRow + strFromU8(part.subarray(start, start + CHUNK_BYTES), true))
      .replace(FORMULA, '')
      .replace(EMPTY_CELL, '')
      .replace(EMPTY_ROW, '');
    const lastRowIndex = chunk.lastIndexOf('<row');
    lastRow = lastRowIndex === -1 ? '' : chunk.slice(lastRowIndex);
    markup += chunk.slice(0, chunk.length - lastRow.length);
    assertCompactedSize(markup.length + lastRow.length);
  }
  return markup + lastRow;
}

/** Returns, for each row that has a value, the number of columns up to its last cell. */
function measureRowWidths(markup: string): number[] {
  return markup
    .split(ROW_END)
    .filter((row) => row.includes('</v>') || row.includes('</is>'))
    .map((row) => {
      const column = /^<c r="([A-Z]+)/.exec(row.slice(row.lastIndexOf(CELL_ADDRESS_PREFIX)))?.[1];
      return column ? utils.decode_col(column) + 1 : 0;
    });
}

/** Compacts the sheets among `parts` in place. Throws when what remains is past a limit. */
export function* compactArchive(parts: Unzipped): Steps<void> {
  const paths = Object.keys(parts);
  let byteCount = 0;
  let cellCount = 0;
  for (const [index, path] of paths.entries()) {
    if (SHEET_PART.test(path)) {
      const steps = compactSheet(parts[path]);
      const markup = yield* scaleSteps(steps, index / paths.length, (index + 1) / paths.length);
      const rowWidths = measureRowWidths(markup);
      assertSheetRowCount(rowWidths.length);
      for (const width of rowWidths) cellCount += width;
      assertCellCount(cellCount);
      parts[path] = strToU8(markup, true);
    }
    byteCount += parts[path].length;
    assertCompactedSize(byteCount);
  }
}
