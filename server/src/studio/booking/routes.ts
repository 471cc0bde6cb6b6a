import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { cancelAsVisitor, rescheduleAsVisitor } from '../../booking/appointments';
import { listSlots } from '../../booking/slotListing';
import { runOwnerTransaction } from '../../database/transaction';
import { selectAppointmentDetails } from '../../email/queries';
import type { Handler } from '../../http/handler';
import { requireFound } from '../../http/HttpError';
import { getClientAddress } from '../../http/rateLimit';
import type { PublicBooking } from '../../types/api.generated';
import type { Dependencies } from '../../types/dependencies';
import { selectSlugOwnerId } from '../queries';
import { createBookingLimits } from './limits';
import { createBookingToken } from './token';
import {
  bookAsVisitor,
  checkAlreadyBooked,
  findBookingByToken,
  parseBookingRequest,
} from './visitorBooking';

export function createVisitorBookingRouter(dependencies: Dependencies): Router {
  const { config, pool } = dependencies;
  const limits = createBookingLimits(dependencies);

  async function requireBooking(token: string) {
    return requireFound(await findBookingByToken(dependencies, token));
  }

  async function selectPublicBooking(appointmentId: string): Promise<PublicBooking> {
    const { id, start, end, timezone, status, serviceName } = requireFound(
      await selectAppointmentDetails(pool, appointmentId),
    );
    const token = createBookingToken(id, config.secretKey);
    return { id, token, start, end, timezone, status, serviceName };
  }

  const listPublicSlots: Handler<'listPublicSlots'> = async ({ params, query }, response) => {
    const ownerId = requireFound(await selectSlugOwnerId(pool, params.slug));
    const { serviceId, from, to } = query;
    response.json(await listSlots(pool, ownerId, 'visitor', { serviceId, from, to }));
  };

  const createBooking: Handler<'createPublicBooking'> = async (request, response) => {
    const ownerId = requireFound(await selectSlugOwnerId(pool, request.params.slug));
    const booking = parseBookingRequest({ id: randomUUID(), ...request.body });
    // The first check lets a retry succeed when the visitor has since reached a limit.
    if (!(await checkAlreadyBooked(pool, ownerId, booking))) {
      const keys = { ipAddress: getClientAddress(request), email: booking.email, ownerId };
      await limits.runBooking(keys, () =>
        runOwnerTransaction(pool, ownerId, async (transaction) => {
          if (await checkAlreadyBooked(transaction, ownerId, booking)) return false;
          await bookAsVisitor(transaction, ownerId, booking);
          return true;
        }),
      );
    }
    response.status(201).json(await selectPublicBooking(booking.id));
  };

  const getBooking: Handler<'getPublicBooking'> = async ({ params }, response) => {
    const { id } = await requireBooking(params.token);
    response.set('Cache-Control', 'no-store').json(await selectPublicBooking(id));
  };

  const rescheduleBooking: Handler<'reschedulePublicBooking'> = async (request, response) => {
    const { id, ownerId, start } = await requireBooking(request.params.token);
    await limits.runMove(id, async () => {
      const appointment = await runOwnerTransaction(pool, ownerId, (transaction) =>
        rescheduleAsVisitor(transaction, ownerId, id, request.body.start),
      );
      return appointment.start !== start;
    });
    response.json(await selectPublicBooking(id));
  };

  const cancelBooking: Handler<'cancelPublicBooking'> = async ({ params }, response) => {
    const { id, ownerId } = await requireBooking(params.token);
    await runOwnerTransaction(pool, ownerId, (transaction) =>
      cancelAsVisitor(transaction, ownerId, id),
    );
    response.json(await selectPublicBooking(id));
  };

  const listRescheduleSlots: Handler<'listRescheduleSlots'> = async (request, response) => {
    const { id, ownerId } = await requireBooking(request.params.token);
    const { from, to } = request.query;
    response.json(await listSlots(pool, ownerId, 'visitor', { appointmentId: id, from, to }));
  };

  return Router()
    .get('/public/studio/:slug/slots', listPublicSlots)
    .post('/public/studio/:slug/bookings', createBooking)
    .get('/public/bookings/:token', getBooking)
    .patch('/public/bookings/:token', rescheduleBooking)
    .delete('/public/bookings/:token', cancelBooking)
    .get('/public/bookings/:token/slots', listRescheduleSlots);
}
