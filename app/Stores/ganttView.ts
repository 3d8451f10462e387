import { selectLocalValues, writeLocalValue } from '@Database/localValues';

import type { Workspace } from './workspace';
import type { WorkspaceState } from './workspaceState';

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

/** The project id follows. */
const KEY_PREFIX = 'ganttView:';

/** Reads the views of all projects into the store, so that a Gantt opens without a query. */
export async function loadGanttViews({ database, store }: Workspace): Promise<void> {
  const storedViews = await database.read((sql) => selectLocalValues<GanttView>(sql, KEY_PREFIX));
  const ganttViews = new Map<string, GanttView>();
  for (const [key, view] of storedViews) {
    ganttViews.set(key.slice(KEY_PREFIX.length), { ...DEFAULT_VIEW, ...view });
  }
  store.setState({ ganttViews });
}

export function getGanttView({ ganttViews }: WorkspaceState, projectId: string): GanttView {
  return ganttViews.get(projectId) ?? DEFAULT_VIEW;
}

/** Changes the store at once, and resolves when the view is saved. */
export function updateGanttView(
  { database, store }: Workspace,
  projectId: string,
  update: Partial<GanttView>,
): Promise<void> {
  const view = { ...getGanttView(store.getState(), projectId), ...update };
  store.setState(({ ganttViews }) => ({ ganttViews: new Map(ganttViews).set(projectId, view) }));
  return database.write(({ sql }) => writeLocalValue(sql, KEY_PREFIX + projectId, view));
}
