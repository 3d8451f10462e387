// Moves into the name column the names that a table's layout puts elsewhere.
import { isDateCell } from './dateText';
import {
  getRawCell,
  getValueCell,
  hasContent,
  hasScheduleValues,
  isLeftOfName,
  replaceCell,
  type SheetRow,
  type Table,
} from './sheet';

const CATEGORY_FIELDS = ['workType', 'group'] as const;
const INDENTED_ID = /^ {2,}[^\d ]/;
const WORD = /[a-zà-ÿ]{2}|[\u3041-\u30FA\u4E00-\u9FFF\uAC00-\uD7AF]/i;
const CODE = /^(?=\D*\d)[\w./-]+$/;
/** What a formula shows in an unused row: a number, or an error such as "#N/A". */
const FORMULA_LEFTOVER = /^([\d.,]+|#\S+)$/;

function isName(cell = ''): boolean {
  const text = cell.trim();
  return WORD.test(text) && !CODE.test(text) && !FORMULA_LEFTOVER.test(text) && !isDateCell(text);
}

/** The name header may span further columns, one for each outline level. No row fills two of them. */
function countLevelColumns({ headers, mapping, rows }: Table, nameIndex: number): number {
  const isLevelColumn = (index: number): boolean =>
    headers[index] === '' &&
    !Object.values(mapping).includes(index) &&
    !rows.some(({ cells }) => hasContent(cells[index]) && hasContent(cells[nameIndex])) &&
    rows.some(({ cells }) => isName(cells[index]));
  let count = 0;
  while (isLevelColumn(nameIndex + count + 1)) count++;
  return count;
}

/** Returns the work type or group that is written to the left of the name column. */
function findCategory(table: Table, row: SheetRow): string | undefined {
  return CATEGORY_FIELDS.filter((field) => isLeftOfName(table, field))
    .map((field) => getValueCell(table, row, field))
    .find((text) => text !== '' && !FORMULA_LEFTOVER.test(text));
}

/** Returns the text of a row that has nothing else, such as a heading merged across the table. */
function findLabel({ cells }: SheetRow, nameIndex: number): string | undefined {
  if (cells.filter(hasContent).length > 1) return undefined;
  return cells.slice(0, nameIndex).find(isName);
}

/** Primavera P6 indents the id column, and has each summary's name there. */
function readNameWithIdIndentation(table: Table, row: SheetRow): string {
  const id = getRawCell(table, row, 'id');
  const name = getRawCell(table, row, 'name');
  if (hasContent(name)) return id.replace(/\S.*/s, '') + name;
  return isName(id) ? id : '';
}

export function completeNames(table: Table): SheetRow[] {
  const { rows } = table;
  const nameIndex = table.mapping.name ?? 0;
  const namedRows = rows.filter(({ cells }) => hasContent(cells[nameIndex]));
  if (namedRows.some((row) => INDENTED_ID.test(getRawCell(table, row, 'id')))) {
    return rows.map((row) => replaceCell(row, nameIndex, readNameWithIdIndentation(table, row)));
  }

  const endIndex = nameIndex + countLevelColumns(table, nameIndex) + 1;
  const taskCategories = new Set(namedRows.map((row) => findCategory(table, row)));
  return rows.map((row, rowIndex): SheetRow => {
    const level = row.cells.slice(nameIndex, endIndex).findIndex(hasContent);
    if (level === 0 || row.mergedCells?.[nameIndex]) return row;
    if (level > 0)
      return replaceCell(row, nameIndex, '\t'.repeat(level) + row.cells[nameIndex + level]);

    const category = findCategory(table, row);
    if (category && taskCategories.has(category)) return row;
    const label = findLabel(row, nameIndex);
    if (label) {
      const labelRow = category ? row : { rowNumber: row.rowNumber, cells: [] };
      return { ...replaceCell(labelRow, nameIndex, label), role: 'label' };
    }
    if (!category) return row;
    const nextRow = rows.at(rowIndex + 1);
    const hasTasks =
      nextRow && hasContent(nextRow.cells[nameIndex]) && !findCategory(table, nextRow);
    if (!hasTasks && !hasScheduleValues(table, row)) return row;
    return { ...replaceCell(row, nameIndex, category), role: hasTasks ? 'heading' : 'category' };
  });
}
