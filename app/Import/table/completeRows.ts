// Fills in what a table leaves to its layout: names in a neighbouring column, and repeated values.
import type { ColumnField } from '../types';
import {
  getCell,
  getRawCell,
  hasColumn,
  hasContent,
  SCHEDULE_FIELDS,
  type SheetRow,
  type Table,
} from './sheet';

const CATEGORY_FIELDS = ['workType', 'group'] as const;
const DITTO_MARK = /^(〃|″|同上|상동|[ií]dem|ditto)$/i;

function withCell(row: SheetRow, columnIndex: number, value: string | undefined): SheetRow {
  const cells = row.cells.slice();
  cells[columnIndex] = value;
  return { ...row, cells };
}

/** A name header may span several columns, each one an outline level deeper. */
function findIndentedName({ headers, mapping }: Table, row: SheetRow): string | undefined {
  const nameIndex = mapping.name ?? 0;
  const mappedIndexes = Object.values(mapping);
  for (let index = nameIndex + 1; headers[index] === ''; index++) {
    const cell = row.cells[index];
    if (mappedIndexes.includes(index)) break;
    if (hasContent(cell)) return '\t'.repeat(index - nameIndex) + cell;
  }
  return undefined;
}

/** Returns the work type or group that is written to the left of the name column. */
function findCategoryLabel(table: Table, row: SheetRow): string | undefined {
  return CATEGORY_FIELDS.filter((field) => isLeftOfName(table, field))
    .map((field) => getCell(table, row, field))
    .find(hasContent);
}

/** Returns the text of a row that has nothing else, such as a heading merged across the table. */
function findLoneLabel({ mapping }: Table, { cells }: SheetRow): string | undefined {
  const label = cells.slice(0, mapping.name ?? 0).find(hasContent);
  return label && /\D\D/.test(label.trim()) && cells.filter(hasContent).length === 1
    ? label
    : undefined;
}

function isLeftOfName({ mapping }: Table, field: ColumnField): boolean {
  return (mapping[field] ?? Infinity) < (mapping.name ?? 0);
}

function completeName(table: Table, row: SheetRow, nextRow: SheetRow | undefined): SheetRow {
  const nameIndex = table.mapping.name ?? 0;
  if (hasContent(row.cells[nameIndex]) || row.mergedCells?.[nameIndex]) return row;
  const indentedName = findIndentedName(table, row);
  if (indentedName) return withCell(row, nameIndex, indentedName);
  const category = findCategoryLabel(table, row);
  const loneLabel = findLoneLabel(table, row);
  if (loneLabel) {
    const labelRow = category ? row : { rowNumber: row.rowNumber, cells: [] };
    return { ...withCell(labelRow, nameIndex, loneLabel), role: 'label' };
  }
  if (!category) return row;
  const hasTasks = nextRow !== undefined && !findCategoryLabel(table, nextRow);
  return { ...withCell(row, nameIndex, category), role: hasTasks ? 'heading' : 'category' };
}

/** True for a value that is written once for each block of rows, as CSV saves merged cells. */
function isWrittenOncePerBlock(table: Table, field: ColumnField, columnIndex: number): boolean {
  if (field === 'assignees' || !isLeftOfName(table, field)) return false;
  // In a table that has other schedule columns, an empty start is an undated task.
  if (
    field === 'start' &&
    SCHEDULE_FIELDS.some((other) => other !== field && hasColumn(table, other))
  )
    return false;
  const values = table.rows.map((row) => getCell(table, row, field));
  return (
    values[0] !== '' &&
    values.every((value, index) => value === '' || value !== values[index - 1]) &&
    table.rows.every(({ mergedCells }) => !mergedCells?.[columnIndex])
  );
}

/** Repeats a value through its merged cell or block, and where a ditto mark stands for it. */
function fillColumn(table: Table, rows: SheetRow[], field: ColumnField): SheetRow[] {
  const columnIndex = table.mapping[field];
  if (typeof columnIndex !== 'number') return rows;
  const fillsEmptyCells = isWrittenOncePerBlock(table, field, columnIndex);
  let previousValue = '';
  return rows.map((row) => {
    const cell = row.cells[columnIndex] ?? '';
    const value = hasContent(cell) ? cell : (row.mergedCells?.[columnIndex] ?? '');
    const isRepeat = value === '' ? fillsEmptyCells : DITTO_MARK.test(value.trim());
    if (!isRepeat) previousValue = value;
    return previousValue === cell ? row : withCell(row, columnIndex, previousValue);
  });
}

/** Primavera P6 indents the id column, and has each summary's name there. */
function moveIdIndentation({ mapping }: Table, row: SheetRow): SheetRow {
  const id = row.cells[mapping.id ?? -1] ?? '';
  const name = row.cells[mapping.name ?? 0];
  return withCell(row, mapping.name ?? 0, hasContent(name) ? id.replace(/\S.*/s, '') + name : id);
}

export function completeRows(table: Table): SheetRow[] {
  const hasIndentedIds = table.rows.some((row) =>
    /^ {2,}[^\d ]/.test(getRawCell(table, row, 'id')),
  );
  let rows = table.rows.map((row, index) =>
    hasIndentedIds
      ? moveIdIndentation(table, row)
      : completeName(table, row, table.rows[index + 1]),
  );
  for (const field of [...CATEGORY_FIELDS, 'assignees', 'start'] as const) {
    rows = fillColumn(table, rows, field);
  }
  return rows;
}
