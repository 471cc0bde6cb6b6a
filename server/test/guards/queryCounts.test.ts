import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import { connectGoogleAccount } from '../../dev/google/testAccount';
import { failStaleAnalyses } from '../../src/analysis/jobs';
import { createApp } from '../../src/app';
import { DAY_MS } from '../../src/booking/timeZone';
import { readGoogleBusyTimes } from '../../src/calendars/google/busyTimes';
import { exportGoogleEvents } from '../../src/calendars/google/eventSync';
import { scheduleGoogleReads } from '../../src/calendars/jobs';
import { createBookingToken } from '../../src/studio/booking/token';
import { createAvailabilityInput, EVERY_DAY_NINE_TO_FIVE } from '../bookableStudio';
import { createGoogleEvent, setUpServerWithGoogle } from '../googleCalendar';
import { createWallImage } from '../images';
import { setUpQueryCounter } from '../queryCounter';
import { sendEdit } from '../records';
import { getFutureStart } from '../visitors';
import { type ContractOperation, loadContractOperations } from './contractOperations';
import { copyRecords } from './copyRecords';
import { createOwnedRecords } from './ownedRecords';
import { sendSampleRequest } from './sendSampleRequest';

/** These run last and in this order, so that each still finds the records that it affects. */
const DESTRUCTIVE_OPERATION_IDS = [
  'deleteAppointment',
  'deleteConsultation',
  'deleteInspiration',
  'deleteLook',
  'deleteLashMap',
  'deleteAnalysis',
  'deletePhoto',
  'deleteService',
  'deleteClient',
  'disconnectDeviceCalendar',
  'disconnectGoogleCalendar',
  'logOut',
];

/** The first has its own test; the second needs a code from Google's consent page. */
const UNSAMPLED_OPERATION_IDS = ['deleteAccount', 'completeGoogleConnection'];

const server = await setUpServerWithGoogle();
const { dependencies, countQueries } = setUpQueryCounter(server.dependencies);
const app = createApp(dependencies);
const visitorApi = supertest(app);

const getOrder = ({ operationId }: ContractOperation) =>
  DESTRUCTIVE_OPERATION_IDS.indexOf(operationId);
const operations = (await loadContractOperations())
  .filter(
    ({ isPrivate, operationId }) => isPrivate && !UNSAMPLED_OPERATION_IDS.includes(operationId),
  )
  .sort((first, second) => getOrder(first) - getOrder(second));

/** An artist with an open studio, a Google connection and recordCount records of each kind. */
async function createArtist(recordCount: number) {
  const account = await server.signUp();
  const ids = await createOwnedRecords(account);
  await sendEdit(account, 'clients', { id: ids.clientId, name: 'Priya', email: 'p@example.com' });
  const hours = createAvailabilityInput({ weekly: EVERY_DAY_NINE_TO_FIVE, timezone: 'UTC' });
  await account.api.put('/availability').send(hours).expect(200);
  // The other sample appointments start at this time of day, so half a day keeps clear of them.
  const start = new Date(Date.now() + 3.5 * DAY_MS).toISOString();
  await account.api.patch(`/appointments/${ids.appointmentId}`).send({ start }).expect(200);
  const google = await connectGoogleAccount(server.url, account.token);
  await server.waitForWrites(account);
  const event = createGoogleEvent(getFutureStart(1), getFutureStart(2));
  await google.setState({ events: Array(recordCount).fill(event) });
  await copyRecords(server.pool, account.user.id, recordCount - 1);
  return {
    ...ids,
    ownerId: account.user.id,
    api: supertest.agent(app).auth(account.token, { type: 'bearer' }),
    slug: String((await account.api.get('/studio')).body.slug),
    bookingToken: createBookingToken(ids.appointmentId, dependencies.config.secretKey),
  };
}

type Artist = Awaited<ReturnType<typeof createArtist>>;

const smallArtist = await createArtist(2);
const largeArtist = await createArtist(20);

