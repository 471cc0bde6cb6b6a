import type { Appointment } from './api.generated';

/** What a calendar event or a reminder shows of an appointment. */
export interface NamedAppointment extends Pick<
  Appointment,
  'id' | 'ownerId' | 'serviceName' | 'start' | 'end' | 'status' | 'externalEventIds'
> {
  /** Absent after the client is deleted. */
  clientName?: string;
}
