import type { Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_COUNT = 10;

/** Moves one finger per path from its start to its end, as real touch input. */
export async function moveFingers(
  page: Page,
  ...paths: [start: Point, end: Point][]
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_COUNT; step += 1) {
    const ratio = step / MOVE_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * ratio,
        y: start.y + (end.y - start.y) * ratio,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
