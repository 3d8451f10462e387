import { MAX_TEXT_LENGTH } from '@Constants/limits';

import { END_OF_DAY_TIME, parseAssignees } from '../cellNotation';
import { createWarning, type Draft, type DraftTask } from '../draft';
import { ImportError } from '../ImportError';
import { assertTaskCount } from '../limits';
import { iterateInSteps, scaleSteps, type Steps } from '../steps';
import { toSingleLine } from '../text';
import { COLUMN_FIELDS, type DateOrder, type ImportWarning, type RowReference } from '../types';
import { normalizeCode } from './codes';
import { getDateCell, readDateColumns } from './dateColumns';
import { isDateCell } from './dateText';
import { createDurationReader, readProgressColumn } from './numberColumns';
import { readDependencies } from './readDependencies';
import { readOutline } from './readOutline';
import {
  getCell,
  getValueCell,
  hasColumn,
  hasContent,
  locateCell,
  type SheetRow,
  type Table,
} from './sheet';

const TOTAL_LABEL = /^((grand |sub-?)?totals?|totales|[合小総]?計|[合小总]计|[합소총]계):?$/i;
const SCHEDULE_FIELDS = ['start', 'end', 'duration', 'predecessors'] as const;

function getRowReference(table: Table, row: SheetRow): RowReference {
  return { rowNumber: row.rowNumber, name: getCell(table, row, 'name') };
}

function isRepeatedHeader(table: Table, row: SheetRow): boolean {
  return row.cells.every((cell, index) => !cell || cell.trim() === table.headers[index]);
}

function isTotalRow(table: Table, row: SheetRow, name: string): boolean {
  return TOTAL_LABEL.test(name) && getValueCell(table, row, 'start') === '';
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

/** Skips titles and spacing, and reports a skipped row that has schedule values. */
function* selectTaskRows(table: Table, warnings: ImportWarning[]): Steps<SheetRow[]> {
  for (const row of table.rowsAboveHeader) {
    if (!isDateCell(getCell(table, row, 'start'))) continue;
    warnings.push(createWarning(getRowReference(table, row), { code: 'nonTaskRow' }));
  }
  const taskRows: SheetRow[] = [];
  yield* iterateInSteps(table.rows, (row) => {
    const reference = getRowReference(table, row);
    if (reference.name === '') {
      const hasValues = SCHEDULE_FIELDS.some((field) => getValueCell(table, row, field) !== '');
      if (hasValues) warnings.push(createWarning(reference, { code: 'unnamedRow' }));
    } else if (isRepeatedHeader(table, row) || isTotalRow(table, row, reference.name)) {
      warnings.push(createWarning(reference, { code: 'nonTaskRow' }));
    } else {
      assertCellLengths(table, row);
      const value = findExtraCells(table, row).join(', ');
      if (value) warnings.push(createWarning(reference, { code: 'extraCells', value }));
      taskRows.push(row);
      assertTaskCount(taskRows.length);
    }
  });
  return taskRows;
}

/** A work type or group is often one merged cell beside all of its rows. */
function readCategory(table: Table, row: SheetRow, field: 'workType' | 'group'): string {
  const mergedCell = row.mergedCells?.[table.mapping[field] ?? -1] ?? '';
  return toSingleLine(getCell(table, row, field) || mergedCell.trim());
}

export function* readTable(table: Table, dateOrder: DateOrder | undefined): Steps<Draft> {
  if (!hasColumn(table, 'name')) throw new ImportError('nameColumnMissing');
  const warnings: ImportWarning[] = table.isGuessed ? [{ code: 'columnsGuessed' }] : [];
  const rows = yield* scaleSteps(selectTaskRows(table, warnings), 0, 0.1);
  const datesByText = yield* scaleSteps(readDateColumns(table, rows, dateOrder), 0.1, 0.3);
  const progressValues = readProgressColumn(table, rows, warnings);
  const readDuration = createDurationReader(table);

  const tasks: DraftTask[] = [];
  const taskSteps = iterateInSteps(rows, (row, index) => {
    tasks.push({
      rowNumber: row.rowNumber,
      name: toSingleLine(getCell(table, row, 'name')),
      start: datesByText.get(getDateCell(table, row, 'start')) ?? null,
      end: datesByText.get(getDateCell(table, row, 'end')) ?? null,
      duration: readDuration(row),
      isEndOfDay: getValueCell(table, row, 'end').includes(END_OF_DAY_TIME),
      progress: progressValues[index],
      assignees: parseAssignees(getValueCell(table, row, 'assignees')),
      workType: readCategory(table, row, 'workType'),
      group: readCategory(table, row, 'group'),
      memo: getCell(table, row, 'memo'),
    });
  });
  yield* scaleSteps(taskSteps, 0.3, 0.7);

  // A table without a WBS column may number its rows 1, 1.1, 1.2 under "No.".
  const wbsField = hasColumn(table, 'wbs') ? 'wbs' : 'id';
  const wbsCodes = rows.map((row) => normalizeCode(getValueCell(table, row, wbsField)));
  const parentIndexes = readOutline(table, rows, wbsCodes, tasks, warnings);
  const dependencySteps = readDependencies(table, rows, wbsCodes, tasks, warnings);
  const dependencies = yield* scaleSteps(dependencySteps, 0.7, 1);
  return { title: table.title, tasks, parentIndexes, dependencies, warnings };
}
