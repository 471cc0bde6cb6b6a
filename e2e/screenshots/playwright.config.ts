import { defineConfig } from '@playwright/test';
import e2eConfig from '../playwright.config';
import type { SceneOptions } from './scene';

const PHONES = [
  { viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 0 } },
  { viewport: { width: 430, height: 932 }, safeAreaInsets: { top: 59, bottom: 34 } },
];

export default defineConfig<SceneOptions>({
  ...e2eConfig,
  testDir: __dirname,
  testMatch: '*.scenes.ts',
  timeout: 240_000,
  projects: PHONES.map((phone) => ({
    name: `${phone.viewport.width}x${phone.viewport.height}`,
    use: { ...phone, deviceScaleFactor: 2 },
  })),
});
