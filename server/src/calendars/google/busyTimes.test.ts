import sql from 'sql-template-tag';
import { describe, expect, test, vi } from 'vitest';
import { setUpCurrentTime } from '../../../test/currentTime';
import {
  createGoogleEvent,
  getConnections,
  listBusyBlocks,
  setUpServerWithGoogle,
} from '../../../test/googleCalendar';
import { executeStatement } from '../../database/query';
import { enqueueJob } from '../../jobs/enqueue';

const MONDAY = '2027-03-01';
const BUSY_BLOCK = { start: '2027-03-01T19:00:00.000Z', end: '2027-03-01T20:00:00.000Z' };
const BUSY_EVENT = createGoogleEvent('2027-03-01T14:00:00-05:00', '2027-03-01T15:00:00-05:00');

const server = await setUpServerWithGoogle();
setUpCurrentTime('2027-02-22T14:00:00Z');

function createAllDayEvent(startDate: string, endDate: string) {
  return { start: { date: startDate }, end: { date: endDate } };
}

async function createBusyStudio() {
  const connection = await server.createConnectedStudio();
  await connection.google.setState({ events: [BUSY_EVENT] });
  await connection.syncGoogle().expect(200);
  return connection;
}

describe('which events are busy', () => {
  // https://github.com/calcom/cal.diy/issues/6292
  test("an all-day event blocks the whole day in the calendar's zone", async () => {
    const timeZone = 'America/Los_Angeles';
    const { studio, google, syncGoogle } = await server.createConnectedStudio({
      timezone: timeZone,
      weekly: [{ weekday: 5, start: '09:00', end: '17:00' }],
    });
    await google.setState({ timeZone, events: [createAllDayEvent('2027-03-05', '2027-03-06')] });

    await syncGoogle().expect(200);

    expect(await listBusyBlocks(studio)).toEqual([
      { start: '2027-03-05T08:00:00.000Z', end: '2027-03-06T08:00:00.000Z' },
    ]);
    expect(await studio.listPublicStarts('2027-03-05')).toEqual([]);
  });

  test('an all-day event lasts 23 hours on the day that daylight saving starts', async () => {
    const { studio, google, syncGoogle } = await server.createConnectedStudio();
    await google.setState({
      timeZone: 'America/Los_Angeles',
      events: [createAllDayEvent('2027-03-14', '2027-03-15')],
    });

    await syncGoogle().expect(200);

    expect(await listBusyBlocks(studio)).toEqual([
      { start: '2027-03-14T08:00:00.000Z', end: '2027-03-15T07:00:00.000Z' },
    ]);
  });

  // https://github.com/alextselegidis/easyappointments/issues/1945
  test('free and declined events block nothing, but one that a guest declined does', async () => {
    const { studio, google, syncGoogle } = await server.createConnectedStudio();
    await google.setState({
      events: [
        { ...createAllDayEvent(MONDAY, '2027-03-02'), transparency: 'transparent' },
        createGoogleEvent('2027-03-01T10:00:00-05:00', '2027-03-01T11:00:00-05:00', {
          attendees: [{ self: true, responseStatus: 'declined' }],
        }),
        { ...BUSY_EVENT, attendees: [{ responseStatus: 'declined' }, { self: true }] },
      ],
    });

    await syncGoogle().expect(200);

    const starts = await studio.listPublicStarts(MONDAY);
    expect(starts).toHaveLength(7);
    expect(starts).not.toContain(BUSY_BLOCK.start);
  });

  test.each(['birthday', 'workingLocation'])('a %s event blocks nothing', async (eventType) => {
    const { studio, google, syncGoogle } = await server.createConnectedStudio();
    await google.setState({ events: [{ ...BUSY_EVENT, eventType }] });

    await syncGoogle().expect(200);

    expect(await listBusyBlocks(studio)).toEqual([]);
  });

  // https://github.com/alextselegidis/easyappointments/issues/1388
  test('an exported appointment is not imported again', async () => {
    const { studio, google, syncGoogle } = await server.createConnectedStudio();
    await studio.bookAsArtist('2027-03-01T15:00:00Z');
    await server.waitForWrites(studio);

    await syncGoogle().expect(200);
    await syncGoogle().expect(200);

    expect(await studio.listAppointments()).toHaveLength(1);
    expect(await google.listEvents()).toHaveLength(1);
    expect(await listBusyBlocks(studio)).toEqual([]);
  });

  test('a cancelled time is listed while the Google delete is failing', async () => {
    const { studio, google, syncGoogle } = await server.createConnectedStudio();
    const appointment = await studio.bookAsArtist('2027-03-01T15:00:00Z');
    await server.waitForWrites(studio);
    await google.setState({ fault: { method: 'DELETE', status: 500, reason: 'backendError' } });

    await studio.patchAppointment(appointment.id, { status: 'cancelled' }).expect(200);
    await server.waitForWrites(studio);
    await syncGoogle().expect(200);

    expect(await google.listEvents()).toHaveLength(1);
    expect(await studio.listPublicStarts(MONDAY)).toContain('2027-03-01T15:00:00.000Z');
  });

  test("an event that the artist's phone wrote to Google blocks nothing", async () => {
    const { studio, google, syncGoogle } = await server.createConnectedStudio();
    const description = `Lashline reference: device/${studio.user.id}/${studio.clientId}`;
    await google.setState({ events: [{ ...BUSY_EVENT, description }] });

    await syncGoogle().expect(200);

    expect(await listBusyBlocks(studio)).toEqual([]);
  });
});

