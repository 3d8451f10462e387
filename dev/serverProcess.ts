import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

const SERVER_DIRECTORY = path.join(__dirname, '../server');

export const MISSING_PACKAGES_MESSAGE =
  "The server's packages are missing (npm ci --prefix server)";

export interface Mail {
  subject: string;
  text: string;
  code?: string;
}

export interface TestServer {
  apiUrl: string;
  databaseUrl: string;
  /** Oldest first. */
  readMails(email: string): Promise<Mail[]>;
  readSignInCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

export function hasServerPackages(): boolean {
  return existsSync(path.join(SERVER_DIRECTORY, 'node_modules'));
}

/** Runs a TypeScript file of server/. */
export function spawnServerScript(scriptPath: string, options: SpawnOptions): ChildProcess {
  const args = ['--import', '@swc-node/register/esm-register', scriptPath];
  return spawn(process.execPath, args, { cwd: SERVER_DIRECTORY, ...options });
}

/** Starts the real server on a free loopback port. docs/server.md lists the `environment`. */
export async function startTestServer(
  environment: Record<string, string> = {},
): Promise<TestServer> {
  if (!hasServerPackages()) throw new Error(`${MISSING_PACKAGES_MESSAGE}.`);
  const child = spawnServerScript('dev/test-server.ts', {
    env: { ...process.env, PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');
  const firstLine = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout as Readable).once('line', resolve);
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}.`)));
  });
  const { apiUrl, mailboxUrl, databaseUrl } = JSON.parse(firstLine);

  async function readMails(email: string): Promise<Mail[]> {
    return (await fetch(`${mailboxUrl}/?to=${encodeURIComponent(email)}`)).json();
  }

  return {
    apiUrl,
    databaseUrl,
    readMails,
    readSignInCode: async (email) => {
      const code = (await readMails(email)).findLast((mail) => mail.code)?.code;
      if (!code) throw new Error(`No sign-in code was sent to ${email}.`);
      return code;
    },
    stop: async () => {
      child.kill();
      await exit;
    },
  };
}
