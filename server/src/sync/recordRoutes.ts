import { type Request, type RequestHandler, Router } from 'express';
import type { Pool } from 'pg';
import { runOwnerTransaction } from '../database/transaction';
import { getOwnerId } from '../http/authentication';
import { createNotFoundError, HttpError, requireFound } from '../http/HttpError';
import type { RecordKey } from './changeQueries';
import type { RecordDefinition, RecordInput, StoredRecord } from './recordDefinition';
import { selectRecords, selectRecordsByIds } from './recordQueries';
import { applyDeletion, applyEdit } from './recordWrites';

type RecordHandler = RequestHandler<{ id: string }, StoredRecord, RecordInput>;

/** Creates GET /collection, and GET, PUT and DELETE /collection/:id. */
export function createRecordRouter(pool: Pool, definition: RecordDefinition): Router {
  const { collection } = definition;

  function getRecordKey(request: Request<{ id: string }>): RecordKey {
    return { ownerId: getOwnerId(request), collection, id: request.params.id };
  }

  const listRecords: RequestHandler = async (request, response) => {
    response.json({ items: await selectRecords(pool, definition, getOwnerId(request)) });
  };

  const getRecord: RecordHandler = async (request, response) => {
    const { ownerId, id } = getRecordKey(request);
    const [record] = await selectRecordsByIds(pool, definition, ownerId, [id]);
    response.json(requireFound(record));
  };

  const putRecord: RecordHandler = async (request, response) => {
    const key = getRecordKey(request);
    const record = await runOwnerTransaction(pool, key.ownerId, (transaction) =>
      applyEdit(transaction, definition, key, request.body),
    );
    if (!record) {
      throw new HttpError(410, 'record_deleted', 'This, or what it belonged to, has been deleted.');
    }
    response.json(record);
  };

  const deleteRecord: RecordHandler = async (request, response) => {
    const key = getRecordKey(request);
    const isFound = await runOwnerTransaction(pool, key.ownerId, async (transaction) => {
      const isKept =
        request.query.ifUnused && (await definition.keepIfUsed?.(transaction, key.ownerId, key.id));
      return isKept || applyDeletion(transaction, definition, key);
    });
    if (!isFound) throw createNotFoundError();
    response.status(204).end();
  };

  return Router()
    .get(`/${collection}`, listRecords)
    .get(`/${collection}/:id`, getRecord)
    .put(`/${collection}/:id`, putRecord)
    .delete(`/${collection}/:id`, deleteRecord);
}
