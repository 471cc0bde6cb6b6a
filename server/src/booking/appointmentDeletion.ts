import { enqueueCalendarWrite } from '../calendars/enqueue';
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
  await enqueueCalendarWrite(transaction, appointment);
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
  for (const appointment of await selectClientAppointments(transaction, ownerId, clientId)) {
    if (Date.parse(appointment.start) > Date.now()) {
      await deleteAppointment(transaction, appointment);
    } else {
      // The job rewrites the calendar event without the client's name.
      await enqueueCalendarWrite(transaction, appointment);
    }
  }
  await anonymizeClientAppointments(transaction, ownerId, clientId);
}

/** Cancels every upcoming appointment. Call it before deleting the account. */
export async function cancelFutureAppointments(transaction: Transaction, ownerId: string) {
  for (const appointment of await selectUpcomingAppointments(transaction, ownerId)) {
    await changeAppointment(transaction, appointment, { status: 'cancelled' });
  }
}
