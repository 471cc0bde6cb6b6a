import sql, { join, raw, type Sql } from 'sql-template-tag';
import {
  executeStatement,
  type Queryable,
  queryOptionalRow,
  queryRows,
  toJsonb,
} from '../database/query';
import type { RecordDefinition, RecordFields, StoredRecord } from './recordDefinition';

// Table and column names come from the record definitions, never from a request.
type Table = Pick<RecordDefinition, 'tableName'>;

function toColumnName(fieldName: string): Sql {
  return raw(fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
}

function toParameter(value: RecordFields[string]): Sql {
  return value !== null && typeof value === 'object' ? toJsonb(value) : sql`${value}`;
}

export function selectRecords(database: Queryable, { tableName }: Table, ownerId: string) {
  return queryRows<StoredRecord>(
    database,
    sql`SELECT * FROM ${raw(tableName)} WHERE owner_id = ${ownerId} ORDER BY created_at, id`,
  );
}

export function selectRecordsByIds(
  database: Queryable,
  { tableName }: Table,
  ownerId: string,
  ids: string[],
): Promise<StoredRecord[]> {
  return queryRows(
    database,
    sql`SELECT * FROM ${raw(tableName)} WHERE owner_id = ${ownerId} AND id = ANY (${ids}::uuid[])`,
  );
}

/** Finds the record of any owner. */
export function selectRecordById(database: Queryable, { tableName }: Table, id: string) {
  return queryOptionalRow<StoredRecord>(
    database,
    sql`SELECT * FROM ${raw(tableName)} WHERE id = ${id}`,
  );
}

/** Returns undefined when the id belongs to another owner. */
export function upsertRecord(
  database: Queryable,
  { tableName }: Table,
  { id, ownerId, createdAt, updatedAt }: StoredRecord,
  fields: RecordFields,
): Promise<StoredRecord | undefined> {
  const table = raw(tableName);
  const columns = Object.keys(fields).map(toColumnName);
  return queryOptionalRow(
    database,
    sql`INSERT INTO ${table} (id, owner_id, created_at, updated_at, ${join(columns)})
        VALUES (${id}, ${ownerId}, ${createdAt}, ${updatedAt},
                ${join(Object.values(fields).map(toParameter))})
        ON CONFLICT (id) DO UPDATE
        SET updated_at = excluded.updated_at,
            ${join(columns.map((column) => sql`${column} = excluded.${column}`))}
        WHERE ${table}.owner_id = excluded.owner_id
        RETURNING *`,
  );
}

export async function deleteRow(database: Queryable, { tableName }: Table, id: string) {
  await executeStatement(database, sql`DELETE FROM ${raw(tableName)} WHERE id = ${id}`);
}
