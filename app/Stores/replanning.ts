// The edits that bring a schedule in line with the site. Each is one undo step.
import {
  closeDay,
  closeGaps,
  type DayClosure,
  rescheduleToForecast,
  saveBaseline,
} from '@Scheduling/index';
import type { Change } from '@Types/changes';
import type { IsoDate } from '@Types/dates';

import { editSchedule } from './edits';
import type { Workspace } from './workspace';

export function commitBaseline(
  workspace: Workspace,
  projectId: string,
  today: IsoDate,
): Promise<Change[]> {
  return editSchedule(workspace, projectId, (data) => saveBaseline(data, today));
}

export function commitForecast(
  workspace: Workspace,
  projectId: string,
  today: IsoDate,
): Promise<Change[]> {
  return editSchedule(workspace, projectId, (data) => rescheduleToForecast(data, today));
}

export function commitDayClosure(
  workspace: Workspace,
  projectId: string,
  closure: DayClosure,
): Promise<Change[]> {
  return editSchedule(workspace, projectId, (data) => closeDay(data, closure));
}

export function commitGapClosure(
  workspace: Workspace,
  projectId: string,
  taskId: string,
  today: IsoDate,
): Promise<{ movedTaskCount: number }> {
  return editSchedule(workspace, projectId, (data) => closeGaps(data, taskId, today));
}