async function expectSameQueryCount(action: (artist: Artist) => Promise<unknown>) {
  const smallCount = await countQueries(() => action(smallArtist));

  expect(smallCount).toBeGreaterThan(0);
  expect(await countQueries(() => action(largeArtist))).toBe(smallCount);
}

describe('ten times the records take no more queries', () => {
  const dateRange = `from=${getFutureStart(0, 0).slice(0, 10)}&to=2099-01-01`;

  test.each<[string, (artist: Artist) => string]>([
    ['the studio page', ({ slug }) => `/book/${slug}`],
    ['the public studio', ({ slug }) => `/public/studio/${slug}`],
    [
      'its slots',
      ({ slug, serviceId }) => `/public/studio/${slug}/slots?serviceId=${serviceId}&${dateRange}`,
    ],
    ['a showcase image', ({ slug, mediaId }) => `/public/studio/${slug}/showcase/${mediaId}`],
    [
      'the slots for a move',
      ({ bookingToken }) => `/public/bookings/${bookingToken}/slots?${dateRange}`,
    ],
    ['the booking page', ({ bookingToken }) => `/booking/${bookingToken}`],
    ['the move page', ({ bookingToken }) => `/booking/${bookingToken}/move`],
  ])('in %s', async (_name, getPath) => {
    await expectSameQueryCount((artist) => visitorApi.get(getPath(artist)).expect(200));
  });

  test("in a visitor's analysis, booking, move and cancellation", async () => {
    await expectSameQueryCount(async ({ slug, serviceId }) => {
      const { body: analysis } = await visitorApi
        .post(`/public/studio/${slug}/analyses`)
        .field('consent', 'true')
        .attach('file', await createWallImage(), 'photo.jpg')
        .expect(201);
      const visitor = { name: 'Mei Tanaka', email: `${randomUUID()}@example.com` };
      const { body: booking } = await visitorApi
        .post(`/public/studio/${slug}/bookings`)
        .send({ ...visitor, serviceId, start: getFutureStart(10, 1) })
        .expect(201);
      const bookingPath = `/public/bookings/${booking.token}`;
      await visitorApi
        .patch(bookingPath)
        .send({ start: getFutureStart(12, 1) })
        .expect(200);
      await visitorApi.delete(bookingPath).expect(200);
      await visitorApi.delete(`/public/analyses/${analysis.token}`).expect(204);
    });
  });

  test.each([exportGoogleEvents, readGoogleBusyTimes])('in the job $name', async (runJob) => {
    await expectSameQueryCount(({ ownerId }) => runJob(dependencies, ownerId));
  });

  test('in the job failStaleAnalyses', async () => {
    await expectSameQueryCount(async ({ ownerId, analysisId }) => {
      await server.pool.query(
        `UPDATE analyses SET status = 'pending', created_at = '2020-01-01'
         WHERE owner_id = $1 AND id <> $2`,
        [ownerId, analysisId],
      );
      await failStaleAnalyses(dependencies.pool);
    });
  });

  test.each(operations)('in $method $path', async (operation) => {
    await expectSameQueryCount(async (artist) => {
      const { status } = await sendSampleRequest(artist.api, operation, artist);
      expect(status).toBeLessThan(300);
    });
  });
});

test('deleting an account with ten times the records takes no more queries', async () => {
  const artists = [await createArtist(2), await createArtist(20)];
  const counts = [];

  for (const { api } of artists) {
    counts.push(await countQueries(() => api.delete('/account').expect(204)));
  }

  expect(counts[1]).toBe(counts[0]);
});

test('scheduling the Google reads takes no more queries for more artists', async () => {
  await server.createConnectedStudio();
  const firstCount = await countQueries(() => scheduleGoogleReads(dependencies.pool));

  await server.createConnectedStudio();

  expect(await countQueries(() => scheduleGoogleReads(dependencies.pool))).toBe(firstCount);
});
