import sql from 'sql-template-tag';
import { type Queryable, queryRow } from '../database/query';
import { HttpError } from '../http/HttpError';

/** A queue of this length still drains within the 60 s for which the app polls. */
export const MAX_QUEUED_ANALYSIS_COUNT = 100;

/** Throws 503 when the queue, which the app and the studio page share, is full. */
export async function assertAnalysisQueueHasRoom(database: Queryable): Promise<void> {
  const { pendingCount } = await queryRow<{ pendingCount: number }>(
    database,
    sql`SELECT (SELECT count(*) FROM analyses WHERE status = 'pending')
             + (SELECT count(*) FROM visitor_analyses WHERE status = 'pending') AS pending_count`,
  );
  if (pendingCount >= MAX_QUEUED_ANALYSIS_COUNT) {
    throw new HttpError(503, 'busy', "We're analysing a lot of photos. Try again in a minute.");
  }
}
