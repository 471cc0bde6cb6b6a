import camelcaseKeys from 'camelcase-keys';
import type { Pool, PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

export type Queryable = Pool | PoolClient;

/** Runs a query and returns its rows with camelCase keys. */
export async function queryRows<Row>(database: Queryable, query: Sql): Promise<Row[]> {
  const { rows } = await database.query(query.text, query.values);
  return rows.map((row) => camelcaseKeys(row));
}

export async function queryOptionalRow<Row>(
  database: Queryable,
  query: Sql,
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(database, query);
  return row;
}

export async function queryRow<Row>(database: Queryable, query: Sql): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, query);
  if (!row) throw new Error(`Expected one row from: ${query.text}`);
  return row;
}

/** Runs a statement and returns the number of rows that it affected. */
export async function executeStatement(database: Queryable, statement: Sql): Promise<number> {
  const { rowCount } = await database.query(statement.text, statement.values);
  return rowCount ?? 0;
}

/** A jsonb parameter. pg would otherwise encode an array as a PostgreSQL array. */
export function toJsonb(value: object | null): Sql {
  return sql`${value === null ? null : JSON.stringify(value)}::jsonb`;
}
