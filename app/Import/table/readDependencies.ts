import { normalizeText } from '@Utils/text';

import { parsePredecessors, type Predecessor } from '../cellNotation';
import { createWarning, type DraftDependency } from '../draft';
import { assertDependencyCount } from '../limits';
import { iterateInSteps, type Steps } from '../steps';
import type { ImportWarning, RowReference } from '../types';
import { normalizeCode } from './codes';
import { getValueCell, type SheetRow, type Table } from './sheet';

/** The task index for each key; `AMBIGUOUS` where several tasks share the key. */
type TaskIndex = Map<string, number>;
const AMBIGUOUS = -1;

interface PredecessorEntry extends Predecessor {
  toIndex: number;
  /** `reference`, normalized. */
  code: string;
}

function indexTasks(keys: readonly string[]): TaskIndex {
  const taskIndex: TaskIndex = new Map();
  keys.forEach((key, index) => {
    if (key !== '') taskIndex.set(key, taskIndex.has(key) ? AMBIGUOUS : index);
  });
  return taskIndex;
}

/**
 * Decides once for the whole table what references mean: ids, WBS numbers, or positions below the
 * header, as in cells copied from MS Project. The first that resolves the most references wins.
 */
function chooseTaskIndex(
  table: Table,
  rows: readonly SheetRow[],
  wbsCodes: readonly string[],
  entries: readonly PredecessorEntry[],
  warnings: ImportWarning[],
): TaskIndex {
  const countMatches = (taskIndex: TaskIndex): number =>
    entries.filter(({ code }) => taskIndex.has(code)).length;
  const idIndex = indexTasks(rows.map((row) => normalizeCode(getValueCell(table, row, 'id'))));
  const wbsIndex = indexTasks(wbsCodes);
  if (idIndex.size > 0) return countMatches(wbsIndex) > countMatches(idIndex) ? wbsIndex : idIndex;

  const isFlatNumbering = wbsIndex.size > 0 && !wbsCodes.some((code) => code.includes('.'));
  const positionIndex = indexTasks(rows.map((row) => `${row.rowNumber - table.headerRowNumber}`));
  if (isFlatNumbering || countMatches(wbsIndex) >= countMatches(positionIndex)) return wbsIndex;
  warnings.push({ code: 'predecessorsByPosition' });
  return positionIndex;
}

export function* readDependencies(
  table: Table,
  rows: readonly SheetRow[],
  wbsCodes: readonly string[],
  references: readonly RowReference[],
  warnings: ImportWarning[],
): Steps<DraftDependency[]> {
  const entries: PredecessorEntry[] = [];
  yield* iterateInSteps(rows, (row, toIndex) => {
    for (const { reference, type, lag } of parsePredecessors(
      getValueCell(table, row, 'predecessors'),
    )) {
      entries.push({ reference, type, lag, toIndex, code: normalizeCode(reference) });
    }
    assertDependencyCount(entries.length);
  });

  const codeIndex = chooseTaskIndex(table, rows, wbsCodes, entries, warnings);
  let nameIndex: TaskIndex | undefined;
  function findByName(name: string): number | undefined {
    nameIndex ??= indexTasks(references.map((row) => normalizeText(row.name)));
    return nameIndex.get(normalizeText(name));
  }

  return entries.flatMap((entry) => {
    const { reference, type, lag, toIndex } = entry;
    const fromIndex = codeIndex.get(entry.code) ?? findByName(reference);
    if (fromIndex !== undefined && fromIndex !== AMBIGUOUS)
      return { fromIndex, toIndex, type, lag };
    const code = fromIndex === AMBIGUOUS ? 'ambiguousPredecessor' : 'unknownPredecessor';
    warnings.push(createWarning(references[toIndex], { code, predecessor: reference }));
    return [];
  });
}
