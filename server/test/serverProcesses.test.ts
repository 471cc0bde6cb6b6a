import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import supertest from 'supertest';
import { afterEach, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { addDays, getLocalDate } from '../src/booking/timeZone';
import { createBookableStudio, EVERY_DAY_NINE_TO_FIVE } from './bookableStudio';
import { prepareBookingRace, RACE_REQUEST_COUNT } from './bookingRace';
import { findFreePort } from './freePort';
import { createPortraitImage, uploadImage } from './images';
import { sendEdit } from './records';
import { buildServer, createDeployment, type Deployment } from './serverProcess';
import { signUpAccount } from './testServer';

const RACE_ROUND_COUNT = 3;
const POLL_OPTIONS = { timeout: 30_000 };
const HOURS = { weekly: EVERY_DAY_NINE_TO_FIVE, timezone: 'UTC' };
const START = `${addDays(getLocalDate(Date.now(), 'UTC'), 7)}T10:00:00.000Z`;

let deployment: Deployment;
beforeAll(buildServer);
beforeEach(async () => {
  deployment = await createDeployment();
});
afterEach(() => deployment.stop());

test('exactly one of 50 overlapping bookings across two server processes succeeds', async () => {
  const { studio, runRound } = await prepareBookingRace(deployment);

  for (let roundIndex = 0; roundIndex < RACE_ROUND_COUNT; roundIndex += 1) {
    expect(await runRound(roundIndex)).toEqual({ 201: 1, 409: RACE_REQUEST_COUNT - 1 });
  }
  expect(await studio.listAppointments()).toHaveLength(RACE_ROUND_COUNT);
});

describe('after SIGKILL and a restart', () => {
  const runSql = (text: string) => deployment.databaseClient.query(text);

  /** Makes the event wait inside its transaction, until restartServer releases the lock. */
  function blockStatement(event: string) {
    return runSql(`
      SELECT pg_advisory_lock(1);
      CREATE FUNCTION wait_for_test() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
      CREATE TRIGGER wait_for_test AFTER ${event} EXECUTE FUNCTION wait_for_test()`);
  }

  async function waitUntilBlocked() {
    const countWaitingLocks = async () =>
      (await runSql('SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))'))
        .rowCount;
    await expect.poll(countWaitingLocks, POLL_OPTIONS).toBeGreaterThan(0);
  }

  /** Ages the killed process's heartbeat, which saves waiting until it is stale. */
  async function restartServer() {
    await runSql(`
      SELECT pg_advisory_unlock_all();
      UPDATE worker_heartbeats SET recorded_at = now() - interval '2 minutes'`);
    return deployment.startServer();
  }

  function listMailRecipients() {
    return deployment.smtpCatcher.mails.flatMap(({ recipients }) => recipients).sort();
  }

  test('mails that were being sent for a committed booking are delivered', async () => {
    const smtpPort = await findFreePort();
    const unresponsiveSmtpServer = createServer((socket) => socket.on('error', () => {}));
    await once(unresponsiveSmtpServer.listen(smtpPort, '127.0.0.1'), 'listening');
    onTestFinished(() => {
      unresponsiveSmtpServer.close();
    });
    const server = await deployment.startServer({ SMTP_URL: `smtp://127.0.0.1:${smtpPort}` });
    const studio = await createBookableStudio(server.url, HOURS);
    await Promise.all([studio.bookAsArtist(START), once(unresponsiveSmtpServer, 'connection')]);

    await server.kill();
    await restartServer();

    const expectedRecipients = [studio.email, studio.clientEmail].sort();
    await expect.poll(listMailRecipients, POLL_OPTIONS).toEqual(expectedRecipients);
  });

  test('a booking that had not committed can be retried, and is stored once', async () => {
    const server = await deployment.startServer();
    const studio = await createBookableStudio(server.url, HOURS);
    const id = randomUUID();
    await blockStatement('INSERT ON email_logs');
    const interruption = expect(studio.postVisitorBooking(START, { id })).rejects.toThrow();
    await waitUntilBlocked();

    await server.kill();
    await interruption;
    const { url } = await restartServer();
    await studio.postVisitorBooking(START, { id, url }).expect(201);

    await expect.poll(listMailRecipients, POLL_OPTIONS).toHaveLength(2);
    expect((await runSql('SELECT id FROM appointments')).rows).toEqual([{ id }]);
  });

  test('an analysis that was running is completed', async () => {
    const server = await deployment.startServer();
    const account = await signUpAccount(server.url);
    const media = await uploadImage(account, await createPortraitImage());
    const { body: photo } = await sendEdit(account, 'photos', { ...media }).expect(200);
    await blockStatement('UPDATE ON analyses');
    const { body: analysis } = await account.api.post('/analyses').send({ photoId: photo.id });
    await waitUntilBlocked();

    await server.kill();
    const { url } = await restartServer();

    const getStatus = async () =>
      (await supertest(url).get(`/analyses/${analysis.id}`).auth(account.token, { type: 'bearer' }))
        .body.status;
    await expect.poll(getStatus, POLL_OPTIONS).toBe('done');
  });
});
