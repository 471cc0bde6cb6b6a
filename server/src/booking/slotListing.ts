import type { Queryable } from '../database/query';
import { createFieldError, requireFound } from '../http/HttpError';
import type { SlotList } from '../types/api.generated';
import { createBookingsClosedError, createSlotTakenError } from './errors';
import { type ScheduleQuery, selectSchedule } from './scheduleQueries';
import { computeSlotStarts, getDatesAround } from './slots';
import { MINUTE_MS } from './timeZone';

/** The artist is bound by neither the booking window nor acceptingBookings. */
export type Booker = 'artist' | 'visitor';

const ARTIST_WINDOW_DAYS = 730;

async function findSlots(
  database: Queryable,
  ownerId: string,
  booker: Booker,
  query: ScheduleQuery,
): Promise<SlotList & { isClosed: boolean }> {
  const { rules, isAcceptingBookings, ...schedule } = await selectSchedule(
    database,
    ownerId,
    query,
  );
  if (query.serviceId) requireFound(schedule.serviceMinutes);
  const durationMinutes = requireFound(
    query.appointmentId ? schedule.appointmentMinutes : schedule.serviceMinutes,
  );
  const isClosed = booker === 'visitor' && !isAcceptingBookings;
  if (!rules || isClosed) return { timezone: rules?.timezone ?? 'UTC', slots: [], isClosed };

  const bookingWindowDays = booker === 'artist' ? ARTIST_WINDOW_DAYS : rules.bookingWindowDays;
  const slots = computeSlotStarts(
    { ...schedule, rules: { ...rules, bookingWindowDays } },
    { from: query.from, to: query.to, durationMinutes, nowMs: Date.now() },
  ).map((startMs) => ({
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + durationMinutes * MINUTE_MS).toISOString(),
  }));
  return { timezone: rules.timezone, slots, isClosed };
}

/** Lists free slots. A visitor gets none while the studio is not taking bookings. */
export async function listSlots(
  database: Queryable,
  ownerId: string,
  booker: Booker,
  query: ScheduleQuery,
): Promise<SlotList> {
  if (query.to < query.from) throw createFieldError('to', 'to must not be before from');
  const { timezone, slots } = await findSlots(database, ownerId, booker, query);
  return { timezone, slots };
}

/** Throws 409 unless listSlots would offer start, a normalised ISO timestamp, to a visitor. */
export async function requireListedSlot(
  database: Queryable,
  ownerId: string,
  start: string,
  subject: Pick<ScheduleQuery, 'serviceId' | 'appointmentId'>,
): Promise<void> {
  const query = { ...subject, ...getDatesAround(Date.parse(start)) };
  const { slots, isClosed } = await findSlots(database, ownerId, 'visitor', query);
  if (isClosed) throw createBookingsClosedError();
  if (!slots.some((slot) => slot.start === start)) throw createSlotTakenError();
}
