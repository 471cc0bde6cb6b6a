import type { Visitor } from '../../booking/appointmentQueries';
import { bookAppointment } from '../../booking/appointments';
import type { Queryable } from '../../database/query';
import type { Transaction } from '../../database/transaction';
import { selectAppointmentDetails } from '../../email/queries';
import type { AppointmentDetails } from '../../email/types';
import { createFieldError, HttpError } from '../../http/HttpError';
import { parseEmailAddress } from '../../http/emailAddress';
import type { PublicBookingInput } from '../../types/api.generated';
import type { Dependencies } from '../../types/dependencies';
import { findStyle } from '../publicStudio';
import { findOrInsertClient, insertSubmittedConsultation } from './queries';
import { verifyBookingToken } from './token';
import { transferVisitorPhoto } from './visitorPhoto';

export type BookingRequest = PublicBookingInput & { id: string };

/** Normalises the name and the address, and throws 400 for a bad address or an unknown style. */
export function parseBookingRequest(input: BookingRequest): BookingRequest {
  if (input.styleId && !findStyle(input.styleId)) {
    throw createFieldError('styleId', 'Choose one of the styles shown.');
  }
  const name = input.name.trim().replace(/\s+/g, ' ');
  return { ...input, name, email: parseEmailAddress(input.email) };
}

/** Returns whether this visitor already booked with request.id. Throws if someone else did. */
export async function checkAlreadyBooked(
  database: Queryable,
  ownerId: string,
  request: BookingRequest,
): Promise<boolean> {
  const booking = await selectAppointmentDetails(database, request.id);
  if (!booking) return false;
  const isSameVisitor =
    booking.visitorEmail === request.email && booking.clientName === request.name;
  if (booking.ownerId === ownerId && isSameVisitor) return true;
  const message = 'This form has already been used to book. Reload the page to book again.';
  throw new HttpError(409, 'id_in_use', message);
}

/** Creates the client, the consultation and the appointment. A refused slot rolls all back. */
export async function bookAsVisitor(
  transaction: Transaction,
  ownerId: string,
  { id, serviceId, start, name, email, styleId, analysisToken, answers = {} }: BookingRequest,
): Promise<void> {
  const visitor: Visitor = { name, email };
  const clientId = await findOrInsertClient(transaction, ownerId, visitor);
  const consultation = { ownerId, clientId, answers, styleId: styleId || null };
  const consultationId = await insertSubmittedConsultation(transaction, {
    ...consultation,
    ...(await transferVisitorPhoto(transaction, analysisToken, consultation)),
  });
  const input = { id, clientId, serviceId, start, consultationId };
  await bookAppointment(transaction, ownerId, input, visitor);
}

export async function findBookingByToken(
  { config, pool }: Dependencies,
  token: string,
): Promise<AppointmentDetails | undefined> {
  const appointmentId = verifyBookingToken(token, config.secretKey);
  return appointmentId ? selectAppointmentDetails(pool, appointmentId) : undefined;
}
