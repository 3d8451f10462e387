// Each builder's first record is the site that the scenario opens.
import { buildAssignment, buildProject, buildTask, MONDAY, TODAY } from '@test/records';
import type { Change } from '@Types/changes';
import { addDays } from '@Utils/dates';
import { createId } from '@Utils/ids';

import { buildDemoSites } from '../../dev/demoSites';

const NAME_FIELDS = ['name', 'subject', 'text', 'taskName', 'personName', 'fromName', 'toName'];
export const LONG_NAME_SUFFIX = ' for the east wing and the underground car park, second phase';

export function buildLongNameSites(): Change[] {
  return buildDemoSites(TODAY).map((record) => {
    const entries = Object.entries(record.fields).map(([field, value]) => [
      field,
      NAME_FIELDS.includes(field) ? `${value}${LONG_NAME_SUFFIX}` : value,
    ]);
    return { ...record, fields: Object.fromEntries(entries) };
  });
}

/** A site past the free plan's row limit, with overloaded crews and to-dos of every section. */
export function buildLargeSite(): Change[] {
  const project = buildProject();
  const tasks = Array.from({ length: 120 }, (_, index) =>
    buildTask(project, {
      name: `Unit ${index + 1}`,
      order: index,
      start: addDays(MONDAY, Math.floor(index / 3) - 14),
    }),
  );
  const assignments = tasks.map((task, index) =>
    buildAssignment(task, { personName: `Crew ${(index % 14) + 1}`, hoursPerDay: 7.5 }),
  );
  const todos = Array.from({ length: 12 }, (_, index): Change => ({
    type: 'todo',
    id: createId(),
    fields: {
      projectId: project.id,
      text: `Inspect unit ${index + 1}`,
      done: index % 4 === 3,
      dueDate: index < 9 ? addDays(TODAY, index - 2) : null,
      createdAt: project.fields.createdAt,
    },
  }));
  return [project, ...tasks, ...assignments, ...todos];
}

/** The demo sites, read-only because three older sites fill the free plan. */
export function buildLockedSites(): Change[] {
  const olderSites = ['Depot', 'School', 'Bridge'].map((name) =>
    buildProject({ name, createdAt: '2026-01-05T00:00:00.000Z' }),
  );
  return [...buildDemoSites(TODAY), ...olderSites];
}
