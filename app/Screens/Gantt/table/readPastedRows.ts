import { runSteps } from '@Import/steps';
import { parseTimeSpan } from '@Import/timeSpan';
import type { ColumnMapping, ImportedSchedule, TableLayout } from '@Import/types';
import { getSchedule } from '@Scheduling/index';
import type { ProjectData } from '@Types/projectData';

import { VALUE_FIELDS } from './columns';

/** A byte order mark and a delimiter hint, so that the importer detects neither. */
const TSV_PREFIX = '\uFEFFsep=\t\n';

/** Adds to the name and dates that the importer finds without a header, by each first value. */
function guessColumns({ columns, mapping }: TableLayout): ColumnMapping {
  const name = mapping.name ?? columns.find(({ example }) => /[^\d.]/.test(example))?.index ?? 0;
  const others = columns.filter(
    ({ index }) => index > name && index !== mapping.start && index !== mapping.end,
  );
  const progress = others.find(({ example }) => parseTimeSpan(example)?.unit === 'percent');
  const duration = others.find((column) => column !== progress && parseTimeSpan(column.example));
  const predecessors = others.find(
    (column) => column !== progress && column !== duration && /^\d/.test(column.example),
  );
  // Any text could be names, so only a row in the table's own column order has assignees.
  const indexes = [name, mapping.start, mapping.end, duration?.index, progress?.index];
  const hasTableOrder = indexes.every((index, expectedIndex) => index === expectedIndex);
  const assignees = others.find(
    ({ index }) => hasTableOrder && VALUE_FIELDS[index] === 'assignees',
  );
  return {
    name,
    assignees: assignees === predecessors ? undefined : assignees?.index,
    duration: duration?.index,
    progress: progress?.index,
    predecessors: predecessors?.index,
  };
}

/** Reads cells copied from a spreadsheet, with or without their header. Throws `ImportError`. */
export async function readPastedRows(text: string, data: ProjectData): Promise<ImportedSchedule> {
  const { buildImportedSchedule, getTableLayout, openScheduleFile } = await import('@Import/index');
  const bytes = new TextEncoder().encode(TSV_PREFIX + text);
  const file = runSteps(openScheduleFile({ fileName: 'clipboard.tsv', bytes }));
  const layout = getTableLayout(file, {});
  const isHeaderless = layout?.columns.every(({ header }) => header === '');
  return runSteps(
    buildImportedSchedule(file, {
      calendar: getSchedule(data).calendar,
      startDate: data.project.startDate,
      columns: layout && isHeaderless ? guessColumns(layout) : undefined,
    }),
  );
}
