import sql, { type Sql } from 'sql-template-tag';
import {
  executeStatement,
  type Queryable,
  queryOptionalRow,
  queryRow,
  toJsonb,
} from '../../database/query';
import type { Transaction } from '../../database/transaction';
import { hashToken } from '../../security/tokens';
import type { Analysis, Media } from '../../types/api.generated';
import type { EyeAnalysis } from '../../types/eyeAnalyzer';

export interface VisitorAnalysis
  extends Media, Pick<Analysis, 'id' | 'ownerId' | 'status' | 'error'> {
  eyeAnalysis: EyeAnalysis | null;
}

export type VisitorAnalysisOutcome = Pick<VisitorAnalysis, 'status' | 'error' | 'eyeAnalysis'>;

function selectVisitorAnalysisWhere(database: Queryable, condition: Sql) {
  return queryOptionalRow<VisitorAnalysis>(
    database,
    sql`SELECT visitor_analyses.id, media.owner_id, media_id, width, height,
               status, error, eye_analysis
        FROM visitor_analyses JOIN media ON media.id = media_id
        WHERE ${condition}`,
  );
}

export function selectVisitorAnalysisByToken(database: Queryable, token: string) {
  return selectVisitorAnalysisWhere(database, sql`token_hash = ${hashToken(token)}`);
}

/** Like selectVisitorAnalysisByToken, and keeps the analysis from deletion until the commit. */
export function lockVisitorAnalysisByToken(transaction: Transaction, token: string) {
  return selectVisitorAnalysisWhere(
    transaction,
    sql`token_hash = ${hashToken(token)} FOR UPDATE OF visitor_analyses`,
  );
}

export function selectVisitorAnalysisById(database: Queryable, id: string) {
  return selectVisitorAnalysisWhere(database, sql`visitor_analyses.id = ${id}`);
}

export async function insertVisitorAnalysis(
  database: Queryable,
  { ownerId, mediaId, token }: { ownerId: string; mediaId: string; token: string },
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    sql`INSERT INTO visitor_analyses (owner_id, media_id, token_hash)
        VALUES (${ownerId}, ${mediaId}, ${hashToken(token)})
        RETURNING id`,
  );
  return id;
}

export async function updateVisitorAnalysis(
  database: Queryable,
  id: string,
  { status, error, eyeAnalysis }: VisitorAnalysisOutcome,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE visitor_analyses
        SET status = ${status}, error = ${error}, eye_analysis = ${toJsonb(eyeAnalysis)}
        WHERE id = ${id}`,
  );
}

/** A trigger deletes the image as well, unless a client's photo now refers to it. */
export async function deleteVisitorAnalysis(database: Queryable, id: string): Promise<void> {
  await executeStatement(database, sql`DELETE FROM visitor_analyses WHERE id = ${id}`);
}
