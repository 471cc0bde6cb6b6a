import { randomUUID } from 'node:crypto';
import type { ParsedMail } from 'mailparser';
import { describe, expect, test } from 'vitest';
import { createMailReader } from '../../test/mails';
import { pullPage, sendEdit } from '../../test/records';
import { setUpTestServer } from '../../test/setUpTestServer';
import { createOpenStudio, getFutureStart } from '../../test/visitors';
import { requireFound } from '../http/HttpError';
import { enqueueJob } from '../jobs/enqueue';
import type { EmailLog } from '../types/api.generated';
import { selectAppointmentDetails } from './queries';

const server = await setUpTestServer();
const { refusedRecipients } = server.smtpCatcher;
const { deliverMails, deliverSubjectPrefixes } = createMailReader(server);

describe('when a mail job runs again after a crash', () => {
  async function deliverTwice(recordedState: EmailLog['state']): Promise<ParsedMail[]> {
    const studio = await createOpenStudio(server);
    const { id, emailLogs } = await studio.bookAsArtist(getFutureStart(10));
    const { id: emailLogId, to: recipient } = requireFound(emailLogs[0]);
    await deliverMails(recipient);
    await server.pool.query('UPDATE email_logs SET state = $1 WHERE id = $2', [
      recordedState,
      emailLogId,
    ]);

    await enqueueJob(server.pool, 'send_appointment_email', {
      emailLogId,
      recipient,
      kind: 'confirm',
      party: 'client',
      hasCalendarAttachment: true,
      appointment: requireFound(await selectAppointmentDetails(server.pool, id)),
    });
    return deliverMails(recipient);
  }

  test('a mail that is recorded as sent is not sent again', async () => {
    expect(await deliverTwice('sent')).toHaveLength(1);
  });

  test('the copy of an unrecorded mail has the same Message-ID', async () => {
    const messageIds = (await deliverTwice('queued')).map(({ messageId }) => messageId);

    expect(messageIds).toEqual([messageIds[0], messageIds[0]]);
  });
});

describe('when the mail service refuses the client’s address', () => {
  async function bookWithFailedMail() {
    const studio = await createOpenStudio(server);
    refusedRecipients.add(studio.clientEmail);
    const { id } = await studio.bookAsArtist(getFutureStart(10));
    const { cursor } = await pullPage(studio);
    await deliverMails(studio.clientEmail);
    refusedRecipients.delete(studio.clientEmail);
    const resend = () => studio.api.post(`/appointments/${id}/resend-emails`).expect(200);
    return { studio, id, cursor, resend };
  }

  test('the appointment syncs as confirmed with a log that failed after 3 attempts', async () => {
    const { studio, cursor } = await bookWithFailedMail();

    const [appointment] = (await pullPage(studio, cursor)).changes.appointments ?? [];

    expect(appointment).toMatchObject({
      status: 'confirmed',
      emailLogs: [
        { to: studio.clientEmail, state: 'failed', attempts: 3 },
        { to: studio.email, state: 'sent', attempts: 1 },
      ],
    });
  });

  test('resending twice sends the failed mail once and no other', async () => {
    const { studio, resend } = await bookWithFailedMail();

    await Promise.all([resend(), resend()]);

    expect(await deliverSubjectPrefixes(studio.clientEmail)).toEqual(['Confirmed']);
    expect(await deliverSubjectPrefixes(studio.email)).toEqual(['Confirmed']);
  });

  test('resending reaches a corrected address', async () => {
    const { studio, resend } = await bookWithFailedMail();
    const email = `${randomUUID()}@example.com`;
    await sendEdit(studio, 'clients', { id: studio.clientId, name: 'Priya', email }).expect(200);

    await resend();

    expect(await deliverSubjectPrefixes(email)).toEqual(['Confirmed']);
  });

  test('resending never confirms a cancelled appointment', async () => {
    const { studio, id, resend } = await bookWithFailedMail();
    await studio.patchAppointment(id, { status: 'cancelled' }).expect(200);

    await resend();

    expect(await deliverSubjectPrefixes(studio.clientEmail)).toEqual(['Cancelled', 'Cancelled']);
  });
});
