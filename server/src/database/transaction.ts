import type { Pool, PoolClient } from 'pg';
import sql from 'sql-template-tag';
import { executeStatement } from './query';

export type Transaction = PoolClient;

export async function runTransaction<Result>(
  pool: Pool,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}

/**
 * Runs a transaction that first locks the owner's row. Every write to a synced table uses it:
 * the sync trigger takes the same lock, and taking it first rules out deadlocks.
 */
export function runOwnerTransaction<Result>(
  pool: Pool,
  ownerId: string,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async (transaction) => {
    await executeStatement(
      transaction,
      sql`SELECT FROM users WHERE id = ${ownerId} FOR NO KEY UPDATE`,
    );
    return callback(transaction);
  });
}
