import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { fromBuffer } from 'yauzl-promise';
import { createOwnedRecords } from '../../test/guards/ownedRecords';
import { setUpTestServer } from '../../test/setUpTestServer';
import type { TestAccount } from '../../test/testServer';

const server = await setUpTestServer();

async function downloadExport({ api }: TestAccount): Promise<Record<string, Buffer>> {
  const response = await api.get('/account/export').responseType('blob').expect(200);
  const files: Record<string, Buffer> = {};
  for await (const entry of await fromBuffer(response.body)) {
    files[entry.filename] = await buffer(await entry.openReadStream());
  }
  return files;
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

test('the CSV keeps quotes, commas, line breaks and any script', async () => {
  const client = { name: '田中 "Mei", Zoë', notes: 'First line\nSecond line' };

  expect(await exportClientRow(client)).toMatchObject({ Name: client.name, Notes: client.notes });
});

test('a cell that looks like a formula is exported as text', async () => {
  expect(await exportClientRow({ name: '=1+1' })).toMatchObject({ Name: "'=1+1" });
});
