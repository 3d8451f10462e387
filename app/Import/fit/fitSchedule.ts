import { MAX_DATE, MAX_OUTLINE_DEPTH, MIN_DATE } from '@Constants/limits';
import { getWorkingCalendar } from '@Scheduling/index';
import { buildNetwork, type Network } from '@Scheduling/network';
import { aggregateSummaries } from '@Scheduling/outline';
import { getIndexOffset } from '@Scheduling/positions';
import { getToday } from '@Utils/dates';

import { createWarning, type Draft, type DraftTask, findFirstDate } from '../draft';
import { ImportError } from '../ImportError';
import type { Steps } from '../steps';
import type { ImportedDependency, ImportedSchedule, ImportedTask, ImportOptions } from '../types';
import { buildAssignments, buildDependencies, buildTasks } from './buildRecords';
import { type FitContext, normalizeLeafDates } from './durations';
import { fitCalendar } from './fitCalendar';
import { fitNetwork, type FittedNetwork, type StartConstraint } from './fitNetwork';

/** One row of the outline: what the file states, and the record built from it. */
interface Row {
  source: DraftTask;
  task: ImportedTask;
}

function assertOutlineDepth({ outline }: Network, rows: readonly Row[]): void {
  const rowIndex = outline.depths.findIndex((depth) => depth >= MAX_OUTLINE_DEPTH);
  if (rowIndex === -1) return;
  const { rowNumber, name } = rows[rowIndex].source;
  throw new ImportError('depthLimit', { rowNumber, value: name });
}

function getStartConstraint(
  { source, task }: Row,
  { workingCalendar }: FitContext,
): StartConstraint {
  const date = source.start ?? source.end;
  if (date && task.isEndOfDay) return { kind: 'fixed', index: workingCalendar.getIndex(date) + 1 };

  const kind = task.durationDays === 0 ? 'sameDay' : 'fixed';
  if (source.start) return { kind, index: workingCalendar.getIndex(source.start) };
  if (!source.end) return { kind: 'free', index: workingCalendar.getIndex(task.start) };
  return { kind, index: workingCalendar.getIndex(source.end) - Math.max(task.durationDays - 1, 0) };
}

/** Writes each leaf's fitted `start` and `isEndOfDay`. */
function setLeafStarts(
  { outline }: Network,
  rows: readonly Row[],
  constraints: readonly StartConstraint[],
  { startIndexes }: FittedNetwork,
  { workingCalendar, warnings }: FitContext,
): void {
  const minIndex = workingCalendar.getIndex(MIN_DATE);
  const endIndex = minIndex + workingCalendar.countWorkingDays({ start: MIN_DATE, end: MAX_DATE });
  rows.forEach(({ source, task }, rowIndex) => {
    if (outline.descendantCounts[rowIndex] > 0) return;
    const { kind, index } = constraints[rowIndex];
    const dayIndex = kind === 'free' ? startIndexes[rowIndex] : index - getIndexOffset(task);
    if (dayIndex < minIndex || dayIndex + Math.max(task.durationDays, 1) > endIndex) {
      throw new ImportError('dateOutOfRange', { rowNumber: source.rowNumber, value: source.name });
    }
    task.start = workingCalendar.getDate(dayIndex);
    task.isEndOfDay = startIndexes[rowIndex] > dayIndex;
    if (task.isEndOfDay && !source.isEndOfDay) {
      warnings.push(createWarning(source, { code: 'endOfDayMilestone' }));
    }
    if (kind === 'free') {
      warnings.push(createWarning(source, { code: 'undatedTask', date: task.start }));
    }
  });
}

