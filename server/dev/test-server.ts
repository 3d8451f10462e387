// The real server as a child process, for the app's sync tests, end-to-end tests and benchmarks.
// docs/server.md describes its environment variables and its output.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp } from '../src/create-app.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { createDevConfig } from './dev-config.js';
import { fakePurchaseVerifier } from './fake-purchase-verifier.js';
import { type MailCatcher, startMailCatcher } from './mail-catcher.js';

const HOST = '127.0.0.1';
const { SHARED_DATABASE_URL, MAILBOX_PORT = '0' } = process.env;

/** Serves `GET /?to=<address>` with that address's mail, and returns the base URL. */
async function startMailbox(catcher: MailCatcher): Promise<string> {
  const server = createServer((request, response) => {
    const address = new URL(request.url ?? '', `http://${HOST}`).searchParams.get('to') ?? '';
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(catcher.getMails(address)));
  });
  await once(server.listen(Number(MAILBOX_PORT), HOST), 'listening');
  return `http://${HOST}:${(server.address() as AddressInfo).port}`;
}

const stopRequest = new Promise((resolve) => {
  for (const event of ['SIGTERM', 'SIGINT', 'disconnect']) process.on(event, resolve);
});

const databaseUrl = SHARED_DATABASE_URL ?? (await createTemporaryDatabase());
try {
  await migrateDatabase(databaseUrl);
  const catcher = await startMailCatcher();
  const mailboxUrl = await startMailbox(catcher);
  const config = createDevConfig({
    PORT: '0',
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: catcher.smtpUrl,
  });
  const app = await createApp(config, fakePurchaseVerifier);
  await app.listen(config.PORT, HOST);
  console.log(JSON.stringify({ apiUrl: await app.getUrl(), mailboxUrl, databaseUrl }));

  await stopRequest;
  await app.close();
} finally {
  if (!SHARED_DATABASE_URL) await dropDatabase(databaseUrl);
}
process.exit(0);
