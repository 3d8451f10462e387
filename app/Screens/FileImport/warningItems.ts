import type { ImportWarning, RowReference, RowWarning } from '@Import/types';
import { groupBy } from '@Utils/collections';

export type WarningCode = ImportWarning['code'];

export type WarningItem =
  | { type: 'heading'; code: WarningCode; count: number }
  | { type: 'row'; warning: RowReference & RowWarning }
  | { type: 'expander'; code: WarningCode; count: number };

const COLLAPSED_ROW_COUNT = 3;

const OMISSION_CODES: readonly WarningCode[] = [
  'unnamedRow',
  'nonTaskRow',
  'inactiveTask',
  'unknownPredecessor',
  'ambiguousPredecessor',
  'duplicateDependency',
  'cycle',
  'summaryDependencyType',
  'valueIgnored',
  'extraCells',
];

/** True when something in the file is left out, and not merely adjusted. */
export function isOmission(code: WarningCode): boolean {
  return OMISSION_CODES.includes(code);
}

/** Groups `warnings` by code, omissions first. A group that is not expanded shows its first rows. */
export function listWarningItems(
  warnings: readonly ImportWarning[],
  expandedCodes: readonly WarningCode[],
): WarningItem[] {
  return [...groupBy(warnings, ({ code }) => code)]
    .sort(([left], [right]) => Number(isOmission(right)) - Number(isOmission(left)))
    .flatMap(([code, group]) => {
      const count = group.length;
      const visible = expandedCodes.includes(code) ? group : group.slice(0, COLLAPSED_ROW_COUNT);
      const items: WarningItem[] = [{ type: 'heading', code, count }];
      for (const warning of visible)
        if ('rowNumber' in warning) items.push({ type: 'row', warning });
      if (visible.length < count) items.push({ type: 'expander', code, count });
      return items;
    });
}
