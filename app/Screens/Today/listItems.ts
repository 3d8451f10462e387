import type { DayTask, SiteDay } from '@Stores/siteDays';

/** One row of a site's card. Rows are list items so that an expanded card stays virtualized. */
type CardRow = { type: 'header' } | { type: 'task'; task: DayTask } | { type: 'toggle' };

export type ListItem = CardRow & { key: string; site: SiteDay; isLast: boolean };

const COLLAPSED_OVERDUE_COUNT = 3;
const COLLAPSED_ACTIVE_COUNT = 5;

export function countTasks({ activeTasks, overdueTasks }: SiteDay): number {
  return activeTasks.length + overdueTasks.length;
}

function buildCardItems(site: SiteDay, isExpanded: boolean): ListItem[] {
  const { project, overdueTasks, activeTasks } = site;
  const collapsedTasks = [
    ...overdueTasks.slice(0, COLLAPSED_OVERDUE_COUNT),
    ...activeTasks.slice(0, COLLAPSED_ACTIVE_COUNT),
  ];
  const tasks = isExpanded ? [...overdueTasks, ...activeTasks] : collapsedTasks;
  const rows: CardRow[] = [
    { type: 'header' },
    ...tasks.map((task): CardRow => ({ type: 'task', task })),
  ];
  if (collapsedTasks.length < countTasks(site)) rows.push({ type: 'toggle' });
  return rows.map((row, index) => ({
    ...row,
    key: row.type === 'task' ? row.task.taskId : `${row.type}:${project.id}`,
    site,
    isLast: index === rows.length - 1,
  }));
}

/** Returns the rows of each site's card, and puts the sites with tasks first. */
export function buildCards(
  sites: readonly SiteDay[],
  expandedProjectIds: readonly string[],
): ListItem[][] {
  return [
    ...sites.filter((site) => countTasks(site) > 0),
    ...sites.filter((site) => countTasks(site) === 0),
  ].map((site) => buildCardItems(site, expandedProjectIds.includes(site.project.id)));
}
