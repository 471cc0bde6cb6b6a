import { afterAll } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** Starts a server for one test file: `const server = await setUpTestServer();` */
export async function setUpTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
