import { Router } from 'express';
import { runOwnerTransaction } from '../database/transaction';
import { getOwnerId } from '../http/authentication';
import type { Handler } from '../http/handler';
import { createFieldError, requireFound } from '../http/HttpError';
import type { Dependencies } from '../types/dependencies';
import { selectUpcomingAppointments } from './appointmentQueries';
import { findConflicts, parseAvailability } from './availability';
import { selectAvailability, upsertAvailability } from './availabilityQueries';
import { listSlots } from './slotListing';

export function createAvailabilityRouter({ pool }: Dependencies): Router {
  const getAvailability: Handler<'getAvailability'> = async (request, response) => {
    response.json(requireFound(await selectAvailability(pool, getOwnerId(request))));
  };

  const putAvailability: Handler<'putAvailability'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    const availability = parseAvailability(ownerId, request.body);
    const storedAvailability = await runOwnerTransaction(pool, ownerId, async (transaction) => {
      await upsertAvailability(transaction, availability);
      return selectAvailability(transaction, ownerId);
    });
    response.json(requireFound(storedAvailability));
  };

  const listConflicts: Handler<'listAvailabilityConflicts'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    const proposedHours = parseAvailability(ownerId, request.body);
    const currentHours = await selectAvailability(pool, ownerId);
    const appointments = await selectUpcomingAppointments(pool, ownerId);
    response.json({ items: findConflicts(appointments, currentHours, proposedHours) });
  };

  const listOwnSlots: Handler<'listOwnSlots'> = async (request, response) => {
    const { query } = request;
    if (!query.serviceId && !query.appointmentId) {
      throw createFieldError('serviceId', 'serviceId or appointmentId is required');
    }
    response.json(await listSlots(pool, getOwnerId(request), 'artist', query));
  };

  return Router()
    .get('/availability', getAvailability)
    .put('/availability', putAvailability)
    .post('/availability/conflicts', listConflicts)
    .get('/slots', listOwnSlots);
}