describe('reading again', () => {
  test('a deleted event frees its time', async () => {
    const { studio, google, syncGoogle } = await createBusyStudio();
    await google.setState({ events: [] });

    await syncGoogle().expect(200);

    expect(await studio.listPublicStarts(MONDAY)).toContain(BUSY_BLOCK.start);
  });

  test('a read that started before the stored one does not replace it', async () => {
    const { studio, google, syncGoogle } = await createBusyStudio();
    await google.setState({ events: [] });
    vi.setSystemTime(Date.now() - 1000);

    await syncGoogle().expect(200);

    expect(await listBusyBlocks(studio)).toEqual([BUSY_BLOCK]);
  });

  // https://github.com/calcom/cal.diy/issues/11688
  test('a read that fails on its second page keeps the stored busy times', async () => {
    const { studio, google, syncGoogle } = await createBusyStudio();
    await google.setState({
      fault: { method: 'GET', status: 500, reason: 'backendError', isAfterFirstPage: true },
    });

    await syncGoogle().expect(424);

    expect(await studio.listPublicStarts(MONDAY)).not.toContain(BUSY_BLOCK.start);
  });

  test('a 403 for a rate limit is not a revocation', async () => {
    const { studio, google, syncGoogle } = await createBusyStudio();
    await google.setState({ fault: { method: 'GET', status: 403, reason: 'rateLimitExceeded' } });

    await syncGoogle().expect(424);

    expect((await getConnections(studio)).google.status).toBe('connected');
  });

  test('a revoked grant is reported, and its busy times no longer apply', async () => {
    const { studio, google, syncGoogle } = await createBusyStudio();
    await google.setState({ tokens: [] });

    const response = await syncGoogle().expect(200);

    expect(response.body.google.status).toBe('revoked');
    expect(await studio.listPublicStarts(MONDAY)).toContain(BUSY_BLOCK.start);
  });

  test('the periodic job reads a connection without the app', async () => {
    const { studio, google } = await server.createConnectedStudio();
    await google.setState({ events: [BUSY_EVENT] });
    const skipJitter = () =>
      executeStatement(
        server.pool,
        sql`SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => now())
            FROM graphile_worker.jobs WHERE key = ${`read_google_busy_times:${studio.user.id}`}`,
      );

    await enqueueJob(server.pool, 'schedule_google_reads', {});

    await expect.poll(skipJitter, { timeout: 20_000 }).toBe(1);
    await expect.poll(() => listBusyBlocks(studio), { timeout: 20_000 }).toEqual([BUSY_BLOCK]);
  });
});
