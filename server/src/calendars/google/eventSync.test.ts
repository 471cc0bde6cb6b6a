import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { connectGoogleAccount } from '../../../dev/google/testAccount';
import { createBookableStudio } from '../../../test/bookableStudio';
import { setUpCurrentTime } from '../../../test/currentTime';
import {
  createGoogleEvent,
  getConnections,
  listBusyBlocks,
  setUpServerWithGoogle,
} from '../../../test/googleCalendar';
import { enqueueJob } from '../../jobs/enqueue';
import { exportGoogleEvents } from './eventSync';

const START = '2027-03-01T15:00:00.000Z';
const LATER_START = '2027-03-01T18:00:00.000Z';
const PERSONAL_EVENT = createGoogleEvent('2027-03-02T15:00:00Z', '2027-03-02T16:00:00Z');

const server = await setUpServerWithGoogle();
setUpCurrentTime('2027-02-22T14:00:00Z');

async function createExportedAppointment() {
  const connection = await server.createConnectedStudio();
  const appointment = await connection.studio.bookAsArtist(START);
  await server.waitForWrites(connection.studio);
  return { ...connection, appointment };
}

describe('writing events', () => {
  test('a booking appears with its client, service and times', async () => {
    const { google } = await createExportedAppointment();

    expect(await google.listEvents()).toMatchObject([
      {
        summary: 'Priya Nair: Classic full set',
        start: { dateTime: START },
        end: { dateTime: '2027-03-01T16:00:00.000Z' },
      },
    ]);
  });

  test("the appointment records its event's id", async () => {
    const { studio, google } = await createExportedAppointment();

    const [event] = await google.listEvents();
    expect(await studio.listAppointments()).toMatchObject([
      { externalEventIds: { google: event?.id } },
    ]);
  });

  test('a booking with an uppercase id appears', async () => {
    const { studio, google } = await server.createConnectedStudio();

    await studio.bookAsArtist(START, { id: randomUUID().toUpperCase() });
    await server.waitForWrites(studio);

    expect(await google.listEvents()).toHaveLength(1);
  });

  test('a reschedule moves the same event', async () => {
    const { studio, google, appointment } = await createExportedAppointment();

    await studio.patchAppointment(appointment.id, { start: LATER_START }).expect(200);
    await server.waitForWrites(studio);

    expect(await google.listEvents()).toMatchObject([{ start: { dateTime: LATER_START } }]);
  });

  test('a cancellation deletes the event', async () => {
    const { studio, google, appointment } = await createExportedAppointment();

    await studio.patchAppointment(appointment.id, { status: 'cancelled' }).expect(200);
    await server.waitForWrites(studio);

    expect(await google.listEvents()).toEqual([]);
  });

  test('deleting the appointment deletes the event', async () => {
    const { studio, google, appointment } = await createExportedAppointment();

    await studio.api.delete(`/appointments/${appointment.id}`).expect(204);
    await server.waitForWrites(studio);

    expect(await google.listEvents()).toEqual([]);
  });

  test('deleting the client deletes the event', async () => {
    const { studio, google } = await createExportedAppointment();

    await studio.api.delete(`/clients/${studio.clientId}`).expect(204);
    await server.waitForWrites(studio);

    expect(await google.listEvents()).toEqual([]);
  });

  test('a new booking is written before the appointments of a waiting export', async () => {
    const { studio, google } = await server.createConnectedStudio();
    const queueLockHolder = await server.pool.connect();
    await queueLockHolder.query(
      'BEGIN; SELECT FROM graphile_worker._private_job_queues FOR UPDATE',
    );
    await studio.bookAsArtist(START);
    await exportGoogleEvents(server.dependencies, studio.user.id);

    await studio.bookAsArtist(LATER_START);
    await queueLockHolder.query('COMMIT');
    queueLockHolder.release();
    await server.waitForWrites(studio);

    const starts = (await google.listEvents()).map(({ start }) => start?.dateTime);
    expect(starts).toEqual([LATER_START, START]);
  });

  test("a write that an earlier version queued under the owner's full id still runs", async () => {
    const { studio, google, appointment } = await createExportedAppointment();
    const ownerId = studio.user.id;
    await server.pool.query("UPDATE appointments SET status = 'cancelled' WHERE id = $1", [
      appointment.id,
    ]);

    await enqueueJob(
      server.pool,
      'write_google_event',
      { ownerId, appointmentId: appointment.id },
      { queueName: `google:${ownerId}` },
    );
    await server.waitForWrites(studio);

    expect(await google.listEvents()).toEqual([]);
  });

  test('a rate-limited write is retried', async () => {
    const { studio, google } = await server.createConnectedStudio();
    await google.setState({ fault: { method: 'POST', status: 429, reason: 'rateLimitExceeded' } });
    await studio.bookAsArtist(START);
    await server.waitForWrites(studio);
    expect(await google.listEvents()).toEqual([]);

    await google.setState({ fault: null });
    await server.retryWrites(studio);

    expect(await google.listEvents()).toHaveLength(1);
  });

  test('a write that Google rejects as invalid is not retried', async () => {
    const { studio, google } = await server.createConnectedStudio();
    await google.setState({ fault: { method: 'POST', status: 400, reason: 'timeRangeEmpty' } });

    await studio.bookAsArtist(START);
    await server.waitForWrites(studio);

    expect(await server.listJobs(studio)).toEqual([]);
  });

  test('a failed write does not add an appointment that was cancelled meanwhile', async () => {
    const { studio, google } = await server.createConnectedStudio();
    await google.setState({ fault: { method: 'POST', status: 500, reason: 'backendError' } });
    const appointment = await studio.bookAsArtist(START);
    await server.waitForWrites(studio);

    await studio.patchAppointment(appointment.id, { status: 'cancelled' }).expect(200);
    await google.setState({ fault: null });
    await server.retryWrites(studio);

    expect(await google.listEvents()).toEqual([]);
  });
});

