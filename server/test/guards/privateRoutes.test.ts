import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../setUpTestServer';
import { loadContractOperations } from './contractOperations';
import { createOwnedRecords } from './ownedRecords';
import { getIdForField, sendSampleRequest } from './sendSampleRequest';

const server = await setUpTestServer();
const operations = await loadContractOperations();
const account = await server.signUp();
const ownIds = await createOwnedRecords(account);
const foreignIds = await createOwnedRecords(await server.signUp());

test('only sign-in, health and /public routes need no session', () => {
  const otherPublicPaths = operations
    .filter(({ isPrivate, path }) => !isPrivate && !/^\/(auth|public)\//.test(path))
    .map(({ path }) => path);

  expect(new Set(otherPublicPaths)).toEqual(new Set(['/health']));
});

describe.each(operations.filter(({ isPrivate }) => isPrivate))('$method $path', (operation) => {
  const url = operation.path.replace(/{\w+}/, ownIds.clientId);

  test('refuses a missing token', async () => {
    expect((await server.api[operation.method](url)).status).toBe(401);
  });

  test('refuses an unknown token', async () => {
    const response = await server.api[operation.method](url).auth('unknown', { type: 'bearer' });

    expect(response.status).toBe(401);
  });

  const idFields = operation.fields.filter(({ format }) => format === 'uuid');

  test.each(idFields)("refuses another owner's $name in the $location", async (field) => {
    const foreignId = getIdForField(operation, field, foreignIds);

    const response = await sendSampleRequest(account.api, operation, ownIds, {
      [field.name]: foreignId,
    });

    expect(response.status).toBe(404);
  });

  // Shows that the 404s above come from the foreign id, and not from the rest of the request.
  if (idFields.length > 0) {
    test("accepts the owner's ids", async () => {
      const ids = operation.method === 'delete' ? await createOwnedRecords(account) : ownIds;

      const response = await sendSampleRequest(account.api, operation, ids);

      expect(response.status).toBeLessThan(300);
    });
  }
});
