import { createFieldError } from '../http/HttpError';
import type { Appointment, AppointmentStatus } from '../types/api.generated';
import { createInvalidChangeError } from './errors';

const EARLIEST_START_MS = Date.UTC(2000, 0);
const LATEST_START_MS = Date.UTC(2100, 0);

const NEXT_STATUSES: Record<AppointmentStatus, AppointmentStatus[]> = {
  requested: ['confirmed', 'cancelled', 'done', 'no-show'],
  confirmed: ['cancelled', 'done', 'no-show'],
  cancelled: ['confirmed'],
  done: ['confirmed', 'no-show'],
  'no-show': ['confirmed', 'done'],
};

/** Returns normalised ISO timestamps for an appointment that begins at start. */
export function parseTimeRange(start: string, durationMs: number) {
  const startMs = Date.parse(start);
  // Date.parse returns NaN for a leap second, which the date-time format allows.
  if (!(startMs >= EARLIEST_START_MS && startMs < LATEST_START_MS)) {
    throw createFieldError('start', 'Choose a time between the years 2000 and 2099.');
  }
  return {
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + durationMs).toISOString(),
  };
}

function isActive({ status }: Pick<Appointment, 'status'>): boolean {
  return status === 'requested' || status === 'confirmed';
}

export function isUpcoming(appointment: Pick<Appointment, 'status' | 'start'>): boolean {
  return isActive(appointment) && Date.parse(appointment.start) > Date.now();
}

export function requireValidChange(previous: Appointment, next: Appointment): void {
  if (next.status !== previous.status && !NEXT_STATUSES[previous.status].includes(next.status)) {
    throw createInvalidChangeError(
      `This appointment is marked ${previous.status}, so it can't be marked ${next.status}.`,
    );
  }
  if (next.start !== previous.start && !isActive(next)) {
    throw createInvalidChangeError(`This appointment is marked ${next.status}, so it can't move.`);
  }
}

/**
 * Chooses the mail that announces a change; previous is undefined for a new appointment.
 * A client hears nothing of a request before it is confirmed, or of changes to the past.
 */
export function chooseEmailKind(
  previous: Pick<Appointment, 'status' | 'start' | 'end'> | undefined,
  next: Pick<Appointment, 'status' | 'start' | 'end'>,
): 'confirm' | 'cancel' | 'reschedule' | undefined {
  if (Date.parse(next.end) <= Date.now()) return undefined;
  const wasAnnounced = previous && !['requested', 'cancelled'].includes(previous.status);
  if (!wasAnnounced) return next.status === 'confirmed' ? 'confirm' : undefined;
  if (next.status === 'cancelled') return 'cancel';
  return next.start === previous.start ? undefined : 'reschedule';
}
