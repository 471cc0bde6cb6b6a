import sql from 'sql-template-tag';
import { executeStatement, type Queryable, queryRow, queryRows } from '../database/query';
import type { Transaction } from '../database/transaction';
import type { CollectionName } from '../types/api.generated';
import type { RecordInput } from './recordDefinition';

export interface RecordKey {
  ownerId: string;
  collection: CollectionName;
  id: string;
}

export interface Change {
  collection: CollectionName;
  id: string;
  version: number;
  isDeleted: boolean;
}

export function selectChangesAfter(
  database: Queryable,
  ownerId: string,
  cursor: number,
  limit: number,
): Promise<Change[]> {
  return queryRows(
    database,
    sql`SELECT collection, record_id AS id, version, is_deleted FROM sync_changes
        WHERE owner_id = ${ownerId} AND version > ${cursor}
        ORDER BY version LIMIT ${limit}`,
  );
}

export function selectExistingRecordKeys(
  database: Queryable,
  ownerId: string,
): Promise<RecordKey[]> {
  return queryRows(
    database,
    sql`SELECT owner_id, collection, record_id AS id FROM sync_changes
        WHERE owner_id = ${ownerId} AND NOT is_deleted`,
  );
}

export async function checkIsDeleted(database: Queryable, key: RecordKey): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`SELECT FROM sync_changes
        WHERE owner_id = ${key.ownerId} AND collection = ${key.collection}
          AND record_id = ${key.id} AND is_deleted`,
  );
  return rowCount > 0;
}

/** Marks an id that has no row as deleted. The transaction must hold the owner's lock. */
export async function insertTombstone(transaction: Transaction, key: RecordKey): Promise<void> {
  await executeStatement(
    transaction,
    sql`INSERT INTO sync_changes (owner_id, collection, record_id, version, is_deleted)
        SELECT ${key.ownerId}, ${key.collection}, ${key.id}, COALESCE(max(version), 0) + 1, true
        FROM sync_changes WHERE owner_id = ${key.ownerId}
        ON CONFLICT DO NOTHING`,
  );
}

/** Returns false when mutationId was received before. delete_expired_rows keeps ids for 90 days. */
export async function insertMutation(
  database: Queryable,
  { ownerId, id }: RecordKey,
  mutationId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`INSERT INTO applied_mutations (owner_id, record_id, mutation_id)
        VALUES (${ownerId}, ${id}, ${mutationId})
        ON CONFLICT DO NOTHING`,
  );
  return rowCount > 0;
}

/** Limits an edit's times to the range from 1970 to the database's current time. */
export function selectCappedTimes(
  database: Queryable,
  { updatedAt, createdAt = updatedAt }: RecordInput,
): Promise<{ createdAt: string; updatedAt: string }> {
  const capTime = (time: string) =>
    sql`GREATEST('epoch', LEAST(${time}::timestamptz, clock_timestamp()))`;
  return queryRow(
    database,
    sql`SELECT ${capTime(createdAt)} AS created_at, ${capTime(updatedAt)} AS updated_at`,
  );
}
