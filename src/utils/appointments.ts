import type { Appointment, AppointmentStatus, Client } from '../types/api.generated';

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

export function sortByStart(appointments: readonly Appointment[]): Appointment[] {
  return [...appointments].sort(
    (first, second) => Date.parse(first.start) - Date.parse(second.start),
  );
}
