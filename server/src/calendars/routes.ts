import { Router } from 'express';
import { runOwnerTransaction } from '../database/transaction';
import { getOwnerId } from '../http/authentication';
import type { Handler } from '../http/handler';
import { requireFound } from '../http/HttpError';
import { createRateLimiter } from '../http/rateLimit';
import type { CalendarConnections } from '../types/api.generated';
import type { Dependencies } from '../types/dependencies';
import { replaceBusyBlocks, selectMergedBusyBlocks } from './busyBlockQueries';
import {
  deleteDeviceConnection,
  selectConnectionStatuses,
  upsertDeviceConnection,
} from './connectionQueries';
import { enqueueGoogleDisconnect } from './enqueue';
import { completeAuthorization, startAuthorization } from './google/authorization';
import { readGoogleBusyTimes } from './google/busyTimes';
import { throwGoogleUnavailable } from './google/errors';

async function describeConnections(
  { config, pool }: Dependencies,
  ownerId: string,
): Promise<CalendarConnections> {
  const connections = await selectConnectionStatuses(pool, ownerId);
  const google = connections.find(({ provider }) => provider === 'google');
  return {
    google: {
      status: google?.status ?? (config.google ? 'disconnected' : 'not-set-up'),
      lastSyncedAt: google?.lastSyncedAt ?? null,
    },
    devices: connections.flatMap(({ id, provider, lastSyncedAt }) =>
      provider === 'device' && lastSyncedAt ? [{ deviceId: id, lastSyncedAt }] : [],
    ),
  };
}

export function createCalendarRouter(dependencies: Dependencies): Router {
  const { logger, pool } = dependencies;
  // All users share the project's Google quota.
  const limitGoogleReads = createRateLimiter(dependencies, {
    name: 'google-read',
    limit: 20,
    windowSeconds: 60,
  });

  const getCalendarConnections: Handler<'getCalendarConnections'> = async (request, response) => {
    response.json(await describeConnections(dependencies, getOwnerId(request)));
  };

  const listBusyBlocks: Handler<'listBusyBlocks'> = async (request, response) => {
    const items = await selectMergedBusyBlocks(pool, getOwnerId(request), request.query);
    response.json({ items });
  };

  const connectGoogle: Handler<'connectGoogleCalendar'> = async (request, response) => {
    const authorizationUrl = await startAuthorization(dependencies, getOwnerId(request));
    response.status(201).json({ authorizationUrl });
  };

  const completeGoogle: Handler<'completeGoogleConnection'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    await completeAuthorization(dependencies, ownerId, request.body);
    // The connection stands if its first read fails; the periodic read repeats it.
    await readGoogleBusyTimes(dependencies, ownerId).catch((error) => {
      logger.warn({ err: error }, 'First read of Google busy times failed');
    });
    response.json(await describeConnections(dependencies, ownerId));
  };

  const syncGoogle: Handler<'syncGoogleCalendar'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    await limitGoogleReads(ownerId);
    await readGoogleBusyTimes(dependencies, ownerId).catch(throwGoogleUnavailable);
    response.json(await describeConnections(dependencies, ownerId));
  };

  const disconnectGoogle: Handler<'disconnectGoogleCalendar'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    await runOwnerTransaction(pool, ownerId, (transaction) =>
      enqueueGoogleDisconnect(transaction, ownerId),
    );
    response.status(204).end();
  };

  const putDeviceBusyBlocks: Handler<'putDeviceBusyBlocks'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    const { id } = request.params;
    await runOwnerTransaction(pool, ownerId, async (transaction) => {
      requireFound(await upsertDeviceConnection(transaction, ownerId, id));
      await replaceBusyBlocks(transaction, { id, ownerId }, request.body.busyBlocks);
    });
    response.json(await describeConnections(dependencies, ownerId));
  };

  const disconnectDevice: Handler<'disconnectDeviceCalendar'> = async (request, response) => {
    requireFound(await deleteDeviceConnection(pool, getOwnerId(request), request.params.id));
    response.status(204).end();
  };

  return Router()
    .get('/calendars', getCalendarConnections)
    .get('/calendars/busy-blocks', listBusyBlocks)
    .post('/calendars/google', connectGoogle)
    .put('/calendars/google', completeGoogle)
    .delete('/calendars/google', disconnectGoogle)
    .post('/calendars/google/sync', syncGoogle)
    .put('/calendars/devices/:id', putDeviceBusyBlocks)
    .delete('/calendars/devices/:id', disconnectDevice);
}
