import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { fixedEyeAnalyzer } from '../test/eyeAnalyses';
import { createWallImage, uploadImage } from '../test/images';
import { setUpTestServer } from '../test/setUpTestServer';
import { startTestServer, TEST_PASSWORD } from '../test/testServer';
import { createLogger } from './logger';

const HEALTH_REQUEST = 'HEAD /health HTTP/1.1\r\nHost: localhost\r\n';

const logLines: string[] = [];
const server = await setUpTestServer({
  logger: createLogger('debug', { write: (line) => logLines.push(line) }),
});

test('HEAD /health answers 200', async () => {
  expect((await server.api.head('/health')).status).toBe(200);
});

test('responses carry security headers', async () => {
  const { headers } = await server.api.get('/health');

  expect(headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
});

test('the log has no token, password, address or photo', async () => {
  const account = await server.signUp();
  await uploadImage(account, await createWallImage());
  await server.api.get(`/reset-password/${account.token}`);
  await server.api.post('/auth/login').type('json').send(`{"password":"${TEST_PASSWORD}"`);

  const log = logLines.join('');

  expect(log).toContain('/reset-password/:token');
  expect(log).not.toMatch(
    new RegExp([account.token, account.email, TEST_PASSWORD, 'Buffer'].join('|')),
  );
});

test('stopping the server lets a running request finish', async () => {
  const stoppingServer = await startTestServer({ eyeAnalyzer: fixedEyeAnalyzer });
  const { api } = await stoppingServer.signUp();
  const lockHolder = await stoppingServer.pool.connect();
  // A row lock blocks only this request, so a blocked query shows that the request is running.
  await lockHolder.query('BEGIN; SELECT FROM users FOR NO KEY UPDATE');
  const responsePromise = api
    .patch('/account')
    .send({ role: 'diy' })
    .then(({ status }) => status);
  const countBlockedQueries = async () =>
    (
      await lockHolder.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
      )
    ).rowCount;
  await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBe(1);

  const stopPromise = stoppingServer.stop();
  await lockHolder.query('COMMIT');
  lockHolder.release();
  await stopPromise;

  expect(await responsePromise).toBe(200);
});

test('a busy keep-alive connection does not keep a stopping server running', async () => {
  const stoppingServer = await startTestServer({ eyeAnalyzer: fixedEyeAnalyzer });
  const socket = connect(stoppingServer.dependencies.config.port, '127.0.0.1');
  // The second request is incomplete, so the connection is not idle when the server stops.
  socket.write(`${HEALTH_REQUEST}\r\n${HEALTH_REQUEST}`);
  await once(socket, 'data');

  const stopPromise = stoppingServer.stop();
  socket.write('\r\n');

  expect(await text(socket)).toContain('Connection: close');
  await stopPromise;
});
