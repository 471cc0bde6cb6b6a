import { setTimeout as delay } from 'node:timers/promises';
import { getDevSetting } from './preview/environment';
import { startDevelopmentPreview } from './preview/previewServers';
import { seedDevData } from './seed';

const HEALTH_TIMEOUT_MS = 120_000;
const HEALTH_INTERVAL_MS = 250;

async function waitUntilHealthy(apiUrl: string): Promise<void> {
  const deadline = Date.now() + HEALTH_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) return;
    await delay(HEALTH_INTERVAL_MS);
  }
  throw new Error(`The API at ${apiUrl} did not answer within ${HEALTH_TIMEOUT_MS} ms.`);
}

async function startPreview(): Promise<void> {
  const apiUrl = getDevSetting('PUBLIC_URL');
  const port = Number(getDevSetting('PREVIEW_PORT'));
  await startDevelopmentPreview(port, apiUrl);
  await waitUntilHealthy(apiUrl);
  const { studioUrl, logins } = await seedDevData(apiUrl);
  console.log(
    [
      `Preview: http://127.0.0.1:${port} (the first load builds the bundle)`,
      `Studio:  ${studioUrl}`,
      `Inbox:   http://127.0.0.1:${getDevSetting('INBOX_PORT')}`,
      ...logins.map((login) => `Sign in: ${login}`),
    ].join('\n'),
  );
}

startPreview().catch((error: Error) => {
  console.error(`The preview did not start: ${error.message}`);
  process.exit(1);
});
