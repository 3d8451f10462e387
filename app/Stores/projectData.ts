import { selectProjectData } from '@Database/projects';
import type { SqlConnection } from '@Database/SqlConnection';
import { EditError } from '@Types/EditError';
import type { ProjectData } from '@Types/projectData';

import type { Workspace } from './workspace';

/**
 * Returns the project's schedule, loading it into the store on first use. It takes the connection
 * of a running read or write, so that no commit can fall between the query and the store update.
 */
export async function loadProjectData(
  { store }: Workspace,
  sql: SqlConnection,
  projectId: string,
): Promise<ProjectData> {
  const { projects, projectData } = store.getState();
  const loadedData = projectData.get(projectId);
  if (loadedData) return loadedData;

  const project = projects.get(projectId);
  if (!project) throw new EditError('recordMissing', `No project has id ${projectId}.`);
  const data = await selectProjectData(sql, project);
  store.setState({ projectData: new Map(projectData).set(projectId, data) });
  return data;
}
