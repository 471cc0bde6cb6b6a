import { addDays, getLocalDate } from '../src/booking/timeZone';
import { createBookableStudio, EVERY_DAY_NINE_TO_FIVE } from './bookableStudio';
import type { Deployment } from './serverProcess';

export const RACE_REQUEST_COUNT = 50;

/** Every pair of 60-minute appointments that start at these times overlaps. */
const OVERLAPPING_START_TIMES = ['10:00', '10:15', '10:30', '10:45'];

/** Starts two server processes, and returns a function that races bookings for one day. */
export async function prepareBookingRace(deployment: Deployment) {
  const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  const studio = await createBookableStudio(servers[0].url, {
    weekly: EVERY_DAY_NINE_TO_FIVE,
    slotMinutes: 15,
    timezone: 'UTC',
    bookingWindowDays: 365,
  });

  /** Returns the number of responses by status code. */
  async function runRound(roundIndex: number): Promise<Record<number, number>> {
    const date = addDays(getLocalDate(Date.now(), 'UTC'), 2 + roundIndex);
    const responses = await Promise.all(
      Array.from({ length: RACE_REQUEST_COUNT }, (_, index) => {
        const time = OVERLAPPING_START_TIMES[index % OVERLAPPING_START_TIMES.length];
        const url = servers[index % servers.length]?.url;
        return studio.postVisitorBooking(`${date}T${time}:00Z`, { url });
      }),
    );
    const countsByStatus: Record<number, number> = {};
    for (const { status } of responses) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
    return countsByStatus;
  }

  return { studio, runRound };
}
