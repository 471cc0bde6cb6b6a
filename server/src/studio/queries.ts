import sql from 'sql-template-tag';
import { type Queryable, queryOptionalRow } from '../database/query';
import type { Studio } from '../types/api.generated';
import { getStudioUrl } from './links';

export async function selectStudio(
  database: Queryable,
  ownerId: string,
  publicUrl: string,
): Promise<Studio | undefined> {
  const studio = await queryOptionalRow<Omit<Studio, 'url'>>(
    database,
    sql`SELECT owner_id, slug, display_name, bio, location, booking_policy, updated_at,
               ARRAY(SELECT look_id FROM showcase_looks WHERE owner_id = ${ownerId}
                     ORDER BY sort_index) AS showcase_look_ids
        FROM studios WHERE owner_id = ${ownerId}`,
  );
  return studio && { ...studio, url: getStudioUrl(publicUrl, studio.slug) };
}
