import type { Transaction } from '../database/transaction';
import type { CollectionName } from '../types/api.generated';

export interface RecordInput {
  updatedAt: string;
  createdAt?: string;
  mutationId?: string;
}

export interface StoredRecord {
  id: string;
  ownerId: string;
  createdAt: string;
  updatedAt: string;
}

export type RecordFields = Record<string, string | number | boolean | object | null>;

export interface Reference {
  collection: CollectionName;
  /** What an edit does when its target has been deleted: lose the reference, or be refused. */
  onDeleted: 'setNull' | 'refuse';
}

/** Describes a collection to the generic record routes. */
export interface RecordDefinition<Input extends RecordInput = RecordInput, Row = StoredRecord> {
  collection: CollectionName;
  tableName: string;
  /** Returns the editable columns by camelCase name, with defaults. Throws 400 for a bad field. */
  parseFields(input: Input): RecordFields;
  references?: Record<string, Reference>;
  afterSave?(transaction: Transaction, record: Row, previousRecord: Row | undefined): Promise<void>;
  /** For a DELETE with ifUnused. Returns whether the record is in use, and so must be kept. */
  keepIfUsed?(transaction: Transaction, ownerId: string, id: string): Promise<boolean>;
  beforeDelete?(transaction: Transaction, ownerId: string, id: string): Promise<void>;
}

/** A deleted client's data never returns, so an edit that belongs to one is refused. */
export const CLIENT_REFERENCE: Reference = { collection: 'clients', onDeleted: 'refuse' };
