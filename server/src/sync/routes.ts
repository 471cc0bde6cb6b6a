import { Router } from 'express';
import { getOwnerId } from '../http/authentication';
import type { Handler } from '../http/handler';
import type { Dependencies } from '../types/dependencies';
import { RECORD_DEFINITIONS } from './collections';
import { createRecordRouter } from './recordRoutes';
import { readSyncPage } from './syncPage';

export function createSyncRouter(dependencies: Dependencies): Router {
  const pullChanges: Handler<'pullChanges'> = async (request, response) => {
    const page = await readSyncPage(dependencies, getOwnerId(request), request.query.cursor ?? 0);
    // The phone's HTTP cache must not keep a second copy of the records.
    response.set('Cache-Control', 'no-store').json(page);
  };

  return Router()
    .get('/sync', pullChanges)
    .use(RECORD_DEFINITIONS.map((definition) => createRecordRouter(dependencies.pool, definition)));
}
