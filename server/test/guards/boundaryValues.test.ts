import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../setUpTestServer';
import { loadContractOperations } from './contractOperations';
import { createOwnedRecords } from './ownedRecords';
import { sendSampleRequest } from './sendSampleRequest';

/** Values that their JSON Schema format allows, and that PostgreSQL or Date may not. */
const BOUNDARY_VALUES_BY_FORMAT: Record<string, string[]> = {
  uuid: [`urn:uuid:${randomUUID()}`],
  date: ['0000-01-01', '9999-12-31'],
  'date-time': ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-14:00', '2016-12-31T23:59:60Z'],
};

const server = await setUpTestServer();
const operations = (await loadContractOperations()).filter(({ isPrivate }) => isPrivate);
const account = await server.signUp();
const ids = await createOwnedRecords(account);

const cases = operations.flatMap((operation) =>
  operation.fields.flatMap(({ name, format = '' }) =>
    (BOUNDARY_VALUES_BY_FORMAT[format] ?? []).map((value) => ({ ...operation, name, value })),
  ),
);

test.each(cases)('$method $path is no fault with $name $value', async (testCase) => {
  const overrides = { [testCase.name]: testCase.value };

  const response = await sendSampleRequest(account.api, testCase, ids, overrides);

  expect(response.status).toBeLessThan(500);
});

describe('when the account is deleted after the session is checked', async () => {
  const deletedAccount = await server.signUp();
  // Without the cascade the session outlives its account, as it does for a running request.
  await server.pool.query('ALTER TABLE sessions DROP CONSTRAINT sessions_user_id_fkey');
  await deletedAccount.api.delete('/account').expect(204);

  const sessionKeepingOperations = operations.filter(({ operationId }) => operationId !== 'logOut');

  test.each(sessionKeepingOperations)('$method $path is no fault', async (operation) => {
    const response = await sendSampleRequest(deletedAccount.api, operation, ids);

    expect(response.status).toBeLessThan(500);
  });
});
