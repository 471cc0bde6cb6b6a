import pg from 'pg';

/** Exits with one line that names the address and the fix when the database does not answer. */
export async function requireReachableDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.end();
  } catch (error) {
    const address = `${client.user}@${client.host}:${client.port}/${client.database}`;
    process.stderr.write(
      `Cannot connect to PostgreSQL at ${address} (${error}). ` +
        'Start PostgreSQL, or set DATABASE_URL to its address and a role that exists.\n',
    );
    process.exit(1);
  }
}
