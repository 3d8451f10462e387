import { applyChangesToData, getSchedule, getWorkingCalendar } from '@Scheduling/index';
import { buildNetwork } from '@Scheduling/network';
import { getStoredStartIndexes, toStartIndex } from '@Scheduling/positions';
import type { Change } from '@Types/changes';
import type { ProjectData } from '@Types/projectData';

import { fitNetwork, type StartConstraint } from './fitNetwork';

/**
 * Returns the changes that keep every task of `data` on its dates when
 * `calendarChanges` add working dates.
 */
export function keepExistingDates(data: ProjectData, calendarChanges: readonly Change[]): Change[] {
  if (calendarChanges.length === 0) return [];
  const { rows } = getSchedule(data);
  const workingCalendar = getWorkingCalendar(applyChangesToData(data, calendarChanges).calendar);
  const durationChanges = rows.flatMap((row): Change[] => {
    const durationDays = workingCalendar.countWorkingDays(row);
    if (row.isSummary || row.isMilestone || durationDays === row.durationDays) return [];
    return [{ type: 'task', id: row.taskId, fields: { durationDays } }];
  });

  const network = buildNetwork(applyChangesToData(data, [...calendarChanges, ...durationChanges]));
  const constraints = rows.map(({ rowIndex, start }): StartConstraint => ({
    kind: 'fixed',
    index: toStartIndex(network, rowIndex, start),
  }));
  const { lagReductions } = fitNetwork(network, constraints);
  const lagChanges = data.dependencies.flatMap(({ id, lagDays }): Change[] => {
    const reduction = lagReductions.get(id);
    return reduction ? [{ type: 'dependency', id, fields: { lagDays: lagDays - reduction } }] : [];
  });

  // A stored start on a day off counts from the next working day, until that day off is worked.
  const storedStartIndexes = getStoredStartIndexes(network);
  const startChanges = rows.flatMap(({ taskId, rowIndex, start, isSummary }): Change[] => {
    if (isSummary || storedStartIndexes[rowIndex] === constraints[rowIndex].index) return [];
    return [{ type: 'task', id: taskId, fields: { propagatedStart: start } }];
  });
  return [...durationChanges, ...lagChanges, ...startChanges];
}
