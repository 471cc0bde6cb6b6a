import type { Transaction } from '../database/transaction';
import { createNotFoundError, requireFound } from '../http/HttpError';
import {
  checkIsDeleted,
  insertMutation,
  insertTombstone,
  type RecordKey,
  selectCappedTimes,
} from './changeQueries';
import type { RecordDefinition, RecordFields, RecordInput, StoredRecord } from './recordDefinition';
import { deleteRow, selectRecordById, upsertRecord } from './recordQueries';

/** Returns undefined for an unused id, and throws 404 for another owner's. */
async function selectOwnRecord(
  transaction: Transaction,
  definition: RecordDefinition,
  { ownerId, id }: RecordKey,
): Promise<StoredRecord | undefined> {
  const record = await selectRecordById(transaction, definition, id);
  if (record && record.ownerId !== ownerId) throw createNotFoundError();
  return record;
}

/** Clears optional references to deleted records. Returns undefined if a required one is deleted. */
async function resolveReferences(
  transaction: Transaction,
  { references = {} }: RecordDefinition,
  ownerId: string,
  fields: RecordFields,
): Promise<RecordFields | undefined> {
  const resolvedFields = { ...fields };
  for (const [fieldName, { collection, onDeleted }] of Object.entries(references)) {
    const id = fields[fieldName];
    if (
      typeof id === 'string' &&
      (await checkIsDeleted(transaction, { ownerId, collection, id }))
    ) {
      if (onDeleted === 'refuse') return undefined;
      resolvedFields[fieldName] = null;
    }
  }
  return resolvedFields;
}

/**
 * Applies an edit unless it is older than the stored record or was received before. Returns the
 * stored record, or undefined when the record, or one that it requires, has been deleted.
 */
export async function applyEdit(
  transaction: Transaction,
  definition: RecordDefinition,
  key: RecordKey,
  input: RecordInput,
): Promise<StoredRecord | undefined> {
  const { ownerId, id } = key;
  const inputFields = definition.parseFields(input);
  const previousRecord = await selectOwnRecord(transaction, definition, key);
  if (!previousRecord && (await checkIsDeleted(transaction, key))) return undefined;

  const fields = await resolveReferences(transaction, definition, ownerId, inputFields);
  if (!fields) {
    // The edits that refer to this new record then resolve as references to a deleted one.
    if (!previousRecord) await insertTombstone(transaction, key);
    return undefined;
  }

  const times = await selectCappedTimes(transaction, input);
  const isRepeat = input.mutationId && !(await insertMutation(transaction, key, input.mutationId));
  if (previousRecord && (isRepeat || previousRecord.updatedAt > times.updatedAt)) {
    return previousRecord;
  }

  const record = requireFound(
    await upsertRecord(transaction, definition, { id, ownerId, ...times }, fields),
  );
  await definition.afterSave?.(transaction, record, previousRecord);
  return record;
}

/** Returns false for an id that the owner never stored. */
export async function applyDeletion(
  transaction: Transaction,
  definition: RecordDefinition,
  key: RecordKey,
): Promise<boolean> {
  if (await selectOwnRecord(transaction, definition, key)) {
    await definition.beforeDelete?.(transaction, key.ownerId, key.id);
    await deleteRow(transaction, definition, key.id);
    return true;
  }
  if (await checkIsDeleted(transaction, key)) return true;
  // The request that creates the record may have timed out and still arrive.
  await insertTombstone(transaction, key);
  return false;
}
