import { describe, expect, test } from 'vitest';
import {
  type BookableStudio,
  createAvailabilityInput,
  createBookableStudio,
} from '../../test/bookableStudio';
import { setUpCurrentTime } from '../../test/currentTime';
import { setUpTestServer } from '../../test/setUpTestServer';
import type { Appointment, AvailabilityInput, Slot } from '../types/api.generated';

const MONDAY = '2027-03-01';
const MONDAY_TEN = '2027-03-01T15:00:00.000Z';

const server = await setUpTestServer();
setUpCurrentTime('2027-02-22T14:00:00Z');

describe('PUT /availability', async () => {
  const { api } = await server.signUp();

  test('applies the default notice and booking window', async () => {
    await api.put('/availability').send(createAvailabilityInput()).expect(200);

    const { body } = await api.get('/availability').expect(200);

    expect(body).toMatchObject({ minimumNoticeHours: 2, bookingWindowDays: 90, timeOff: [] });
  });

  test('accepts a range that starts when another ends', async () => {
    const weekly = [
      { weekday: 1, start: '09:00', end: '12:00' },
      { weekday: 1, start: '12:00', end: '17:00' },
    ];

    const { body } = await api.put('/availability').send(createAvailabilityInput({ weekly }));

    expect(body.weekly).toEqual(weekly);
  });

  test('keeps the newer version when an older one arrives later', async () => {
    await api.put('/availability').send(createAvailabilityInput({ slotMinutes: 30 }));

    const { body } = await api
      .put('/availability')
      .send(createAvailabilityInput({ slotMinutes: 45, updatedAt: '2020-01-01T00:00:00Z' }));

    expect(body.slotMinutes).toBe(30);
  });

  test.each<[string, Partial<AvailabilityInput>]>([
    ['Choose a time zone such as Europe/London.', { timezone: 'Mars/Olympus' }],
    [
      "Tuesday's hours must end after they start.",
      { weekly: [{ weekday: 2, start: '17:00', end: '09:00' }] },
    ],
    [
      "Monday's hours overlap.",
      {
        weekly: [
          { weekday: 1, start: '12:00', end: '17:00' },
          { weekday: 1, start: '09:00', end: '12:30' },
        ],
      },
    ],
    ["Time off can't end before it starts.", { timeOff: [{ from: MONDAY, to: '2027-02-01' }] }],
  ])('refuses with "%s"', async (message, overrides) => {
    const response = await api.put('/availability').send(createAvailabilityInput(overrides));

    expect(response).toMatchObject({ status: 400, body: { message } });
  });
});

describe('POST /availability/conflicts', () => {
  async function listConflictIds({ api }: BookableStudio, overrides: Partial<AvailabilityInput>) {
    const { body } = await api
      .post('/availability/conflicts')
      .send(createAvailabilityInput(overrides))
      .expect(200);
    return body.items.map(({ id }: Appointment) => id);
  }

  test('names the appointments that shorter hours leave out', async () => {
    const studio = await createBookableStudio(server.url);
    await studio.bookAsArtist(MONDAY_TEN);
    const afternoon = await studio.bookAsArtist('2027-03-01T15:30:00-05:00');

    const weekly = [{ weekday: 1, start: '09:00', end: '16:00' }];

    expect(await listConflictIds(studio, { weekly })).toEqual([afternoon.id]);
  });

  test('omits an appointment that was already outside the hours', async () => {
    const studio = await createBookableStudio(server.url);
    await studio.bookAsArtist('2027-03-01T19:00:00-05:00');

    expect(await listConflictIds(studio, { slotMinutes: 30 })).toEqual([]);
  });

  test('names every appointment in new time off, even outside the hours', async () => {
    const studio = await createBookableStudio(server.url);
    const evening = await studio.bookAsArtist('2027-03-01T19:00:00-05:00');

    const timeOff = [{ from: MONDAY, to: MONDAY }];

    expect(await listConflictIds(studio, { timeOff })).toEqual([evening.id]);
  });
});

describe('GET /slots', () => {
  async function listOwnStarts({ api }: BookableStudio, query: object): Promise<string[]> {
    const { body } = await api
      .get('/slots')
      .query({ from: MONDAY, to: MONDAY, ...query })
      .expect(200);
    return body.slots.map(({ start }: Slot) => start);
  }

  test('offers the artist slots beyond the window of a closed studio', async () => {
    const studio = await createBookableStudio(server.url, {
      acceptingBookings: false,
      bookingWindowDays: 1,
    });

    expect(await listOwnStarts(studio, { serviceId: studio.serviceId })).toHaveLength(8);
  });

  test('offers an appointment the times that overlap its own', async () => {
    const studio = await createBookableStudio(server.url, { slotMinutes: 30 });
    const { id } = await studio.bookAsArtist(MONDAY_TEN);

    const starts = await listOwnStarts(studio, { appointmentId: id });

    expect(starts).toContain('2027-03-01T15:30:00.000Z');
  });

  test.each([
    ['Pacific/Auckland', '2027-02-28T20:00:00.000Z'],
    ['Pacific/Honolulu', '2027-03-02T02:00:00.000Z'],
  ])('in %s omits a taken time that is on another UTC date', async (timezone, start) => {
    const studio = await createBookableStudio(server.url, { timezone });
    expect(await studio.listPublicStarts(MONDAY)).toContain(start);

    await studio.bookAsArtist(start);

    expect(await studio.listPublicStarts(MONDAY)).not.toContain(start);
  });

  test('limits an unbounded date range to the booking window', async () => {
    const studio = await createBookableStudio(server.url, { bookingWindowDays: 7 });

    const starts = await studio.listPublicStarts('0001-01-01', '9999-12-31');

    expect(starts.at(-1)).toBe('2027-03-01T21:00:00.000Z');
  });
});
