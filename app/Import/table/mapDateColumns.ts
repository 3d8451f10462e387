import type { ColumnMapping } from '../types';
import { splitDateRange } from './dateRange';
import { isDateCell, parseDateText } from './dateText';
import { isPlainDateHeader } from './headers';
import type { SheetRow } from './sheet';

/**
 * Finds the dates of a table that has no start or end header: a column of ranges, or dates under a
 * header such as "Date" or "工期". That header may also span an end, as in "3/1", "～", "3/5".
 */
export function mapDateColumns(
  mapping: ColumnMapping,
  headers: readonly string[],
  topRows: readonly SheetRow[],
): ColumnMapping {
  if (mapping.start !== undefined || mapping.end !== undefined) return mapping;
  const { duration, ...otherColumns } = mapping;
  const mappedIndexes = Object.values(otherColumns);
  const hasDateHeader = headers.map(
    (header, index) => index === duration || isPlainDateHeader(header),
  );

  function isStartCell(cell: string, index: number): boolean {
    if (mappedIndexes.includes(index)) return false;
    const { start, end } = splitDateRange(cell);
    const isRange = end !== '' && parseDateText(end) !== null;
    return hasDateHeader[index] ? isRange || isDateCell(start) : isRange && isDateCell(start);
  }

  for (const { cells } of topRows) {
    const start = cells.findIndex((cell, index) => cell && isStartCell(cell, index));
    if (start === -1) continue;
    const end = [start + 1, start + 2].find((index) => !headers[index] && isDateCell(cells[index]));
    return { ...(start === duration ? otherColumns : mapping), start, end };
  }
  return mapping;
}
