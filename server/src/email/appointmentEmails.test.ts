import { randomUUID } from 'node:crypto';
import ICAL from 'ical.js';
import type { ParsedMail } from 'mailparser';
import { describe, expect, test } from 'vitest';
import { createBookableStudio } from '../../test/bookableStudio';
import { setUpCurrentTime } from '../../test/currentTime';
import { createMailReader } from '../../test/mails';
import { sendEdit } from '../../test/records';
import { setUpTestServer } from '../../test/setUpTestServer';
import { createOpenStudio, getFutureStart } from '../../test/visitors';
import { listWaitingJobs, runWaitingJobs } from '../../test/waitingJobs';

const server = await setUpTestServer();
const { deliverMails, deliverSubjectPrefixes } = createMailReader(server);

function parseInvitation(mail: ParsedMail | undefined) {
  const attachment = mail?.attachments.find(({ contentType }) => contentType === 'text/calendar');
  const calendar = new ICAL.Component(ICAL.parse(String(attachment?.content)));
  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent') ?? undefined);
  return {
    contentType: attachment?.headers.get('content-type'),
    method: calendar.getFirstPropertyValue('method'),
    uid: event.uid,
    sequence: event.sequence,
    start: event.startDate.toICALString(),
    summary: event.summary,
    description: event.description,
  };
}

describe('on 22 February 2027', () => {
  setUpCurrentTime('2027-02-22T15:00:00Z');

  test('a cancellation replaces the confirmed event in the client’s calendar', async () => {
    const studio = await createBookableStudio(server.url);
    const { id } = await studio.bookAsArtist('2027-03-01T15:00:00Z');
    const confirmation = parseInvitation((await deliverMails(studio.clientEmail))[0]);

    await studio.patchAppointment(id, { status: 'cancelled' }).expect(200);

    const cancellation = parseInvitation((await deliverMails(studio.clientEmail)).at(-1));
    const start = '20270301T150000Z';
    expect([confirmation, cancellation]).toMatchObject([
      { method: 'REQUEST', contentType: { params: { method: 'REQUEST' } }, sequence: 0, start },
      { method: 'CANCEL', contentType: { params: { method: 'CANCEL' } }, sequence: 1, start },
    ]);
    expect(cancellation.uid).toBe(confirmation.uid);
  });

  test('both parts of a mail give the time in the studio’s zone, by current zone data', async () => {
    const studio = await createBookableStudio(server.url, { timezone: 'America/Vancouver' });

    await studio.bookAsArtist('2027-03-01T16:00:00Z');

    const [mail] = await deliverMails(studio.clientEmail);
    expect(mail?.text).toContain('09:00–10:00, Vancouver time');
    expect(mail?.html).toContain('09:00–10:00, Vancouver time');
  });
});

test('both parties hear of a confirmation, a move and a cancellation', async () => {
  const studio = await createOpenStudio(server);
  const { id } = await studio.bookAsArtist(getFutureStart(10));

  await studio.patchAppointment(id, { start: getFutureStart(12) }).expect(200);
  await studio.patchAppointment(id, { status: 'cancelled' }).expect(200);

  for (const recipient of [studio.clientEmail, studio.email]) {
    expect(await deliverSubjectPrefixes(recipient)).toEqual(['Cancelled', 'Confirmed', 'Moved']);
  }
});

test('the mail about a move names the time that was given up', async () => {
  const studio = await createOpenStudio(server);
  const { id } = await studio.bookAsArtist(getFutureStart(10));

  await studio.patchAppointment(id, { start: getFutureStart(12) }).expect(200);

  for (const recipient of [studio.clientEmail, studio.email]) {
    const mail = (await deliverMails(recipient)).find(({ subject }) =>
      subject?.startsWith('Moved'),
    );
    expect(mail?.text).toMatch(/Was: .* at 10:00/);
  }
});

test('a reply goes to the other party', async () => {
  const studio = await createOpenStudio(server);

  await studio.bookAsArtist(getFutureStart(10));

  expect((await deliverMails(studio.clientEmail))[0]?.replyTo?.text).toBe(studio.email);
  expect((await deliverMails(studio.email))[0]?.replyTo?.text).toBe(studio.clientEmail);
});

test('the client’s calendar event has the private link', async () => {
  const studio = await createOpenStudio(server);

  const { token } = await studio.bookAsVisitor({ email: studio.clientEmail });

  const [mail] = await deliverMails(studio.clientEmail);
  expect(parseInvitation(mail).description).toContain(`/booking/${token}`);
});

test('a client without an address is skipped', async () => {
  const studio = await createOpenStudio(server);
  await sendEdit(studio, 'clients', { id: studio.clientId, name: 'Priya Nair' }).expect(200);

  const { emailLogs } = await studio.bookAsArtist(getFutureStart(10));

  expect(emailLogs.map(({ to }) => to)).toEqual([studio.email]);
});

