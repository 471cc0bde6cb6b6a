import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createWallImage } from '../../../test/images';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createOpenStudio, getFutureStart, type OpenStudio } from '../../../test/visitors';

const server = await setUpTestServer({
  config: { rateLimitMultiplier: 1, trustedProxyCount: 1 },
  eyeAnalyzer: { analyzePhoto: async () => null, close: async () => {} },
});
let studio: OpenStudio;

beforeEach(async () => {
  await server.pool.query('DELETE FROM rate_limits');
  studio = await createOpenStudio(server);
});

const getStart = (index: number) => getFutureStart(10, 2 + index);

/** Sends the requests one after another, and returns how many succeed before the first 429. */
async function countUntilLimited(sendRequest: (index: number) => PromiseLike<{ status: number }>) {
  const statuses: number[] = [];
  while (statuses.length < 40 && !statuses.includes(429)) {
    statuses.push((await sendRequest(statuses.length)).status);
  }
  return statuses.filter((status) => status < 300).length;
}

const postNewBooking = (index: number) => studio.postBooking({ start: getStart(index) });

test('an IP address makes 5 bookings an hour', async () => {
  expect(await countUntilLimited(postNewBooking)).toBe(5);
});

test("only the trusted proxy's entry in X-Forwarded-For identifies the sender", async () => {
  const postBooking = (index: number) =>
    postNewBooking(index).set('X-Forwarded-For', `198.51.100.${index}, 203.0.113.7`);

  expect(await countUntilLimited(postBooking)).toBe(5);
});

test('a mailbox gets 3 bookings a day, whatever its tag', async () => {
  const postBooking = (index: number) =>
    studio.postBooking({ start: getStart(index), email: `mei+${index}@example.com` });

  expect(await countUntilLimited(postBooking)).toBe(3);
});

test('a studio takes 30 bookings an hour', async () => {
  const postBooking = (index: number) =>
    postNewBooking(index).set('X-Forwarded-For', `192.0.2.${index}`);

  expect(await countUntilLimited(postBooking)).toBe(30);
});

test('lost races do not use up the allowance', async () => {
  await studio.bookAsArtist(getFutureStart(12));
  for (let count = 0; count < 6; count += 1) {
    await studio.postBooking({ start: getFutureStart(12) }).expect(409);
  }

  expect(await countUntilLimited(postNewBooking)).toBe(5);
});

test('a retry is free, and succeeds at the limit', async () => {
  const input = { id: randomUUID(), email: 'mei@example.com', start: getFutureStart(12) };
  await Promise.all([studio.bookAsVisitor(input), studio.bookAsVisitor(input)]);

  expect(await countUntilLimited(postNewBooking)).toBe(4);
  await studio.postBooking(input).expect(201);
});

test('a booking moves 5 times a day', async () => {
  const { token } = await studio.bookAsVisitor({ start: getFutureStart(12) });
  const moveBooking = (index: number) =>
    server.api.patch(`/public/bookings/${token}`).send({ start: getStart(index) });

  expect(await countUntilLimited(moveBooking)).toBe(5);
});

test('an IP address gets 10 analyses an hour', async () => {
  const image = await createWallImage(60, 80);
  const postPhoto = () =>
    server.api
      .post(`/public/studio/${studio.slug}/analyses`)
      .field('consent', 'true')
      .attach('file', image, 'photo.jpg');

  expect(await countUntilLimited(postPhoto)).toBe(10);
});
