// Cases adapted from public bug reports of other booking products. Times are in New York.
import { describe, expect, test, vi } from 'vitest';
import { createBookableStudio } from '../../test/bookableStudio';
import { setUpCurrentTime } from '../../test/currentTime';
import { setUpTestServer } from '../../test/setUpTestServer';

const MONDAY = '2027-03-01';

const server = await setUpTestServer();
setUpCurrentTime('2027-02-22T14:00:00Z');

function createTimestamps(date: string, utcTimes: string): string[] {
  return utcTimes.split(' ').map((time) => `${date}T${time}:00.000Z`);
}

describe('DST and time zones', () => {
  // https://github.com/calcom/cal.diy/issues/30021
  test('afternoon hours keep their local time on the transition date', async () => {
    const studio = await createBookableStudio(server.url, {
      weekly: [{ weekday: 0, start: '13:00', end: '18:00' }],
    });

    expect(await studio.listPublicStarts('2027-03-07', '2027-03-14')).toEqual([
      ...createTimestamps('2027-03-07', '18:00 19:00 20:00 21:00 22:00'),
      ...createTimestamps('2027-03-14', '17:00 18:00 19:00 20:00 21:00'),
    ]);
  });

  // https://github.com/calcom/cal.diy/issues/10517
  test('slots on both sides of a transition have their own offset and can be booked', async () => {
    vi.setSystemTime('2027-10-25T13:00:00Z');
    const studio = await createBookableStudio(server.url);

    const starts = await studio.listPublicStarts('2027-11-01', '2027-11-30');

    expect(starts[0]).toBe('2027-11-01T13:00:00.000Z');
    expect(starts.find((start) => start > '2027-11-08')).toBe('2027-11-08T14:00:00.000Z');
    await studio.postVisitorBooking('2027-11-01T13:00:00Z').expect(201);
    await studio.postVisitorBooking('2027-11-08T14:00:00Z').expect(201);
  });

  // https://github.com/calcom/cal.diy/issues/12137
  test('notice that ends on the transition date counts elapsed hours', async () => {
    vi.setSystemTime('2027-11-07T05:30:00Z');
    const studio = await createBookableStudio(server.url, {
      weekly: [{ weekday: 0, start: '00:00', end: '06:00' }],
    });

    expect(await studio.listPublicStarts('2027-11-07')).toEqual(
      createTimestamps('2027-11-07', '08:00 09:00 10:00'),
    );
  });

  // https://github.com/calcom/cal.diy/issues/5587
  test('hours can end at midnight', async () => {
    const studio = await createBookableStudio(server.url, {
      weekly: [{ weekday: 1, start: '22:00', end: '24:00' }],
    });

    expect(await studio.listPublicStarts(MONDAY)).toEqual(
      createTimestamps('2027-03-02', '03:00 04:00'),
    );
  });
});

describe('buffers and double booking', () => {
  // https://github.com/calcom/cal.diy/issues/2078
  test('the last slot ends by closing time', async () => {
    const studio = await createBookableStudio(server.url, {
      weekly: [{ weekday: 1, start: '09:00', end: '16:00' }],
      slotMinutes: 15,
      bufferMinutes: 15,
    });
    await studio.bookAsArtist('2027-03-01T12:50:00-05:00');

    expect(await studio.listPublicStarts(MONDAY)).toEqual([
      ...createTimestamps(MONDAY, '14:00 14:15 14:30 14:45 15:00 15:15 15:30 15:45'),
      ...createTimestamps(MONDAY, '16:00 16:15 16:30 19:15 19:30 19:45 20:00'),
    ]);
  });

  // https://github.com/calcom/cal.diy/issues/29532
  test('listing and booking both apply the buffer of an appointment before opening', async () => {
    const studio = await createBookableStudio(server.url, { slotMinutes: 30, bufferMinutes: 30 });
    await studio.bookAsArtist('2027-03-01T08:00:00-05:00');

    const [firstStart] = await studio.listPublicStarts(MONDAY);

    expect(firstStart).toBe('2027-03-01T14:30:00.000Z');
    await studio.postVisitorBooking('2027-03-01T14:00:00Z').expect(409);
    await studio.postAppointment('2027-03-01T14:00:00Z').expect(409);
  });

  // https://github.com/alextselegidis/easyappointments/issues/31
  test('two concurrent bookings that overlap give one appointment and two mails', async () => {
    const studio = await createBookableStudio(server.url, { slotMinutes: 30 });

    const responses = await Promise.all([
      studio.postVisitorBooking('2027-03-01T15:00:00Z'),
      studio.postVisitorBooking('2027-03-01T15:30:00Z'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await studio.listAppointments()).toMatchObject([
      { emailLogs: [{ kind: 'confirm' }, { kind: 'confirm' }] },
    ]);
  });

  // https://github.com/calcom/cal.diy/issues/2134
  test('a cancelled appointment frees its slot', async () => {
    const studio = await createBookableStudio(server.url);
    const { id, start } = await studio.bookAsArtist('2027-03-01T15:00:00Z');

    await studio.patchAppointment(id, { status: 'cancelled' }).expect(200);

    expect(await studio.listPublicStarts(MONDAY)).toContain(start);
    await studio.postVisitorBooking(start).expect(201);
  });
});
