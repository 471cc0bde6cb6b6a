import { defineConfig } from '@playwright/test';
import e2eConfig from '../playwright.config';
import type { SceneOptions } from './scene';

const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  safeAreaInsets: { top: 24, bottom: 0 },
};
const LARGE_PHONE = {
  viewport: { width: 430, height: 932 },
  safeAreaInsets: { top: 59, bottom: 34 },
};

export default defineConfig<SceneOptions>({
  ...e2eConfig,
  testDir: __dirname,
  testMatch: '*.scenes.ts',
  timeout: 240_000,
  use: { ...e2eConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: '360x640', use: SMALL_PHONE },
    { name: '430x932', use: LARGE_PHONE },
    { name: 'large-text', use: { ...SMALL_PHONE, fontScale: 2 } },
  ],
});
