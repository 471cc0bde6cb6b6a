// Every function here runs inside runOwnerTransaction. The owner's row lock serialises bookings,
// so a slot that was checked is still free when the row is written.
import { randomUUID } from 'node:crypto';
import { enqueueCalendarWrites } from '../calendars/enqueue';
import type { Transaction } from '../database/transaction';
import { enqueueAppointmentEmails } from '../email/appointmentEmails';
import { requireFound } from '../http/HttpError';
import type { Appointment, AppointmentChanges, AppointmentInput } from '../types/api.generated';
import {
  checkBufferViolated,
  insertAppointment,
  type NewAppointment,
  selectAppointment,
  selectService,
  updateAppointment,
  type Visitor,
} from './appointmentQueries';
import {
  chooseEmailKind,
  isUpcoming,
  parseTimeRange,
  requireValidChange,
} from './appointmentRules';
import { createInvalidChangeError, createSlotTakenError } from './errors';
import { requireListedSlot } from './slotListing';
import { MINUTE_MS } from './timeZone';

export async function requireAppointment(transaction: Transaction, ownerId: string, id: string) {
  return requireFound(await selectAppointment(transaction, ownerId, id));
}

async function requireBuffer(transaction: Transaction, appointment: NewAppointment) {
  if (await checkBufferViolated(transaction, appointment)) throw createSlotTakenError();
}

async function enqueueAnnouncements(
  transaction: Transaction,
  previous: Appointment | undefined,
  next: NewAppointment,
): Promise<void> {
  const kind = chooseEmailKind(previous, next);
  if (kind) {
    const previousStart = kind === 'reschedule' ? previous?.start : undefined;
    await enqueueAppointmentEmails(transaction, next.ownerId, [next.id], { kind, previousStart });
  }
  await enqueueCalendarWrites(transaction, next.ownerId, [next.id]);
}

/**
 * Creates an appointment, or returns the owner's existing one when request.id is repeated.
 * With visitor it is a studio booking, which must take a listed slot.
 */
export async function bookAppointment(
  transaction: Transaction,
  ownerId: string,
  request: AppointmentInput,
  visitor?: Visitor,
): Promise<Appointment> {
  const { serviceId } = request;
  // The Google event's id is derived from this id, and must be lowercase.
  const id = request.id?.toLowerCase() ?? randomUUID();
  const existingAppointment = await selectAppointment(transaction, ownerId, id);
  if (existingAppointment) return existingAppointment;

  const service = requireFound(await selectService(transaction, ownerId, serviceId));
  const appointment: NewAppointment = {
    ...parseTimeRange(request.start, service.durationMin * MINUTE_MS),
    id,
    ownerId,
    clientId: request.clientId,
    serviceId,
    serviceName: service.name,
    priceText: service.priceText,
    status: request.status ?? 'confirmed',
    source: visitor ? 'studio' : 'app',
    consultationId: request.consultationId ?? null,
    lookId: request.lookId ?? null,
    mapId: request.mapId ?? null,
    notes: request.notes ?? '',
    visitor,
  };
  if (visitor) await requireListedSlot(transaction, ownerId, appointment.start, { serviceId });
  else if (!request.ignoreBuffer) await requireBuffer(transaction, appointment);

  await insertAppointment(transaction, appointment);
  await enqueueAnnouncements(transaction, undefined, appointment);
  return requireAppointment(transaction, ownerId, id);
}

function applyChanges(appointment: Appointment, changes: AppointmentChanges): Appointment {
  const {
    start = appointment.start,
    status = appointment.status,
    lookId = appointment.lookId,
    mapId = appointment.mapId,
    notes = appointment.notes,
    deviceEventId = appointment.externalEventIds.device,
  } = changes;
  return {
    ...appointment,
    ...parseTimeRange(start, Date.parse(appointment.end) - Date.parse(appointment.start)),
    status,
    lookId,
    mapId,
    notes,
    externalEventIds: { ...appointment.externalEventIds, device: deviceEventId ?? undefined },
  };
}

/** Applies the artist's changes. A repeated request changes nothing and sends no second mail. */
export async function changeAppointment(
  transaction: Transaction,
  previous: Appointment,
  changes: AppointmentChanges,
): Promise<Appointment> {
  const next = applyChanges(previous, changes);
  requireValidChange(previous, next);
  const isMoved = next.start !== previous.start;
  const isRestored = previous.status === 'cancelled' && next.status !== 'cancelled';
  if ((isMoved || isRestored) && !changes.ignoreBuffer) await requireBuffer(transaction, next);

  const isAnnounced = isMoved || next.status !== previous.status;
  await updateAppointment(transaction, next, isAnnounced ? 1 : 0);
  if (isAnnounced) await enqueueAnnouncements(transaction, previous, next);
  return requireAppointment(transaction, next.ownerId, next.id);
}

function requireUpcoming(appointment: Appointment): void {
  if (!isUpcoming(appointment)) {
    throw createInvalidChangeError('This booking can no longer be changed.');
  }
}

export async function rescheduleAsVisitor(
  transaction: Transaction,
  ownerId: string,
  appointmentId: string,
  requestedStart: string,
): Promise<Appointment> {
  const appointment = await requireAppointment(transaction, ownerId, appointmentId);
  requireUpcoming(appointment);
  const { start } = applyChanges(appointment, { start: requestedStart });
  if (start === appointment.start) return appointment;
  await requireListedSlot(transaction, ownerId, start, { appointmentId });
  return changeAppointment(transaction, appointment, { start });
}

export async function cancelAsVisitor(
  transaction: Transaction,
  ownerId: string,
  appointmentId: string,
): Promise<Appointment> {
  const appointment = await requireAppointment(transaction, ownerId, appointmentId);
  if (appointment.status === 'cancelled') return appointment;
  requireUpcoming(appointment);
  return changeAppointment(transaction, appointment, { status: 'cancelled' });
}
