import type { Pool } from 'pg';
import sql from 'sql-template-tag';
import { executeStatement } from '../database/query';

export const HEARTBEAT_INTERVAL_MS = 15_000;

export async function recordHeartbeat(pool: Pool, poolIds: string[]): Promise<void> {
  await executeStatement(
    pool,
    sql`INSERT INTO worker_heartbeats (pool_id, recorded_at)
        SELECT unnest(${poolIds}::text[]), now()
        ON CONFLICT (pool_id) DO UPDATE SET recorded_at = now()`,
  );
}

/** graphile-worker would keep the jobs of a killed process locked for 4 hours. */
export async function unlockStaleWorkers(pool: Pool): Promise<void> {
  await executeStatement(
    pool,
    sql`WITH stale AS (
          DELETE FROM worker_heartbeats
          WHERE recorded_at < now() - interval '1 minute'
          RETURNING pool_id
        )
        SELECT graphile_worker.force_unlock_workers(array_agg(pool_id))
        FROM stale HAVING count(*) > 0`,
  );
}
