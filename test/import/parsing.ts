import { utils, write } from '@e965/xlsx';
import { ImportError } from '@Import/ImportError';
import { parseScheduleFile } from '@Import/index';
import { computeSchedule } from '@Scheduling/index';

export function parseText(text: string, options = {}) {
  return parseScheduleFile({ fileName: 'plan', bytes: new TextEncoder().encode(text), ...options });
}

export function parseLines(lines: string[], options = {}) {
  return parseText(lines.join('\n'), options);
}

/** Returns the bytes of a workbook. Each sheet is a list of rows, or a SheetJS worksheet. */
export function buildWorkbook(sheets, { bookType = 'xlsx', date1904 = false } = {}) {
  const workbook = { ...utils.book_new(), Workbook: { WBProps: { date1904 } } };
  for (const [name, sheet] of Object.entries(sheets)) {
    utils.book_append_sheet(
      workbook,
      Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet,
      name,
    );
  }
  return new Uint8Array(
    write(workbook, { type: 'array', bookType, bookSST: true, compression: true }),
  );
}

/** Returns the rows as the scheduler places them, with their names. */
export function getRows(schedule) {
  const namesById = new Map(schedule.tasks.map(({ id, name }) => [id, name]));
  return computeSchedule(schedule).rows.map((row) => ({ ...row, name: namesById.get(row.taskId) }));
}

/** Returns each dependency as "A FS+1 B". */
export function describeDependencies({ tasks, dependencies }) {
  const getName = (taskId) => tasks.find(({ id }) => id === taskId).name;
  return dependencies.map(
    ({ fromTaskId, toTaskId, type, lagDays }) =>
      `${getName(fromTaskId)} ${type}${lagDays < 0 ? '' : '+'}${lagDays} ${getName(toTaskId)}`,
  );
}

/** Returns the code and details of the `ImportError` that `operation` throws. */
export function getFailure(operation: () => unknown) {
  try {
    operation();
  } catch (error) {
    if (error instanceof ImportError) return { code: error.code, ...error.details };
    throw error;
  }
  throw new Error('The import did not fail.');
}
