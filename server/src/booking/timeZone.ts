// Every time-zone conversion of the server. moment-timezone ships current IANA data, whereas
// Node's Intl data lags behind, and PostgreSQL resolves ambiguous local times differently.
import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds or an ISO 8601 timestamp. */
type Instant = number | string;

const TIME_ZONE_NAMES = new Set(moment.tz.names());

export function isKnownTimeZone(timeZone: string): boolean {
  return TIME_ZONE_NAMES.has(timeZone);
}

/**
 * Converts a local date (YYYY-MM-DD) and time (HH:mm, up to 24:00) to epoch milliseconds.
 * An ambiguous time resolves to its first occurrence; a skipped time moves forward by the gap.
 */
export function convertToEpochMs(date: string, time: string, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`Unknown timeZone: ${timeZone}`);
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  return wallClockMs + zone.parse(wallClockMs) * MINUTE_MS;
}

/** Formats an instant with a Moment.js pattern, such as 'dddd D MMMM YYYY, HH:mm z'. */
export function formatInTimeZone(instant: Instant, timeZone: string, pattern: string): string {
  return moment.tz(instant, timeZone).format(pattern);
}

/** Returns the date (YYYY-MM-DD) that the instant has in timeZone. */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'YYYY-MM-DD');
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}
