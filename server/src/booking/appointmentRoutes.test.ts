import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  type BookableStudio,
  createAvailabilityInput,
  createBookableStudio,
} from '../../test/bookableStudio';
import { setUpCurrentTime } from '../../test/currentTime';
import { createMailReader } from '../../test/mails';
import { setUpTestServer } from '../../test/setUpTestServer';
import { queryRow } from '../database/query';
import type { Appointment } from '../types/api.generated';

const MONDAY_TEN = '2027-03-01T15:00:00.000Z';
const MONDAY_ELEVEN = '2027-03-01T16:00:00.000Z';
const MONDAY_TWO = '2027-03-01T19:00:00.000Z';
const LAST_WEEK = '2027-02-15T15:00:00.000Z';
const SLOT_TAKEN = { code: 'slot_taken', message: 'That time was just taken—pick another.' };
const BOOKINGS_CLOSED = { code: 'bookings_closed', message: 'Not taking bookings right now.' };

const server = await setUpTestServer();
setUpCurrentTime('2027-02-22T14:00:00Z');

let studio: BookableStudio;
beforeEach(async () => {
  studio = await createBookableStudio(server.url, { bufferMinutes: 15 });
});

function getClientEmailKinds({ emailLogs }: Appointment): string[] {
  return emailLogs.filter(({ to }) => to === studio.clientEmail).map(({ kind }) => kind);
}

describe('booking in the app', () => {
  test('takes the duration, name and price from the service', async () => {
    expect(await studio.bookAsArtist(MONDAY_TEN)).toMatchObject({
      end: MONDAY_ELEVEN,
      serviceName: 'Classic full set',
      priceText: '£65',
      status: 'confirmed',
      source: 'app',
    });
  });

  test('a retry with the same id returns the same appointment and sends no second mail', async () => {
    const id = randomUUID();
    await studio.bookAsArtist(MONDAY_TEN, { id });

    const retriedAppointment = await studio.bookAsArtist(MONDAY_TEN, { id });

    expect(retriedAppointment.id).toBe(id);
    expect(getClientEmailKinds(retriedAppointment)).toEqual(['confirm']);
  });

  test("another owner's appointment id answers 404", async () => {
    const otherStudio = await createBookableStudio(server.url);
    const { id } = await otherStudio.bookAsArtist(MONDAY_TEN);

    await studio.postAppointment(MONDAY_TEN, { id }).expect(404);
  });

  test('is allowed outside the hours and inside the notice period', async () => {
    await studio.postAppointment('2027-02-27T23:07:00Z').expect(201);
    await studio.postAppointment('2027-02-22T14:05:00Z').expect(201);
  });

  test('keeps the buffer unless ignoreBuffer is set', async () => {
    await studio.bookAsArtist(MONDAY_TEN);

    await studio.postAppointment(MONDAY_ELEVEN).expect(409, SLOT_TAKEN);
    await studio.postAppointment(MONDAY_ELEVEN, { ignoreBuffer: true }).expect(201);
  });

  test('never overlaps another appointment, even with ignoreBuffer', async () => {
    await studio.bookAsArtist(MONDAY_TEN);

    await studio
      .postAppointment('2027-03-01T15:30:00Z', { ignoreBuffer: true })
      .expect(409, SLOT_TAKEN);
  });

  test('sends no mail for an appointment in the past', async () => {
    expect((await studio.bookAsArtist(LAST_WEEK)).emailLogs).toEqual([]);
  });

  test.each(['2027-06-30T23:59:60Z', '9999-12-31T23:30:00Z'])('refuses %s', async (start) => {
    await studio.postAppointment(start).expect(400);
  });
});

describe('booking on the studio page', () => {
  test('is refused at a free time that is not listed', async () => {
    await studio.postVisitorBooking('2027-03-01T15:20:00Z').expect(409, SLOT_TAKEN);
  });

  test('is refused while acceptingBookings is false', async () => {
    await studio.api
      .put('/availability')
      .send(createAvailabilityInput({ acceptingBookings: false }));

    await studio.postVisitorBooking(MONDAY_TEN).expect(409, BOOKINGS_CLOSED);
  });

  test('is refused while the owner has the DIY role', async () => {
    await studio.api.patch('/account').send({ role: 'diy' }).expect(200);

    await studio.postVisitorBooking(MONDAY_TEN).expect(409, BOOKINGS_CLOSED);
  });
});

