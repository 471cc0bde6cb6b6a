import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer';
import { TEST_PASSWORD } from '../../test/testServer';
import { createOpenStudio, getFutureStart } from '../../test/visitors';
import { getClientAddress } from './rateLimit';

const server = await setUpTestServer({ config: { rateLimitMultiplier: 1 } });

/** Sends the request up to maxCount times, and returns how many were answered before a 429. */
async function countAcceptedRequests(
  send: () => PromiseLike<{ status: number }>,
  maxCount: number,
) {
  let count = 0;
  while (count < maxCount && (await send()).status !== 429) count += 1;
  return count;
}

test('an address gets 20 failed sign-ins an hour', async () => {
  const send = () => server.api.post('/auth/login').send({ email: 'a@example.com', password: 'x' });

  expect(await countAcceptedRequests(send, 25)).toBe(20);
});

test('successful sign-ins do not count against the address', async () => {
  const { email } = await server.signUp();
  const send = () => server.api.post('/auth/login').send({ email, password: TEST_PASSWORD });

  expect(await countAcceptedRequests(send, 21)).toBe(21);
});

test('an address gets 3 reset mails an hour', async () => {
  const send = () => server.api.post('/auth/password-reset').send({ email: 'b@example.com' });

  expect(await countAcceptedRequests(send, 5)).toBe(3);
});

test('an account gets 600 uploads an hour', async () => {
  const { api } = await server.signUp();
  const send = () => api.post('/media').attach('file', Buffer.from('text'), 'photo.jpg');
  await send();
  await server.pool.query("UPDATE rate_limits SET points = 598 WHERE key LIKE 'upload-owner:%'");

  expect(await countAcceptedRequests(send, 5)).toBe(2);
});

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:0:1ab:1:2:3:4', '2001:db8:0:100::'],
  ['2001:DB8:0:2ab::1', '2001:db8:0:200::'],
  ['fe80::1%eth0', 'fe80::'],
])('the sender %s is counted as %s', (ip, expectedKey) => {
  expect(getClientAddress({ ip })).toBe(expectedKey);
});

test('an account gets 300 appointment changes an hour', async () => {
  const { api } = await server.signUp();
  const send = () => api.delete(`/appointments/${crypto.randomUUID()}`);
  await send();
  await server.pool.query(
    "UPDATE rate_limits SET points = 298 WHERE key LIKE 'appointment-owner:%'",
  );

  expect(await countAcceptedRequests(send, 5)).toBe(2);
});

test("storing the phone's event id does not count as an appointment change", async () => {
  const studio = await createOpenStudio(server);
  const { id } = await studio.bookAsArtist(getFutureStart(10));
  await server.pool.query(
    "UPDATE rate_limits SET points = 300 WHERE key LIKE 'appointment-owner:%'",
  );

  expect((await studio.patchAppointment(id, { deviceEventId: '42' })).status).toBe(200);
  expect((await studio.patchAppointment(id, { status: 'cancelled' })).status).toBe(429);
});
