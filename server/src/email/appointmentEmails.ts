import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../booking/timeZone';
import { checkCalendarConnected } from '../calendars/connectionQueries';
import type { Transaction } from '../database/transaction';
import { requireFound } from '../http/HttpError';
import { enqueueJobs, removeJobs } from '../jobs/enqueue';
import {
  deleteFailedEmailLogs,
  insertEmailLogs,
  selectAppointmentDetails,
  selectAppointmentDetailsByIds,
} from './queries';
import type { AppointmentDetails, AppointmentEmail, EmailKind, Party } from './types';

const PARTIES: Party[] = ['client', 'artist'];

/** Logs and enqueues mails about one owner's appointments. A party without an address is skipped. */
async function enqueueEmails(
  transaction: Transaction,
  ownerId: string,
  requests: Pick<AppointmentEmail, 'appointment' | 'party' | 'kind' | 'previousStart'>[],
): Promise<void> {
  const isCalendarConnected = await checkCalendarConnected(transaction, ownerId);
  const emails = requests.flatMap((request): AppointmentEmail[] => {
    const { appointment, party } = request;
    const recipient = party === 'artist' ? appointment.artistEmail : appointment.clientEmail;
    if (!recipient) return [];
    // A connected calendar already receives the event; an attachment would duplicate it.
    const hasCalendarAttachment = party === 'client' || !isCalendarConnected;
    return [{ ...request, emailLogId: randomUUID(), recipient, hasCalendarAttachment }];
  });
  await insertEmailLogs(transaction, emails);
  const jobs = emails.map((payload) => ({ payload }));
  await enqueueJobs(transaction, 'send_appointment_email', jobs);
}

/** Replaces the appointments' waiting reminders. One that is cancelled or too near gets none. */
async function replaceReminders(transaction: Transaction, appointments: AppointmentDetails[]) {
  const getJobKey = ({ id }: AppointmentDetails) => `remind_client:${id}`;
  const jobs = appointments
    .filter(({ status }) => status !== 'cancelled')
    .map((appointment) => ({
      payload: {
        ownerId: appointment.ownerId,
        appointmentId: appointment.id,
        start: appointment.start,
      },
      runAt: new Date(Date.parse(appointment.start) - DAY_MS),
      jobKey: getJobKey(appointment),
    }))
    .filter(({ runAt }) => runAt.getTime() > Date.now());
  await removeJobs(transaction, appointments.map(getJobKey));
  await enqueueJobs(transaction, 'remind_client', jobs);
}

/**
 * Enqueues the mails to both parties and schedules the clients' reminders. Call it after the
 * appointments are changed, and before their client or their owner is deleted.
 */
export async function enqueueAppointmentEmails(
  transaction: Transaction,
  ownerId: string,
  appointmentIds: string[],
  change: Pick<AppointmentEmail, 'kind' | 'previousStart'>,
): Promise<void> {
  const appointments = await selectAppointmentDetailsByIds(transaction, appointmentIds);
  const requests = appointments.flatMap((appointment) =>
    PARTIES.map((party) => ({ ...change, appointment, party })),
  );
  await enqueueEmails(transaction, ownerId, requests);
  await replaceReminders(transaction, appointments);
}

/** Enqueues the reminder only if the appointment is still confirmed for `start`, in the future. */
export async function enqueueReminderEmail(
  transaction: Transaction,
  appointmentId: string,
  start: string,
): Promise<void> {
  const appointment = await selectAppointmentDetails(transaction, appointmentId);
  if (appointment?.status !== 'confirmed' || appointment.start !== start) return;
  if (Date.parse(start) <= Date.now()) return;
  await enqueueEmails(transaction, appointment.ownerId, [
    { appointment, party: 'client', kind: 'reminder' },
  ]);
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
  const requests = (await deleteFailedEmailLogs(transaction, appointmentId)).map(
    ({ party, kind }) => ({ appointment, party, kind: getResendKind(kind, appointment) }),
  );
  await enqueueEmails(transaction, appointment.ownerId, requests);
}
