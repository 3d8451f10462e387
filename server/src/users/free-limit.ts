import { assignValues, type Stored } from '../records/stored-record.js';

const FREE_PROJECT_LIMIT = 3;

function compareProjectAge(left: Stored<'project'>, right: Stored<'project'>): number {
  const getSortKey = ({ values }: Stored<'project'>): string => `${values.createdAt} ${values.id}`;
  return getSortKey(left) < getSortKey(right) ? -1 : 1;
}

/** Returns those of one owner's `projects` whose `isBeyondFreeLimit` is outdated, corrected. */
export function buildFreeLimitUpdates(projects: Stored<'project'>[]): Stored<'project'>[] {
  return projects
    .filter(({ values }) => !values.deleted)
    .toSorted(compareProjectAge)
    .flatMap((project, index) => {
      const isBeyondFreeLimit = index >= FREE_PROJECT_LIMIT;
      const isCurrent = project.values.isBeyondFreeLimit === isBeyondFreeLimit;
      return isCurrent ? [] : assignValues(project, { isBeyondFreeLimit });
    });
}
