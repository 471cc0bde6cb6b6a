// Hermes has no reliable Intl time zones, so every conversion goes through moment-timezone.
// An instant is an ISO timestamp or epoch milliseconds, a date is YYYY-MM-DD, a time is HH:mm.
import moment from 'moment-timezone';

export type Instant = string | number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_PATTERN = 'YYYY-MM-DD';
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Date parses an ISO string several times faster than Moment.js does. */
function parseInstant(instant: Instant, timeZone: string) {
  return moment.tz(new Date(instant), timeZone);
}

function parseDate(date: string) {
  return moment.utc(new Date(date));
}

/** Returns the date that the instant has in timeZone. */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return parseInstant(instant, timeZone).format(DATE_PATTERN);
}

export function getToday(timeZone: string): string {
  return getLocalDate(Date.now(), timeZone);
}

/** Converts a local date and time (up to 24:00) to an ISO timestamp. */
export function convertToTimestamp(date: string, time: string, timeZone: string): string {
  return moment.tz(`${date}T${time}`, timeZone).toISOString();
}

/** Returns the ISO timestamps at which the date begins and ends in timeZone. */
export function getDayRange(date: string, timeZone: string): { start: string; end: string } {
  return {
    start: convertToTimestamp(date, '00:00', timeZone),
    end: convertToTimestamp(date, '24:00', timeZone),
  };
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, 'days').format(DATE_PATTERN);
}

export function countDaysBetween(firstDate: string, secondDate: string): number {
  return (Date.parse(secondDate) - Date.parse(firstDate)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** Returns the first date of the week that contains date. */
export function getMonday(date: string): string {
  return parseDate(date).startOf('isoWeek').format(DATE_PATTERN);
}

/** Returns the seven dates, Monday first, of the week that contains date. */
export function getWeekDates(date: string): string[] {
  const monday = getMonday(date);
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
}

export function convertTimeToMinutes(time: string): number {
  return moment.duration(time).asMinutes();
}

export function convertMinutesToTime(minutes: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  return `${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
}

/** Formats a date with a Moment.js pattern. The default gives "Tuesday 12 January". */
export function formatDate(date: string, pattern = 'dddd D MMMM'): string {
  return parseDate(date).format(pattern);
}

/** Returns "Today", "Tomorrow", "Yesterday", "Tue 12 Jan", or "12 Jan 2026" in another year. */
export function formatRelativeDate(date: string, today: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    formatDate(date, isSameYear ? 'ddd D MMM' : 'D MMM YYYY')
  );
}

/** Applies formatRelativeDate to the date that the instant has in timeZone. */
export function formatRelativeDay(instant: Instant, timeZone: string): string {
  return formatRelativeDate(getLocalDate(instant, timeZone), getToday(timeZone));
}

/** Returns "14:30". */
export function formatTime(instant: Instant, timeZone: string): string {
  return parseInstant(instant, timeZone).format('HH:mm');
}

/** Returns the wall-clock minutes after midnight that the instant has in timeZone. */
export function getLocalMinute(instant: Instant, timeZone: string): number {
  const localTime = parseInstant(instant, timeZone);
  return localTime.hours() * 60 + localTime.minutes();
}

/** Returns "10:00–12:00". */
export function formatTimeRange(range: { start: Instant; end: Instant }, timeZone: string): string {
  return `${formatTime(range.start, timeZone)}–${formatTime(range.end, timeZone)}`;
}

/** Returns "Today, 14:30" or "Tue 12 Jan, 14:30". */
export function formatDayAndTime(instant: Instant, timeZone: string): string {
  return `${formatRelativeDay(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** Returns "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function getDurationMinutes({ start, end }: { start: string; end: string }): number {
  return Math.round((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
}

/** Returns "New York" for America/New_York. */
export function formatTimeZoneCity(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}
