import { createFieldError } from '../http/HttpError';
import type {
  Appointment,
  Availability,
  AvailabilityInput,
  WeeklyRange,
} from '../types/api.generated';
import { getOpenIntervals, isTimeOff, type OpeningHours } from './slots';
import { getLocalDate, isKnownTimeZone } from './timeZone';

const DEFAULT_NOTICE_HOURS = 2;
const DEFAULT_WINDOW_DAYS = 90;
const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

function parseWeeklyRanges(ranges: WeeklyRange[]): WeeklyRange[] {
  const sortedRanges = ranges.toSorted(
    (first, second) => first.weekday - second.weekday || first.start.localeCompare(second.start),
  );
  sortedRanges.forEach(({ weekday, start, end }, index) => {
    const dayName = WEEKDAY_NAMES[weekday];
    if (end <= start) {
      throw createFieldError('weekly', `${dayName}'s hours must end after they start.`);
    }
    const previous = sortedRanges[index - 1];
    if (previous?.weekday === weekday && start < previous.end) {
      throw createFieldError('weekly', `${dayName}'s hours overlap.`);
    }
  });
  return sortedRanges;
}

/** Checks the rules that the OpenAPI schema cannot express, and applies the defaults. */
export function parseAvailability(ownerId: string, input: AvailabilityInput): Availability {
  const {
    timeOff = [],
    minimumNoticeHours = DEFAULT_NOTICE_HOURS,
    bookingWindowDays = DEFAULT_WINDOW_DAYS,
  } = input;
  if (!isKnownTimeZone(input.timezone)) {
    throw createFieldError('timezone', 'Choose a time zone such as Europe/London.');
  }
  if (timeOff.some(({ from, to }) => to < from)) {
    throw createFieldError('timeOff', "Time off can't end before it starts.");
  }
  const weekly = parseWeeklyRanges(input.weekly);
  return { ...input, ownerId, weekly, timeOff, minimumNoticeHours, bookingWindowDays };
}

function isWithinHours(hours: OpeningHours, { start, end }: Appointment): boolean {
  // Consuming the open intervals in order lets an appointment span two adjacent ranges.
  let coveredUntilMs = Date.parse(start);
  for (const [openMs, closeMs] of getOpenIntervals(hours, getLocalDate(start, hours.timezone))) {
    if (openMs <= coveredUntilMs && coveredUntilMs < closeMs) coveredUntilMs = closeMs;
  }
  return coveredUntilMs >= Date.parse(end);
}

/**
 * Returns the appointments that proposedHours would leave outside opening hours. Those that
 * currentHours does not cover either were booked there on purpose, and are not conflicts.
 */
export function findConflicts(
  appointments: Appointment[],
  currentHours: OpeningHours | undefined,
  proposedHours: OpeningHours,
): Appointment[] {
  return appointments.filter((appointment) => {
    const date = getLocalDate(appointment.start, proposedHours.timezone);
    if (isTimeOff(proposedHours, date)) return !currentHours || !isTimeOff(currentHours, date);
    const wasCovered = !currentHours || isWithinHours(currentHours, appointment);
    return wasCovered && !isWithinHours(proposedHours, appointment);
  });
}
