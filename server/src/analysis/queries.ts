import sql from 'sql-template-tag';
import {
  executeStatement,
  type Queryable,
  queryOptionalRow,
  queryRow,
  queryRows,
  toJsonb,
} from '../database/query';
import type { Transaction } from '../database/transaction';
import type { Analysis } from '../types/api.generated';

type NewAnalysis = Pick<Analysis, 'id' | 'photoId' | 'answers'>;

export function selectAnalyses(database: Queryable, ownerId: string): Promise<Analysis[]> {
  return queryRows(
    database,
    sql`SELECT * FROM analyses WHERE owner_id = ${ownerId} ORDER BY created_at DESC`,
  );
}

export function selectAnalysesByIds(
  database: Queryable,
  ownerId: string,
  ids: string[],
): Promise<Analysis[]> {
  return queryRows(
    database,
    sql`SELECT * FROM analyses WHERE owner_id = ${ownerId} AND id = ANY(${ids}::uuid[])`,
  );
}

export async function selectAnalysis(
  database: Queryable,
  ownerId: string,
  id: string,
): Promise<Analysis | undefined> {
  const [analysis] = await selectAnalysesByIds(database, ownerId, [id]);
  return analysis;
}

/** Returns the media id of the photo, or undefined unless the analysis is pending. */
export async function selectPendingMediaId(
  database: Queryable,
  analysisId: string,
): Promise<string | undefined> {
  const row = await queryOptionalRow<{ mediaId: string }>(
    database,
    sql`SELECT photos.media_id FROM analyses JOIN photos ON photos.id = analyses.photo_id
        WHERE analyses.id = ${analysisId} AND analyses.status = 'pending'`,
  );
  return row?.mediaId;
}

/** Fails the pending analyses of every owner that were created before createdBefore. */
export async function failPendingAnalyses(
  transaction: Transaction,
  createdBefore: Date,
  error: string,
): Promise<void> {
  const isStale = sql`status = 'pending' AND created_at < ${createdBefore}`;
  // As in runOwnerTransaction, the owners are locked before their rows.
  await executeStatement(
    transaction,
    sql`SELECT FROM users WHERE id IN (SELECT owner_id FROM analyses WHERE ${isStale})
        ORDER BY id FOR NO KEY UPDATE`,
  );
  await executeStatement(
    transaction,
    sql`UPDATE analyses SET status = 'failed', error = ${error}, updated_at = clock_timestamp()
        WHERE ${isStale}`,
  );
}

/** The analysis takes its photo's client. Returns undefined for an unknown photo or a used id. */
export function insertAnalysis(
  database: Queryable,
  ownerId: string,
  { id, photoId, answers }: NewAnalysis,
): Promise<Analysis | undefined> {
  return queryOptionalRow(
    database,
    sql`INSERT INTO analyses (id, owner_id, client_id, photo_id, answers)
        SELECT ${id}, owner_id, client_id, id, ${toJsonb(answers)}
        FROM photos WHERE owner_id = ${ownerId} AND id = ${photoId}
        ON CONFLICT DO NOTHING
        RETURNING *`,
  );
}

export function updateAnalysis(database: Queryable, analysis: Analysis): Promise<Analysis> {
  return queryRow(
    database,
    sql`UPDATE analyses SET
          client_id = ${analysis.clientId},
          status = ${analysis.status},
          error = ${analysis.error},
          eye_shape = ${analysis.eyeShape},
          detected_eye_shape = ${analysis.detectedEyeShape},
          features = ${toJsonb(analysis.features)},
          recommendations = ${toJsonb(analysis.recommendations)},
          ranked_style_ids = ${toJsonb(analysis.rankedStyleIds)},
          eyes = ${toJsonb(analysis.eyes)},
          measurements = ${toJsonb(analysis.measurements)},
          shape_scores = ${toJsonb(analysis.shapeScores)},
          answers = ${toJsonb(analysis.answers)},
          photo_quality_warnings = ${toJsonb(analysis.photoQualityWarnings)},
          updated_at = clock_timestamp()
        WHERE owner_id = ${analysis.ownerId} AND id = ${analysis.id}
        RETURNING *`,
  );
}

export async function deleteAnalysis(
  database: Queryable,
  ownerId: string,
  id: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`DELETE FROM analyses WHERE owner_id = ${ownerId} AND id = ${id}`,
  );
  return rowCount > 0;
}
