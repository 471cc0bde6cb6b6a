import pg from 'pg';
import { requireReachableDatabase } from '../src/database/reachability';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs a statement in the `postgres` database of the same server, and returns its row count. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  text: string,
  values: string[] = [],
) {
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  await requireReachableDatabase(connectionString);
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(text, values)).rowCount;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string, templateName = 'template1') {
  const name = getDatabaseName(databaseUrl);
  const query = 'SELECT FROM pg_database WHERE datname = $1';
  if (await runMaintenanceStatement(databaseUrl, query, [name])) return;
  await runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
}

/** WITH (FORCE) fails on an autovacuum worker unless the role is a superuser; a plain DROP ends it. */
export async function dropDatabase(databaseUrl: string) {
  const name = getDatabaseName(databaseUrl);
  await runMaintenanceStatement(
    databaseUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`,
  );
}
