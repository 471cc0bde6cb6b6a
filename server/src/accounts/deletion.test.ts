import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createOwnedRecords } from '../../test/guards/ownedRecords';
import { setUpServerWithGoogle } from '../../test/googleCalendar';
import { createWallImage } from '../../test/images';
import { createOpenStudio, getFutureStart } from '../../test/visitors';
import { getMediaFilePath } from '../media/files';

const server = await setUpServerWithGoogle();
const JOB_TIMEOUT = { timeout: 15_000 };

async function createFilledAccount() {
  const account = await server.signUp();
  return { ...account, ids: await createOwnedRecords(account) };
}

/** Searches every column of every table, the job queue's included. */
async function listTablesContaining(text: string): Promise<string[]> {
  const { rows } = await server.pool.query(
    `SELECT tablename FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')
       AND query_to_xml(format('TABLE %I.%I', schemaname, tablename), true, false, '')::text LIKE $1`,
    [`%${text}%`],
  );
  return rows.map(({ tablename }) => tablename);
}

test('no row refers to a deleted account', async () => {
  const { api, user } = await createFilledAccount();
  expect(await listTablesContaining(user.id)).toContain('looks');

  await api.delete('/account').expect(204);

  await expect.poll(() => listTablesContaining(user.id), JOB_TIMEOUT).toEqual([]);
});

test('no row refers to a deleted account that was connected to Google', async () => {
  const { studio } = await server.createConnectedStudio();
  await studio.bookAsArtist(getFutureStart(10));

  await studio.api.delete('/account').expect(204);

  await expect.poll(() => listTablesContaining(studio.user.id), JOB_TIMEOUT).toEqual([]);
});

test("no row refers to a deleted account's image", async () => {
  const { api, ids } = await createFilledAccount();

  await api.delete('/account').expect(204);

  await expect.poll(() => listTablesContaining(ids.mediaId), JOB_TIMEOUT).toEqual([]);
});

test("a visitor's photo is deleted with the account", async () => {
  const { api, slug } = await createOpenStudio(server);
  const { body: analysis } = await server.api
    .post(`/public/studio/${slug}/analyses`)
    .field('consent', 'true')
    .attach('file', await createWallImage(), 'photo.jpg')
    .expect(201);

  await api.delete('/account').expect(204);

  await server.api.get(`/public/analyses/${analysis.token}`).expect(404);
});

test.each(['name', 'email'] as const)("no row has a deleted visitor's %s", async (field) => {
  const studio = await createOpenStudio(server);
  const visitor = { name: `Mei ${randomUUID()}`, email: `${randomUUID()}@example.com` };
  await studio.bookAsVisitor(visitor);
  await server.pool.query(
    "UPDATE appointments SET starts_at = '2020-01-01 10:00Z', ends_at = '2020-01-01 11:00Z' WHERE owner_id = $1",
    [studio.user.id],
  );
  const [appointment] = await studio.listAppointments();
  await studio.bookAsVisitor(visitor);

  await studio.api.delete(`/clients/${appointment?.clientId}`).expect(204);

  await expect.poll(() => listTablesContaining(visitor[field]), JOB_TIMEOUT).toEqual([]);
});

test("a deleted account's files are removed", async () => {
  const { api, ids } = await createFilledAccount();
  const filePath = getMediaFilePath(server.dependencies.config, ids.mediaId);

  await api.delete('/account');

  await expect.poll(() => existsSync(filePath), JOB_TIMEOUT).toBe(false);
});

test("a deleted account's session ends", async () => {
  const { api } = await server.signUp();

  await api.delete('/account');

  expect((await api.get('/account')).status).toBe(401);
});
