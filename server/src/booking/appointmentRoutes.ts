import { Router } from 'express';
import { runOwnerTransaction, type Transaction } from '../database/transaction';
import { resendFailedEmails } from '../email/appointmentEmails';
import { getOwnerId } from '../http/authentication';
import type { Handler } from '../http/handler';
import { requireFound } from '../http/HttpError';
import { createRateLimiter, SECONDS_PER_HOUR } from '../http/rateLimit';
import type { Appointment } from '../types/api.generated';
import type { Dependencies } from '../types/dependencies';
import { deleteAppointment } from './appointmentDeletion';
import { selectAppointment, selectAppointments } from './appointmentQueries';
import { bookAppointment, changeAppointment, requireAppointment } from './appointments';

export function createAppointmentRouter(dependencies: Dependencies): Router {
  const { pool } = dependencies;
  // Counts the writes that can send mail, which goes to any address that the owner has typed.
  const limitWritesByOwner = createRateLimiter(dependencies, {
    name: 'appointment-owner',
    limit: 300,
    windowSeconds: SECONDS_PER_HOUR,
  });

  function runWithAppointment<Result>(
    ownerId: string,
    appointmentId: string,
    callback: (transaction: Transaction, appointment: Appointment) => Promise<Result>,
  ): Promise<Result> {
    return runOwnerTransaction(pool, ownerId, async (transaction) =>
      callback(transaction, await requireAppointment(transaction, ownerId, appointmentId)),
    );
  }

  const listAppointments: Handler<'listAppointments'> = async (request, response) => {
    response.json({ items: await selectAppointments(pool, getOwnerId(request), request.query) });
  };

  const createAppointment: Handler<'createAppointment'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    await limitWritesByOwner(ownerId);
    const appointment = await runOwnerTransaction(pool, ownerId, (transaction) =>
      bookAppointment(transaction, ownerId, request.body),
    );
    response.status(201).json(appointment);
  };

  const getAppointment: Handler<'getAppointment'> = async (request, response) => {
    const appointment = await selectAppointment(pool, getOwnerId(request), request.params.id);
    response.json(requireFound(appointment));
  };

  const updateAppointment: Handler<'updateAppointment'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    if (request.body.start || request.body.status) await limitWritesByOwner(ownerId);
    const updatedAppointment = await runWithAppointment(
      ownerId,
      request.params.id,
      (transaction, appointment) => changeAppointment(transaction, appointment, request.body),
    );
    response.json(updatedAppointment);
  };

  const removeAppointment: Handler<'deleteAppointment'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    await limitWritesByOwner(ownerId);
    await runWithAppointment(ownerId, request.params.id, deleteAppointment);
    response.status(204).end();
  };

  const resendEmails: Handler<'resendAppointmentEmails'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    await limitWritesByOwner(ownerId);
    const updatedAppointment = await runWithAppointment(
      ownerId,
      request.params.id,
      async (transaction, { id }) => {
        await resendFailedEmails(transaction, id);
        return requireAppointment(transaction, ownerId, id);
      },
    );
    response.json(updatedAppointment);
  };

  return Router()
    .get('/appointments', listAppointments)
    .post('/appointments', createAppointment)
    .get('/appointments/:id', getAppointment)
    .patch('/appointments/:id', updateAppointment)
    .delete('/appointments/:id', removeAppointment)
    .post('/appointments/:id/resend-emails', resendEmails);
}
