import { END_OF_DAY_TIME, parseAssignees } from '../cellNotation';
import type { Draft, DraftTask } from '../draft';
import { ImportError } from '../ImportError';
import { iterateInSteps, scaleSteps, type Steps } from '../steps';
import { toSingleLine } from '../text';
import type { ImportOptions, ImportWarning } from '../types';
import { normalizeCode } from './codes';
import { readDateColumns } from './dateColumns';
import { createDurationReader, readProgressColumn } from './numberColumns';
import { readDependencies } from './readDependencies';
import { readOutline, readTaskNumbers } from './readOutline';
import { selectTaskRows } from './selectTaskRows';
import { getCell, getValueCell, hasColumn, type Table } from './sheet';

export function* readTable(table: Table, options: ImportOptions): Steps<Draft> {
  if (!hasColumn(table, 'name')) throw new ImportError('nameColumnMissing');
  const warnings: ImportWarning[] = table.isGuessed ? [{ code: 'columnsGuessed' }] : [];
  const rows = yield* scaleSteps(selectTaskRows(table, warnings), 0, 0.1);
  const { ranges, assumedYear } = yield* scaleSteps(
    readDateColumns(table, rows, options),
    0.1,
    0.3,
  );
  const progressValues = readProgressColumn(table, rows, warnings);
  const readDuration = createDurationReader(table);

  const tasks: DraftTask[] = [];
  const taskSteps = iterateInSteps(rows, (row, index) => {
    tasks.push({
      rowNumber: row.rowNumber,
      name: toSingleLine(getCell(table, row, 'name')),
      start: ranges[index].start ?? null,
      end: ranges[index].end ?? null,
      duration: readDuration(row),
      isEndOfDay: getValueCell(table, row, 'end').includes(END_OF_DAY_TIME),
      progress: progressValues[index],
      assignees: parseAssignees(getValueCell(table, row, 'assignees')),
      workType: toSingleLine(getCell(table, row, 'workType')),
      group: toSingleLine(getCell(table, row, 'group')),
      memo: getCell(table, row, 'memo'),
    });
  });
  yield* scaleSteps(taskSteps, 0.3, 0.7);

  const numbers = readTaskNumbers(table, rows);
  const wbsCodes = numbers.map(normalizeCode);
  const parentIndexes = readOutline(table, { rows, tasks, numbers, wbsCodes }, warnings);
  const dependencySteps = readDependencies(table, rows, wbsCodes, tasks, warnings);
  const dependencies = yield* scaleSteps(dependencySteps, 0.7, 1);
  return { title: table.title, assumedYear, tasks, parentIndexes, dependencies, warnings };
}
