import type { Pool } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../dev/databases';
import { createTestDatabase } from '../../test/testDatabase';
import { createLogger } from '../logger';
import { listPendingMigrations } from './pendingMigrations';
import { createPool } from './pool';

const FIRST_MIGRATION = '20270110080000000_create_accounts';

async function connectToMigratedDatabase(): Promise<Pool> {
  const { url } = await createTestDatabase();
  const pool = createPool(url, createLogger('silent'));
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(url);
  });
  return pool;
}

test('a migration that the database lacks is pending, and no other', async () => {
  const pool = await connectToMigratedDatabase();

  await pool.query('DELETE FROM migrations WHERE name = $1', [FIRST_MIGRATION]);

  expect(await listPendingMigrations(pool)).toEqual([FIRST_MIGRATION]);
});

test('a database that was never migrated has pending migrations', async () => {
  const pool = await connectToMigratedDatabase();

  await pool.query('DROP TABLE migrations');

  expect(await listPendingMigrations(pool)).toContain(FIRST_MIGRATION);
});
