import { isDateCell } from './dateText';
import { isPlainDateHeader } from './headers';
import {
  getCell,
  hasColumn,
  hasContent,
  isLeftOfName,
  replaceCell,
  SCHEDULE_FIELDS,
  type SheetRow,
  type Table,
} from './sheet';

const REPEATED_FIELDS = ['workType', 'group', 'assignees', 'start'] as const;
const DITTO_MARK = /^(〃|″|同上|상동|[ií]dem|ditto)$/i;

type RepeatedField = (typeof REPEATED_FIELDS)[number];

/** A row without a name has no value to repeat, except a date that heads the names below it. */
function isSpacing(table: Table, row: SheetRow, field: RepeatedField): boolean {
  if (getCell(table, row, 'name') !== '') return false;
  return !(
    field === 'start' &&
    isLeftOfName(table, field) &&
    isDateCell(getCell(table, row, field))
  );
}

/** True for a value that is written once for each block of rows, as CSV saves merged cells. */
function isWrittenOncePerBlock(table: Table, field: RepeatedField, columnIndex: number): boolean {
  if (field === 'assignees' || !isLeftOfName(table, field)) return false;
  // Under "Start" or beside other schedule columns, an empty start is an undated task.
  const scheduleColumnCount = SCHEDULE_FIELDS.filter((other) => hasColumn(table, other)).length;
  const isDayList =
    scheduleColumnCount === 1 && isPlainDateHeader(table.headers[columnIndex] ?? '');
  if (field === 'start' && !isDayList) return false;
  const values = table.rows
    .filter((row) => !isSpacing(table, row, field))
    .map((row) => getCell(table, row, field));
  return (
    values[0] !== '' &&
    values.every((value, index) => value === '' || value !== values[index - 1]) &&
    table.rows.every(({ mergedCells }) => !mergedCells?.[columnIndex])
  );
}

function fillColumn(table: Table, field: RepeatedField): Table {
  const columnIndex = table.mapping[field];
  if (typeof columnIndex !== 'number') return table;
  const fillsEmptyCells = isWrittenOncePerBlock(table, field, columnIndex);
  let previousValue = '';
  const rows = table.rows.map((row) => {
    if (isSpacing(table, row, field)) return row;
    const cell = row.cells[columnIndex] ?? '';
    const value = hasContent(cell) ? cell : (row.mergedCells?.[columnIndex] ?? '');
    const isRepeat = value === '' ? fillsEmptyCells : DITTO_MARK.test(value.trim());
    if (!isRepeat) previousValue = value;
    return previousValue === cell ? row : replaceCell(row, columnIndex, previousValue);
  });
  return { ...table, rows };
}

/** Repeats a value through its merged cell or block, and where a ditto mark stands for it. */
export function fillRepeatedValues(table: Table): Table {
  return REPEATED_FIELDS.reduce(fillColumn, table);
}
