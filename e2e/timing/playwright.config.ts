import { defineConfig } from '@playwright/test';
import e2eConfig from '../playwright.config';

export default defineConfig({
  ...e2eConfig,
  testDir: __dirname,
  testMatch: '*.timing.ts',
  timeout: 900_000,
  workers: 1,
});
