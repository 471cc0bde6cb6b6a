import sql from 'sql-template-tag';
import { type Queryable, queryRow } from '../database/query';
import { HttpError } from '../http/HttpError';

/** A queue of this length still drains within the 60 s for which the app polls. */
export const MAX_QUEUED_ANALYSIS_COUNT = 100;

/** Throws 503 when the queue is full. It counts the jobs of every task named analyze_*. */
export async function assertAnalysisQueueHasRoom(database: Queryable): Promise<void> {
  const { jobCount } = await queryRow<{ jobCount: number }>(
    database,
    sql`SELECT count(*) AS job_count FROM graphile_worker.jobs
        WHERE starts_with(task_identifier, 'analyze_') AND attempts < max_attempts`,
  );
  if (jobCount >= MAX_QUEUED_ANALYSIS_COUNT) {
    throw new HttpError(503, 'busy', "We're analysing a lot of photos. Try again in a minute.");
  }
}
