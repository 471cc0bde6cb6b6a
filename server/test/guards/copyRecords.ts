import type { Pool } from 'pg';
import sql, { raw } from 'sql-template-tag';
import { executeStatement } from '../../src/database/query';

const COPIED_TABLES = [
  'clients',
  'photos',
  'lash_maps',
  'looks',
  'inspirations',
  'services',
  'analyses',
  'consultations',
  'appointments',
];

/**
 * Adds copyCount copies of each of the owner's records. A copy keeps its references, so the
 * original client, photo and service each gain dependants. Appointments are copied years apart.
 */
export async function copyRecords(pool: Pool, ownerId: string, copyCount: number): Promise<void> {
  for (const table of COPIED_TABLES) {
    await executeStatement(
      pool,
      sql`INSERT INTO ${raw(table)}
          SELECT copy.*
          FROM ${raw(table)} original, generate_series(1, ${copyCount}::int) AS years,
            jsonb_populate_record(original, jsonb_build_object(
              'id', gen_random_uuid(),
              'starts_at', (to_jsonb(original) ->> 'starts_at')::timestamptz + make_interval(years),
              'ends_at', (to_jsonb(original) ->> 'ends_at')::timestamptz + make_interval(years)
            )) AS copy
          WHERE original.owner_id = ${ownerId}`,
    );
  }
}
