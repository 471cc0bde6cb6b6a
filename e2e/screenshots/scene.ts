import path from 'node:path';
import type { Page } from '@playwright/test';
import { test } from '../fixtures';

export interface SceneOptions {
  safeAreaInsets: { top: number; bottom: number };
  /** The system font scale, or undefined for the default size. */
  fontScale: number | undefined;
}

interface SceneFixtures {
  /** Writes OUTPUT_DIRECTORY/<name>-<size>.png, of the scene's page unless options name another. */
  capture(name: string, options?: { page?: Page; fullPage?: boolean }): Promise<void>;
}

/** Longer than the app's longest entry animation. */
const ANIMATION_DELAY_MS = 700;

export const scene = test.extend<SceneOptions & SceneFixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [undefined, { option: true }],
  async page({ page, safeAreaInsets, fontScale }, provide) {
    await page.addInitScript((scale) => (window.previewFontScale = scale), fontScale);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provide(page);
  },
  async capture({ page: scenePage }, provide, { project }) {
    await provide(async (name, { page = scenePage, fullPage } = {}) => {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      const fileName = `${name}-${project.name}.png`;
      await page.screenshot({
        path: path.join(process.env.OUTPUT_DIRECTORY ?? '', fileName),
        fullPage,
      });
    });
  },
});

/** Scrolls whatever is under the center of the page by distance pixels. */
export async function scrollScreen(page: Page, distance = 10_000): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}
