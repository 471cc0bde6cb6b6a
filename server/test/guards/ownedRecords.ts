import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { uploadImage } from '../images';
import type { TestAccount } from '../testServer';
import { createSampleFields, type RecordIds } from './sampleRequests';

/** Gives the account one record of every kind, through the API. */
export async function createOwnedRecords(account: TestAccount): Promise<RecordIds> {
  const ids: RecordIds = {
    mediaId: (await uploadImage(account)).mediaId,
    clientId: randomUUID(),
    photoId: randomUUID(),
    mapId: randomUUID(),
    lookId: randomUUID(),
    inspirationId: randomUUID(),
    serviceId: randomUUID(),
    analysisId: randomUUID(),
    consultationId: randomUUID(),
    appointmentId: randomUUID(),
    deviceId: randomUUID(),
  };
  const put = (path: string, operationId: Parameters<typeof createSampleFields>[0]) =>
    account.api.put(path).send(createSampleFields(operationId, ids)).expect(200);
  const post = (path: string, operationId: Parameters<typeof createSampleFields>[0], id: string) =>
    account.api
      .post(path)
      .send({ ...createSampleFields(operationId, ids), id })
      .expect(201);

  await put(`/clients/${ids.clientId}`, 'putClient');
  await put(`/photos/${ids.photoId}`, 'putPhoto');
  await put(`/maps/${ids.mapId}`, 'putLashMap');
  await put(`/looks/${ids.lookId}`, 'putLook');
  await put(`/inspirations/${ids.inspirationId}`, 'putInspiration');
  await put(`/services/${ids.serviceId}`, 'putService');
  await post('/analyses', 'createAnalysis', ids.analysisId);
  await put(`/consultations/${ids.consultationId}`, 'putConsultation');
  await put('/availability', 'putAvailability');
  await put('/studio', 'putStudio');
  await put(`/calendars/devices/${ids.deviceId}`, 'putDeviceBusyBlocks');
  await post('/appointments', 'createAppointment', ids.appointmentId);
  await vi.waitUntil(
    async () => (await account.api.get(`/analyses/${ids.analysisId}`)).body.status === 'done',
    { timeout: 30_000 },
  );
  return ids;
}
