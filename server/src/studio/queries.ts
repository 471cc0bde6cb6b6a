import sql from 'sql-template-tag';
import { isDatabaseError } from '../database/errorCodes';
import { executeStatement, type Queryable, queryOptionalRow } from '../database/query';
import type { Transaction } from '../database/transaction';
import { createNotFoundError, HttpError } from '../http/HttpError';
import type { PublicStudio, Studio, StudioInput } from '../types/api.generated';
import { getStudioUrl } from './links';

export interface PublishedStudio extends Omit<PublicStudio, 'showcase'> {
  ownerId: string;
  showcase: { mediaId: string; styleId: string | null }[];
}

export async function selectStudio(
  database: Queryable,
  ownerId: string,
  publicUrl: string,
): Promise<Studio | undefined> {
  const studio = await queryOptionalRow<Omit<Studio, 'url'>>(
    database,
    sql`SELECT owner_id, slug, display_name, bio, location, booking_policy, updated_at,
               ARRAY(SELECT look_id FROM showcase_looks WHERE owner_id = ${ownerId}
                     ORDER BY sort_index) AS showcase_look_ids,
               ARRAY(SELECT media_id FROM showcase_looks WHERE owner_id = ${ownerId}
                     ORDER BY sort_index) AS showcase_media_ids
        FROM studios WHERE owner_id = ${ownerId}`,
  );
  return studio && { ...studio, url: getStudioUrl(publicUrl, studio.slug) };
}

/** Slugs are stored in lowercase; a visitor may type one in any case. */
export async function selectSlugOwnerId(database: Queryable, slug: string) {
  const row = await queryOptionalRow<{ ownerId: string }>(
    database,
    sql`SELECT owner_id FROM studios WHERE slug = ${slug.toLowerCase()}`,
  );
  return row?.ownerId;
}

export function selectPublishedStudio(
  database: Queryable,
  slug: string,
): Promise<PublishedStudio | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT studios.owner_id, slug, studios.display_name, bio, location, booking_policy,
               COALESCE(accepting_bookings AND role = 'artist', false) AS accepting_bookings,
               (SELECT COALESCE(json_agg(json_build_object(
                         'mediaId', media_id, 'styleId', style_id) ORDER BY sort_index), '[]')
                FROM showcase_looks WHERE owner_id = studios.owner_id) AS showcase,
               (SELECT COALESCE(json_agg(json_build_object(
                         'id', id, 'name', name, 'durationMin', duration_min,
                         'priceText', price_text) ORDER BY created_at, id), '[]')
                FROM services WHERE owner_id = studios.owner_id) AS services
        FROM studios
        JOIN users ON users.id = studios.owner_id
        LEFT JOIN availability ON availability.owner_id = studios.owner_id
        WHERE slug = ${slug.toLowerCase()}`,
  );
}

/** Returns the stored media id only if the studio publishes that image. */
export async function selectShowcaseMediaId(database: Queryable, slug: string, mediaId: string) {
  const row = await queryOptionalRow<{ mediaId: string }>(
    database,
    sql`SELECT media_id FROM showcase_looks JOIN studios USING (owner_id)
        WHERE slug = ${slug.toLowerCase()} AND media_id = ${mediaId}`,
  );
  return row?.mediaId;
}

/** The newest updatedAt wins, capped at the database's time. Returns whether input won. */
export async function upsertStudio(
  transaction: Transaction,
  ownerId: string,
  { slug, displayName = '', bio = '', location = '', bookingPolicy = '', updatedAt }: StudioInput,
): Promise<boolean> {
  try {
    const rowCount = await executeStatement(
      transaction,
      sql`INSERT INTO studios (
            owner_id, slug, display_name, bio, location, booking_policy, updated_at)
          SELECT id, ${slug}, COALESCE(NULLIF(${displayName.trim()}, ''), display_name),
                 ${bio.trim()}, ${location.trim()}, ${bookingPolicy.trim()},
                 LEAST(${updatedAt}::timestamptz, date_trunc('milliseconds', clock_timestamp()))
          FROM users WHERE id = ${ownerId}
          ON CONFLICT (owner_id) DO UPDATE SET
            slug = excluded.slug,
            display_name = excluded.display_name,
            bio = excluded.bio,
            location = excluded.location,
            booking_policy = excluded.booking_policy,
            updated_at = excluded.updated_at
          WHERE excluded.updated_at >= studios.updated_at`,
    );
    return rowCount > 0;
  } catch (error) {
    if (!isDatabaseError(error, 'uniqueViolation')) throw error;
    throw new HttpError(409, 'slug_taken', 'That link is taken. Try another.', 'slug');
  }
}

/** A look that stays in the showcase keeps the image with which it was added. */
export async function replaceShowcase(
  transaction: Transaction,
  ownerId: string,
  lookIds: string[],
): Promise<void> {
  const uniqueLookIds = [...new Set(lookIds.map((id) => id.toLowerCase()))];
  await executeStatement(
    transaction,
    sql`DELETE FROM showcase_looks
        WHERE owner_id = ${ownerId} AND look_id <> ALL (${uniqueLookIds}::uuid[])`,
  );
  const rowCount = await executeStatement(
    transaction,
    sql`INSERT INTO showcase_looks (owner_id, look_id, media_id, style_id, sort_index)
        SELECT owner_id, id, render_media_id, style_id, array_position(${uniqueLookIds}::uuid[], id)
        FROM looks WHERE owner_id = ${ownerId} AND id = ANY (${uniqueLookIds}::uuid[])
        ON CONFLICT (owner_id, look_id) DO UPDATE SET sort_index = excluded.sort_index`,
  );
  if (rowCount < uniqueLookIds.length) throw createNotFoundError();
}
