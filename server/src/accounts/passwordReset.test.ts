import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer';
import { enqueueJob } from '../jobs/enqueue';

const server = await setUpTestServer();
const NEW_PASSWORD = 'a new password';

async function requestResetPath(email: string): Promise<string> {
  await server.api.post('/auth/password-reset').send({ email }).expect(204);
  return vi.waitUntil(
    () =>
      server.smtpCatcher.mails
        .find(({ recipients }) => recipients.includes(email))
        ?.message.text?.match(/\/reset-password\/\S+/)?.[0] ?? '',
    { timeout: 10_000 },
  );
}

function submitPassword(resetPath: string, password = NEW_PASSWORD) {
  return server.api.post(resetPath).type('form').send({ password });
}

test('the mailed link sets a new password', async () => {
  const { email } = await server.signUp();

  await submitPassword(await requestResetPath(email));

  const response = await server.api.post('/auth/login').send({ email, password: NEW_PASSWORD });
  expect(response.status).toBe(200);
});

test('a reset ends a lockout from failed sign-ins', async () => {
  const { email } = await server.signUp();
  const logIn = () => server.api.post('/auth/login').send({ email, password: NEW_PASSWORD });
  await logIn().expect(401);
  await server.pool.query("UPDATE rate_limits SET points = 1e9 WHERE key LIKE 'log-in-email:%'");
  await logIn().expect(429);

  await submitPassword(await requestResetPath(email));

  expect((await logIn()).status).toBe(200);
});

test('a reset ends existing sessions', async () => {
  const { email, api } = await server.signUp();

  await submitPassword(await requestResetPath(email));

  expect((await api.get('/account')).status).toBe(401);
});

test('the link works once', async () => {
  const resetPath = await requestResetPath((await server.signUp()).email);
  await submitPassword(resetPath).expect(200);

  expect((await submitPassword(resetPath)).status).toBe(404);
});

test('opening the link does not use it', async () => {
  const resetPath = await requestResetPath((await server.signUp()).email);
  await server.api.get(resetPath).expect(200);

  expect((await submitPassword(resetPath)).status).toBe(200);
});

test('an expired link is refused', async () => {
  const resetPath = await requestResetPath((await server.signUp()).email);
  await server.pool.query('UPDATE password_resets SET expires_at = now()');

  expect((await submitPassword(resetPath)).status).toBe(404);
});

test('a short password is refused beside the field', async () => {
  const resetPath = await requestResetPath((await server.signUp()).email);

  const response = await submitPassword(resetPath, 'short');

  expect(response.text).toContain('Use 8 to 200 characters.');
});

test('an unknown address gets the same answer as a known one', async () => {
  const response = await server.api.post('/auth/password-reset').send({ email: 'no@example.com' });

  expect(response.status).toBe(204);
});

test('the hourly clean-up deletes expired links and keeps the others', async () => {
  await requestResetPath((await server.signUp()).email);
  await server.pool.query("UPDATE password_resets SET expires_at = now() - interval '1 second'");
  const { email, user } = await server.signUp();
  await requestResetPath(email);

  await enqueueJob(server.pool, 'delete_expired_rows', {});

  const listResets = async () =>
    (await server.pool.query('SELECT user_id FROM password_resets')).rows;
  await expect.poll(listResets, { timeout: 10_000 }).toEqual([{ user_id: user.id }]);
});
