import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type {
  Appointment,
  AppointmentChanges,
  AppointmentInput,
  AvailabilityInput,
  SlotList,
} from '../src/types/api.generated';
import { signUpAccount } from './testServer';

export type BookableStudio = Awaited<ReturnType<typeof createBookableStudio>>;

export const EVERY_DAY_NINE_TO_FIVE = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  start: '09:00',
  end: '17:00',
}));

export function createAvailabilityInput(
  overrides: Partial<AvailabilityInput> = {},
): AvailabilityInput {
  return {
    weekly: [{ weekday: 1, start: '09:00', end: '17:00' }],
    slotMinutes: 60,
    bufferMinutes: 0,
    timezone: 'America/New_York',
    acceptingBookings: true,
    updatedAt: '2100-01-01T00:00:00Z',
    ...overrides,
  };
}

/**
 * Signs up an artist with a published studio, a client and a 60-minute service. The default hours
 * are Mondays, 09:00 to 17:00 in New York.
 */
export async function createBookableStudio(
  serverUrl: string,
  availability: Partial<AvailabilityInput> = {},
) {
  const account = await signUpAccount(serverUrl);
  const { api } = account;
  const updatedAt = new Date().toISOString();
  const slug = `studio-${randomUUID().slice(0, 8)}`;
  const serviceId = randomUUID();
  const clientId = randomUUID();
  const clientEmail = `${randomUUID()}@example.com`;
  await api.put('/availability').send(createAvailabilityInput(availability)).expect(200);
  await api.put('/studio').send({ slug, updatedAt }).expect(200);
  await api
    .put(`/services/${serviceId}`)
    .send({ name: 'Classic full set', durationMin: 60, priceText: '£65', updatedAt })
    .expect(200);
  await api
    .put(`/clients/${clientId}`)
    .send({ name: 'Priya Nair', email: clientEmail, updatedAt })
    .expect(200);

  function postAppointment(start: string, input: Partial<AppointmentInput> = {}) {
    return api.post('/appointments').send({ clientId, serviceId, start, ...input });
  }

  return {
    ...account,
    slug,
    serviceId,
    clientId,
    clientEmail,
    postAppointment,
    async bookAsArtist(start: string, input?: Partial<AppointmentInput>): Promise<Appointment> {
      return (await postAppointment(start, input).expect(201)).body;
    },
    patchAppointment(id: string, changes: AppointmentChanges) {
      return api.patch(`/appointments/${id}`).send(changes);
    },
    postVisitorBooking(start: string, { url = serverUrl, id = randomUUID() } = {}) {
      return supertest(url)
        .post(`/public/studio/${slug}/bookings`)
        .send({ id, serviceId, start, name: 'Mei Tanaka', email: `${id}@example.com` });
    },
    async listPublicStarts(from: string, to = from): Promise<string[]> {
      const response = await supertest(serverUrl)
        .get(`/public/studio/${slug}/slots`)
        .query({ serviceId, from, to })
        .expect(200);
      const { slots }: SlotList = response.body;
      return slots.map(({ start }) => start);
    },
    async listAppointments(): Promise<Appointment[]> {
      return (await api.get('/appointments').expect(200)).body.items;
    },
  };
}
