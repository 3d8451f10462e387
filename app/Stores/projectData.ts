import { selectProjectData } from '@Database/projects';
import type { SqlConnection } from '@Database/SqlConnection';
import type { ProjectData } from '@Types/projectData';

import type { Workspace } from './workspace';
import { requireProject } from './workspaceState';

/**
 * Returns the project's schedule, loading it into the store on first use. It takes the connection
 * of a running read or write, so that no commit can fall between the query and the store update.
 */
export async function loadProjectData(
  { store }: Workspace,
  sql: SqlConnection,
  projectId: string,
): Promise<ProjectData> {
  const state = store.getState();
  const loadedData = state.projectData.get(projectId);
  if (loadedData) return loadedData;

  const data = await selectProjectData(sql, requireProject(state, projectId));
  store.setState({ projectData: new Map(state.projectData).set(projectId, data) });
  return data;
}
