import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Visitor } from '../../booking/appointmentQueries';
import { executeStatement, queryOptionalRow, toJsonb } from '../../database/query';
import type { Transaction } from '../../database/transaction';
import type { Consultation, Photo } from '../../types/api.generated';

/** Returns the oldest client with the visitor's address, unchanged, or a new client. */
export async function findOrInsertClient(
  transaction: Transaction,
  ownerId: string,
  { name, email }: Visitor,
): Promise<string> {
  const client = await queryOptionalRow<{ id: string }>(
    transaction,
    sql`SELECT id FROM clients WHERE owner_id = ${ownerId} AND email = ${email}
        ORDER BY created_at, id LIMIT 1`,
  );
  if (client) return client.id;

  const id = randomUUID();
  await executeStatement(
    transaction,
    sql`INSERT INTO clients (id, owner_id, name, email, source)
        VALUES (${id}, ${ownerId}, ${name}, ${email}, 'studio')`,
  );
  return id;
}

export async function insertPhoto(
  transaction: Transaction,
  photo: Pick<Photo, 'ownerId' | 'clientId' | 'mediaId' | 'width' | 'height'>,
): Promise<string> {
  const id = randomUUID();
  await executeStatement(
    transaction,
    sql`INSERT INTO photos (id, owner_id, client_id, media_id, width, height)
        VALUES (${id}, ${photo.ownerId}, ${photo.clientId}, ${photo.mediaId},
                ${photo.width}, ${photo.height})`,
  );
  return id;
}

/** The artist continues at the analysis when the visitor's eyes were analysed, else at capture. */
export async function insertSubmittedConsultation(
  transaction: Transaction,
  consultation: Pick<
    Consultation,
    'ownerId' | 'clientId' | 'answers' | 'styleId' | 'photoId' | 'analysisId'
  >,
): Promise<string> {
  const { ownerId, clientId, answers, styleId, photoId, analysisId } = consultation;
  const id = randomUUID();
  await executeStatement(
    transaction,
    sql`INSERT INTO consultations (
          id, owner_id, client_id, answers, style_id, photo_id, analysis_id, current_step, status)
        VALUES (
          ${id}, ${ownerId}, ${clientId}, ${toJsonb(answers)}, ${styleId}, ${photoId},
          ${analysisId}, ${analysisId ? 'analysis' : 'capture'}, 'submitted')`,
  );
  return id;
}
