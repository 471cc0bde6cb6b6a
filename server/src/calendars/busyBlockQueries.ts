import sql from 'sql-template-tag';
import { executeStatement, type Queryable, queryRows } from '../database/query';
import type { Transaction } from '../database/transaction';
import type { BusyBlock } from '../types/api.generated';

/** Lists the blocks that overlap the range. Overlapping and adjacent blocks are merged. */
export function selectMergedBusyBlocks(
  database: Queryable,
  ownerId: string,
  { from, to }: { from: string; to: string },
): Promise<BusyBlock[]> {
  return queryRows(
    database,
    sql`SELECT lower(block) AS start, upper(block) AS end
        FROM unnest((
          SELECT range_agg(tstzrange(starts_at, ends_at)) FROM busy_blocks
          WHERE owner_id = ${ownerId} AND ends_at > ${from} AND starts_at < ${to}
        )) AS block`,
  );
}

/** Replaces the blocks of one connection. A block without a positive duration is dropped. */
export async function replaceBusyBlocks(
  transaction: Transaction,
  { id, ownerId }: { id: string; ownerId: string },
  busyBlocks: BusyBlock[],
): Promise<void> {
  await executeStatement(
    transaction,
    sql`DELETE FROM busy_blocks WHERE owner_id = ${ownerId} AND connection_id = ${id}`,
  );
  await executeStatement(
    transaction,
    sql`INSERT INTO busy_blocks (owner_id, connection_id, starts_at, ends_at)
        SELECT ${ownerId}, ${id}, starts_at, ends_at
        FROM unnest(
          ${busyBlocks.map(({ start }) => start)}::timestamptz[],
          ${busyBlocks.map(({ end }) => end)}::timestamptz[]
        ) AS block (starts_at, ends_at)
        WHERE starts_at < ends_at`,
  );
}
