import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { AppointmentDetails } from './types';

interface CalendarEventOptions {
  summary: string;
  url?: string;
  /** An invitation names both sides. A downloaded file names neither. */
  invitation?: { organizerEmail: string; attendeeEmail: string };
}

/** Builds an iCalendar object in UTC. The UID and SEQUENCE make it replace earlier versions. */
export function createCalendarEvent(
  appointment: AppointmentDetails,
  { summary, url, invitation }: CalendarEventOptions,
): { method: string; content: string } {
  const isCancelled = appointment.status === 'cancelled';
  const invitationMethod = isCancelled ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
  const method = invitation ? invitationMethod : ICalCalendarMethod.PUBLISH;
  const calendar = ical({
    prodId: { company: 'Lashline', product: 'Bookings', language: 'EN' },
    method,
  });
  calendar.createEvent({
    id: `${appointment.id}@lashline`,
    sequence: appointment.sequence,
    start: new Date(appointment.start),
    end: new Date(appointment.end),
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    summary,
    location: appointment.location || null,
    description: url ? `Move or cancel: ${url}` : null,
    ...(invitation && {
      organizer: {
        // A parameter value can hold neither a quotation mark nor a line break.
        name: appointment.studioName.replace(/["\p{Control}]/gu, ' '),
        email: invitation.organizerEmail,
      },
      attendees: [{ email: invitation.attendeeEmail, rsvp: false }],
    }),
  });
  return { method, content: calendar.toString() };
}

export function getClientEventSummary({ serviceName, studioName }: AppointmentDetails): string {
  return `${serviceName} at ${studioName}`;
}
