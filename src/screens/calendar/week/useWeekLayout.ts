import { useMemo } from 'react';
import { useBusyBlocks } from '../../../hooks/useCalendars';
import { useAvailability, useRecords } from '../../../hooks/useStore';
import { addDays, convertToTimestamp, getMonday, getWeekDates } from '../../../utils/dateTime';
import { createDayLayout, type DayLayout, filterOverlapping } from './weekLayout';

/** Lays out the week that contains date, Monday first. */
export function useWeekLayout(date: string, timeZone: string): DayLayout[] {
  const monday = getMonday(date);
  const start = convertToTimestamp(monday, '00:00', timeZone);
  const end = convertToTimestamp(addDays(monday, 7), '00:00', timeZone);
  const hours = useAvailability();
  const allAppointments = useRecords('appointments');
  const busyBlocks = useBusyBlocks(start, end);

  return useMemo(() => {
    const appointments = filterOverlapping(allAppointments, { start, end });
    const content = { hours, appointments, busyBlocks, timeZone };
    return getWeekDates(monday).map((weekDate) => createDayLayout(weekDate, content));
  }, [allAppointments, busyBlocks, end, hours, monday, start, timeZone]);
}
