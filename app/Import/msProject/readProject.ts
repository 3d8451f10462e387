import { DEFAULT_HOURS_PER_DAY } from '@Constants/fields';

import type { Predecessor } from '../cellNotation';
import {
  createWarning,
  type Draft,
  type DraftDependency,
  type DraftTask,
  findFirstDate,
  findParentsByLevel,
} from '../draft';
import { assertDependencyCount, assertTaskCount } from '../limits';
import type { Steps } from '../steps';
import { toSingleLine } from '../text';
import type { ImportWarning } from '../types';
import { readCalendar } from './readCalendar';
import { readDurationMinutes, readPredecessors, readRowReference, readTask } from './readTask';
import { readDate, readFlag, readNumber, readText } from './values';
import { listItems, parseXml, type XmlElement } from './xmlElements';

/** The tasks read so far. The arrays are indexed like `tasks`. */
interface TaskList {
  tasks: DraftTask[];
  levels: number[];
  predecessorLists: Predecessor[][];
  indexesByUid: Map<string | undefined, number>;
  /** Includes the tasks that are skipped. */
  namesByUid: Map<string | undefined, string>;
  warnings: ImportWarning[];
}

const WORK_RESOURCE_TYPE = 1;

function readMinutesPerDay(project: XmlElement): number {
  const minutes = readNumber(project, 'MinutesPerDay') ?? 0;
  return minutes > 0 ? minutes : DEFAULT_HOURS_PER_DAY * 60;
}

function addTask(list: TaskList, element: XmlElement, minutesPerDay: number): void {
  const uid = element.values.get('UID');
  const level = readNumber(element, 'OutlineLevel') ?? 1;
  const isProjectSummary = uid === '0' && level === 0;
  if (isProjectSummary || readFlag(element, 'IsNull')) return;

  const row = readRowReference(element, list.tasks.length + 1);
  list.namesByUid.set(uid, row.name);
  if (element.values.has('Active') && !readFlag(element, 'Active')) {
    list.warnings.push(createWarning(row, { code: 'inactiveTask' }));
    return;
  }
  if (row.name === '' && !readFlag(element, 'Summary')) {
    const isSpacing = !readDurationMinutes(element, row.rowNumber);
    if (!isSpacing) list.warnings.push(createWarning(row, { code: 'unnamedRow' }));
    return;
  }
  list.indexesByUid.set(uid, list.tasks.length);
  list.tasks.push(readTask(element, row, minutesPerDay));
  list.levels.push(level);
  list.predecessorLists.push(readPredecessors(element, minutesPerDay));
  assertTaskCount(list.tasks.length);
}

function resolveDependencies(list: TaskList): DraftDependency[] {
  const dependencies: DraftDependency[] = [];
  list.predecessorLists.forEach((predecessors, toIndex) => {
    for (const { reference, type, lag } of predecessors) {
      const fromIndex = list.indexesByUid.get(reference);
      if (fromIndex === undefined) {
        const predecessor = list.namesByUid.get(reference) || reference;
        const task = list.tasks[toIndex];
        list.warnings.push(createWarning(task, { code: 'unknownPredecessor', predecessor }));
      } else {
        dependencies.push({ fromIndex, toIndex, type, lag });
      }
    }
  });
  assertDependencyCount(dependencies.length);
  return dependencies;
}

/** Assigns work resources. Materials and costs have no counterpart, and are reported. */
function addAssignees(list: TaskList, project: XmlElement): void {
  const fullDayHours = readMinutesPerDay(project) / 60;
  const resourcesByUid = new Map(
    listItems(project, 'Resource').map((resource) => [resource.values.get('UID'), resource]),
  );
  for (const assignment of listItems(project, 'Assignment')) {
    const resource = resourcesByUid.get(assignment.values.get('ResourceUID'));
    const taskIndex = list.indexesByUid.get(assignment.values.get('TaskUID'));
    const personName = resource && toSingleLine(readText(resource, 'Name'));
    if (!personName || taskIndex === undefined) continue;

    const task = list.tasks[taskIndex];
    const type = readNumber(resource, 'Type') ?? WORK_RESOURCE_TYPE;
    if (type === WORK_RESOURCE_TYPE && !readFlag(resource, 'IsCostResource')) {
      const hours = Math.max(readNumber(assignment, 'Units') ?? 1, 0) * fullDayHours;
      task.assignees.push({ personName, hoursPerDay: Math.round(hours * 100) / 100 });
    } else {
      list.warnings.push(createWarning(task, { code: 'valueIgnored', value: personName }));
    }
  }
}

/** Reads the XML format of Microsoft Project (MSPDI). */
export function* readProject(text: string): Steps<Draft> {
  const list: TaskList = {
    tasks: [],
    levels: [],
    predecessorLists: [],
    indexesByUid: new Map(),
    namesByUid: new Map(),
    warnings: [],
  };
  const project = yield* parseXml(text, 'Project', (element, root) => {
    if (element.name === 'Task') addTask(list, element, readMinutesPerDay(root));
    return element.name === 'Task' || element.name === 'TimephasedData';
  });
  addAssignees(list, project);
  const title =
    readText(project, 'Title') || readText(project, 'Name').replace(/\.(xml|mpp)$/i, '');
  return {
    title: toSingleLine(title),
    startDate: readDate(project, 'StartDate') ?? undefined,
    ...readCalendar(project, findFirstDate(list.tasks)),
    tasks: list.tasks,
    parentIndexes: findParentsByLevel(list.levels),
    dependencies: resolveDependencies(list),
    warnings: list.warnings,
  };
}