/** Gives each summary the span of its leaves. */
function setSummarySpans(
  { outline }: Network,
  rows: readonly Row[],
  { workingCalendar, warnings }: FitContext,
): void {
  const firstIndexes = Int32Array.from(rows, ({ task }) => workingCalendar.getIndex(task.start));
  const lastIndexes = firstIndexes.map(
    (index, rowIndex) => index + Math.max(rows[rowIndex].task.durationDays - 1, 0),
  );
  aggregateSummaries(outline, firstIndexes, Math.min);
  aggregateSummaries(outline, lastIndexes, Math.max);
  rows.forEach(({ source, task }, rowIndex) => {
    if (outline.descendantCounts[rowIndex] === 0) return;
    const start = workingCalendar.getDate(firstIndexes[rowIndex]);
    const end = workingCalendar.getDate(lastIndexes[rowIndex]);
    task.start = start;
    task.durationDays = lastIndexes[rowIndex] - firstIndexes[rowIndex] + 1;
    if ((source.start ?? start) !== start || (source.end ?? end) !== end) {
      warnings.push(createWarning(source, { code: 'summaryDatesChanged', start, end }));
    }
  });
}

/** Drops the dependencies that the scheduler would ignore, and reduces the lags that do not fit. */
function fitDependencies(
  { ignoreReasonsById }: Network,
  rows: readonly Row[],
  dependencies: readonly ImportedDependency[],
  { lagReductions }: FittedNetwork,
  { warnings }: FitContext,
): ImportedDependency[] {
  const sourcesByTaskId = new Map(rows.map(({ task, source }) => [task.id, source]));
  return dependencies.flatMap((dependency) => {
    const { id, fromTaskId, toTaskId, lagDays: statedDays } = dependency;
    const ignoreReason = ignoreReasonsById.get(id);
    const days = statedDays - (lagReductions.get(id) ?? 0);
    const source = sourcesByTaskId.get(toTaskId);
    if (!source || (!ignoreReason && days === statedDays)) return dependency;

    const predecessor = sourcesByTaskId.get(fromTaskId)?.name ?? '';
    if (ignoreReason) {
      warnings.push(createWarning(source, { code: ignoreReason, predecessor }));
      return [];
    }
    warnings.push(createWarning(source, { code: 'lagReduced', predecessor, statedDays, days }));
    return { ...dependency, lagDays: days };
  });
}

/** Turns a draft into records that the scheduler places on the file's dates. */
export function* fitSchedule(
  fileDraft: Draft,
  options: ImportOptions,
): Steps<Omit<ImportedSchedule, 'name'>> {
  if (fileDraft.tasks.length === 0) throw new ImportError('noTasks');
  const warnings = [...fileDraft.warnings];
  const summaryIndexes = new Set(fileDraft.parentIndexes);
  const sources = fileDraft.tasks.map((task, index) =>
    summaryIndexes.has(index) ? task : normalizeLeafDates(task, warnings),
  );
  const draft = { ...fileDraft, tasks: sources };
  const leaves = sources.filter((_, index) => !summaryIndexes.has(index));
  const { calendar, calendarExceptions } = fitCalendar(draft, leaves, options, warnings);
  const workingCalendar = getWorkingCalendar(calendar);
  const context = { workingCalendar, daysPerWeek: calendar.workWeek.length, warnings };
  yield 0.2;

  const fileStart = findFirstDate(sources) ?? draft.startDate;
  const defaultStart = fileStart ?? options.startDate ?? getToday();
  const { tasks, workTypes, groups } = buildTasks(draft, defaultStart, context);
  yield 0.4;

  const dependencies = buildDependencies(draft, tasks, context);
  yield 0.6;

  const network = buildNetwork({ calendar, tasks, dependencies });
  const rows = network.outline.inputIndexes.map((index) => ({
    source: sources[index],
    task: tasks[index],
  }));
  assertOutlineDepth(network, rows);
  yield 0.8;

  const constraints = rows.map((row) => getStartConstraint(row, context));
  const fittedNetwork = fitNetwork(network, constraints);
  setLeafStarts(network, rows, constraints, fittedNetwork, context);
  setSummarySpans(network, rows, context);
  return {
    calendar,
    calendarExceptions,
    tasks,
    dependencies: fitDependencies(network, rows, dependencies, fittedNetwork, context),
    assignments: buildAssignments(sources, context),
    workTypes,
    groups,
    hasFileDates: fileStart !== undefined,
    assumedYear: draft.assumedYear,
    warnings,
  };
}
