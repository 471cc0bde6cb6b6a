import sql from 'sql-template-tag';
import { executeStatement, type Queryable, queryOptionalRow } from '../database/query';
import type { Media } from '../types/api.generated';

const MEDIA_COLUMNS = sql`id AS media_id, width, height`;

export function selectMedia(
  database: Queryable,
  ownerId: string,
  mediaId: string,
): Promise<Media | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${MEDIA_COLUMNS} FROM media WHERE owner_id = ${ownerId} AND id = ${mediaId}`,
  );
}

/** Returns undefined when the id is in use. */
export function insertMedia(
  database: Queryable,
  ownerId: string,
  { mediaId, width, height }: Media,
): Promise<Media | undefined> {
  return queryOptionalRow(
    database,
    sql`INSERT INTO media (id, owner_id, width, height)
        VALUES (${mediaId}, ${ownerId}, ${width}, ${height})
        ON CONFLICT DO NOTHING
        RETURNING ${MEDIA_COLUMNS}`,
  );
}

export async function checkMediaExists(database: Queryable, mediaId: string): Promise<boolean> {
  return (await executeStatement(database, sql`SELECT FROM media WHERE id = ${mediaId}`)) > 0;
}

export async function deleteMediaIfUnreferenced(
  database: Queryable,
  mediaId: string,
): Promise<void> {
  await executeStatement(database, sql`SELECT delete_media_if_unreferenced(${mediaId})`);
}
