// `npm run dev`: Expo keeps the terminal's input, and the server prints its sign-in codes beside it.
import { type ChildProcess, spawn } from 'node:child_process';

import { hasServerPackages, MISSING_PACKAGES_MESSAGE, spawnServerScript } from './serverProcess';

function startServer(): ChildProcess | null {
  if (hasServerPackages()) {
    return spawnServerScript('dev/main.ts', { stdio: ['ignore', 'inherit', 'inherit'] });
  }
  console.log(`${MISSING_PACKAGES_MESSAGE}; the app runs as a guest.`);
  return null;
}

const server = startServer();
const expoArgs = [require.resolve('expo/bin/cli'), 'start', __dirname, ...process.argv.slice(2)];
const expo = spawn(process.execPath, expoArgs, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: process.env.PORT },
});

expo.on('exit', (code) => {
  process.exitCode = code ?? 0;
  server?.kill();
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
