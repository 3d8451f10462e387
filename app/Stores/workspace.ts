import { Database } from '@Database/Database';
import { selectRecords } from '@Database/records';
import type { SqlConnection } from '@Database/SqlConnection';
import type { User } from '@Types/user';
import { indexById } from '@Utils/collections';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadGanttViews } from './ganttView';
import { applyWrittenRecords, type WorkspaceState } from './workspaceState';

/** The open data of the guest or of one account: its SQLite file and the store that mirrors it. */
export interface Workspace {
  database: Database;
  store: StoreApi<WorkspaceState>;
}

export async function openWorkspace(
  connection: SqlConnection,
  user: User | null,
  getTime?: () => number,
): Promise<Workspace> {
  const database = await Database.open(connection, getTime);
  const projects = await database.read((sql) => selectRecords(sql, 'project'));
  const memberships = await database.read((sql) => selectRecords(sql, 'membership'));
  const store = createStore<WorkspaceState>(() => ({
    user,
    projects: indexById(projects),
    memberships: indexById(memberships),
    projectData: new Map(),
    histories: new Map(),
    ganttViews: new Map(),
  }));
  database.subscribe((records) => store.setState((state) => applyWrittenRecords(state, records)));
  const workspace = { database, store };
  await loadGanttViews(workspace);
  return workspace;
}
