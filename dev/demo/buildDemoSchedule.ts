import { ACCENTS } from '@Constants/theme';
import { computeSchedule, getWorkingCalendar, ORDER_STEP } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import type { Assignment, Category, Dependency, Project, Task } from '@Types/records';
import { createId } from '@Utils/ids';

import type { SitePlan } from './sitePlans';

const CALENDAR = { workWeek: [1, 2, 3, 4, 5], holidays: [], extraWorkingDates: [] };

function buildProject(plan: SitePlan, siteIndex: number, today: IsoDate): Project {
  const startDate = getWorkingCalendar(CALENDAR).addWorkingDays(today, -plan.elapsedDays);
  return {
    id: createId(),
    name: plan.name,
    color: ACCENTS[siteIndex].light,
    startDate,
    industryPreset: plan.industryPreset,
    featureToggles: { dailyReports: true, instructions: true, workload: true, todos: true },
    requiredReportFields: ['weather'],
    workWeek: CALENDAR.workWeek,
    location: null,
    createdAt: `${startDate}T00:00:00.000Z`,
    ownerId: null,
    ownerPlan: null,
    ownerPlanExpiresAt: null,
    isBeyondFreeLimit: false,
    deleted: false,
  };
}

function buildCategories(projectId: string, names: readonly string[]): Category[] {
  return [...new Set(names)].map((name, index) => ({
    id: createId(),
    projectId,
    name,
    color: ACCENTS[index].light,
    order: index * ORDER_STEP,
    deleted: false,
  }));
}

function buildTask(project: Project, fields: Partial<Task>): Task {
  return {
    id: createId(),
    projectId: project.id,
    parentId: null,
    order: 0,
    name: '',
    start: project.startDate,
    propagatedStart: null,
    durationDays: 1,
    isEndOfDay: false,
    workTypeId: null,
    groupId: null,
    progress: 0,
    progressDate: null,
    memo: '',
    deleted: false,
    ...fields,
  };
}

function findId(records: readonly { id: string; name: string }[], name?: string): string | null {
  return records.find((record) => record.name === name)?.id ?? null;
}

/** Returns the site's schedule with each task at its earliest start, and no progress. */
export function buildDemoSchedule(plan: SitePlan, siteIndex: number, today: IsoDate): ProjectData {
  const project = buildProject(plan, siteIndex, today);
  const common = { projectId: project.id, deleted: false };
  const workTypeNames = plan.phases.flatMap((phase) =>
    phase.tasks.flatMap((task) => task.workType ?? []),
  );
  const workTypes = buildCategories(project.id, workTypeNames);
  const groups = buildCategories(
    project.id,
    plan.phases.map((phase) => phase.group),
  );
  const tasks: Task[] = [];
  const dependencies: Dependency[] = [];
  const assignments: Assignment[] = [];

  let previousTaskId: string | null = null;
  for (const phase of plan.phases) {
    const summary = buildTask(project, { name: phase.name, order: tasks.length * ORDER_STEP });
    tasks.push(summary);
    for (const { name, durationDays, workType, crew, dependency = {} } of phase.tasks) {
      const task = buildTask(project, {
        name,
        durationDays,
        parentId: summary.id,
        order: tasks.length * ORDER_STEP,
        workTypeId: findId(workTypes, workType),
        groupId: findId(groups, phase.group),
      });
      const { from, type = 'FS', lagDays = 0 } = dependency;
      const fromTaskId = findId(tasks, from) ?? previousTaskId;
      if (fromTaskId) {
        dependencies.push({
          ...common,
          id: createId(),
          fromTaskId,
          toTaskId: task.id,
          type,
          lagDays,
        });
      }
      if (crew) {
        const assignee = { personName: crew, memberId: null, hoursPerDay: 8 };
        assignments.push({ ...common, ...assignee, id: createId(), taskId: task.id });
      }
      tasks.push(task);
      previousTaskId = task.id;
    }
  }

  const { rows } = computeSchedule({ calendar: CALENDAR, tasks, dependencies });
  return {
    project,
    calendar: CALENDAR,
    calendarExceptions: [],
    workTypes,
    groups,
    tasks: tasks.map((task, index) => ({ ...task, start: rows[index].start })),
    dependencies,
    assignments,
    baselineTasks: [],
  };
}
