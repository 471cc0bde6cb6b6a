import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Runner } from 'graphile-worker';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 1000;

/**
 * Starts a runner, and a new one whenever it ends by itself, as it does when PostgreSQL is down
 * at the end of a job. Returns the function that stops it for good.
 */
export async function startRestartingRunner(
  startRunner: () => Promise<Runner>,
  logger: Logger,
): Promise<() => Promise<void>> {
  const stopController = new AbortController();
  const stopEvent = once(stopController.signal, 'abort');
  let runner = await startRunner();

  async function restartUntilStopped() {
    await Promise.race([runner.promise, stopEvent]);
    while (!stopController.signal.aborted) {
      try {
        runner = await startRunner();
      } catch (error) {
        logger.warn({ err: error }, 'Job runner failed to restart');
      }
      await Promise.race([runner.promise.then(() => sleep(RESTART_DELAY_MS)), stopEvent]);
    }
  }
  const restartLoop = restartUntilStopped();

  return async () => {
    stopController.abort();
    await restartLoop;
    // stop() rejects for a runner that has already ended.
    await runner.stop().catch((error) => logger.warn({ err: error }, 'Job runner had stopped'));
  };
}
