import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { dropDatabase } from '../dev/databases';
import { startSmtpCatcher } from '../dev/smtpCatcher';
import { bundleStudioScript } from '../scripts/bundleStudioScript';
import { createApp } from '../src/app';
import { type Config, loadConfig } from '../src/config';
import { createDependencies } from '../src/dependencies';
import { startServer } from '../src/server';
import type { Role, Session } from '../src/types/api.generated';
import type { Dependencies } from '../src/types/dependencies';
import { findFreePort } from './freePort';
import { createTestDatabase } from './testDatabase';

export const TEST_PASSWORD = 'correct horse battery';

export interface TestServerOptions extends Partial<Pick<Dependencies, 'eyeAnalyzer' | 'logger'>> {
  config?: Partial<Config>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestAccount = Awaited<ReturnType<typeof signUpAccount>>;

/** Signs up a new account. Its `api` sends the session token with every request. */
export async function signUpAccount(serverUrl: string, role: Role = 'artist') {
  const email = `${randomUUID()}@example.com`;
  const response = await supertest(serverUrl)
    .post('/auth/signup')
    .send({ email, password: TEST_PASSWORD, displayName: 'Maya', role })
    .expect(201);
  const { token, user }: Session = response.body;
  return { token, user, email, api: supertest.agent(serverUrl).auth(token, { type: 'bearer' }) };
}

/** Starts the real server and job runners with their own database, media and SMTP catcher. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = await createTestDatabase();
  const smtpPort = await findFreePort();
  const smtpCatcher = await startSmtpCatcher(smtpPort);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const config: Config = {
    ...loadConfig(process.env),
    databaseUrl: database.url,
    host: '127.0.0.1',
    port,
    publicUrl: url,
    smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
    mediaDirectory: await mkdtemp(path.join(tmpdir(), 'lashline-media-')),
    rateLimitMultiplier: 10_000,
    analysisWorkerCount: 1,
    logLevel: 'error',
    google: null,
    apple: null,
    validateResponses: true,
    ...options.config,
  };
  const dependencies = createDependencies(config, {
    eyeAnalyzer: options.eyeAnalyzer,
    logger: options.logger,
    studioScript: await bundleStudioScript(),
  });
  const stopServer = await startServer(dependencies, createApp(dependencies));

  return {
    url,
    dependencies,
    pool: dependencies.pool,
    smtpCatcher,
    /** Sends requests without a session. */
    api: supertest(url),
    signUp: (role?: Role) => signUpAccount(url, role),
    async stop() {
      await stopServer();
      await smtpCatcher.close();
      await dropDatabase(database.url);
      await rm(config.mediaDirectory, { recursive: true });
    },
  };
}
