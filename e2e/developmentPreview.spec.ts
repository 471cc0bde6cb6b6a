import type { Server } from 'node:http';
import { startDevelopmentPreview } from '../dev/preview/previewServers';
import { API_URL, expect, test } from './fixtures';
import { PORTS } from './support/addresses';

const METRO_URL = `http://127.0.0.1:${PORTS.metro}`;

test.describe.configure({ mode: 'serial' });

let metroServer: Server;

test.beforeAll(async () => {
  metroServer = await startDevelopmentPreview(PORTS.metro, API_URL, { watch: false });
});

test.afterAll(() => {
  metroServer.close();
});

async function getStatus(route: string): Promise<number> {
  return (await fetch(METRO_URL + route)).status;
}

test('Metro listens on the loopback address only', () => {
  expect(metroServer.address()).toMatchObject({ address: '127.0.0.1' });
});

test('Metro serves the app’s sources', async () => {
  expect(await getStatus('/[metro-project]/App.tsx')).toBe(200);
});

for (const route of [
  '/server/.env',
  '/server/.env.example',
  '/server/package.json',
  '/[metro-project]/server/src/config.ts',
]) {
  test(`Metro does not serve ${route}`, async () => {
    expect(await getStatus(route)).toBe(404);
  });
}
