import type { Locator, Page } from '@playwright/test';
import { moveFingers } from './touch';

const SWIPE_DISTANCE = 160;

/** Swipes one finger leftwards from the center of target. */
export async function swipeLeft(page: Page, target: Locator): Promise<void> {
  // A swipeable row opens only once it is measured. hover waits until the layout is stable.
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('The swipe target is not visible.');
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await moveFingers(page, [start, { ...start, x: start.x - SWIPE_DISTANCE }]);
}