test('only the artist’s mail loses its attachment when a calendar is connected', async () => {
  const studio = await createOpenStudio(server);
  await studio.api.put(`/calendars/devices/${randomUUID()}`).send({ busyBlocks: [] }).expect(200);

  await studio.bookAsArtist(getFutureStart(10));

  expect((await deliverMails(studio.email))[0]?.attachments).toEqual([]);
  expect(parseInvitation((await deliverMails(studio.clientEmail))[0]).method).toBe('REQUEST');
});

test('a visitor’s name stays text in the artist’s mail and calendar event', async () => {
  const studio = await createOpenStudio(server);
  const name = '<b>Mei</b>; "T", \\n';

  await studio.bookAsVisitor({ name });

  const [mail] = await deliverMails(studio.email);
  expect(mail?.html).toContain('&lt;b&gt;Mei&lt;/b&gt;');
  expect(mail?.html).not.toContain('<b>');
  expect(parseInvitation(mail).summary).toBe(`${name}: Classic full set`);
});

test('a visitor’s mail uses the name they typed, not the client record’s', async () => {
  const studio = await createOpenStudio(server);

  await studio.bookAsVisitor({ name: 'Someone', email: studio.clientEmail });

  const [mail] = await deliverMails(studio.clientEmail);
  expect(mail?.text).toContain('Hello Someone');
  expect(JSON.stringify(mail)).not.toContain('Priya');
});

test('a deleted account’s clients still get their cancellation', async () => {
  const studio = await createOpenStudio(server);
  await studio.bookAsArtist(getFutureStart(10));

  await studio.api.delete('/account').expect(204);

  expect(await deliverSubjectPrefixes(studio.clientEmail)).toEqual(['Cancelled', 'Confirmed']);
});

test('deleting a client cancels each of their events with a later sequence', async () => {
  const studio = await createOpenStudio(server);
  await studio.bookAsArtist(getFutureStart(10));
  await studio.bookAsArtist(getFutureStart(12));
  await deliverMails(studio.clientEmail);

  await studio.api.delete(`/clients/${studio.clientId}`).expect(204);

  const cancellations = (await deliverMails(studio.clientEmail)).slice(2).map(parseInvitation);
  expect(cancellations).toMatchObject(Array(2).fill({ method: 'CANCEL', sequence: 1 }));
});

test('a deleted account’s cancellation has no link to its studio', async () => {
  const studio = await createOpenStudio(server);
  await studio.bookAsArtist(getFutureStart(10));

  await studio.api.delete('/account').expect(204);

  const texts = (await deliverMails(studio.clientEmail)).map(({ text }) => text);
  expect(texts.join()).not.toContain(studio.slug);
});

test('a cancellation links to the studio', async () => {
  const studio = await createOpenStudio(server);
  const { id } = await studio.bookAsArtist(getFutureStart(10));

  await studio.patchAppointment(id, { status: 'cancelled' }).expect(200);

  const texts = (await deliverMails(studio.clientEmail)).map(({ text }) => text);
  expect(texts.join()).toContain(`/book/${studio.slug}`);
});

describe('the reminder', () => {
  async function deliverReminders(recipient: string) {
    await runWaitingJobs(server, 'remind_client');
    return (await deliverMails(recipient)).filter(({ subject }) => subject?.startsWith('Reminder'));
  }

  test('is due 24 hours before the start', async () => {
    await (await createOpenStudio(server)).bookAsArtist(getFutureStart(10, 7));

    const [job] = await listWaitingJobs(server, 'remind_client');

    expect(job?.runAt).toBe(getFutureStart(10, 6));
  });

  test('goes to the client only', async () => {
    const studio = await createOpenStudio(server);

    await studio.bookAsArtist(getFutureStart(10));

    expect(await deliverReminders(studio.clientEmail)).toHaveLength(1);
    expect(await deliverReminders(studio.email)).toHaveLength(0);
  });

  test('gives only the new time of a moved appointment', async () => {
    const studio = await createOpenStudio(server);
    const { id } = await studio.bookAsArtist(getFutureStart(10));

    await studio.patchAppointment(id, { start: getFutureStart(14) }).expect(200);

    expect(await deliverReminders(studio.clientEmail)).toMatchObject([
      { subject: expect.stringContaining('at 14:00') },
    ]);
  });

  test.each([
    ['is cancelled', { status: 'cancelled' }],
    ['is marked done', { status: 'done' }],
    ['moves to within a day', { start: new Date(Date.now() + 5 * 3600_000).toISOString() }],
  ] as const)('is not sent when the appointment %s', async (_name, changes) => {
    const studio = await createOpenStudio(server);
    const { id } = await studio.bookAsArtist(getFutureStart(10));

    await studio.patchAppointment(id, changes).expect(200);

    expect(await deliverReminders(studio.clientEmail)).toEqual([]);
  });
});
