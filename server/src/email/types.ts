import type { AppointmentStatus, EmailLog } from '../types/api.generated';

export type EmailKind = EmailLog['kind'];
export type Party = 'artist' | 'client';

/** Everything that a mail or the visitor's booking page says about an appointment. */
export interface AppointmentDetails {
  id: string;
  ownerId: string;
  status: AppointmentStatus;
  source: 'app' | 'studio';
  start: string;
  end: string;
  sequence: number;
  serviceName: string;
  priceText: string;
  timezone: string;
  artistEmail: string | null;
  /** The name that a studio visitor typed, otherwise the client's. */
  clientName: string | null;
  clientEmail: string | null;
  visitorEmail: string | null;
  studioName: string;
  slug: string | null;
  location: string;
  bookingPolicy: string;
}

/** A job's payload. It is a copy, because the client or the account may be gone when it runs. */
export interface AppointmentEmail {
  emailLogId: string;
  kind: EmailKind;
  party: Party;
  recipient: string;
  hasCalendarAttachment: boolean;
  /** The time that a reschedule gave up. A resent mail has none. */
  previousStart?: string;
  appointment: AppointmentDetails;
}
