import type { AppliedChange } from '@Database/applyChanges';
import { applyChangesToData } from '@Scheduling/index';
import type { Change, TypedRecord } from '@Types/changes';
import { EditError } from '@Types/EditError';
import type { ProjectData } from '@Types/projectData';
import type { Membership, Project } from '@Types/records';
import type { User } from '@Types/user';
import { groupBy } from '@Utils/collections';
import { getProjectId } from '@Utils/records';

import type { GanttView } from './ganttView';

export type HistoryStep = readonly AppliedChange[];

export interface History {
  undo: readonly HistoryStep[];
  redo: readonly HistoryStep[];
}

export interface WorkspaceState {
  /** Null for the guest. */
  user: User | null;
  projects: ReadonlyMap<string, Project>;
  memberships: ReadonlyMap<string, Membership>;
  /** The schedules that have been loaded, by project id. */
  projectData: ReadonlyMap<string, ProjectData>;
  /** By project id. */
  histories: ReadonlyMap<string, History>;
  /** By project id. */
  ganttViews: ReadonlyMap<string, GanttView>;
}

export function requireProject({ projects }: WorkspaceState, projectId: string): Project {
  const project = projects.get(projectId);
  if (!project) throw new EditError('recordMissing', `No project has id ${projectId}.`);
  return project;
}

/** Returns `state` with the records of one commit applied. */
export function applyWrittenRecords(
  state: WorkspaceState,
  records: readonly TypedRecord[],
): WorkspaceState {
  if (records.length === 0) return state;
  const projects = upsertRecords(
    state.projects,
    records.filter((written) => written.type === 'project'),
  );
  const memberships = upsertRecords(
    state.memberships,
    records.filter((written) => written.type === 'membership'),
  );
  const recordsByProjectId = groupBy(records, ({ record }) => getProjectId(record));
  const projectData = new Map<string, ProjectData>();
  for (const [projectId, data] of state.projectData) {
    if (!projects.has(projectId)) continue;
    const changes = recordsByProjectId.get(projectId)?.map(toChange);
    projectData.set(projectId, changes ? applyChangesToData(data, changes) : data);
  }
  return { ...state, projects, memberships, projectData };
}

function toChange({ type, record }: TypedRecord): Change {
  return { type, id: record.id, fields: record } as Change;
}

function upsertRecords<Item extends Project | Membership>(
  current: ReadonlyMap<string, Item>,
  written: readonly { record: Item }[],
): ReadonlyMap<string, Item> {
  if (written.length === 0) return current;
  const next = new Map(current);
  for (const { record } of written) {
    if (record.deleted) next.delete(record.id);
    else next.set(record.id, record);
  }
  return next;
}
