import type { CalendarEventReadable } from 'react-native-calendar-events';
import { addDays, convertToTimestamp, getLocalDate } from '../../../utils/dateTime';
import type { DeviceCalendarEvent } from '../DeviceServices';

/** The library's types omit availability, and the status that Android sends for an attendee. */
interface NativeEvent extends Omit<CalendarEventReadable, 'attendees'> {
  availability?: string;
  attendees?: { email: string | null; status?: string }[];
}

/** CalendarContract.Attendees.ATTENDEE_STATUS_DECLINED. */
const DECLINED_STATUS = '2';

interface Device {
  platform: string;
  timeZone: string;
}

/**
 * Android stores an all-day event from midnight to midnight in UTC. iOS stores it in local time,
 * ending at 23:59:59 of its last day.
 */
function getAllDayRange(start: string, end: string, { platform, timeZone }: Device) {
  const storedTimeZone = platform === 'android' ? 'UTC' : timeZone;
  const firstDate = getLocalDate(start, storedTimeZone);
  const lastDate = getLocalDate(Date.parse(end) - 1, storedTimeZone);
  return {
    start: convertToTimestamp(firstDate, '00:00', timeZone),
    end: convertToTimestamp(addDays(lastDate, 1), '00:00', timeZone),
  };
}

/** On Android a calendar's source is its account's address. iOS sends no attendee status. */
function isDeclined({ attendees = [], calendar }: NativeEvent): boolean {
  return attendees.some(
    ({ email, status }) =>
      status === DECLINED_STATUS && email?.toLowerCase() === calendar?.source.toLowerCase(),
  );
}

export function convertCalendarEvent(event: NativeEvent, device: Device): DeviceCalendarEvent {
  const { startDate, endDate = startDate, allDay } = event;
  const { start, end } = allDay
    ? getAllDayRange(startDate, endDate, device)
    : { start: startDate, end: endDate };
  // Birthday and holiday calendars are read-only and do not always mark their days as free.
  const isObservance = allDay && event.calendar?.allowsModifications === false;
  return {
    id: event.id,
    title: event.title,
    notes: event.notes ?? event.description ?? '',
    startTime: Date.parse(start),
    endTime: Date.parse(end),
    isBusy: event.availability !== 'free' && !isObservance && !isDeclined(event),
  };
}
