import type { Appointment, AppointmentStatus, Client } from '../types/api.generated';
import { formatDayAndTime } from './dateTime';

export const MAX_NOTES_LENGTH = 2000;

export const FAILED_EMAIL_LABEL = 'E-mail not sent';

export const STATUS_LABELS: Record<AppointmentStatus, string> = {
  requested: 'Requested',
  confirmed: 'Confirmed',
  cancelled: 'Cancelled',
  done: 'Done',
  'no-show': 'No-show',
};

/** Past appointments remain after their client is deleted. */
export function getClientName(client: Client | undefined): string {
  return client?.name ?? 'Deleted client';
}

export function isActive({ status }: Appointment): boolean {
  return status === 'requested' || status === 'confirmed';
}

export function hasFailedEmail({ emailLogs }: Appointment): boolean {
  return emailLogs.some(({ state }) => state === 'failed');
}

/** Returns the label that a screen reader speaks for an appointment. */
export function describeAppointment(
  appointment: Appointment,
  clientName: string | undefined,
  timeZone: string,
): string {
  const parts = [
    clientName,
    appointment.serviceName,
    formatDayAndTime(appointment.start, timeZone),
    STATUS_LABELS[appointment.status],
    hasFailedEmail(appointment) && FAILED_EMAIL_LABEL,
  ];
  return parts.filter(Boolean).join(', ');
}

export function sortByStart(appointments: readonly Appointment[]): Appointment[] {
  return [...appointments].sort(
    (first, second) => Date.parse(first.start) - Date.parse(second.start),
  );
}
