import type { NamedAppointment } from '../types/namedAppointment';
import { DAY_MS, formatDuration, formatTimeRange, MINUTE_MS } from './dateTime';

export const DAY_MINUTES = DAY_MS / MINUTE_MS;

/** iOS keeps at most 64 pending notifications. Later ones are scheduled as these pass. */
const MAX_REMINDER_COUNT = 60;

interface ReminderOptions {
  leadMinutes: number[];
  timeZone: string;
  now: number;
}

/** The text appears on the lock screen, so it holds no allergies or notes. */
function describeReminder(appointment: NamedAppointment, minutes: number, timeZone: string) {
  const delay = minutes === DAY_MINUTES ? 'tomorrow' : `in ${formatDuration(minutes)}`;
  return {
    title: `${appointment.clientName ?? 'Appointment'} ${delay}`,
    body: `${appointment.serviceName}, ${formatTimeRange(appointment, timeZone)}`,
  };
}

/** Lists the next reminders for confirmed appointments, earliest first. */
export function listReminders(
  appointments: NamedAppointment[],
  { leadMinutes, timeZone, now }: ReminderOptions,
) {
  return appointments
    .filter(({ status }) => status === 'confirmed')
    .flatMap((appointment) =>
      leadMinutes.map((minutes) => ({
        appointment,
        minutes,
        timestamp: Date.parse(appointment.start) - minutes * MINUTE_MS,
      })),
    )
    .filter(({ timestamp }) => timestamp > now)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ appointment, minutes, timestamp }) => ({
      id: `${appointment.id}-${minutes}`,
      appointmentId: appointment.id,
      timestamp,
      ...describeReminder(appointment, minutes, timeZone),
    }));
}
