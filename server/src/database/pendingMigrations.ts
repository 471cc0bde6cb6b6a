import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sql from 'sql-template-tag';
import { resolveServerPath } from '../serverPaths';
import { isDatabaseError } from './errorCodes';
import { type Queryable, queryRows } from './query';

async function selectAppliedNames(database: Queryable): Promise<string[]> {
  try {
    const rows = await queryRows<{ name: string }>(database, sql`SELECT name FROM migrations`);
    return rows.map(({ name }) => name);
  } catch (error) {
    if (isDatabaseError(error, 'undefinedTable')) return [];
    throw error;
  }
}

/** Returns the names of the files in migrations/ that the database has not applied. */
export async function listPendingMigrations(database: Queryable): Promise<string[]> {
  const appliedNames = await selectAppliedNames(database);
  return (await readdir(resolveServerPath('migrations')))
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.parse(fileName).name)
    .filter((name) => !appliedNames.includes(name));
}
