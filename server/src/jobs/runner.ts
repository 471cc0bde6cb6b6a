import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, type WorkerEvents } from 'graphile-worker';
import { createAccountJobs } from '../accounts/jobs';
import { createAnalysisJobs } from '../analysis/jobs';
import { createCalendarJobs } from '../calendars/jobs';
import { createEmailJobs } from '../email/jobs';
import { createMediaJobs } from '../media/jobs';
import { createStudioJobs } from '../studio/jobs';
import type { Dependencies } from '../types/dependencies';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat, unlockStaleWorkers } from './heartbeat';
import type { JobDefinitions } from './jobDefinitions';

type JobFactory = (dependencies: Dependencies) => JobDefinitions;

const GENERAL_CONCURRENCY = 4;

/** Starts the job runners, and returns the function that stops them after their current jobs. */
export async function startJobRunners(dependencies: Dependencies): Promise<() => Promise<void>> {
  const { config, pool, logger } = dependencies;
  const poolIds: string[] = [];
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));

  function startRunner(factories: JobFactory[], concurrency: number) {
    const definitions = factories.map((createJobs) => createJobs(dependencies));
    return run({
      connectionString: config.databaseUrl,
      taskList: Object.assign({}, ...definitions.map(({ tasks }) => tasks)),
      parsedCronItems: parseCronItems(definitions.flatMap(({ cronItems = [] }) => cronItems)),
      concurrency,
      events,
      noHandleSignals: true,
      logger: new Logger(() => (level, message) => {
        logger[level === 'error' ? 'warn' : 'debug'](message);
      }),
    });
  }

  // Analyses have their own runner, so that a long analysis queue delays no mail.
  const runners = await Promise.all([
    startRunner([createAnalysisJobs, createStudioJobs], config.analysisWorkerCount),
    startRunner(
      [createAccountJobs, createCalendarJobs, createEmailJobs, createMediaJobs],
      GENERAL_CONCURRENCY,
    ),
  ]);

  async function checkWorkers() {
    try {
      await recordHeartbeat(pool, poolIds);
      await unlockStaleWorkers(pool);
    } catch (error) {
      logger.warn({ err: error }, 'Worker heartbeat failed');
    }
  }
  await checkWorkers();
  const heartbeatTimer = setInterval(checkWorkers, HEARTBEAT_INTERVAL_MS);

  return async () => {
    await Promise.all(runners.map((runner) => runner.stop()));
    clearInterval(heartbeatTimer);
  };
}
