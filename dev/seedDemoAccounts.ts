// `npm run dev:seed`: gives the development database three accounts that share the demo sites.
// It works through its own server instance, whose mailbox supplies the sign-in codes.
import { Api } from '@Api/Api';
import { createHttpClient } from '@Api/httpClient';
import { requestCode, verifyCode } from '@Api/signInRequests';
import { createMemoryTokenStorage } from '@Api/TokenStorage';
import type { PushRecord } from '@Api/types';
import { normalizeChanges } from '@Database/normalizeChanges';
import { listSyncedFields } from '@Database/recordTables';
import type { Change } from '@Types/changes';
import { getToday } from '@Utils/dates';
import { formatTimestamp } from '@Utils/timestamps';

import { buildDemoSites } from './demoSites';
import { startTestServer, type TestServer } from './serverProcess';

const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/mizuito_dev';

const DEMO_USERS = {
  owner: { email: 'owner@example.com', displayName: 'Site office' },
  editor: { email: 'editor@example.com', displayName: 'Site foreman' },
  viewer: { email: 'viewer@example.com', displayName: 'Partner company' },
};

async function signIn(server: TestServer, role: keyof typeof DEMO_USERS): Promise<Api> {
  const { email, displayName } = DEMO_USERS[role];
  const httpClient = createHttpClient(server.apiUrl);
  await requestCode(httpClient, { email });
  const code = await server.readSignInCode(email);
  const { user, ...tokens } = await verifyCode(httpClient, { email, code });
  const tokenStorage = createMemoryTokenStorage();
  await tokenStorage.writeTokens(user.id, tokens);
  const api = new Api(httpClient, tokenStorage, user.id);
  await api.updateProfile({ displayName });
  return api;
}

function buildPushRecords(changes: readonly Change[]): PushRecord[] {
  const timestamp = formatTimestamp({ millis: Date.now(), counter: 0, deviceId: '000000000000' });
  return [...normalizeChanges(changes)].flatMap(([type, valuesById]) =>
    [...valuesById].map(([id, values]) => ({
      type,
      id,
      projectId: type === 'project' ? id : (values.projectId as string | null),
      fields: Object.fromEntries(listSyncedFields(type).map((field) => [field, values[field]])),
      timestamp,
    })),
  );
}

async function seedAccounts(server: TestServer): Promise<void> {
  const ownerApi = await signIn(server, 'owner');
  const { records } = await ownerApi.pullChanges({});
  if (records.some(({ type, record }) => type === 'project' && !record.deleted)) return;

  const changes = buildDemoSites(getToday());
  const { results } = await ownerApi.pushRecords('push', { records: buildPushRecords(changes) });
  const rejection = results.find(({ status }) => status === 'rejected');
  if (rejection) throw new Error(`A demo record was rejected: ${JSON.stringify(rejection)}.`);
  await ownerApi.purchasePlan({ planId: 'paid' });

  for (const role of ['editor', 'viewer'] as const) {
    await signIn(server, role);
    for (const project of changes.filter(({ type }) => type === 'project')) {
      await ownerApi.createInvite(project.id, { email: DEMO_USERS[role].email, role });
    }
  }
}

async function runCommand(): Promise<void> {
  const server = await startTestServer({ SHARED_DATABASE_URL: DATABASE_URL }).catch((cause) => {
    throw new Error('The server did not start. `npm run dev` creates its database.', { cause });
  });
  await seedAccounts(server).finally(server.stop);
  const emails = Object.values(DEMO_USERS).map(({ email }) => email);
  console.log(`Demo accounts: ${emails.join(', ')}. \`npm run dev\` prints their sign-in codes.`);
}

void runCommand();
