import type { Page } from '@playwright/test';

/** Lets image loads and deferred renders finish, so that each step is charged its own work. */
const IDLE_DELAY_MS = 300;

/** Returns the main thread's CPU milliseconds for an interaction: script, style and layout. */
export async function measureCpuTime(
  page: Page,
  interact: () => Promise<unknown>,
): Promise<number> {
  const session = await page.context().newCDPSession(page);
  await page.waitForTimeout(IDLE_DELAY_MS);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });
  await interact();
  await page.waitForTimeout(IDLE_DELAY_MS);
  const { metrics } = await session.send('Performance.getMetrics');
  await session.detach();
  return 1000 * (metrics.find(({ name }) => name === 'TaskDuration')?.value ?? NaN);
}
