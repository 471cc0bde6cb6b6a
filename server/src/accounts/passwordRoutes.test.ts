import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer';
import { TEST_PASSWORD } from '../../test/testServer';

const server = await setUpTestServer();

test('sign-in accepts the address with capitals and stray spaces', async () => {
  const { email, user } = await server.signUp();

  const response = await server.api
    .post('/auth/login')
    .send({ email: ` ${email.toUpperCase()} `, password: TEST_PASSWORD });

  expect(response.body.user).toEqual(user);
});

test('sign-in accepts an accented password in either Unicode form', async () => {
  const email = 'zoe@example.com';
  const password = 'crème brûlée';
  await server.api.post('/auth/signup').send({ email, password, displayName: 'Zoë', role: 'diy' });

  const response = await server.api
    .post('/auth/login')
    .send({ email, password: password.normalize('NFD') });

  expect(response.status).toBe(200);
});

test('sign-in refuses a wrong password', async () => {
  const { email } = await server.signUp();

  const response = await server.api.post('/auth/login').send({ email, password: 'incorrect' });

  expect(response).toMatchObject({ status: 401, body: { code: 'wrong_credentials' } });
});

test('sign-up refuses an address that has an account', async () => {
  const { email } = await server.signUp();

  const response = await server.api
    .post('/auth/signup')
    .send({ email: email.toUpperCase(), password: TEST_PASSWORD, displayName: 'Ada', role: 'diy' });

  expect(response).toMatchObject({ status: 409, body: { field: 'email' } });
});

test('sign-out ends the session', async () => {
  const { api } = await server.signUp();

  await api.post('/auth/logout');

  expect((await api.get('/account')).status).toBe(401);
});

test('the password is stored as an argon2id hash', async () => {
  const { user } = await server.signUp();

  const { rows } = await server.pool.query('SELECT password_hash FROM users WHERE id = $1', [
    user.id,
  ]);

  expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
});

test('the session token is not stored in clear text', async () => {
  const { user, token } = await server.signUp();

  const { rows } = await server.pool.query('SELECT * FROM sessions WHERE user_id = $1', [user.id]);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});
