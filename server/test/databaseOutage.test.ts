import pg from 'pg';
import { pino } from 'pino';
import { afterEach, expect, test, vi } from 'vitest';
import { runMaintenanceStatement } from '../dev/databases';
import type { EyeAnalyzer } from '../src/types/eyeAnalyzer';
import { createEyeAnalysis } from './eyeAnalyses';
import { createPhoto } from './records';
import { setUpTestServer } from './setUpTestServer';

const POLL_OPTIONS = { timeout: 15_000 };

const analyzePhoto = vi.fn<EyeAnalyzer['analyzePhoto']>(async () => createEyeAnalysis());
const logLines: string[] = [];
const server = await setUpTestServer({
  eyeAnalyzer: { analyzePhoto, close: async () => {} },
  logger: pino({ level: 'warn' }, { write: (line) => logLines.push(line) }),
});
const account = await server.signUp();
const { databaseUrl } = server.dependencies.config;
const databaseName = new URL(databaseUrl).pathname.slice(1);

async function allowConnections(isAllowed: boolean) {
  const name = pg.escapeIdentifier(databaseName);
  await runMaintenanceStatement(
    databaseUrl,
    `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`,
  );
}

async function startOutage() {
  await allowConnections(false);
  await runMaintenanceStatement(
    databaseUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
    [databaseName],
  );
}

afterEach(() => allowConnections(true));

test('an analysis that an outage interrupts is completed afterwards', async () => {
  const photo = await createPhoto(account);
  analyzePhoto.mockImplementationOnce(async () => {
    await startOutage();
    return createEyeAnalysis();
  });
  await account.api.post('/analyses').send({ photoId: photo.id });
  await expect.poll(() => logLines.join(), POLL_OPTIONS).toContain('failed to restart');

  await allowConnections(true);
  // Ageing the heartbeats saves waiting until that of the ended runner is stale.
  await server.pool.query(
    "UPDATE worker_heartbeats SET recorded_at = now() - interval '2 minutes'",
  );

  const listAnalyses = async () => (await account.api.get('/analyses')).body.items;
  await expect.poll(listAnalyses, { timeout: 30_000 }).toMatchObject([{ status: 'done' }]);
});

test('a request during an outage is a fault, which the app retries', async () => {
  await startOutage();

  expect((await account.api.get('/account')).status).toBe(500);
});

test('a visitor sees an error page during an outage', async () => {
  await startOutage();

  const response = await server.api.get('/book/maya').accept('html');

  expect(response).toMatchObject({ status: 500, text: expect.stringContaining('<h1') });
});

test('mail is sent after an outage', async () => {
  await startOutage();
  await allowConnections(true);

  const requestReset = async () =>
    (await server.api.post('/auth/password-reset').send({ email: account.email })).status;

  await expect.poll(requestReset).toBe(204);
  await expect.poll(() => server.smtpCatcher.mails, POLL_OPTIONS).toHaveLength(1);
});
