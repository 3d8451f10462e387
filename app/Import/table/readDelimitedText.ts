import Papa from 'papaparse';

import { ImportError } from '../ImportError';
import { cleanText } from '../text';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './findTable';
import { hasContent, type Sheet, type SheetRow } from './sheet';
import { assertCellCount, assertSheetRowCount } from './sheetLimits';

const DELIMITERS = ['\t', ',', ';', '|'];
const SAMPLE_LENGTH = 16_384;
/** Excel's hint for the delimiter. It is not a row of the sheet. */
const DELIMITER_LINE = /^"?sep=(.)"?\n/i;

/** Prefers the delimiter that reveals the most headers, then the one that splits the most rows. */
function chooseDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const rows = data.map((cells, index) => ({ rowNumber: index + 1, cells }));
    const splitRowCount = data.filter((cells) => cells.length > 1).length;
    return { delimiter, score: findHeader(rows).score, splitRowCount };
  });
  // Under a lone "Name" header, commas are part of the names.
  if (candidates.every(({ score }) => score === 1)) return '\t';
  return candidates.reduce((best, next) =>
    (next.score - best.score || next.splitRowCount - best.splitRowCount) > 0 ? next : best,
  ).delimiter;
}

/** Turns `a, "b, c"` into `a,"b, c"`: a quote opens a field only directly after the delimiter. */
function removeSpaceBeforeQuotes(text: string, delimiter: string): string {
  if (delimiter === '\t' || !text.includes(`${delimiter} "`)) return text;
  const quotedField = new RegExp(`(^|[${delimiter}]) ?((?:"[^"]*")+)(?=[${delimiter}]|$)`, 'gm');
  return text.replace(quotedField, '$1$2');
}

/** Reads CSV, TSV or cells copied from a spreadsheet. */
export function readDelimitedText(fileText: string): Sheet {
  const cleanedText = cleanText(fileText);
  const delimiterHint = DELIMITER_LINE.exec(cleanedText)?.[1] ?? '';
  const text = cleanedText.replace(DELIMITER_LINE, '');
  const delimiter = DELIMITERS.includes(delimiterHint) ? delimiterHint : chooseDelimiter(text);
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let cellCount = 0;
  Papa.parse<string[]>(removeSpaceBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before the first step can refuse it.
    fastMode: false,
    step: ({ data: cells, errors }) => {
      rowNumber++;
      if (errors.length > 0) throw new ImportError('unbalancedQuote', { rowNumber });
      if (!cells.some(hasContent)) return;
      rows.push({ rowNumber, cells });
      cellCount += cells.length;
      assertSheetRowCount(rows.length);
      assertCellCount(cellCount);
    },
  });
  return { name: '', rows };
}
