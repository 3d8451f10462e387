export const VALUE_FIELDS = [
  'name',
  'start',
  'end',
  'duration',
  'progress',
  'predecessors',
  'assignees',
] as const;
export type ValueField = (typeof VALUE_FIELDS)[number];

/** The cursor on `wbs` selects the whole row. */
export type TableField = 'wbs' | ValueField;

export interface TableColumn {
  field: TableField;
  left: number;
  width: number;
}

/** The name column also takes the width that the others leave. */
export const COLUMN_WIDTHS: Record<TableField, number> = {
  wbs: 52,
  name: 168,
  start: 122,
  end: 122,
  duration: 56,
  progress: 76,
  predecessors: 108,
  assignees: 148,
};

export const MIN_TABLE_WIDTH = COLUMN_WIDTHS.wbs + COLUMN_WIDTHS.name;
export const CELL_PADDING = 8;

const TOGGLE_WIDTH = 22;
const INDENT_WIDTH = 14;
const MAX_INDENTED_DEPTH = 6;

const DEFAULT_TABLE_SHARE = 0.52;
const MAX_DEFAULT_WIDTH = 940;
const NAMES_ONLY_WIDTH = 320;

/** Until the user resizes it, the table has both date columns or neither. */
export function getDefaultTableWidth(chartWidth: number): number {
  const width = Math.min(Math.round(chartWidth * DEFAULT_TABLE_SHARE), MAX_DEFAULT_WIDTH);
  return width < MIN_TABLE_WIDTH + COLUMN_WIDTHS.start + COLUMN_WIDTHS.end
    ? NAMES_ONLY_WIDTH
    : width;
}

/** Returns the columns that fit between `left` and `right`. */
export function layOutColumns(left: number, right: number): TableColumn[] {
  const columns: TableColumn[] = [];
  let x = left;
  for (const field of ['wbs', ...VALUE_FIELDS] as const) {
    const width = COLUMN_WIDTHS[field];
    if (x + width > right) break;
    columns.push({ field, left: x, width });
    x += width;
  }
  const spareWidth = right - x;
  const [wbs, name, ...others] = columns;
  return [
    wbs,
    { ...name, width: name.width + spareWidth },
    ...others.map((column) => ({ ...column, left: column.left + spareWidth })),
  ];
}

/** Returns the field that typing edits: the name, when `field` is the whole row or is hidden. */
export function getEditedField(columns: readonly TableColumn[], field: TableField): ValueField {
  return field !== 'wbs' && columns.some((column) => column.field === field) ? field : 'name';
}

export function isNumericField(field: TableField): boolean {
  return field === 'duration' || field === 'progress';
}

/** Returns the space before a name, which holds a summary's collapse toggle. */
export function getNameIndent(depth: number): number {
  return TOGGLE_WIDTH + Math.min(depth, MAX_INDENTED_DEPTH) * INDENT_WIDTH;
}
