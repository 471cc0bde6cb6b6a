import type { Appointment } from '../../types/api.generated';
import { isActive, sortByStart } from '../../utils/appointments';
import { addDays, convertToTimestamp } from '../../utils/dateTime';

export interface Agenda {
  todayAppointments: Appointment[];
  /** The first one after today. */
  nextAppointment: Appointment | undefined;
}

export function buildAgenda(
  appointments: readonly Appointment[],
  today: string,
  timeZone: string,
): Agenda {
  const getMidnight = (date: string) => Date.parse(convertToTimestamp(date, '00:00', timeZone));
  const dayStart = getMidnight(today);
  const dayEnd = getMidnight(addDays(today, 1));
  const upcoming = sortByStart(
    appointments.filter(({ end, status }) => status !== 'cancelled' && Date.parse(end) > dayStart),
  );
  const isToday = ({ start }: Appointment) => Date.parse(start) < dayEnd;
  return {
    todayAppointments: upcoming.filter(isToday),
    nextAppointment: upcoming.find((appointment) => !isToday(appointment) && isActive(appointment)),
  };
}
