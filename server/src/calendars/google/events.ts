import type { ExportedAppointment } from './appointmentQueries';
import { type EventsClient, type GoogleEvent, listEventPages, PRIMARY_CALENDAR_ID } from './client';
import { hasErrorStatus } from './errors';
import { formatEventReference } from './eventReference';

/** Google accepts ids of the characters a-v and 0-9, so a repeated write hits the same event. */
export function getEventId(appointmentId: string): string {
  return appointmentId.replaceAll('-', '');
}

/** The event has no attendees, because our own mail invites the client. */
function buildEvent(appointment: ExportedAppointment): GoogleEvent {
  const { id, ownerId, clientName, serviceName } = appointment;
  const isRequested = appointment.status === 'requested';
  return {
    id: getEventId(id),
    summary: clientName ? `${clientName}: ${serviceName}` : serviceName,
    description: `Change this appointment in Lashline.\n\n${formatEventReference(ownerId, id)}`,
    start: { dateTime: appointment.start },
    end: { dateTime: appointment.end },
    status: isRequested ? 'tentative' : 'confirmed',
    extendedProperties: { private: { lashlineOwnerId: ownerId, lashlineAppointmentId: id } },
  };
}

export async function upsertEvent(
  client: EventsClient,
  appointment: ExportedAppointment,
): Promise<void> {
  const request = { calendarId: PRIMARY_CALENDAR_ID, requestBody: buildEvent(appointment) };
  try {
    await client.insert(request);
  } catch (error) {
    // The id exists, possibly as a deleted event, which the update restores.
    if (!hasErrorStatus(error, 409)) throw error;
    await client.update({ ...request, eventId: getEventId(appointment.id) });
  }
}

export async function deleteEvent(client: EventsClient, appointmentId: string): Promise<void> {
  try {
    await client.delete({ calendarId: PRIMARY_CALENDAR_ID, eventId: getEventId(appointmentId) });
  } catch (error) {
    // The event was never written (404) or is already deleted (410).
    if (!hasErrorStatus(error, 404, 410)) throw error;
  }
}

export async function listExportedAppointmentIds(
  client: EventsClient,
  ownerId: string,
): Promise<string[]> {
  const pages = await listEventPages(client, {
    privateExtendedProperty: [`lashlineOwnerId=${ownerId}`],
  });
  return pages
    .flatMap(({ events }) => events)
    .flatMap((event) => event.extendedProperties?.private?.lashlineAppointmentId ?? []);
}
