// Moves into the name column the names that a table's layout puts elsewhere.
import {
  getCell,
  getRawCell,
  hasContent,
  isLeftOfName,
  replaceCell,
  type SheetRow,
  type Table,
} from './sheet';

const CATEGORY_FIELDS = ['workType', 'group'] as const;
const INDENTED_ID = /^ {2,}[^\d ]/;

/** The name header may span further columns, one for each outline level. No row fills two of them. */
function countLevelColumns({ headers, mapping, rows }: Table, nameIndex: number): number {
  const isLevelColumn = (index: number): boolean =>
    headers[index] === '' &&
    !Object.values(mapping).includes(index) &&
    rows.some(({ cells }) => hasContent(cells[index])) &&
    !rows.some(({ cells }) => hasContent(cells[index]) && hasContent(cells[nameIndex]));
  let count = 0;
  while (isLevelColumn(nameIndex + count + 1)) count++;
  return count;
}

/** Returns the work type or group that is written to the left of the name column. */
function findCategory(table: Table, row: SheetRow): string | undefined {
  return CATEGORY_FIELDS.filter((field) => isLeftOfName(table, field))
    .map((field) => getCell(table, row, field))
    .find(hasContent);
}

/** Returns the text of a row that has nothing else, such as a heading merged across the table. */
function findLabel({ cells }: SheetRow, nameIndex: number): string | undefined {
  if (cells.filter(hasContent).length > 1) return undefined;
  return cells.slice(0, nameIndex).find((cell = '') => /\D\D/.test(cell.trim()));
}

/** Primavera P6 indents the id column, and has each summary's name there. */
function readNameWithIdIndentation(table: Table, row: SheetRow): string {
  const id = getRawCell(table, row, 'id');
  const name = getRawCell(table, row, 'name');
  return name.trim() === '' ? id : id.replace(/\S.*/s, '') + name;
}

export function completeNames(table: Table): SheetRow[] {
  const { rows } = table;
  const nameIndex = table.mapping.name ?? 0;
  if (rows.some((row) => INDENTED_ID.test(getRawCell(table, row, 'id')))) {
    return rows.map((row) => replaceCell(row, nameIndex, readNameWithIdIndentation(table, row)));
  }

  const endIndex = nameIndex + countLevelColumns(table, nameIndex) + 1;
  return rows.map((row, rowIndex): SheetRow => {
    const level = row.cells.slice(nameIndex, endIndex).findIndex(hasContent);
    if (level === 0 || row.mergedCells?.[nameIndex]) return row;
    if (level > 0)
      return replaceCell(row, nameIndex, '\t'.repeat(level) + row.cells[nameIndex + level]);

    const category = findCategory(table, row);
    const label = findLabel(row, nameIndex);
    if (label) {
      const labelRow = category ? row : { rowNumber: row.rowNumber, cells: [] };
      return { ...replaceCell(labelRow, nameIndex, label), role: 'label' };
    }
    if (!category) return row;
    const hasTasks = rowIndex + 1 < rows.length && !findCategory(table, rows[rowIndex + 1]);
    return { ...replaceCell(row, nameIndex, category), role: hasTasks ? 'heading' : 'category' };
  });
}
