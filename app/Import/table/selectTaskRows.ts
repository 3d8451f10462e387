import { MAX_TEXT_LENGTH } from '@Constants/limits';

import { createWarning } from '../draft';
import { ImportError } from '../ImportError';
import { assertTaskCount } from '../limits';
import { iterateInSteps, type Steps } from '../steps';
import { COLUMN_FIELDS, type ImportWarning, type RowReference } from '../types';
import { completeNames } from './completeNames';
import { isDateCell } from './dateText';
import { fillRepeatedValues } from './fillRepeatedValues';
import { measureIndentation } from './readOutline';
import {
  getCell,
  hasContent,
  hasScheduleValues,
  locateCell,
  SCHEDULE_FIELDS,
  type SheetRow,
  type Table,
} from './sheet';
import { createTotalRowTest } from './totalRows';

const NUMBER_FIELDS = ['id', 'wbs', 'level'] as const;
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

/** True for a row with values or a successor, or whose number or indentation gives its level. */
function isEvidentTask(table: Table, row: SheetRow, nextRow = row): boolean {
  return (
    TASK_FIELDS.some((field) => getCell(table, row, field) !== '') ||
    NUMBER_FIELDS.some((field) => getCell(table, row, field) && getCell(table, nextRow, field)) ||
    getCell(table, nextRow, 'predecessors').includes(getCell(table, row, 'name')) ||
    measureIndentation(table, row) > 1
  );
}

/**
 * A row with only a name is a heading when the table starts with one and has several, each above
 * tasks. Otherwise it is an undated task, or spacing when its text is outside the name column.
 */
function markHeadings(table: Table, rows: readonly SheetRow[]): SheetRow[] {
  const isTask = rows.map((row, index) => isEvidentTask(table, row, rows[index + 1]));
  const sectionCount = isTask.filter((value, index) => !value && isTask[index + 1]).length;
  const endIndex = !isTask[0] && sectionCount > 1 ? isTask.lastIndexOf(true) : 0;
  return rows
    .map((row, index): SheetRow =>
      index < endIndex && !isTask[index] ? { ...row, role: 'heading' } : row,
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
  const isTotalOrNote = createTotalRowTest(table);
  const { rows } = fillRepeatedValues({ ...table, rows: completeNames(table) });
  yield* iterateInSteps(rows, (row) => {
    const reference = getRowReference(table, row);
    if (reference.name === '') {
      if (!hasScheduleValues(table, row)) return;
      warnings.push(createWarning(reference, { code: 'unnamedRow' }));
    } else if (isRepeatedHeader(table, row) || isTotalOrNote(row)) {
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
