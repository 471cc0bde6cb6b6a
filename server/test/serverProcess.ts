import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { dropDatabase } from '../dev/databases';
import { startSmtpCatcher } from '../dev/smtpCatcher';
import packageJson from '../package.json';
import { resolveServerPath } from '../src/serverPaths';
import { findFreePort } from './freePort';
import { createTestDatabase } from './testDatabase';

const POLL_INTERVAL_MS = 100;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

async function checkHealth(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Writes dist/, so only one test file can call it. */
export function buildServer(): void {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts'], { stdio: 'pipe' });
}

/** Runs the command of `npm start` as the child process itself, and resolves once it answers. */
async function startServerProcess(environment: NodeJS.ProcessEnv) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(packageJson.scripts.start, {
    shell: true,
    cwd: resolveServerPath('.'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: String(port), PUBLIC_URL: url, ...environment },
    stdio: 'inherit',
  });
  const exitEvent = once(child, 'exit');
  while (!(await checkHealth(url))) {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    url,
    processId: child.pid,
    async kill() {
      child.kill('SIGKILL');
      await exitEvent;
    },
  };
}

/** A database, a media directory and an SMTP catcher that several server processes share. */
export async function createDeployment() {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'lashline-media-'));
  const smtpPort = await findFreePort();
  const smtpCatcher = await startSmtpCatcher(smtpPort);
  const databaseClient = new pg.Client(database.url);
  await databaseClient.connect();
  const servers: ServerProcess[] = [];

  return {
    databaseClient,
    smtpCatcher,
    async startServer(environment: NodeJS.ProcessEnv = {}) {
      const server = await startServerProcess({
        DATABASE_URL: database.url,
        MEDIA_DIRECTORY: mediaDirectory,
        SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
        RATE_LIMIT_MULTIPLIER: '10000',
        ANALYSIS_WORKER_COUNT: '1',
        LOG_LEVEL: 'error',
        ...environment,
      });
      servers.push(server);
      return server;
    },
    async stop() {
      await Promise.all(servers.map((server) => server.kill()));
      await databaseClient.end();
      await smtpCatcher.close();
      await dropDatabase(database.url);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
