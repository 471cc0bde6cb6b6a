import { DEFAULT_FIELDS, getRecordId, getRecordKey } from '../../src/services/sync/collections';
import type { CollectionName, SyncPage, User } from '../../src/types/api.generated';
import type {
  QueuedCollection,
  RecordFields,
  RecordMap,
  RecordReference,
  SyncedRecord,
} from '../../src/types/records';
import { createId } from '../../src/utils/createId';
import { ApiRefusal } from './handlers';

export const TEST_TOKEN = 'test-token';

interface Change extends RecordReference {
  version: number;
  /** undefined after a deletion. */
  record?: SyncedRecord;
}

/** One account's records in a map. Tests arrange and inspect them through this class. */
export class InMemoryState {
  user: User;
  private readonly changesByKey = new Map<string, Change>();
  private version = 0;

  constructor(user: Partial<User> = {}) {
    this.user = {
      id: createId(),
      email: 'maya@example.com',
      role: 'artist',
      displayName: 'Maya',
      createdAt: new Date().toISOString(),
      ...user,
    };
  }

  /** Returns id, ownerId, createdAt and updatedAt for a new record. */
  createRecordBase(id = createId()) {
    const now = new Date().toISOString();
    return { id, ownerId: this.user.id, createdAt: now, updatedAt: now };
  }

  /** Adds a record with the defaults of its collection. */
  addRecord<Collection extends QueuedCollection>(
    collection: Collection,
    fields: RecordFields<Collection> & Partial<RecordMap[Collection]>,
  ): RecordMap[Collection] {
    const record = { ...DEFAULT_FIELDS[collection], ...this.createRecordBase(), ...fields };
    return this.putRecord(collection, record as RecordMap[Collection]);
  }

  putRecord<Collection extends CollectionName>(
    collection: Collection,
    record: RecordMap[Collection],
  ): RecordMap[Collection] {
    this.recordChange({ collection, id: getRecordId(record) }, record);
    return record;
  }

  deleteRecord(collection: CollectionName, id: string) {
    this.recordChange({ collection, id });
  }

  listRecords<Collection extends CollectionName>(collection: Collection): RecordMap[Collection][] {
    return [...this.changesByKey.values()].flatMap((change) =>
      change.collection === collection && change.record
        ? [change.record as RecordMap[Collection]]
        : [],
    );
  }

  /** Throws a 404 refusal when the record is absent. */
  getRecord<Collection extends CollectionName>(collection: Collection, id: string) {
    const record = this.listRecords(collection).find((item) => getRecordId(item) === id);
    if (!record) throw new ApiRefusal(404, 'not_found', "We couldn't find that.");
    return record;
  }

  readSyncPage(cursor: number): SyncPage {
    const changes: Partial<Record<CollectionName, SyncedRecord[]>> = {};
    const deletions: RecordReference[] = [];
    for (const { collection, id, version, record } of this.changesByKey.values()) {
      if (version <= cursor) continue;
      if (record) (changes[collection] ??= []).push(record);
      else deletions.push({ collection, id });
    }
    return {
      cursor: this.version,
      hasMore: false,
      changes: changes as SyncPage['changes'],
      deletions,
    };
  }

  private recordChange(reference: RecordReference, record?: SyncedRecord) {
    this.version += 1;
    this.changesByKey.set(getRecordKey(reference), { ...reference, version: this.version, record });
  }
}
