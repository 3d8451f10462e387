import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

import pg from 'pg';
import supertest from 'supertest';

const EMAIL = 'sato+site@example.com';

function spawnEntryPoint(file, environment) {
  const child = spawn(process.execPath, ['--import', '@swc-node/register/esm-register', file], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const lines = [];
  createInterface(child.stdout).on('line', (line) => lines.push(line));
  const exitCode = once(child, 'close').then(([code]) => code);
  const stopProcess = () => {
    child.kill('SIGTERM');
    return exitCode;
  };
  onTestFinished(stopProcess);
  return { lines, exitCode, stopProcess };
}

async function spawnTestServer(environment = {}) {
  const child = spawnEntryPoint('dev/test-server.ts', environment);
  const readyLine = await vi.waitUntil(() => child.lines.find((line) => line.includes('apiUrl')), {
    timeout: 50_000,
  });
  return { ...child, ...JSON.parse(readyLine) };
}

async function findClosedPort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

it('logs a sign-in as JSON without its address, code or tokens', async () => {
  const { apiUrl, mailboxUrl, lines, stopProcess } = await spawnTestServer({ LOG_LEVEL: 'log' });
  await supertest(apiUrl).post('/auth/request-code').send({ email: EMAIL });
  const {
    body: [{ code }],
  } = await supertest(mailboxUrl).get('/').query({ to: EMAIL });
  const { body: session } = await supertest(apiUrl)
    .post('/auth/verify')
    .send({ email: EMAIL, code });
  await supertest(apiUrl).get('/me').auth(session.accessToken, { type: 'bearer' }).expect(200);
  await stopProcess();

  const messages = JSON.stringify(
    lines.map((line) => ({ ...JSON.parse(line), pid: 0, timestamp: 0 })),
  );
  expect(messages).toContain('"route":"/auth/verify"');
  for (const secret of [EMAIL, code, session.accessToken, session.refreshToken]) {
    expect(messages).not.toContain(secret);
  }
});

it("drops the test server's database on SIGTERM", async () => {
  const { databaseUrl, stopProcess } = await spawnTestServer();
  expect(await stopProcess()).toBe(0);
  await expect(new pg.Client(databaseUrl).connect()).rejects.toThrow('does not exist');
});

it('says in one line that development runs without PostgreSQL', async () => {
  const { lines, exitCode } = spawnEntryPoint('dev/main.ts', {
    DATABASE_URL: `postgres://127.0.0.1:${await findClosedPort()}/mizuito`,
  });
  expect(await exitCode).toBe(0);
  expect(lines).toEqual([expect.stringContaining('PostgreSQL')]);
});
