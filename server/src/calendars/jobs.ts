import { randomInt } from 'node:crypto';
import type { Pool } from 'pg';
import { enqueueJobs } from '../jobs/enqueue';
import type { JobDefinitions } from '../jobs/jobDefinitions';
import type { Dependencies } from '../types/dependencies';
import { type GoogleConnection, selectActiveGoogleOwners } from './connectionQueries';
import { readGoogleBusyTimes } from './google/busyTimes';
import { hasErrorStatus } from './google/errors';
import { disconnectGoogle, exportGoogleEvents, writeGoogleEvent } from './google/eventSync';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      write_google_event: { ownerId: string; appointmentId: string };
      export_google_events: { ownerId: string };
      disconnect_google: GoogleConnection;
      read_google_busy_times: { ownerId: string };
      schedule_google_reads: object;
    }
  }
}

/** Spreads the periodic reads, because Google's quota is per minute. */
const READ_JITTER_MS = 60_000;
const READ_MAX_ATTEMPTS = 5;

export async function scheduleGoogleReads(pool: Pool): Promise<void> {
  const jobs = (await selectActiveGoogleOwners(pool)).map(({ ownerId }) => ({
    payload: { ownerId },
    jobKey: `read_google_busy_times:${ownerId}`,
    runAt: new Date(Date.now() + randomInt(READ_JITTER_MS)),
    maxAttempts: READ_MAX_ATTEMPTS,
  }));
  await enqueueJobs(pool, 'read_google_busy_times', jobs);
}

export function createCalendarJobs(dependencies: Dependencies): JobDefinitions {
  const { logger, pool } = dependencies;
  return {
    tasks: {
      write_google_event: ({ ownerId, appointmentId }) =>
        writeGoogleEvent(dependencies, ownerId, appointmentId).catch((error) => {
          if (!hasErrorStatus(error, 400)) throw error;
          logger.error({ err: error }, 'Google rejected an event, so the write is not retried');
        }),
      export_google_events: ({ ownerId }) => exportGoogleEvents(dependencies, ownerId),
      disconnect_google: (connection) => disconnectGoogle(dependencies, connection),
      read_google_busy_times: ({ ownerId }) => readGoogleBusyTimes(dependencies, ownerId),
      schedule_google_reads: () => scheduleGoogleReads(pool),
    },
    cronItems: [{ task: 'schedule_google_reads', match: '*/15 * * * *' }],
  };
}
