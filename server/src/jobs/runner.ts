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
import { startRestartingRunner } from './restartingRunner';

type JobFactory = (dependencies: Dependencies) => JobDefinitions;

const ANALYSIS_JOBS = [createAnalysisJobs, createStudioJobs];
const GENERAL_JOBS = [createAccountJobs, createCalendarJobs, createEmailJobs, createMediaJobs];
const GENERAL_CONCURRENCY = 4;
/** A new job starts at once. Polling finds retries, and the next job of a named queue. */
const POLL_INTERVAL_MS = 500;

/** Starts the job runners, and returns the function that stops them after their current jobs. */
export async function startJobRunners(dependencies: Dependencies): Promise<() => Promise<void>> {
  const { config, pool, logger } = dependencies;
  // An ended pool records no heartbeat, so the jobs that it left locked are released.
  const poolIds = new Set<string>();
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => poolIds.add(workerPool.id));
  events.on('pool:release', ({ workerPool }) => poolIds.delete(workerPool.id));

  async function checkWorkers() {
    try {
      await recordHeartbeat(pool, [...poolIds]);
      await unlockStaleWorkers(pool);
    } catch (error) {
      logger.warn({ err: error }, 'Worker heartbeat failed');
    }
  }

  async function startRunner(factories: JobFactory[], concurrency: number) {
    const definitions = factories.map((createJobs) => createJobs(dependencies));
    const runner = await run({
      connectionString: config.databaseUrl,
      taskList: Object.assign({}, ...definitions.map(({ tasks }) => tasks)),
      parsedCronItems: parseCronItems(definitions.flatMap(({ cronItems = [] }) => cronItems)),
      concurrency,
      pollInterval: POLL_INTERVAL_MS,
      events,
      noHandleSignals: true,
      // Without batching, a failure to record a job's end is an unhandled rejection that ends
      // the process. With it, only the runner ends.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new Logger(() => (level, message) => {
        logger[level === 'error' ? 'warn' : 'debug'](message);
      }),
    });
    await checkWorkers();
    return runner;
  }

  // Analyses have their own runner, so that a long analysis queue delays no mail.
  const stopFunctions = [
    await startRestartingRunner(
      () => startRunner(ANALYSIS_JOBS, config.analysisWorkerCount),
      logger,
    ),
    await startRestartingRunner(() => startRunner(GENERAL_JOBS, GENERAL_CONCURRENCY), logger),
  ];
  const heartbeatTimer = setInterval(checkWorkers, HEARTBEAT_INTERVAL_MS);

  return async () => {
    await Promise.all(stopFunctions.map((stopRunner) => stopRunner()));
    clearInterval(heartbeatTimer);
  };
}
