import { randomUUID } from 'node:crypto';
import { addDays, getLocalDate } from '../src/booking/timeZone';
import type {
  AvailabilityInput,
  PublicBooking,
  PublicBookingInput,
} from '../src/types/api.generated';
import { createBookableStudio, EVERY_DAY_NINE_TO_FIVE } from './bookableStudio';
import type { TestServer } from './testServer';

export type OpenStudio = Awaited<ReturnType<typeof createOpenStudio>>;

/** Returns the whole hour, in UTC, on a day dayCount days from today. */
export function getFutureStart(hour: number, dayCount = 7): string {
  const date = addDays(getLocalDate(Date.now(), 'UTC'), dayCount);
  return `${date}T${String(hour).padStart(2, '0')}:00:00.000Z`;
}

/** A studio that is open every day from 09:00 to 17:00 UTC, and its visitors' requests. */
export async function createOpenStudio(
  server: TestServer,
  availability: Partial<AvailabilityInput> = {},
) {
  const studio = await createBookableStudio(server.url, {
    weekly: EVERY_DAY_NINE_TO_FIVE,
    timezone: 'UTC',
    ...availability,
  });

  function postBooking(input: Partial<PublicBookingInput> = {}) {
    return server.api.post(`/public/studio/${studio.slug}/bookings`).send({
      serviceId: studio.serviceId,
      start: getFutureStart(10),
      name: 'Mei Tanaka',
      email: `${randomUUID()}@example.com`,
      ...input,
    });
  }

  return {
    ...studio,
    postBooking,
    async bookAsVisitor(input?: Partial<PublicBookingInput>): Promise<PublicBooking> {
      return (await postBooking(input).expect(201)).body;
    },
    putStudio(fields: object) {
      const updatedAt = new Date().toISOString();
      return studio.api.put('/studio').send({ slug: studio.slug, updatedAt, ...fields });
    },
    async listRecords(collection: string) {
      return (await studio.api.get(`/${collection}`).expect(200)).body.items;
    },
  };
}
