import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer';

const server = await setUpTestServer();
const { api } = await server.signUp();

test('invalid JSON answers 400', async () => {
  const response = await api.patch('/account').type('json').send('{"role":');

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_json' } });
});

test('an invalid field answers 400 with its name', async () => {
  const response = await api.patch('/account').send({ role: 'owner' });

  expect(response).toMatchObject({ status: 400, body: { field: 'role' } });
});

test('a missing field answers 400 with its name', async () => {
  const response = await server.api.post('/auth/login').send({ email: 'maya@example.com' });

  expect(response).toMatchObject({ status: 400, body: { field: 'password' } });
});

test('a body above the size limit answers 413', async () => {
  const response = await api.patch('/account').send({ displayName: 'a'.repeat(600_000) });

  expect(response.status).toBe(413);
});

test('an unknown route answers 404', async () => {
  expect((await api.get('/unknown')).status).toBe(404);
});

test.each(['/', '/booking/', '/book/maya%'])(
  'a browser that opens %s gets a page',
  async (path) => {
    const response = await server.api.get(path).accept('text/html,*/*;q=0.8');

    expect(response).toMatchObject({
      type: 'text/html',
      text: expect.stringContaining('find that page'),
    });
  },
);

test('a malformed path answers 400', async () => {
  expect((await api.get('/media/%E0%A4%A')).status).toBe(400);
});

test.each([
  ['without a boundary', 'multipart/form-data', 'content'],
  [
    'that ends early',
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
  ],
  [
    'with a malformed part header',
    'multipart/form-data; boundary=x',
    '--x\r\n bad\r\n\r\nab\r\n--x--',
  ],
])('a multipart body %s answers 400', async (_name, contentType, body) => {
  const response = await api.post('/media').set('Content-Type', contentType).send(body);

  expect(response.status).toBe(400);
});

test('an upload with two files answers 413', async () => {
  const file = Buffer.from('content');

  const response = await api.post('/media').attach('file', file, 'a').attach('file', file, 'b');

  expect(response.status).toBe(413);
});
