import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { fromBuffer } from 'yauzl-promise';
import { createOwnedRecords } from '../../test/guards/ownedRecords';
import { createLook, createLookFields, createPhoto, sendEdit } from '../../test/records';
import { setUpTestServer } from '../../test/setUpTestServer';
import type { TestAccount } from '../../test/testServer';
import { runWaitingJobs } from '../../test/waitingJobs';
import { getMediaFilePath } from '../media/files';
import { writeExportArchive } from './exportArchive';

const server = await setUpTestServer();

async function unzipFiles(archive: Buffer): Promise<Record<string, Buffer>> {
  const files: Record<string, Buffer> = {};
  for await (const entry of await fromBuffer(archive)) {
    files[entry.filename] = await buffer(await entry.openReadStream());
  }
  return files;
}

async function downloadExport({ api }: TestAccount): Promise<Record<string, Buffer>> {
  return unzipFiles((await api.get('/account/export').responseType('blob').expect(200)).body);
}

async function exportClientRow(fields: object): Promise<Record<string, string> | undefined> {
  const account = await server.signUp();
  await account.api.put(`/clients/${randomUUID()}`).send({ ...fields, updatedAt: new Date() });
  const csv = (await downloadExport(account))['clients.csv'] ?? '';
  return parse<Record<string, string>>(csv, { bom: true, columns: true })[0];
}

test('the export has every collection and photo', async () => {
  const account = await server.signUp();
  const { mediaId } = await createOwnedRecords(account);

  const files = await downloadExport(account);

  expect(Object.keys(files).sort()).toEqual([
    'account.json',
    'analyses.json',
    'appointments.json',
    'availability.json',
    'clients.csv',
    'clients.json',
    'consultations.json',
    'inspirations.json',
    'looks.json',
    'maps.json',
    `media/${mediaId}.jpg`,
    'photos.json',
    'services.json',
    'studio.json',
  ]);
});

test("the export has nothing of another owner's", async () => {
  await createOwnedRecords(await server.signUp());

  const files = await downloadExport(await server.signUp());

  expect(Object.keys(files)).toEqual(['account.json', 'clients.csv']);
});

test('the export has a showcase image that its look has since replaced', async () => {
  const account = await server.signUp();
  const { id, photoId, renderMediaId, updatedAt } = await createLook(
    account,
    (await createPhoto(account)).id,
  );
  await account.api
    .put('/studio')
    .send({ slug: 'maya', showcaseLookIds: [id], updatedAt })
    .expect(200);
  await sendEdit(account, 'looks', { id, ...(await createLookFields(account, photoId)) }).expect(
    200,
  );

  const files = await downloadExport(account);

  expect(Object.keys(files)).toContain(`media/${renderMediaId}.jpg`);
});

test('an export completes without the images that are deleted during the download', async () => {
  const account = await server.signUp();
  // These files exceed the streams' buffers, so the archive pauses before the look's image.
  for (let index = 0; index < 4; index += 1) {
    const { mediaId } = await createPhoto(account);
    await writeFile(getMediaFilePath(server.dependencies.config, mediaId), Buffer.alloc(2e6));
  }
  const look = await createLook(account, (await createPhoto(account)).id);
  const download = new PassThrough();
  const exportPromise = writeExportArchive(server.dependencies, account.user.id, download);
  await once(download, 'readable');

  await account.api.delete(`/looks/${look.id}`).expect(204);
  await runWaitingJobs(server, 'delete_media_files');

  const [archive] = await Promise.all([buffer(download), exportPromise]);
  const names = Object.keys(await unzipFiles(archive));
  expect(names.filter((name) => name.startsWith('media/'))).toHaveLength(5);
});

test('the CSV keeps quotes, commas, line breaks and any script', async () => {
  const client = { name: '田中 "Mei", Zoë', notes: 'First line\nSecond line' };

  expect(await exportClientRow(client)).toMatchObject({ Name: client.name, Notes: client.notes });
});

test('a cell that looks like a formula is exported as text', async () => {
  expect(await exportClientRow({ name: '=1+1' })).toMatchObject({ Name: "'=1+1" });
});
