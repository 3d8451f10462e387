import { MAX_DATE } from '@Constants/limits';
import { selectCachedValues } from '@Database/scheduleCache';
import type { SqlConnection } from '@Database/SqlConnection';
import {
  computeProjectStatus,
  type ForecastStep,
  getLateFinish,
  getSchedule,
  type ProjectStatus,
  type ScheduleSummary,
  summarizeForecast,
  summarizeSchedule,
} from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import type { Language } from '@Types/language';
import type { Project } from '@Types/records';
import type { ScheduleInput } from '@Types/schedule';
import { compareText } from '@Utils/collections';

import { listProjects } from './access';
import { refreshScheduleCache } from './refreshScheduleCache';
import type { Workspace } from './workspace';

/** A project as the Site Overview lists it. */
export interface Site {
  project: Project;
  summary: ScheduleSummary;
  status: ProjectStatus;
  /** The forecast finish, when it is later than the scheduled one. */
  lateFinish: IsoDate | null;
}

interface CachedSummary extends ScheduleSummary {
  forecastSteps: ForecastStep[];
}

export const SITE_FILTERS = ['all', 'behind', 'finished'] as const;
export type SiteFilter = (typeof SITE_FILTERS)[number];

export const SITE_SORT_KEYS = ['delay', 'name', 'endDate', 'progress'] as const;
export type SiteSortKey = (typeof SITE_SORT_KEYS)[number];

const SUMMARY_CACHE_KEY = 'summary.v3';

function computeSummary(input: ScheduleInput): CachedSummary {
  return { ...summarizeSchedule(getSchedule(input)), forecastSteps: summarizeForecast(input) };
}

/** Returns all sites, oldest first. It reads the tasks only of a project that has changed. */
export async function loadSites(
  workspace: Workspace,
  sql: SqlConnection,
  today: IsoDate,
): Promise<Site[]> {
  const view = await refreshScheduleCache(workspace, sql, SUMMARY_CACHE_KEY, computeSummary);
  const summaries = await selectCachedValues<CachedSummary>(sql, view);
  return listProjects(workspace.store.getState()).map((project) => {
    const summary = summaries[project.id];
    return {
      project,
      summary,
      status: computeProjectStatus(summary, today),
      lateFinish: getLateFinish(summary, summary.forecastSteps, today),
    };
  });
}

export function isSiteFinished({ status }: Site): boolean {
  return status.actualPercent === 100;
}

export function filterSites(sites: readonly Site[], filter: SiteFilter): readonly Site[] {
  if (filter === 'behind') return sites.filter(({ status }) => status.delayDays > 0);
  return filter === 'finished' ? sites.filter(isSiteFinished) : sites;
}

/** Sites that compare as equal keep their order. */
export function sortSites(
  sites: readonly Site[],
  sortKey: SiteSortKey,
  language: Language,
): Site[] {
  return [...sites].sort(createSiteComparator(sortKey, language));
}

function createSiteComparator(
  sortKey: SiteSortKey,
  language: Language,
): (left: Site, right: Site) => number {
  switch (sortKey) {
    case 'delay':
      return (left, right) => right.status.delayDays - left.status.delayDays;
    case 'progress':
      return (left, right) => left.status.actualPercent - right.status.actualPercent;
    case 'endDate':
      return (left, right) =>
        compareText(left.summary.span?.end ?? MAX_DATE, right.summary.span?.end ?? MAX_DATE);
    case 'name': {
      const collator = new Intl.Collator(language, { numeric: true });
      return (left, right) => collator.compare(left.project.name, right.project.name);
    }
  }
}
