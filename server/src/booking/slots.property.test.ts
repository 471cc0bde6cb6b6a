import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import {
  type BookableStudio,
  createAvailabilityInput,
  createBookableStudio,
} from '../../test/bookableStudio';
import { setUpCurrentTime } from '../../test/currentTime';
import { setUpTestServer } from '../../test/setUpTestServer';
import { executeStatement } from '../database/query';
import { runOwnerTransaction } from '../database/transaction';
import { HttpError } from '../http/HttpError';
import { bookAppointment } from './appointments';
import { addDays, convertToEpochMs, formatInTimeZone, HOUR_MS, MINUTE_MS } from './timeZone';

const SEED = 20270314;
const RUN_COUNT = 30;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const VISITOR = { name: 'Mei Tanaka', email: 'mei@example.com' };

/** Includes transitions at midnight, a 30-minute shift, and the extreme and fractional offsets. */
const ZONE_DATES = [
  { timezone: 'America/New_York', date: '2027-03-14' },
  { timezone: 'America/New_York', date: '2027-11-07' },
  { timezone: 'Europe/London', date: '2027-03-28' },
  { timezone: 'Europe/London', date: '2027-10-31' },
  { timezone: 'America/Santiago', date: '2027-04-04' },
  { timezone: 'America/Havana', date: '2027-03-14' },
  { timezone: 'Australia/Lord_Howe', date: '2027-10-03' },
  { timezone: 'Pacific/Chatham', date: '2027-04-04' },
  { timezone: 'Pacific/Kiritimati', date: '2027-06-01' },
  { timezone: 'Pacific/Pago_Pago', date: '2027-06-01' },
];

const server = await setUpTestServer();
setUpCurrentTime('2027-03-01T00:00:00Z');

/** Quarter hours from 12 hours before the date begins to 24 hours after. */
const offsetMs = fc.integer({ min: -48, max: 96 }).map((count) => count * QUARTER_HOUR_MS);

const scenarios = fc.record({
  zoneDate: fc.constantFrom(...ZONE_DATES),
  morning: fc.record({
    start: fc.constantFrom('00:00', '00:30', '01:30', '02:30'),
    end: fc.constantFrom('04:00', '09:15', '12:00'),
  }),
  evening: fc.record({
    start: fc.constantFrom('12:00', '13:30', '21:45'),
    end: fc.constantFrom('23:00', '23:30', '24:00'),
  }),
  slotMinutes: fc.constantFrom(15, 30, 45, 60, 120),
  bufferMinutes: fc.constantFrom(0, 10, 30, 240),
  hoursUntilDate: fc.integer({ min: 0, max: 48 }),
  appointmentOffsets: fc.array(offsetMs, { maxLength: 3 }),
  candidateOffsets: fc.array(offsetMs, { minLength: 8, maxLength: 8 }),
  listedIndexes: fc.array(fc.nat(), { minLength: 4, maxLength: 4 }),
});

/** Makes a studio booking and rolls it back. */
function checkBookable(
  { user, clientId, serviceId }: BookableStudio,
  start: string,
): Promise<boolean> {
  return runOwnerTransaction(server.pool, user.id, async (transaction) => {
    await transaction.query('SAVEPOINT before_booking');
    try {
      await bookAppointment(transaction, user.id, { clientId, serviceId, start }, VISITOR);
      return true;
    } catch (error) {
      if (error instanceof HttpError && error.code === 'slot_taken') return false;
      throw error;
    } finally {
      await transaction.query('ROLLBACK TO SAVEPOINT before_booking');
    }
  });
}

test('a start time is bookable exactly when it is listed, across zones and DST dates', async () => {
  const studio = await createBookableStudio(server.url);
  const outcomeCounts = { bookable: 0, refused: 0 };

  const property = fc.asyncProperty(scenarios, async (scenario) => {
    const { timezone, date } = scenario.zoneDate;
    const midnightMs = convertToEpochMs(date, '00:00', timezone);
    const toTimestamp = (offset: number) => new Date(midnightMs + offset).toISOString();
    vi.setSystemTime(midnightMs - scenario.hoursUntilDate * HOUR_MS);
    await executeStatement(server.pool, sql`DELETE FROM appointments`);
    const weekly = [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => [
      { weekday, ...scenario.morning },
      { weekday, ...scenario.evening },
    ]);
    const { slotMinutes, bufferMinutes } = scenario;
    await studio.api
      .put('/availability')
      .send(createAvailabilityInput({ weekly, timezone, slotMinutes, bufferMinutes }))
      .expect(200);
    for (const offset of scenario.appointmentOffsets) {
      await studio.postAppointment(toTimestamp(offset), { status: 'requested' });
    }

    const listedStarts = await studio.listPublicStarts(addDays(date, -1), addDays(date, 1));
    const candidateStarts = [
      ...scenario.candidateOffsets.map(toTimestamp),
      ...scenario.listedIndexes.flatMap((index) => listedStarts[index % listedStarts.length] ?? []),
    ];
    for (const start of candidateStarts) {
      const isBookable = await checkBookable(studio, start);
      const localTime = formatInTimeZone(start, timezone, 'YYYY-MM-DD HH:mm Z');
      expect(isBookable, localTime).toBe(listedStarts.includes(start));
      outcomeCounts[isBookable ? 'bookable' : 'refused'] += 1;
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });

  expect(Math.min(outcomeCounts.bookable, outcomeCounts.refused)).toBeGreaterThan(RUN_COUNT);
});
