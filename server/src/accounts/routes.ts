import { Router } from 'express';
import { getOwnerId } from '../http/authentication';
import type { Handler } from '../http/handler';
import { requireFound } from '../http/HttpError';
import type { Dependencies } from '../types/dependencies';
import { createAppleRouter } from './apple/routes';
import { deleteAccountData } from './deletion';
import { writeExportArchive } from './exportArchive';
import { createPasswordRouter } from './passwordRoutes';
import { selectUser, updateUser } from './userQueries';

export function createAccountRouter(dependencies: Dependencies): Router {
  const { pool } = dependencies;

  const getAccount: Handler<'getAccount'> = async (request, response) => {
    response.json(await selectUser(pool, getOwnerId(request)));
  };

  const updateAccount: Handler<'updateAccount'> = async (request, response) => {
    const { displayName, role } = request.body;
    const changes = { displayName: displayName?.trim(), role };
    response.json(requireFound(await updateUser(pool, getOwnerId(request), changes)));
  };

  const deleteAccount: Handler<'deleteAccount'> = async (request, response) => {
    await deleteAccountData(pool, getOwnerId(request));
    response.status(204).end();
  };

  const exportAccount: Handler<'exportAccount'> = async (request, response) => {
    response.attachment('lashline-export.zip').set('Cache-Control', 'no-store');
    await writeExportArchive(dependencies, getOwnerId(request), response);
  };

  return Router()
    .use(createPasswordRouter(dependencies))
    .use(createAppleRouter(dependencies))
    .get('/account', getAccount)
    .patch('/account', updateAccount)
    .delete('/account', deleteAccount)
    .get('/account/export', exportAccount);
}