describe('connecting', () => {
  test('existing future appointments are written', async () => {
    const studio = await createBookableStudio(server.url);
    await studio.bookAsArtist('2027-02-01T15:00:00Z');
    await studio.bookAsArtist(START);

    const google = await connectGoogleAccount(server.url, studio.token);
    await server.waitForWrites(studio);

    expect(await google.listEvents()).toMatchObject([{ start: { dateTime: START } }]);
  });

  test('reconnecting deletes what was cancelled while the grant was revoked', async () => {
    const { studio, google, appointment } = await createExportedAppointment();
    await google.setState({ tokens: [] });
    await studio.patchAppointment(appointment.id, { status: 'cancelled' }).expect(200);
    await server.waitForWrites(studio);
    expect((await getConnections(studio)).google.status).toBe('revoked');

    await connectGoogleAccount(server.url, studio.token, google.name);
    await server.waitForWrites(studio);

    expect(await google.listEvents()).toEqual([]);
  });

  test('connecting the same account again keeps the new grant and the events', async () => {
    const { studio, google, syncGoogle } = await createExportedAppointment();

    await connectGoogleAccount(server.url, studio.token, google.name);
    await server.waitForWrites(studio);

    expect((await syncGoogle()).body.google.status).toBe('connected');
    expect(await google.listEvents()).toHaveLength(1);
  });
});

describe('disconnecting', () => {
  test('our events are deleted and personal ones stay', async () => {
    const { studio, google } = await createExportedAppointment();
    await google.setState({ events: [...(await google.listEvents()), PERSONAL_EVENT] });

    await studio.api.delete('/calendars/google').expect(204);
    await server.waitForWrites(studio);

    expect(await google.listEvents()).toEqual([PERSONAL_EVENT]);
  });

  test('the grant is revoked', async () => {
    const { studio, google } = await server.createConnectedStudio();

    await studio.api.delete('/calendars/google').expect(204);
    await server.waitForWrites(studio);

    expect((await google.getState()).tokens).toEqual([]);
  });

  test('the busy times are removed', async () => {
    const { studio, google, syncGoogle } = await server.createConnectedStudio();
    await google.setState({ events: [PERSONAL_EVENT] });
    await syncGoogle().expect(200);

    await studio.api.delete('/calendars/google').expect(204);

    expect(await listBusyBlocks(studio)).toEqual([]);
  });

  test('deleting the account deletes its events, then revokes the grant', async () => {
    const { studio, google } = await createExportedAppointment();

    await studio.api.delete('/account').expect(204);
    await server.waitForWrites(studio);

    expect(await google.listEvents()).toEqual([]);
    expect((await google.getState()).tokens).toEqual([]);
  });
});
