import type { Availability } from '../types/api.generated';
import {
  addDays,
  convertToEpochMs,
  getLocalDate,
  getWeekday,
  HOUR_MS,
  MINUTE_MS,
} from './timeZone';

/** A half-open interval in epoch milliseconds. */
export type Interval = [startMs: number, endMs: number];

export type OpeningHours = Pick<Availability, 'weekly' | 'timeOff' | 'timezone'>;

export type BookingRules = OpeningHours &
  Pick<Availability, 'slotMinutes' | 'bufferMinutes' | 'minimumNoticeHours' | 'bookingWindowDays'>;

export interface Schedule {
  rules: BookingRules;
  /** Appointments that are not cancelled. The buffer applies on both sides of each. */
  appointments: Interval[];
  /** Events of connected calendars. The buffer does not apply to them. */
  busyBlocks: Interval[];
}

export interface SlotQuery {
  /** Inclusive dates in the schedule's time zone. */
  from: string;
  to: string;
  durationMinutes: number;
  nowMs: number;
}

export function isTimeOff({ timeOff }: OpeningHours, date: string): boolean {
  return timeOff.some(({ from, to }) => from <= date && date <= to);
}

/** Returns the intervals in which the studio is open on a local date. */
export function getOpenIntervals(hours: OpeningHours, date: string): Interval[] {
  if (isTimeOff(hours, date)) return [];
  const weekday = getWeekday(date);
  return hours.weekly
    .filter((range) => range.weekday === weekday)
    .map(({ start, end }) => [
      convertToEpochMs(date, start, hours.timezone),
      convertToEpochMs(date, end, hours.timezone),
    ]);
}

function getBlockedIntervals({ rules, appointments, busyBlocks }: Schedule): Interval[] {
  const bufferMs = rules.bufferMinutes * MINUTE_MS;
  return appointments
    .map(([startMs, endMs]): Interval => [startMs - bufferMs, endMs + bufferMs])
    .concat(busyBlocks);
}

function filterOverlapping(intervals: Interval[], [startMs, endMs]: Interval): Interval[] {
  return intervals.filter((interval) => interval[0] < endMs && startMs < interval[1]);
}

/** Returns the bookable start times in ascending order, as epoch milliseconds. */
export function computeSlotStarts(schedule: Schedule, query: SlotQuery): number[] {
  const { rules } = schedule;
  const durationMs = query.durationMinutes * MINUTE_MS;
  const stepMs = rules.slotMinutes * MINUTE_MS;
  const earliestStartMs = query.nowMs + rules.minimumNoticeHours * HOUR_MS;
  const today = getLocalDate(query.nowMs, rules.timezone);
  const windowEnd = addDays(today, rules.bookingWindowDays);
  const firstDate = query.from > today ? query.from : today;
  const lastDate = query.to < windowEnd ? query.to : windowEnd;
  const blockedIntervals = getBlockedIntervals(schedule);

  // Two ranges of one day can overlap when a DST change skips the local time between them.
  const starts = new Set<number>();
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    for (const [openMs, closeMs] of getOpenIntervals(rules, date)) {
      const blockedWhileOpen = filterOverlapping(blockedIntervals, [openMs, closeMs]);
      for (let startMs = openMs; startMs + durationMs <= closeMs; startMs += stepMs) {
        const conflicts = filterOverlapping(blockedWhileOpen, [startMs, startMs + durationMs]);
        if (startMs >= earliestStartMs && conflicts.length === 0) starts.add(startMs);
      }
    }
  }
  return [...starts].sort((first, second) => first - second);
}

/** Returns a date range that contains the local date of startMs in every time zone. */
export function getDatesAround(startMs: number): Pick<SlotQuery, 'from' | 'to'> {
  const utcDate = new Date(startMs).toISOString().slice(0, 10);
  return { from: addDays(utcDate, -1), to: addDays(utcDate, 1) };
}
