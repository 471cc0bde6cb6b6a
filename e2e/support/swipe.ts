import type { Locator, Page } from '@playwright/test';

const SWIPE_DISTANCE = 160;
const STEP_COUNT = 8;

/** Swipes one finger leftwards from the center of target. */
export async function swipeLeft(page: Page, target: Locator): Promise<void> {
  const box = await target.boundingBox();
  if (!box) throw new Error('The swipe target is not visible.');
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const x = box.x + box.width / 2 - (SWIPE_DISTANCE * step) / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: box.y + box.height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
