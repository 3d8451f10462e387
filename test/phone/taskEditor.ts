// For tests that replace the Gantt screen with `TaskEditorHost`.
import { screen } from '@testing-library/react-native';

import { buildDependency, buildProject, buildTask } from '../records';
import { openScreen, renderApp } from './renderApp';

export const project = buildProject();
export const formwork = buildTask(project, { name: 'Formwork' });
export const rebar = buildTask(project, { name: 'Rebar' });
export const dependency = buildDependency(formwork, rebar);

/** Opens the editor on `task`, in a project that has Formwork, Rebar and `records`. */
export async function openEditor(task, records = [], user = undefined) {
  const app = await renderApp({ records: [project, formwork, rebar, ...records], user });
  await openScreen('Gantt', { projectId: project.id, taskId: task.id });
  const readTask = async ({ id }) =>
    (await app.readRecords('task')).find((record) => record.id === id);
  return { ...app, readTask };
}

export function queryPanel() {
  return screen.queryByLabelText('Task Editor');
}
