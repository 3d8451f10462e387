import { MAX_OUTLINE_DEPTH } from '@Constants/limits';

import { createWarning, type DraftTask, findParentsByLevel } from '../draft';
import type { ImportWarning, RowReference } from '../types';
import { parseCellNumber } from './numberColumns';
import { getNamePrefix, readSectionLevels } from './sectionNumbers';
import { getCell, getRawCell, getValueCell, hasColumn, type SheetRow, type Table } from './sheet';

type ParentIndexes = (number | null)[];

/** Each list has one item for each task. */
interface OutlineRows {
  rows: readonly SheetRow[];
  tasks: readonly DraftTask[];
  numbers: readonly string[];
  /** `numbers`, normalized. */
  wbsCodes: readonly string[];
}

const STOREY_HEADER = /^(level|nivel)$/i;

function hasHierarchy(parentIndexes: ParentIndexes): boolean {
  return parentIndexes.some((parentIndex) => parentIndex !== null);
}

/** A row's parent has the longest prefix of its code: the nearest such row above, else the first. */
function findParentsByWbs(codes: readonly string[]): ParentIndexes {
  const indexesByCode = new Map<string, number>();
  for (let index = codes.length - 1; index >= 0; index--) indexesByCode.set(codes[index], index);
  return codes.map((code, index) => {
    indexesByCode.set(code, index);
    let prefixLength = code.lastIndexOf('.');
    for (let count = 0; prefixLength > 0 && count < MAX_OUTLINE_DEPTH; count++) {
      const parentIndex = indexesByCode.get(code.slice(0, prefixLength));
      if (parentIndex !== undefined) return parentIndex;
      prefixLength = code.lastIndexOf('.', prefixLength - 1);
    }
    return null;
  });
}

/** Reports the first child of each WBS number that no row has. */
function reportMissingParents(
  codes: readonly string[],
  references: readonly RowReference[],
  warnings: ImportWarning[],
): void {
  const knownCodes = new Set(['', ...codes]);
  codes.forEach((code, index) => {
    const parentCode = code.slice(0, Math.max(code.lastIndexOf('.'), 0));
    if (knownCodes.has(parentCode)) return;
    knownCodes.add(parentCode);
    warnings.push(createWarning(references[index], { code: 'parentMissing', value: parentCode }));
  });
}

/** A row without a valid level stays at the level of the row above it. */
function readLevels(
  table: Table,
  rows: readonly SheetRow[],
  references: readonly RowReference[],
  warnings: ImportWarning[],
): number[] {
  let previousLevel = Infinity;
  return rows.map((row, index) => {
    const value = getValueCell(table, row, 'level');
    if (value === '') return previousLevel;
    const level = parseCellNumber(value);
    if (level !== null && Number.isInteger(level)) previousLevel = level;
    else warnings.push(createWarning(references[index], { code: 'valueIgnored', value }));
    return previousLevel;
  });
}

/** Measures in spaces; a tab, a full-width space and a step of the cell's indent are two each. */
export function measureIndentation(table: Table, row: SheetRow): number {
  const cell = getRawCell(table, row, 'name');
  const whitespace = cell.slice(0, cell.length - cell.trimStart().length);
  const cellIndent = row.indents?.[table.mapping.name ?? 0] ?? 0;
  return whitespace.replace(/[\t\u3000]/g, '  ').length + cellIndent * 2;
}

/** A single space is a typing slip, unless at least a third of the rows are indented. */
function readIndentationLevels(table: Table, rows: readonly SheetRow[]): number[] {
  const widths = rows.map((row) => measureIndentation(table, row));
  const minWidth = widths.reduce((min, width) => Math.min(min, width), Infinity);
  const indentedRowCount = widths.filter((width) => width > minWidth).length;
  if (indentedRowCount > 1 && indentedRowCount >= rows.length / 3) return widths;
  return widths.map((width) => Math.floor((width - minWidth) / 2));
}

/** On a site, "Level" is often the storey: each row would then follow its parent, not lie in it. */
function isStoreyColumn(
  table: Table,
  tasks: readonly DraftTask[],
  parentIndexes: ParentIndexes,
): boolean {
  if (!STOREY_HEADER.test(table.headers[table.mapping.level ?? -1] ?? '')) return false;
  return parentIndexes.every((parentIndex, index) => {
    if (parentIndex === null) return true;
    return (['start', 'end'] as const).every((field) => {
      const date = tasks[index][field];
      const parentDate = tasks[parentIndex][field];
      return date !== null && parentDate !== null && date > parentDate;
    });
  });
}

/** False when a child starts after its parent's end, which makes that parent a task. */
function startsWithinParents(tasks: readonly DraftTask[], parentIndexes: ParentIndexes): boolean {
  return parentIndexes.every((parentIndex, index) => {
    if (parentIndex === null) return true;
    const { start } = tasks[index];
    const { end: parentEnd } = tasks[parentIndex];
    return !start || !parentEnd || start <= parentEnd;
  });
}

/** Puts top-level rows under the heading above. The first of adjacent headings is outermost. */
function nestUnderHeadings(rows: readonly SheetRow[], parentIndexes: ParentIndexes): ParentIndexes {
  const isHeading = (index: number | null): boolean => rows[index ?? -1]?.role === 'heading';
  if (parentIndexes.some(isHeading)) return parentIndexes;
  const levels = rows.map(() => 0);
  for (let index = rows.length - 2; index >= 0; index--) {
    if (isHeading(index)) levels[index] = levels[index + 1] - 1;
  }
  const headingIndexes = findParentsByLevel(
    levels.map((level, index) => (rows[index].role === 'category' ? -1 : level)),
  );
  return parentIndexes.map((parentIndex, index) => {
    const headingIndex = headingIndexes[index];
    if (parentIndex !== null && !isHeading(index)) return parentIndex;
    return isHeading(headingIndex) ? headingIndex : null;
  });
}

/** Returns each row's WBS number or id. Without either column, all names may start with one. */
export function readTaskNumbers(table: Table, rows: readonly SheetRow[]): string[] {
  const field = hasColumn(table, 'wbs') ? 'wbs' : 'id';
  if (hasColumn(table, field)) return rows.map((row) => getValueCell(table, row, field));
  const prefixes = rows.map((row) => getNamePrefix(getCell(table, row, 'name')));
  return prefixes.includes('') ? prefixes.fill('') : prefixes;
}

/** Uses the first of section numbers, WBS numbers, levels and indentation that nests a row. */
function findParents(
  table: Table,
  { rows, tasks, numbers, wbsCodes }: OutlineRows,
  warnings: ImportWarning[],
): ParentIndexes {
  const parentsBySection = findParentsByLevel(readSectionLevels(numbers));
  if (hasHierarchy(parentsBySection) && startsWithinParents(tasks, parentsBySection)) {
    return parentsBySection;
  }
  if (hasColumn(table, 'wbs')) reportMissingParents(wbsCodes, tasks, warnings);
  const parentsByWbs = findParentsByWbs(wbsCodes);
  if (hasHierarchy(parentsByWbs)) return parentsByWbs;
  const parentsByLevel = findParentsByLevel(readLevels(table, rows, tasks, warnings));
  if (hasHierarchy(parentsByLevel) && !isStoreyColumn(table, tasks, parentsByLevel)) {
    return parentsByLevel;
  }
  return findParentsByLevel(readIndentationLevels(table, rows));
}

export function readOutline(
  table: Table,
  outlineRows: OutlineRows,
  warnings: ImportWarning[],
): ParentIndexes {
  return nestUnderHeadings(outlineRows.rows, findParents(table, outlineRows, warnings));
}
