import { type CellObject, type Range, read, SSF, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { zipSync } from 'fflate';

import { buildIsoDate } from '../dates';
import { ImportError } from '../ImportError';
import { iterateInSteps, scaleSteps, type Steps } from '../steps';
import { cleanText } from '../text';
import { assertXlsCellCount } from './assertXlsCellCount';
import { compactArchive, unpackArchive } from './compactArchive';
import { readIndents, type SheetIndents } from './readIndents';
import { hasContent, type Sheet, type SheetRow } from './sheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of Excel 97–2003 workbooks, and of every encrypted workbook. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const ERROR_CELL_TEXT = '#ERROR';
const TWO_DECIMALS_FORMAT = /^0\.00(?![0%E])/;

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

export function isWorkbook(bytes: Uint8Array): boolean {
  return hasSignature(bytes, ZIP_SIGNATURE) || hasSignature(bytes, COMPOUND_FILE_SIGNATURE);
}

/** Runs a library call, and translates its failure into an `ImportError`. */
function translateFailure<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    const isEncrypted = cause instanceof Error && /password|encrypt/i.test(cause.message);
    throw new ImportError(isEncrypted ? 'passwordProtected' : 'damagedWorkbook', {}, { cause });
  }
}

function parseWorkbook(bytes: Uint8Array): WorkBook {
  return translateFailure(() =>
    read(bytes, {
      type: 'array',
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    }),
  );
}

function formatCell(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.t === 'e') return ERROR_CELL_TEXT;
  if (typeof cell?.v !== 'number') return cleanText(String(cell?.v ?? ''));
  const numberFormat = String(cell.z ?? '');
  if (SSF.is_date(numberFormat)) {
    // A formula that refers to an empty date gives 0.
    if (cell.v === 0) return '';
    const parts = SSF.parse_date_code(cell.v, { date1904 });
    return (parts && buildIsoDate(parts.y, parts.m, parts.d)) ?? String(cell.v);
  }
  // The last zero of 3.10 tells a date or a WBS number from 3.1.
  if (TWO_DECIMALS_FORMAT.test(numberFormat)) return cell.v.toFixed(2);
  const isPercent = numberFormat.replace(/"[^"]*"|\\./g, '').includes('%');
  // Twelve digits drop the noise of binary fractions: 0.6 * 100 is not exactly 60.
  const value = Number((isPercent ? cell.v * 100 : cell.v).toPrecision(12));
  return isPercent ? `${value}%` : String(value);
}

function addMergedCells(rows: readonly SheetRow[], merges: readonly Range[]): void {
  const indexesByRowNumber = new Map(rows.map(({ rowNumber }, index) => [rowNumber, index]));
  for (const { s: first, e: last } of merges) {
    const firstIndex = indexesByRowNumber.get(first.r + 1);
    if (firstIndex === undefined) continue;
    for (let index = firstIndex + 1; rows[index]?.rowNumber <= last.r + 1; index++) {
      (rows[index].mergedCells ??= [])[first.c] = rows[firstIndex].cells[first.c];
    }
  }
}

function* readRows(
  worksheet: WorkSheet | undefined,
  indents: SheetIndents | undefined,
  date1904: boolean,
): Steps<SheetRow[]> {
  const rows: SheetRow[] = [];
  const data: (CellObject[] | undefined)[] = worksheet?.['!data'] ?? [];
  yield* iterateInSteps(data, (rowCells, rowIndex) => {
    const cells = rowCells?.map((cell) => formatCell(cell, date1904));
    if (cells?.some(hasContent)) {
      rows.push({ rowNumber: rowIndex + 1, cells, indents: indents?.get(rowIndex) });
    }
  });
  addMergedCells(rows, worksheet?.['!merges'] ?? []);
  return rows;
}

/** Returns the visible sheets that have content. */
export function* readWorkbook(bytes: Uint8Array): Steps<Sheet[]> {
  const parts = hasSignature(bytes, ZIP_SIGNATURE)
    ? translateFailure(() => unpackArchive(bytes))
    : null;
  if (parts) yield* scaleSteps(compactArchive(parts), 0, 0.3);
  else translateFailure(() => assertXlsCellCount(bytes));
  yield 0.3;
  // SheetJS inflates without a size limit, so it gets the checked parts, stored uncompressed.
  const workbook = parseWorkbook(parts ? zipSync(parts, { level: 0 }) : bytes);
  yield 0.7;
  const indents = parts ? readIndents(parts) : [];
  const date1904 = Boolean(workbook.Workbook?.WBProps?.date1904);

  const sheets: Sheet[] = [];
  const share = 0.3 / workbook.SheetNames.length;
  for (const [index, name] of workbook.SheetNames.entries()) {
    if (workbook.Workbook?.Sheets?.[index]?.Hidden) continue;
    const rowSteps = readRows(workbook.Sheets[name], indents[index], date1904);
    const rows = yield* scaleSteps(rowSteps, 0.7 + share * index, 0.7 + share * (index + 1));
    if (rows.length > 0) sheets.push({ name, rows });
  }
  if (sheets.length === 0) throw new ImportError('emptyFile');
  return sheets;
}
