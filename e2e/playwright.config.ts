import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getDevSetting } from '../dev/preview/environment';
import { PROJECT_ROOT } from '../dev/preview/metroConfig';
import { API_URL, BASE_PORT, PORTS, PREVIEW_URL } from './support/addresses';
import { getLaunchOptions } from './support/chromium';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'test-results');
/** Covers Metro's first build, with an empty cache. */
const STARTUP_TIMEOUT_MS = 600_000;

const databaseUrl = new URL(getDevSetting('DATABASE_URL'));
databaseUrl.pathname = `/lashline_e2e_${BASE_PORT}`;

export default defineConfig({
  testDir: __dirname,
  outputDir: OUTPUT_DIRECTORY,
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: [
    {
      name: 'server',
      command: 'node --import tsx dev/main.ts --temporary',
      cwd: path.join(PROJECT_ROOT, 'server'),
      url: `${API_URL}/health`,
      timeout: STARTUP_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      env: {
        DATABASE_URL: databaseUrl.href,
        PORT: String(PORTS.api),
        PUBLIC_URL: API_URL,
        SMTP_URL: `smtp://127.0.0.1:${PORTS.smtp}`,
        INBOX_PORT: String(PORTS.inbox),
        MEDIA_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'media'),
        RATE_LIMIT_MULTIPLIER: '1000',
      },
    },
    {
      name: 'preview',
      command: 'node --import tsx e2e/support/servePreview.ts',
      cwd: PROJECT_ROOT,
      url: PREVIEW_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
