import pg from 'pg';
import type { Logger } from 'pino';

const { builtins } = pg.types;

/** Parses values into the forms that the API uses: ISO strings and plain numbers. */
const types = new pg.TypeOverrides();
const parseTimestamp: (value: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
types.setTypeParser(builtins.TIMESTAMPTZ, (value) => parseTimestamp(value).toISOString());
types.setTypeParser(builtins.DATE, (value) => value);
types.setTypeParser(builtins.INT8, Number);

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    connectionTimeoutMillis: 10_000,
  });
  // Without these listeners a PostgreSQL restart would end the process.
  const logError = (error: Error) => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}
