import { MAX_TEXT_LENGTH } from '@Constants/limits';

import { createWarning } from '../draft';
import { ImportError } from '../ImportError';
import { assertTaskCount } from '../limits';
import { iterateInSteps, type Steps } from '../steps';
import { COLUMN_FIELDS, type ImportWarning, type RowReference } from '../types';
import { completeNames } from './completeNames';
import { isDateCell } from './dateText';
import { fillRepeatedValues } from './fillRepeatedValues';
import {
  getCell,
  getValueCell,
  hasColumn,
  hasContent,
  locateCell,
  SCHEDULE_FIELDS,
  type SheetRow,
  type Table,
} from './sheet';

const SUBTOTAL_LABEL = /^sub[- ]?total\b|\bsub[- ]?total$|(小\s*[計计]|소\s*계)$/i;
/** "設計" and "설계" (design) also end in the character for a total. */
const TOTAL_LABEL = /^(grand )?total(s|es)?\b|\btotals?$|(^|\s|[合総总합총]\s*)[計计계]$/i;
const DECORATION = /^[(（【[<〈*■\s]+|[)）】\]>〉:：\s]{1,3}$/g;
const NOTE_LABEL = /^(※|(notes?|notas?|注記?|備考|备注|说明|주|비고)\s*\d?[:：)）])/i;
const TASK_FIELDS = [...SCHEDULE_FIELDS, 'progress', 'assignees'] as const;

function getRowReference(table: Table, row: SheetRow): RowReference {
  return { rowNumber: row.rowNumber, name: getCell(table, row, 'name') };
}

/** Also true for the upper row of a header on two rows. */
function isRepeatedHeader({ headers, mapping }: Table, { cells }: SheetRow): boolean {
  const isRepeat = (cell = '', index: number): boolean => cell.trim() === headers[index];
  if (!isRepeat(cells[mapping.name ?? 0], mapping.name ?? 0)) return false;
  const repeatCount = cells.filter((cell, index) => cell && isRepeat(cell, index)).length;
  return repeatCount > 1 || cells.filter(hasContent).length === 1;
}

/** A task may be called "Total station survey", but then it has an id or a start. */
function isTotalOrNote(table: Table, row: SheetRow, name: string): boolean {
  const hasId = getCell(table, row, 'id') !== '' || getCell(table, row, 'wbs') !== '';
  const hasStart = getValueCell(table, row, 'start') !== '';
  if (hasId && hasStart) return false;
  const label = name.replace(DECORATION, '');
  if (SUBTOTAL_LABEL.test(label) || TOTAL_LABEL.exec(label)?.[0] === label) return true;
  if (hasId || hasStart) return false;
  return NOTE_LABEL.test(name) || (hasColumn(table, 'start') && TOTAL_LABEL.test(label));
}

function assertCellLengths(table: Table, row: SheetRow): void {
  if (row.cells.every((cell = '') => cell.length <= MAX_TEXT_LENGTH)) return;
  const field = COLUMN_FIELDS.find((name) => getCell(table, row, name).length > MAX_TEXT_LENGTH);
  if (field) throw new ImportError('textTooLong', locateCell(table, row, field));
}

/** In delimited text, cells past the last header come from a delimiter that is not quoted. */
function findExtraCells({ sheetName, headers, mapping }: Table, { cells }: SheetRow): string[] {
  if (sheetName !== '' || headers.length === 0 || cells.length <= headers.length) return [];
  const mappedIndexes = Object.values(mapping);
  return cells
    .filter((_, index) => index >= headers.length && !mappedIndexes.includes(index))
    .filter(hasContent);
}

/**
 * A row with only a name is a heading when the table starts with one and has several, each above
 * tasks. Otherwise it is an undated task, or spacing when its text is outside the name column.
 */
function markHeadings(table: Table, rows: readonly SheetRow[]): SheetRow[] {
  const hasValues = rows.map((row) =>
    TASK_FIELDS.some((field) => getCell(table, row, field) !== ''),
  );
  const sectionCount = hasValues.filter((value, index) => !value && hasValues[index + 1]).length;
  const endIndex = !hasValues[0] && sectionCount > 1 ? hasValues.lastIndexOf(true) : 0;
  return rows
    .map((row, index): SheetRow =>
      index < endIndex && !hasValues[index] ? { ...row, role: 'heading' } : row,
    )
    .filter(({ role }) => role !== 'label');
}

/** Skips titles, totals and spacing, and reports a skipped row that has schedule values. */
export function* selectTaskRows(table: Table, warnings: ImportWarning[]): Steps<SheetRow[]> {
  for (const row of table.rowsAboveHeader) {
    if (!isDateCell(getCell(table, row, 'start'))) continue;
    warnings.push(createWarning(getRowReference(table, row), { code: 'nonTaskRow' }));
  }
  const taskRows: SheetRow[] = [];
  const { rows } = fillRepeatedValues({ ...table, rows: completeNames(table) });
  yield* iterateInSteps(rows, (row) => {
    const reference = getRowReference(table, row);
    if (reference.name === '') {
      const hasValues = SCHEDULE_FIELDS.some((field) => getValueCell(table, row, field) !== '');
      if (hasValues) warnings.push(createWarning(reference, { code: 'unnamedRow' }));
    } else if (isRepeatedHeader(table, row) || isTotalOrNote(table, row, reference.name)) {
      warnings.push(createWarning(reference, { code: 'nonTaskRow' }));
    } else {
      assertCellLengths(table, row);
      const value = findExtraCells(table, row).join(', ');
      if (value) warnings.push(createWarning(reference, { code: 'extraCells', value }));
      taskRows.push(row);
      assertTaskCount(taskRows.length);
    }
  });
  return markHeadings(table, taskRows);
}
