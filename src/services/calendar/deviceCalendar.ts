import type { BusyBlock } from '../../types/api.generated';
import type { NamedAppointment } from '../../types/namedAppointment';
import { DAY_MS } from '../../utils/dateTime';
import { createMutex } from '../../utils/tasks';
import type { DeviceCalendarService } from '../device/DeviceServices';
import { type EventIdChange, extractBusyBlocks, planEventChanges } from './eventPlan';

/** The week view shows the days of this week that have passed. */
const PAST_DAY_COUNT = 7;
/** The longest booking window, plus a margin for time zones. */
const FUTURE_DAY_COUNT = 367;
/** EventKit searches at most four years at once. */
const REMOVAL_PAST_DAY_COUNT = 3 * 365;

/** The phone has one calendar store, and two concurrent writes would both add a missing event. */
const runExclusive = createMutex();

export function getSyncRange(pastDayCount = PAST_DAY_COUNT) {
  const now = Date.now();
  return { startTime: now - pastDayCount * DAY_MS, endTime: now + FUTURE_DAY_COUNT * DAY_MS };
}

export async function readBusyBlocks(
  calendar: DeviceCalendarService,
  ownerId: string,
): Promise<BusyBlock[]> {
  const { startTime, endTime } = getSyncRange();
  return extractBusyBlocks(await calendar.listEvents(startTime, endTime), ownerId);
}

/** Makes the calendar match the appointments in the range. Returns the event ids to store. */
export function writeAppointmentEvents(
  calendar: DeviceCalendarService,
  ownerId: string,
  appointments: NamedAppointment[],
  { startTime, endTime } = getSyncRange(),
): Promise<EventIdChange[]> {
  return runExclusive(async () => {
    const { saves, deletedEventIds, eventIdChanges } = planEventChanges(
      appointments.filter(
        ({ start, end }) => Date.parse(end) > startTime && Date.parse(start) < endTime,
      ),
      await calendar.listEvents(startTime, endTime),
      ownerId,
    );
    for (const eventId of deletedEventIds) await calendar.deleteEvent(eventId);
    for (const { appointmentId, details, eventId } of saves) {
      const deviceEventId = await calendar.saveEvent(details, eventId);
      if (!eventId) eventIdChanges.push({ appointmentId, deviceEventId });
    }
    return eventIdChanges;
  });
}

/** Deletes the events that the app wrote for ownerId, as far as the permission allows. */
export async function removeAppointmentEvents(
  calendar: DeviceCalendarService,
  ownerId: string,
): Promise<void> {
  if ((await calendar.getPermission()) !== 'granted') return;
  await writeAppointmentEvents(calendar, ownerId, [], getSyncRange(REMOVAL_PAST_DAY_COUNT));
}
