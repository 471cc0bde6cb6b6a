import { afterAll } from 'vitest';
import { fixedEyeAnalyzer } from './eyeAnalyses';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/**
 * Starts a server for one test file: `const server = await setUpTestServer();`. Analyses have a
 * fixed result unless options has an eyeAnalyzer.
 */
export async function setUpTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer({ eyeAnalyzer: fixedEyeAnalyzer, ...options });
  afterAll(() => server.stop());
  return server;
}
