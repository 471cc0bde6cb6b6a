import { enqueueCalendarWrites } from '../calendars/enqueue';
import type { Transaction } from '../database/transaction';
import type { Appointment } from '../types/api.generated';
import {
  anonymizeClientAppointments,
  deleteAppointmentRow,
  selectClientAppointments,
  selectUpcomingAppointments,
} from './appointmentQueries';
import { isUpcoming } from './appointmentRules';
import { changeAppointment } from './appointments';

/** Deletes the appointment and its calendar event. An upcoming one is cancelled first. */
export async function deleteAppointment(transaction: Transaction, appointment: Appointment) {
  if (isUpcoming(appointment)) {
    await changeAppointment(transaction, appointment, { status: 'cancelled' });
  }
  await deleteAppointmentRow(transaction, appointment);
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
  for (const appointment of appointments.filter(({ start }) => Date.parse(start) > Date.now())) {
    await deleteAppointment(transaction, appointment);
  }
  await anonymizeClientAppointments(transaction, ownerId, clientId);
  // The jobs rewrite the remaining calendar events without the client's name.
  const appointmentIds = appointments.map(({ id }) => id);
  await enqueueCalendarWrites(transaction, ownerId, appointmentIds);
}

/** Cancels every upcoming appointment. Call it before deleting the account. */
export async function cancelFutureAppointments(transaction: Transaction, ownerId: string) {
  for (const appointment of await selectUpcomingAppointments(transaction, ownerId)) {
    await changeAppointment(transaction, appointment, { status: 'cancelled' });
  }
}
