import { selectScheduleInput } from '@Database/projects';
import {
  type ScheduleCacheView,
  selectCachedProjectIds,
  writeCachedValues,
} from '@Database/scheduleCache';
import type { SqlConnection } from '@Database/SqlConnection';
import type { ScheduleInput } from '@Types/schedule';

import type { Workspace } from './workspace';

/**
 * Computes the value of `key` for each project that lacks one, and returns a view that covers every
 * project. Cached values outlive an app update, so `key` must change when `computeValue` does.
 */
export async function refreshScheduleCache(
  { store }: Workspace,
  sql: SqlConnection,
  key: string,
  computeValue: (input: ScheduleInput) => object,
): Promise<ScheduleCacheView> {
  const { projects, projectData } = store.getState();
  const cachedIds = new Set(await selectCachedProjectIds(sql, key));
  const staleProjects = [...projects.values()].filter(({ id }) => !cachedIds.has(id));
  const values: Record<string, object> = {};
  for (const project of staleProjects) {
    const input = projectData.get(project.id) ?? (await selectScheduleInput(sql, project));
    values[project.id] = computeValue(input);
  }
  try {
    if (staleProjects.length > 0) await writeCachedValues(sql, key, values);
    return { key, unsavedValues: {} };
  } catch {
    // The lists must open on a full disk too. The next call computes these values again.
    return { key, unsavedValues: values };
  }
}
