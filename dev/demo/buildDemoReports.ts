import { PROGRESS_STEP } from '@Constants/limits';
import { getWorkingCalendar } from '@Scheduling/index';
import type { Change } from '@Types/changes';
import type { ProjectData } from '@Types/projectData';
import type { Task, Weather } from '@Types/records';
import { deriveDailyReportId, deriveReportEntryId } from '@Utils/ids';

import type { SitePlan } from './sitePlans';

const DAY_DETAILS: { weather: Weather; tempC: number; headcount: number; notes: string }[] = [
  { weather: 'sunny', tempC: 9, headcount: 12, notes: 'Toolbox talk on working near plant.' },
  { weather: 'cloudy', tempC: 6, headcount: 14, notes: '' },
  { weather: 'rain', tempC: 5, headcount: 8, notes: 'Outdoor work stopped at 14:00 for rain.' },
  { weather: 'sunny', tempC: 8, headcount: 15, notes: '' },
  { weather: 'wind', tempC: 4, headcount: 11, notes: 'The morning delivery was two hours late.' },
  { weather: 'cloudy', tempC: 7, headcount: 13, notes: 'The client walked the site. No remarks.' },
];

/** Returns a report for each elapsed working day, and the task progress that they set. */
export function buildDemoReports(
  { project, calendar, tasks }: ProjectData,
  plan: SitePlan,
): Change[] {
  const workingCalendar = getWorkingCalendar(calendar);
  const firstIndex = workingCalendar.getIndex(project.startDate);
  const pace = 1 - plan.progressLagDays / plan.elapsedDays;
  const common = { projectId: project.id, deleted: false };

  function computeProgress(task: Task, elapsedDays: number): number {
    const workedDays = firstIndex + elapsedDays * pace - workingCalendar.getIndex(task.start);
    const percent = Math.min(100, Math.max(0, (100 * workedDays) / task.durationDays));
    return Math.round(percent / PROGRESS_STEP) * PROGRESS_STEP;
  }

  const workTasks = tasks.filter((task) => task.parentId !== null && task.durationDays > 0);
  const changes: Change[] = [];
  for (let dayIndex = 0; dayIndex < plan.elapsedDays; dayIndex++) {
    const date = workingCalendar.getDate(firstIndex + dayIndex);
    const reportId = deriveDailyReportId(project.id, date);
    const details = DAY_DETAILS[dayIndex % DAY_DETAILS.length];
    changes.push({ type: 'dailyReport', id: reportId, fields: { ...common, ...details, date } });
    for (const task of workTasks) {
      const previousProgress = computeProgress(task, dayIndex);
      const progress = computeProgress(task, dayIndex + 1);
      if (progress === previousProgress) continue;
      const entry = { reportId, taskId: task.id, taskName: task.name, previousProgress, progress };
      changes.push(
        {
          type: 'reportEntry',
          id: deriveReportEntryId(reportId, task.id),
          fields: { ...common, ...entry },
        },
        { type: 'task', id: task.id, fields: { progress, progressDate: date } },
      );
    }
  }
  return changes;
}
