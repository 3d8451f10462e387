// A schedule as its file states it. Every reader produces one, and `fitSchedule` applies the rules.
import type { IsoDate, IsoWeekday } from '@Types/dates';
import type { DependencyType } from '@Types/records';

import type { Assignee } from './cellNotation';
import type { TimeSpan } from './timeSpan';
import type { ImportedException, ImportWarning, RowReference, RowWarning } from './types';

export interface DraftTask extends RowReference {
  start: IsoDate | null;
  end: IsoDate | null;
  duration: TimeSpan | null;
  /** True when the file puts `end` at the end of its day. Only a milestone keeps that. */
  isEndOfDay?: boolean;
  progress: number;
  assignees: Assignee[];
  /** Empty for none. */
  workType: string;
  /** Empty for none. */
  group: string;
  memo: string;
}

/** Refers to tasks by their index in `Draft.tasks`. */
export interface DraftDependency {
  fromIndex: number;
  toIndex: number;
  type: DependencyType;
  lag: TimeSpan;
}

export interface Draft {
  title?: string;
  startDate?: IsoDate;
  assumedYear?: number;
  workWeek?: IsoWeekday[];
  exceptions?: ImportedException[];
  tasks: DraftTask[];
  /** The index of each task's parent; null at the top level. */
  parentIndexes: (number | null)[];
  dependencies: DraftDependency[];
  warnings: ImportWarning[];
}

export function createWarning(
  { rowNumber, name }: RowReference,
  warning: RowWarning,
): ImportWarning {
  return { rowNumber, name, ...warning };
}

/** Makes each row a child of the nearest row above it that has a lower level. */
export function findParentsByLevel(levels: readonly number[]): (number | null)[] {
  const ancestorIndexes: number[] = [];
  return levels.map((level, index) => {
    let parentIndex = ancestorIndexes.at(-1);
    while (parentIndex !== undefined && levels[parentIndex] >= level) {
      ancestorIndexes.pop();
      parentIndex = ancestorIndexes.at(-1);
    }
    ancestorIndexes.push(index);
    return parentIndex ?? null;
  });
}

export function findFirstDate(tasks: readonly DraftTask[]): IsoDate | undefined {
  let firstDate: IsoDate | undefined;
  for (const { start, end } of tasks) {
    const date = start ?? end;
    if (date && (!firstDate || date < firstDate)) firstDate = date;
  }
  return firstDate;
}
