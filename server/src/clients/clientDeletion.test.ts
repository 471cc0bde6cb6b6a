import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';
import {
  createClient,
  createLook,
  createMap,
  createPhoto,
  pullPage,
  sendEdit,
} from '../../test/records';
import { setUpTestServer } from '../../test/setUpTestServer';
import { getMediaFilePath } from '../media/files';
import type { Appointment } from '../types/api.generated';

const DAY_MS = 86_400_000;

const server = await setUpTestServer();

async function createClientWithLook() {
  const artist = await server.signUp();
  const client = await createClient(artist, { email: `${randomUUID()}@example.com` });
  const photo = await createPhoto(artist, { clientId: client.id });
  const look = await createLook(artist, photo.id, { clientId: client.id });

  async function bookAppointment(dayOffset: number): Promise<Appointment> {
    const service = await sendEdit(artist, 'services', { name: 'Infill', durationMin: 60 });
    const start = new Date(Date.now() + dayOffset * DAY_MS).toISOString();
    const fields = { clientId: client.id, serviceId: service.body.id, start, notes: 'Wedding' };
    return (await artist.api.post('/appointments').send(fields).expect(201)).body;
  }

  const deleteClient = () => artist.api.delete(`/clients/${client.id}`).expect(204);
  return { artist, client, photo, look, bookAppointment, deleteClient };
}

test("deletes the client's records, and those drawn from their photos, and nothing else", async () => {
  const { artist, client, photo, deleteClient } = await createClientWithLook();
  await createLook(artist, photo.id);
  await createMap(artist, { clientId: client.id });
  await artist.api.post('/analyses').send({ photoId: photo.id }).expect(201);
  await sendEdit(artist, 'inspirations', { photoId: photo.id, clientId: client.id }).expect(200);
  await sendEdit(artist, 'consultations', { clientId: client.id, status: 'draft' }).expect(200);
  const ownMap = await createMap(artist);

  await deleteClient();

  const { changes, deletions } = await pullPage(artist);
  expect(changes).toEqual({ maps: [ownMap] });
  expect(deletions).toHaveLength(8);
});

test('deletes the image files', async () => {
  const { photo, look, deleteClient } = await createClientWithLook();
  const filePaths = [photo.mediaId, look.renderMediaId].map((mediaId) =>
    getMediaFilePath(server.dependencies.config, mediaId),
  );
  expect(filePaths.filter(existsSync)).toHaveLength(2);

  await deleteClient();

  await expect.poll(() => filePaths.filter(existsSync), { timeout: 15_000 }).toEqual([]);
});

test("takes the client's look off the showcase", async () => {
  const { artist, look, deleteClient } = await createClientWithLook();
  const studio = { slug: 'maya', showcaseLookIds: [look.id], updatedAt: look.updatedAt };
  await artist.api.put('/studio').send(studio).expect(200);
  const { cursor } = await pullPage(artist);

  await deleteClient();

  expect((await pullPage(artist, cursor)).changes.studio).toMatchObject([{ showcaseLookIds: [] }]);
});

test('deletes a future appointment and mails the cancellation to both parties', async () => {
  const { artist, client, bookAppointment, deleteClient } = await createClientWithLook();
  const appointment = await bookAppointment(7);

  await deleteClient();

  await artist.api.get(`/appointments/${appointment.id}`).expect(404);
  const listCancellationRecipients = () =>
    server.smtpCatcher.mails
      .filter(({ message }) => /cancel/i.test(message.subject ?? ''))
      .flatMap(({ recipients }) => recipients)
      .sort();
  await expect
    .poll(listCancellationRecipients, { timeout: 15_000 })
    .toEqual([artist.email, client.email].sort());
});

test('anonymises a past appointment', async () => {
  const { artist, bookAppointment, deleteClient } = await createClientWithLook();
  const appointment = await bookAppointment(-7);

  await deleteClient();

  const response = await artist.api.get(`/appointments/${appointment.id}`).expect(200);
  expect(response.body).toMatchObject({ clientId: null, notes: '', serviceName: 'Infill' });
});
