import { randomUUID } from 'node:crypto';
import { IDENTITY_TRANSFORMS } from '@lashline/lash-geometry';
import type { Appointment, Look, MapTemplate } from '../../src/types/api.generated';
import { loadPortrait, TestAccount } from '../fixtures';
import { publishStudio } from '../support/studio';

const APPOINTMENT_INTERVAL_MS = 6 * 3600 * 1000;

/** An artist whose clients each have a look, a map and an appointment, most of them past. */
export async function createSampleStudio(clientCount: number) {
  const artist = await TestAccount.create();
  const { studio, service } = await publishStudio(artist);
  const photo = await artist.addPhoto(await loadPortrait());
  const analysis = await artist.analyzePhoto(photo.id);
  const { items: templates } = await artist.request<{ items: MapTemplate[] }>('GET', '/templates');

  async function addClient(index: number) {
    const { id: clientId } = await artist.addRecord('clients', { name: `Client ${index}` });
    const map = await artist.put<{ id: string }>(`/maps/${randomUUID()}`, {
      ...templates[index % templates.length],
      clientId,
    });
    const look = await artist.put<Look>(`/looks/${randomUUID()}`, {
      name: `Look ${index}`,
      clientId,
      photoId: photo.id,
      renderMediaId: photo.mediaId,
      transform: IDENTITY_TRANSFORMS,
    });
    const start = new Date(Date.now() + (20 - index) * APPOINTMENT_INTERVAL_MS);
    const appointment = await artist.request<Appointment>('POST', '/appointments', {
      clientId,
      serviceId: service.id,
      start,
    });
    return { clientId, mapId: map.id, look, appointmentId: appointment.id };
  }

  const firstClient = await addClient(0);
  for (let index = 1; index < clientCount; index += 1) await addClient(index);
  return { artist, studio, service, photo, analysis, ...firstClient };
}

export type SampleStudio = Awaited<ReturnType<typeof createSampleStudio>>;
