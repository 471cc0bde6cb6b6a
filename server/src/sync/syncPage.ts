import { selectAnalysesByIds } from '../analysis/queries';
import { selectAppointmentsByIds } from '../booking/appointmentQueries';
import { selectAvailability } from '../booking/availabilityQueries';
import { selectStudio } from '../studio/queries';
import type { CollectionName, SyncPage } from '../types/api.generated';
import type { Dependencies } from '../types/dependencies';
import { type RecordKey, selectChangesAfter, selectExistingRecordKeys } from './changeQueries';
import { RECORD_DEFINITIONS } from './collections';
import { selectRecordsByIds } from './recordQueries';

const SYNC_PAGE_SIZE = 1000;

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

/** Reads the records with one query per collection. */
async function readRecords(
  dependencies: SyncDependencies,
  ownerId: string,
  keys: Pick<RecordKey, 'collection' | 'id'>[],
): Promise<SyncPage['changes']> {
  const recordsByCollection: SyncPage['changes'] = {};
  for (const collection of new Set(keys.map((key) => key.collection))) {
    const ids = keys.filter((key) => key.collection === collection).map(({ id }) => id);
    const records = await selectCollectionRecords(dependencies, ownerId, collection, ids);
    Object.assign(recordsByCollection, { [collection]: records });
  }
  return recordsByCollection;
}

export async function readAllRecords(dependencies: SyncDependencies, ownerId: string) {
  const keys = await selectExistingRecordKeys(dependencies.pool, ownerId);
  return readRecords(dependencies, ownerId, keys);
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

  return {
    cursor: pageRows.at(-1)?.version ?? cursor,
    hasMore: rows.length > SYNC_PAGE_SIZE,
    changes: await readRecords(dependencies, ownerId, changedRows),
    deletions: pageRows
      .filter(({ isDeleted }) => isDeleted)
      .map(({ collection, id }) => ({ collection, id })),
  };
}
