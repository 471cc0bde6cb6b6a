import { Platform } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { PERMISSIONS } from 'react-native-permissions';
import { UserFacingError } from '../../api/errors';
import type { DeviceCalendarService } from '../DeviceServices';
import { convertCalendarEvent } from './calendarEventConversion';
import { createPermissionService } from './permissions';

/** On iOS the module creates its EKEventStore once, so it must load after access is granted. */
async function loadCalendarModule() {
  return (await import('react-native-calendar-events')).default;
}

/** Without an id the Android module writes to calendar 1, which may be absent or read-only. */
async function findDefaultCalendarId(): Promise<string> {
  const calendars = await (await loadCalendarModule()).findCalendars();
  const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications);
  const defaultCalendar =
    writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0];
  if (!defaultCalendar) {
    throw new UserFacingError('This phone has no calendar yet. Add one in your calendar app.');
  }
  return defaultCalendar.id;
}

const formatTimestamp = (time: number) => new Date(time).toISOString();

export const calendar: DeviceCalendarService = {
  // The calendar module's own request uses a call that iOS 17 rejects.
  ...createPermissionService(
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.CALENDARS]
      : [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR],
  ),

  async listEvents(startTime, endTime) {
    const calendarModule = await loadCalendarModule();
    const events = await calendarModule.fetchAllEvents(
      formatTimestamp(startTime),
      formatTimestamp(endTime),
    );
    const device = { platform: Platform.OS, timeZone: getTimeZone() };
    return events.map((event) => convertCalendarEvent(event, device));
  },

  async saveEvent({ title, notes, startTime, endTime }, eventId) {
    const calendarModule = await loadCalendarModule();
    return calendarModule.saveEvent(title, {
      ...(eventId ? { id: eventId } : { calendarId: await findDefaultCalendarId() }),
      startDate: formatTimestamp(startTime),
      endDate: formatTimestamp(endTime),
      // iOS reads notes, and Android reads description.
      notes,
      description: notes,
    });
  },

  async deleteEvent(eventId) {
    await (await loadCalendarModule()).removeEvent(eventId);
  },
};
