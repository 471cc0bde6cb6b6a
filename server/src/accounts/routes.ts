import { Router } from 'express';
import { getOwnerId } from '../http/authentication';
import type { Handler } from '../http/handler';
import type { Dependencies } from '../types/dependencies';
import { createAppleRouter } from './apple/routes';
import { createPasswordRouter } from './passwordRoutes';
import { selectUser, updateUser } from './userQueries';

export function createAccountRouter(dependencies: Dependencies): Router {
  const { pool } = dependencies;

  const getAccount: Handler<'getAccount'> = async (request, response) => {
    response.json(await selectUser(pool, getOwnerId(request)));
  };

  const updateAccount: Handler<'updateAccount'> = async (request, response) => {
    const { displayName, role } = request.body;
    response.json(
      await updateUser(pool, getOwnerId(request), { displayName: displayName?.trim(), role }),
    );
  };

  return Router()
    .use(createPasswordRouter(dependencies))
    .use(createAppleRouter(dependencies))
    .get('/account', getAccount)
    .patch('/account', updateAccount);
}
