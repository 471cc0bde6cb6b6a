import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createOwnedRecords } from '../../test/guards/ownedRecords';
import { setUpTestServer } from '../../test/setUpTestServer';
import { getMediaFilePath } from '../media/files';

const server = await setUpTestServer();
const JOB_TIMEOUT = { timeout: 15_000 };

async function createFilledAccount() {
  const account = await server.signUp();
  return { ...account, ids: await createOwnedRecords(account) };
}

/** Searches every column of every table, so that a new table is covered too. */
async function listTablesContaining(text: string): Promise<string[]> {
  const { rows } = await server.pool.query(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public'
       AND query_to_xml(format('SELECT * FROM %I', tablename), true, false, '')::text LIKE $1`,
    [`%${text}%`],
  );
  return rows.map(({ tablename }) => tablename);
}

test('no row refers to a deleted account', async () => {
  const { api, user } = await createFilledAccount();
  expect(await listTablesContaining(user.id)).toContain('looks');

  await api.delete('/account').expect(204);

  expect(await listTablesContaining(user.id)).toEqual([]);
});

test("a deleted account's files are removed", async () => {
  const { api, ids } = await createFilledAccount();
  const filePath = getMediaFilePath(server.dependencies.config, ids.mediaId);

  await api.delete('/account');

  await expect.poll(() => existsSync(filePath), JOB_TIMEOUT).toBe(false);
});

test('the client of a future appointment gets a cancellation', async () => {
  const { api, ids } = await createFilledAccount();
  const email = 'priya@example.com';
  await api.put(`/clients/${ids.clientId}`).send({ name: 'Priya', email, updatedAt: new Date() });

  await api.delete('/account');

  const listSubjects = () =>
    server.smtpCatcher.mails
      .filter(({ recipients }) => recipients.includes(email))
      .map(({ message }) => message.subject);
  await expect.poll(listSubjects, JOB_TIMEOUT).toContainEqual(expect.stringMatching(/cancelled/i));
});

test("a deleted account's session ends", async () => {
  const { api } = await server.signUp();

  await api.delete('/account');

  expect((await api.get('/account')).status).toBe(401);
});
