import sql from 'sql-template-tag';
import { executeStatement } from '../database/query';
import type { Transaction } from '../database/transaction';

interface PhotoUse {
  ownerId: string;
  photoId: string;
  clientId: string | null;
}

/** Gives a photo and its analyses to clientId, so that deleting the client deletes them too. */
export async function movePhotoToClient(
  transaction: Transaction,
  { ownerId, photoId, clientId }: PhotoUse,
): Promise<void> {
  if (clientId === null) return;
  await executeStatement(
    transaction,
    sql`WITH moved_photo AS (
          UPDATE photos SET client_id = ${clientId}, updated_at = clock_timestamp()
          WHERE owner_id = ${ownerId} AND id = ${photoId} AND client_id IS DISTINCT FROM ${clientId}
        )
        UPDATE analyses SET client_id = ${clientId}, updated_at = clock_timestamp()
        WHERE owner_id = ${ownerId} AND photo_id = ${photoId}
          AND client_id IS DISTINCT FROM ${clientId}`,
  );
}

/**
 * Returns whether another record refers to the photo. The update syncs such a photo again, to the
 * phone that has removed its copy.
 */
export async function keepPhotoIfUsed(
  transaction: Transaction,
  ownerId: string,
  photoId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    sql`UPDATE photos SET updated_at = updated_at
        WHERE owner_id = ${ownerId} AND id = ${photoId} AND (owner_id, id) IN (
          SELECT owner_id, photo_id FROM looks
          UNION ALL SELECT owner_id, photo_id FROM analyses
          UNION ALL SELECT owner_id, photo_id FROM inspirations
          UNION ALL SELECT owner_id, photo_id FROM consultations)`,
  );
  return rowCount > 0;
}
