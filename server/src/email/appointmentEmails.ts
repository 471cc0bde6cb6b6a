import { DAY_MS } from '../booking/timeZone';
import { checkCalendarConnected } from '../calendars/connectionQueries';
import type { Transaction } from '../database/transaction';
import { requireFound } from '../http/HttpError';
import { enqueueJob, removeJob } from '../jobs/enqueue';
import { deleteFailedEmailLogs, insertEmailLog, selectAppointmentDetails } from './queries';
import type { AppointmentDetails, EmailKind, Party } from './types';

/** Logs and enqueues one mail. A party without an address is skipped. */
async function enqueueEmail(
  transaction: Transaction,
  appointment: AppointmentDetails,
  party: Party,
  kind: EmailKind,
): Promise<void> {
  const recipient = party === 'artist' ? appointment.artistEmail : appointment.clientEmail;
  if (!recipient) return;

  const log = { appointmentId: appointment.id, recipient, party, kind };
  await enqueueJob(transaction, 'send_appointment_email', {
    emailLogId: await insertEmailLog(transaction, log),
    kind,
    party,
    recipient,
    // A connected calendar already receives the event; an attachment would duplicate it.
    hasCalendarAttachment:
      party === 'client' || !(await checkCalendarConnected(transaction, appointment.ownerId)),
    appointment,
  });
}

/** Replaces the appointment's waiting reminder. One that is cancelled or too near gets none. */
async function scheduleReminder(transaction: Transaction, appointment: AppointmentDetails) {
  const { id, ownerId, start, status } = appointment;
  const jobKey = `remind_client:${id}`;
  const runAt = new Date(Date.parse(start) - DAY_MS);
  if (status === 'cancelled' || runAt.getTime() <= Date.now()) {
    return removeJob(transaction, jobKey);
  }
  await enqueueJob(
    transaction,
    'remind_client',
    { ownerId, appointmentId: id, start },
    { runAt, jobKey },
  );
}

/**
 * Enqueues the mails to both parties and schedules the client's reminder. Call it after the
 * appointment is changed, and before its client or its owner is deleted.
 */
export async function enqueueAppointmentEmails(
  transaction: Transaction,
  appointmentId: string,
  kind: Exclude<EmailKind, 'reminder'>,
): Promise<void> {
  const appointment = requireFound(await selectAppointmentDetails(transaction, appointmentId));
  await enqueueEmail(transaction, appointment, 'client', kind);
  await enqueueEmail(transaction, appointment, 'artist', kind);
  await scheduleReminder(transaction, appointment);
}

/** Enqueues the reminder only if the appointment is still confirmed for `start`, in the future. */
export async function enqueueReminderEmail(
  transaction: Transaction,
  appointmentId: string,
  start: string,
): Promise<void> {
  const appointment = await selectAppointmentDetails(transaction, appointmentId);
  if (appointment?.status !== 'confirmed' || appointment.start !== start) return;
  if (Date.parse(start) > Date.now()) {
    await enqueueEmail(transaction, appointment, 'client', 'reminder');
  }
}

function getResendKind(failedKind: EmailKind, { status }: AppointmentDetails): EmailKind {
  if (status === 'cancelled') return 'cancel';
  return failedKind === 'cancel' ? 'confirm' : failedKind;
}

/**
 * Replaces the failed mails with one mail per party. It uses the current address, time and status,
 * so a corrected address is reached and a cancelled appointment is never confirmed.
 */
export async function resendFailedEmails(
  transaction: Transaction,
  appointmentId: string,
): Promise<void> {
  const appointment = requireFound(await selectAppointmentDetails(transaction, appointmentId));
  for (const { party, kind } of await deleteFailedEmailLogs(transaction, appointmentId)) {
    await enqueueEmail(transaction, appointment, party, getResendKind(kind, appointment));
  }
}
