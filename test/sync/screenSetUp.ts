import { renderApp } from '../phone/renderApp';
import { buildProject, buildTask } from '../records';
import { MemoryServer } from './MemoryServer';

export const project = buildProject();
export const task = buildTask(project, { memo: 'Crane at 8' });
export let server: MemoryServer;

beforeEach(() => {
  server = new MemoryServer();
});

export function renderWithServer(options = {}) {
  const services = { httpClient: server.createHttpClient(), reportError: jest.fn() };
  return renderApp({ records: [project, task], user: server.user, services, ...options });
}