describe('changing an appointment', () => {
  test('a request sends its first mail when it is confirmed', async () => {
    const request = await studio.bookAsArtist(MONDAY_TEN, { status: 'requested' });

    const { body } = await studio.patchAppointment(request.id, { status: 'confirmed' });

    expect(request.emailLogs).toEqual([]);
    expect(getClientEmailKinds(body)).toEqual(['confirm']);
  });

  test('cancelling a request sends no mail', async () => {
    const { id } = await studio.bookAsArtist(MONDAY_TEN, { status: 'requested' });

    const { body } = await studio.patchAppointment(id, { status: 'cancelled' }).expect(200);

    expect(body.emailLogs).toEqual([]);
  });

  test('rescheduling keeps the duration and announces the new time', async () => {
    const { id } = await studio.bookAsArtist(MONDAY_TWO);

    const { body } = await studio.patchAppointment(id, { start: MONDAY_TEN }).expect(200);

    expect(body).toMatchObject({ start: MONDAY_TEN, end: MONDAY_ELEVEN });
    expect(getClientEmailKinds(body)).toEqual(['confirm', 'reschedule']);
  });

  test('rescheduling onto another appointment answers 409', async () => {
    await studio.bookAsArtist(MONDAY_TEN);
    const { id } = await studio.bookAsArtist(MONDAY_TWO);

    await studio.patchAppointment(id, { start: MONDAY_TEN }).expect(409, SLOT_TAKEN);
  });

  test('a cancelled appointment cannot be restored once its time is taken', async () => {
    const { id } = await studio.bookAsArtist(MONDAY_TEN);
    await studio.patchAppointment(id, { status: 'cancelled' });
    await studio.bookAsArtist(MONDAY_TEN);

    await studio.patchAppointment(id, { status: 'confirmed' }).expect(409, SLOT_TAKEN);
  });

  test('a cancelled appointment cannot be restored inside the buffer of another', async () => {
    const { id } = await studio.bookAsArtist(MONDAY_TEN);
    await studio.patchAppointment(id, { status: 'cancelled' });
    await studio.bookAsArtist(MONDAY_ELEVEN);

    await studio.patchAppointment(id, { status: 'confirmed' }).expect(409, SLOT_TAKEN);
  });

  test('an appointment that is done cannot move', async () => {
    const { id } = await studio.bookAsArtist(LAST_WEEK);
    await studio.patchAppointment(id, { status: 'done' });

    const response = await studio.patchAppointment(id, { start: MONDAY_TEN });

    expect(response).toMatchObject({ status: 409, body: { code: 'invalid_change' } });
  });

  test('a cancelled appointment cannot be marked done', async () => {
    const { id } = await studio.bookAsArtist(MONDAY_TEN);
    await studio.patchAppointment(id, { status: 'cancelled' });

    const response = await studio.patchAppointment(id, { status: 'done' });

    expect(response).toMatchObject({ status: 409, body: { code: 'invalid_change' } });
  });

  test('the sequence counts changes of time and status, but not of notes', async () => {
    const { id } = await studio.bookAsArtist(MONDAY_TEN);

    await studio.patchAppointment(id, { start: MONDAY_TWO });
    await studio.patchAppointment(id, { notes: 'Bring gel pads' });
    await studio.patchAppointment(id, { status: 'cancelled' });
    await studio.patchAppointment(id, { status: 'cancelled' });

    const row = await queryRow(
      server.pool,
      sql`SELECT sequence FROM appointments WHERE id = ${id}`,
    );
    expect(row).toEqual({ sequence: 2 });
  });
});

describe('deletion', () => {
  const { deliverSubjectPrefixes } = createMailReader(server);

  test.each([
    ['an upcoming appointment', MONDAY_TEN, 'confirmed', ['Cancelled', 'Confirmed']],
    ['a request', MONDAY_TEN, 'requested', []],
    ['a past appointment', LAST_WEEK, 'confirmed', []],
  ] as const)(
    'deleting %s mails a cancellation only if it was announced',
    async (_name, start, status, expectedPrefixes) => {
      const { id } = await studio.bookAsArtist(start, { status });

      await studio.api.delete(`/appointments/${id}`).expect(204);

      expect(await deliverSubjectPrefixes(studio.clientEmail)).toEqual(expectedPrefixes);
    },
  );

  test('deleting a service keeps its appointments', async () => {
    await studio.bookAsArtist(MONDAY_TEN);

    await studio.api.delete(`/services/${studio.serviceId}`).expect(204);

    expect(await studio.listAppointments()).toMatchObject([
      { serviceId: null, serviceName: 'Classic full set' },
    ]);
  });
});
