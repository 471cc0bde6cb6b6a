import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { resolveServerPath } from '../serverPaths';

/** Applies the job queue's migrations and ours. Returns the names of ours that were applied. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const discardLog = () => {};
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => discardLog) });
  const migrations = await runner({
    databaseUrl,
    dir: resolveServerPath('migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    log: discardLog,
  });
  return migrations.map(({ name }) => name);
}
