import { selectLocalValue, writeLocalValue } from '@Database/localValues';
import type { SqlConnection } from '@Database/SqlConnection';

import type { Workspace } from './workspace';

/** How this device shows one project's Gantt. It never syncs. */
export interface GanttView {
  /** Points per calendar day; null until the user zooms. */
  dayWidth: number | null;
  colorBy: 'workType' | 'group';
  /** The group filter; null shows every row. */
  groupId: string | null;
  collapsedTaskIds: readonly string[];
  showsCriticalPath: boolean;
  showsBaseline: boolean;
  showsProgressLine: boolean;
  isLocked: boolean;
  isPaneNarrow: boolean;
  /** The width of a wide window's task table; null until the user resizes it. */
  tableWidth: number | null;
}

const DEFAULT_VIEW: GanttView = {
  dayWidth: null,
  colorBy: 'workType',
  groupId: null,
  collapsedTaskIds: [],
  showsCriticalPath: false,
  showsBaseline: true,
  showsProgressLine: false,
  isLocked: false,
  isPaneNarrow: false,
  tableWidth: null,
};

function getViewKey(projectId: string): string {
  return `ganttView:${projectId}`;
}

export async function loadGanttView(sql: SqlConnection, projectId: string): Promise<GanttView> {
  return { ...DEFAULT_VIEW, ...(await selectLocalValue<GanttView>(sql, getViewKey(projectId))) };
}

export function saveGanttView(
  { database }: Workspace,
  projectId: string,
  view: GanttView,
): Promise<void> {
  return database.write(({ sql }) => writeLocalValue(sql, getViewKey(projectId), view));
}
