import { randomInt, randomUUID } from 'node:crypto';
import type { operations, Zone } from '../../src/types/api.generated';

/** The id of one record of each kind, by the request field that refers to that kind. */
export type RecordIds = Record<
  | 'mediaId'
  | 'clientId'
  | 'photoId'
  | 'mapId'
  | 'lookId'
  | 'inspirationId'
  | 'serviceId'
  | 'analysisId'
  | 'consultationId'
  | 'appointmentId'
  | 'deviceId',
  string
>;

const DAY_MS = 24 * 3600 * 1000;
const ZONES: Zone[] = [1, 2, 3].map((index) => ({
  index,
  lengthMm: 10,
  curl: 'C',
  thicknessMm: 0.07,
}));
const TRANSFORM = { x: 0, y: 0, scale: 1, rotation: 0, mirror: false };

/** A future time that no earlier sample has taken. */
let appointmentCount = 0;
function createAppointmentStart(): string {
  appointmentCount += 1;
  return new Date(Date.now() + (appointmentCount + 1) * DAY_MS).toISOString();
}

/** The fields of a valid request for each operation that has a body or a query. */
export function createSampleFields(
  operationId: keyof operations,
  ids: RecordIds,
): Record<string, unknown> {
  const { mediaId, clientId, photoId, mapId, lookId, serviceId, analysisId, consultationId } = ids;
  const updatedAt = new Date().toISOString();
  const today = updatedAt.slice(0, 10);
  const availability = {
    weekly: [],
    slotMinutes: 60,
    bufferMinutes: 0,
    timezone: 'Europe/London',
    acceptingBookings: true,
    updatedAt,
  };
  const samples: Partial<Record<keyof operations, Record<string, unknown>>> = {
    putClient: { name: 'Priya Nair', updatedAt },
    putPhoto: { clientId, mediaId, width: 600, height: 800, updatedAt },
    putLashMap: {
      clientId,
      name: 'Cat-eye',
      eyeShape: 'almond',
      zones: ZONES,
      method: 'extensions',
      updatedAt,
    },
    putLook: {
      clientId,
      photoId,
      mapId,
      transform: { left: TRANSFORM, right: TRANSFORM },
      renderMediaId: mediaId,
      updatedAt,
    },
    putInspiration: { clientId, photoId, updatedAt },
    putService: { name: 'Full set', durationMin: 60, updatedAt },
    putConsultation: { clientId, photoId, analysisId, lookId, mapId, status: 'draft', updatedAt },
    createAnalysis: { id: randomUUID(), photoId },
    updateAnalysis: { clientId },
    putAvailability: availability,
    listAvailabilityConflicts: availability,
    listBusyBlocks: { from: updatedAt, to: updatedAt },
    listOwnSlots: { serviceId, from: today, to: today },
    createAppointment: {
      id: randomUUID(),
      clientId,
      serviceId,
      consultationId,
      lookId,
      mapId,
      start: createAppointmentStart(),
    },
    updateAppointment: { lookId, mapId },
    putDeviceBusyBlocks: { busyBlocks: [] },
    getSlugAvailability: { slug: 'maya' },
    putStudio: { slug: `studio-${randomInt(1e12)}`, showcaseLookIds: [lookId], updatedAt },
  };
  return samples[operationId] ?? {};
}
