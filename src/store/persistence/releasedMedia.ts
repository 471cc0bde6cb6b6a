import { getMediaId } from '../../services/sync/collections';
import type { RootState } from '../rootReducer';
import { selectEdits, selectLostEdits } from '../selectors';
import { listShardRecords } from '../slices/recordsReducer';
import type { EntryChange } from './userEntries';

function getEntryMediaId(entry: EntryChange['value']): string | undefined {
  if (!entry) return undefined;
  if ('record' in entry) return getMediaId(entry.record);
  return 'updatedAt' in entry ? getMediaId(entry) : undefined;
}

/** Returns the mediaIds that lost their last reference through changes. */
export function listReleasedMediaIds(changes: EntryChange[], state: RootState): string[] {
  const mediaIds = new Set(changes.map(({ previousValue }) => getEntryMediaId(previousValue)));
  mediaIds.delete(undefined);
  const removeReferenced = (entries: EntryChange['value'][]) =>
    entries.forEach((entry) => mediaIds.delete(getEntryMediaId(entry)));

  removeReferenced(changes.map(({ value }) => value));
  // Most changes end here, without a scan of the collections.
  if (mediaIds.size === 0) return [];
  removeReferenced([...selectEdits(state), ...selectLostEdits(state)]);
  removeReferenced(listShardRecords(state.records.photos));
  removeReferenced(listShardRecords(state.records.looks));
  return [...mediaIds].filter((mediaId) => mediaId !== undefined);
}
