import { selectAnalysesByIds } from '../analysis/queries';
import { selectAppointmentsByIds } from '../booking/appointmentQueries';
import { selectAvailability } from '../booking/availabilityQueries';
import { selectStudio } from '../studio/queries';
import type { CollectionName, SyncPage } from '../types/api.generated';
import type { Dependencies } from '../types/dependencies';
import { selectChangesAfter } from './changeQueries';
import { RECORD_DEFINITIONS } from './collections';
import { selectRecordsByIds } from './recordQueries';

export const SYNC_PAGE_SIZE = 1000;

type SyncDependencies = Pick<Dependencies, 'pool' | 'config'>;

async function selectCollectionRecords(
  { pool, config }: SyncDependencies,
  ownerId: string,
  collection: CollectionName,
  ids: string[],
): Promise<object[]> {
  const definition = RECORD_DEFINITIONS.find((item) => item.collection === collection);
  if (definition) return selectRecordsByIds(pool, definition, ownerId, ids);
  if (collection === 'analyses') return selectAnalysesByIds(pool, ownerId, ids);
  if (collection === 'appointments') return selectAppointmentsByIds(pool, ownerId, ids);
  const record =
    collection === 'availability'
      ? await selectAvailability(pool, ownerId)
      : await selectStudio(pool, ownerId, config.publicUrl);
  return record ? [record] : [];
}

/**
 * Reads the changes after cursor, oldest first. No snapshot is needed: a record that changes
 * during the read gets a later version, so a later page delivers it again.
 */
export async function readSyncPage(
  dependencies: SyncDependencies,
  ownerId: string,
  cursor: number,
): Promise<SyncPage> {
  const rows = await selectChangesAfter(dependencies.pool, ownerId, cursor, SYNC_PAGE_SIZE + 1);
  const pageRows = rows.slice(0, SYNC_PAGE_SIZE);
  const changedRows = pageRows.filter(({ isDeleted }) => !isDeleted);

  const changes: SyncPage['changes'] = {};
  for (const collection of new Set(changedRows.map((row) => row.collection))) {
    const ids = changedRows.filter((row) => row.collection === collection).map(({ id }) => id);
    const records = await selectCollectionRecords(dependencies, ownerId, collection, ids);
    Object.assign(changes, { [collection]: records });
  }

  return {
    cursor: pageRows.at(-1)?.version ?? cursor,
    hasMore: rows.length > SYNC_PAGE_SIZE,
    changes,
    deletions: pageRows
      .filter(({ isDeleted }) => isDeleted)
      .map(({ collection, id }) => ({ collection, id })),
  };
}
