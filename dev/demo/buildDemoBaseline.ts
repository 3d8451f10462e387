import { saveBaseline } from '@Scheduling/index';
import type { Change } from '@Types/changes';
import type { ProjectData } from '@Types/projectData';

import type { SitePlan } from './sitePlans';

/** Returns the baseline that was saved on the site's first day, before any task was lengthened. */
export function buildDemoBaseline(data: ProjectData, plan: SitePlan): Change[] {
  const { startDate } = data.project;
  const taskPlans = plan.phases.flatMap((phase) => phase.tasks);
  const tasks = data.tasks.map((task) => ({
    ...task,
    start: startDate,
    durationDays:
      taskPlans.find(({ name }) => name === task.name)?.baselineDays ?? task.durationDays,
  }));
  return saveBaseline({ ...data, tasks }, startDate);
}
