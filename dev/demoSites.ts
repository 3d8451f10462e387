import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';
import type { RecordMap, RecordType } from '@Types/records';
import { addDays } from '@Utils/dates';
import { createId } from '@Utils/ids';

import { buildDemoBaseline } from './demo/buildDemoBaseline';
import { buildDemoReports } from './demo/buildDemoReports';
import { buildDemoSchedule } from './demo/buildDemoSchedule';
import { SITE_PLANS, type SitePlan } from './demo/sitePlans';

/** Returns the changes that create three sites in progress on `today`. */
export function buildDemoSites(today: IsoDate): Change[] {
  return SITE_PLANS.flatMap((plan, siteIndex) => {
    const data = buildDemoSchedule(plan, siteIndex, today);
    return [
      ...toChanges('project', [data.project]),
      ...toChanges('workType', data.workTypes),
      ...toChanges('group', data.groups),
      ...toChanges('task', data.tasks),
      ...toChanges('dependency', data.dependencies),
      ...toChanges('assignment', data.assignments),
      ...buildDemoBaseline(data, plan),
      ...buildDemoReports(data, plan),
      ...buildInstructions(data.project.id, plan, today),
      ...buildTodosAndMemo(data.project.id, plan, today),
    ];
  });
}

function toChanges<Type extends RecordType>(
  type: Type,
  records: readonly RecordMap[Type][],
): Change[] {
  return records.map(({ id, ...fields }) => ({ type, id, fields }) as Change);
}

function buildInstructions(projectId: string, plan: SitePlan, today: IsoDate): Change[] {
  return plan.instructions.map(({ isReceived, ...texts }, index) => {
    const date = addDays(today, index - plan.instructions.length);
    const issuedAt = new Date(`${date}T16:20`).toISOString();
    const receipt = {
      receivedAt: new Date(`${date}T16:32`).toISOString(),
      receiptRecordedBy: 'Site office',
    };
    const fields = { ...texts, projectId, fromName: 'Site office', issuedAt, deleted: false };
    return {
      type: 'instruction',
      id: createId(),
      fields: isReceived ? { ...fields, ...receipt } : fields,
    };
  });
}

function buildTodosAndMemo(projectId: string, plan: SitePlan, today: IsoDate): Change[] {
  const createdAt = new Date(`${addDays(today, -3)}T09:00`).toISOString();
  const todos = plan.todos.map((text, index): Change => {
    const dueDate = addDays(today, index * 2);
    return { type: 'todo', id: createId(), fields: { projectId, text, dueDate, createdAt } };
  });
  return [
    ...todos,
    { type: 'memo', id: createId(), fields: { projectId, text: plan.memo, updatedAt: createdAt } },
  ];
}
