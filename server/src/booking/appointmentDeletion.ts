import { enqueueCalendarWrites } from '../calendars/enqueue';
import type { Transaction } from '../database/transaction';
import { enqueueAppointmentEmails } from '../email/appointmentEmails';
import type { Appointment } from '../types/api.generated';
import {
  anonymizeClientAppointments,
  deleteAppointmentRows,
  markAppointmentsCancelled,
  selectClientAppointments,
} from './appointmentQueries';
import { chooseEmailKind, isUpcoming } from './appointmentRules';

function getIds(appointments: Appointment[]): string[] {
  return appointments.map(({ id }) => id);
}

/** Deletes appointments, and mails the cancellation of those that are upcoming and confirmed. */
export async function cancelAndDeleteAppointments(
  transaction: Transaction,
  ownerId: string,
  appointments: Appointment[],
): Promise<void> {
  const announcedIds = getIds(
    appointments
      .filter(isUpcoming)
      .filter((appointment) =>
        chooseEmailKind(appointment, { ...appointment, status: 'cancelled' }),
      ),
  );
  await markAppointmentsCancelled(transaction, ownerId, announcedIds);
  await enqueueAppointmentEmails(transaction, ownerId, announcedIds, { kind: 'cancel' });
  await deleteAppointmentRows(transaction, ownerId, getIds(appointments));
}

/** Deletes the appointment and its calendar event. An upcoming one is cancelled first. */
export async function deleteAppointment(transaction: Transaction, appointment: Appointment) {
  await cancelAndDeleteAppointments(transaction, appointment.ownerId, [appointment]);
  await enqueueCalendarWrites(transaction, appointment.ownerId, [appointment.id]);
}

/**
 * Deletes a client's future appointments and anonymises the others. Call it before deleting the
 * client, because the cancellation mails need the client's address.
 */
export async function deleteClientAppointments(
  transaction: Transaction,
  ownerId: string,
  clientId: string,
): Promise<void> {
  const appointments = await selectClientAppointments(transaction, ownerId, clientId);
  const futureAppointments = appointments.filter(({ start }) => Date.parse(start) > Date.now());
  await cancelAndDeleteAppointments(transaction, ownerId, futureAppointments);
  await anonymizeClientAppointments(transaction, ownerId, clientId);
  // The jobs delete the future events, and rewrite the past ones without the client's name.
  await enqueueCalendarWrites(transaction, ownerId, getIds(appointments));
}
