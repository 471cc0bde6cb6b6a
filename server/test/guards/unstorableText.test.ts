import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../setUpTestServer';
import { loadContractOperations } from './contractOperations';

const server = await setUpTestServer();
const { api } = await server.signUp();

const textFields = (await loadContractOperations()).flatMap(({ method, path, fields }) =>
  fields
    .filter(({ isText, location }) => isText && location === 'body')
    .map(({ name }) => ({ method, path, name })),
);

describe.each([
  ['a NUL byte', 'a\u0000b'],
  ['a lone surrogate', 'a\ud83db'],
])('%s', (_description, text) => {
  test.each(textFields)('in $name of $method $path answers 400', async ({ method, path, name }) => {
    const response = await api[method](path.replace(/{\w+}/, randomUUID())).send({ [name]: text });

    expect(response).toMatchObject({ status: 400, body: { field: name } });
  });
});

test('a NUL byte in a path answers 400', async () => {
  expect((await server.api.get('/public/studio/a%00b')).status).toBe(400);
});

test('an emoji is stored', async () => {
  const response = await api.patch('/account').send({ displayName: 'Maya 💅' });

  expect(response.body.displayName).toBe('Maya 💅');
});
