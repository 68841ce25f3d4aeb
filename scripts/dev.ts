/** `npm run dev`: prepares the database, then runs the API, the Celery worker and Expo. */
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

const API_PORT = Number(process.env.PECULE_API_PORT ?? 8000);
const APP_PORT = Number(process.env.PECULE_APP_PORT ?? 8081);
const API_URL = `http://localhost:${API_PORT}`;
const APP_URL = `http://localhost:${APP_PORT}`;
const POLL_INTERVAL_MS = 500;

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
const PYTHON = '.venv/bin/python';
const BACKEND_OPTIONS = {
  cwd: BACKEND_DIRECTORY,
  env: { ...process.env, DJANGO_SETTINGS_MODULE: 'dev.settings', PYTHONUNBUFFERED: '1' },
};

const API_COMMAND = {
  ...BACKEND_OPTIONS,
  name: 'api',
  // Every interface, so that a phone on the local network reaches it.
  command: `${PYTHON} -m uvicorn config.asgi:application --host 0.0.0.0 --port ${API_PORT} --reload --reload-dir apps --log-level warning`,
};
const WORKER_COMMAND = {
  ...BACKEND_OPTIONS,
  name: 'worker',
  command: `${PYTHON} -m celery --app config --quiet worker --pool solo --without-mingle --beat --schedule var/celerybeat`,
};
const APP_COMMAND = {
  name: 'app',
  cwd: ROOT_DIRECTORY,
  command: `npm start --silent -w frontend/dev -- --port ${APP_PORT}`,
  env: { EXPO_PUBLIC_API_PORT: String(API_PORT) },
};

const assertPortIsFree = async (port: number, variableName: string): Promise<void> => {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(`Port ${port} is in use: free it, or set ${variableName}.`);
  }
  await once(server.close(), 'close');
};

/** Returns whether the command succeeded. It prints the cause of a failure itself. */
const runManagementCommand = (name: string): boolean =>
  spawnSync(PYTHON, ['manage.py', name], { ...BACKEND_OPTIONS, stdio: 'inherit' }).status === 0;

/** Prepares the server, and returns those of its processes that can run on this machine. */
const prepareServerCommands = (): ConcurrentlyCommandInput[] => {
  if (!existsSync(path.join(BACKEND_DIRECTORY, PYTHON))) {
    console.error('The server’s packages are not installed: run `make -C backend install`.');
    return [];
  }
  mkdirSync(path.join(BACKEND_DIRECTORY, 'var'), { recursive: true });

  const isRedisAvailable = runManagementCommand('check_redis');
  if (!runManagementCommand('prepare_database')) return [];
  return isRedisAvailable ? [API_COMMAND, WORKER_COMMAND] : [API_COMMAND];
};

const waitUntilResponding = async (url: string): Promise<void> => {
  while (!(await fetch(url).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
};

const findLocalNetworkAddress = (): string | undefined =>
  Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal)?.address;

const printAddresses = async (serverCommands: ConcurrentlyCommandInput[]): Promise<void> => {
  const hasApi = serverCommands.includes(API_COMMAND);
  await waitUntilResponding(`${APP_URL}/status`);
  if (hasApi) await waitUntilResponding(`${API_URL}/health`);

  const networkAddress = findLocalNetworkAddress();
  console.log(`\nApp in a browser   ${APP_URL}`);
  if (networkAddress) console.log(`Development build  http://${networkAddress}:${APP_PORT}`);
  if (!hasApi) {
    console.log('API                not started: the app uses its bundled content\n');
    return;
  }
  console.log(`API                ${API_URL} (sign-in codes are printed here)`);
  console.log(`Back office        ${API_URL}/admin/`);
  console.log('Test editors       redaction@pecule.test, relecture@pecule.test (pecule-dev)');
  if (!serverCommands.includes(WORKER_COMMAND)) {
    console.log('Worker             not started: no live updates, and publications stay pending');
  }
  console.log();
};

const runDevelopmentServers = async (): Promise<void> => {
  await assertPortIsFree(API_PORT, 'PECULE_API_PORT');
  await assertPortIsFree(APP_PORT, 'PECULE_APP_PORT');

  const serverCommands = prepareServerCommands();
  const { result } = concurrently([...serverCommands, APP_COMMAND], {
    prefix: 'name',
    prefixColors: 'auto',
    killOthersOn: ['success', 'failure'],
  });
  void printAddresses(serverCommands);
  await result.catch(() => {
    process.exitCode = 1;
  });
};

runDevelopmentServers().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
