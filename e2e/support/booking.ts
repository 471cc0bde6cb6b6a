import type { Appointment, AppointmentInput } from '../../src/types/api.generated';
import { addDays, convertToTimestamp, getToday, getWeekDates } from '../../src/utils/dateTime';
import { STUDIO_TIME_ZONE } from './studio';
import type { TestAccount } from './TestAccount';

/** Returns a date of next week, where 0 is Monday. All of that week lies beyond the notice period. */
export function getNextWeekDate(dayIndex: number): string {
  const [monday = ''] = getWeekDates(addDays(getToday(STUDIO_TIME_ZONE), 7));
  return addDays(monday, dayIndex);
}

export function getNextWeekTimestamp(dayIndex: number, time: string): string {
  return convertToTimestamp(getNextWeekDate(dayIndex), time, STUDIO_TIME_ZONE);
}

export function addAppointment(artist: TestAccount, input: AppointmentInput): Promise<Appointment> {
  return artist.request('POST', '/appointments', input);
}
