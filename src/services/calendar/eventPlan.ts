import type { BusyBlock } from '../../types/api.generated';
import type { NamedAppointment } from '../../types/namedAppointment';
import type { CalendarEventDetails, DeviceCalendarEvent } from '../device/DeviceServices';
import { formatEventReference, parseEventReference } from './eventReference';

/** The API's limit for one upload. */
const MAX_BUSY_BLOCK_COUNT = 5000;

export interface EventIdChange {
  appointmentId: string;
  deviceEventId: string | null;
}

export interface EventPlan {
  saves: { appointmentId: string; details: CalendarEventDetails; eventId?: string }[];
  deletedEventIds: string[];
  /** New values of externalEventIds.device. Those of added events are known only after saving. */
  eventIdChanges: EventIdChange[];
}

function describeEvent(appointment: NamedAppointment): CalendarEventDetails {
  const { id, ownerId, clientName, serviceName } = appointment;
  const title = clientName ? `${clientName}: ${serviceName}` : serviceName;
  return {
    title: appointment.status === 'requested' ? `${title} (requested)` : title,
    notes: `Change this appointment in Lashline.\n\n${formatEventReference(ownerId, id)}`,
    startTime: Date.parse(appointment.start),
    endTime: Date.parse(appointment.end),
  };
}

function hasSameTimes(first: CalendarEventDetails, second: CalendarEventDetails): boolean {
  return first.startTime === second.startTime && first.endTime === second.endTime;
}

function indexEvents(events: DeviceCalendarEvent[], ownerId: string, source: string) {
  return events.flatMap((event) => {
    const reference = parseEventReference(event.notes, ownerId);
    return reference?.source === source ? [[reference.appointmentId, event] as const] : [];
  });
}

/** Another phone's stored id is kept, or two phones would overwrite each other's without end. */
function planEventIdChange(
  { id: appointmentId, externalEventIds }: NamedAppointment,
  event: DeviceCalendarEvent | undefined,
  deletedEventIds: Set<string>,
): EventIdChange[] {
  if (!event) return [];
  if (deletedEventIds.has(event.id)) {
    return externalEventIds.device === event.id ? [{ appointmentId, deviceEventId: null }] : [];
  }
  return externalEventIds.device ? [] : [{ appointmentId, deviceEventId: event.id }];
}

/**
 * Plans the changes that leave one event for each appointment that is not cancelled. Only events
 * that the app wrote for ownerId are changed.
 */
export function planEventChanges(
  appointments: NamedAppointment[],
  events: DeviceCalendarEvent[],
  ownerId: string,
): EventPlan {
  const ownEntries = indexEvents(events, ownerId, 'device');
  const ownEvents = new Map(ownEntries);
  const googleEvents = new Map(indexEvents(events, ownerId, 'google'));
  const deletedEventIds = new Set(ownEntries.map(([, event]) => event.id));
  const saves: EventPlan['saves'] = [];

  for (const appointment of appointments.filter(({ status }) => status !== 'cancelled')) {
    const details = describeEvent(appointment);
    // A phone that displays the connected Google account would show the appointment twice.
    const googleEvent = googleEvents.get(appointment.id);
    if (googleEvent && hasSameTimes(googleEvent, details)) continue;

    const event = ownEvents.get(appointment.id);
    if (event) deletedEventIds.delete(event.id);
    if (event?.title !== details.title || !hasSameTimes(event, details)) {
      saves.push({ appointmentId: appointment.id, details, eventId: event?.id });
    }
  }
  const eventIdChanges = appointments.flatMap((appointment) =>
    planEventIdChange(appointment, ownEvents.get(appointment.id), deletedEventIds),
  );
  return { saves, deletedEventIds: [...deletedEventIds], eventIdChanges };
}

/** Returns the times, and nothing else, of the busy events that Lashline did not write. */
export function extractBusyBlocks(events: DeviceCalendarEvent[], ownerId: string): BusyBlock[] {
  return events
    .filter(({ isBusy, notes }) => isBusy && !parseEventReference(notes, ownerId))
    .sort((first, second) => first.startTime - second.startTime)
    .slice(0, MAX_BUSY_BLOCK_COUNT)
    .map(({ startTime, endTime }) => ({
      start: new Date(startTime).toISOString(),
      end: new Date(endTime).toISOString(),
    }));
}
