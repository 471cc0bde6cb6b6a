import type { Appointment, Availability, BusyBlock, Slot } from '../../../types/api.generated';
import { sortByStart } from '../../../utils/appointments';
import { convertTimeToMinutes, getDayRange, getLocalMinute } from '../../../utils/dateTime';
import { getOpenRanges, isTimeOff, type OpeningHours } from '../../../utils/openingHours';

/** Wall-clock minutes after midnight. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export interface AppointmentBlockLayout extends MinuteRange {
  appointment: Appointment;
}

export interface DayLayout {
  date: string;
  isTimeOff: boolean;
  bufferMinutes: number;
  openRanges: MinuteRange[];
  busyRanges: MinuteRange[];
  appointmentBlocks: AppointmentBlockLayout[];
}

export interface WeekContent {
  hours: (OpeningHours & Pick<Availability, 'bufferMinutes'>) | undefined;
  appointments: readonly Appointment[];
  busyBlocks: BusyBlock[];
  timeZone: string;
}

const MINUTES_PER_DAY = 24 * 60;
const LATEST_FIRST_HOUR = 9;
const MIN_HOUR_COUNT = 10;

export function filterOverlapping<Range extends Slot>(ranges: readonly Range[], bounds: Slot) {
  return ranges.filter(({ start, end }) => start < bounds.end && bounds.start < end);
}

export function createDayLayout(date: string, content: WeekContent): DayLayout {
  const { hours, appointments, busyBlocks, timeZone } = content;
  const day = getDayRange(date, timeZone);
  const clipToDay = ({ start, end }: Slot): MinuteRange => ({
    startMinute: start <= day.start ? 0 : getLocalMinute(start, timeZone),
    endMinute: end >= day.end ? MINUTES_PER_DAY : getLocalMinute(end, timeZone),
  });

  return {
    date,
    isTimeOff: !!hours && isTimeOff(hours, date),
    bufferMinutes: hours?.bufferMinutes ?? 0,
    openRanges: (hours ? getOpenRanges(hours, date) : []).map(({ start, end }) => ({
      startMinute: convertTimeToMinutes(start),
      endMinute: convertTimeToMinutes(end),
    })),
    busyRanges: filterOverlapping(busyBlocks, day).map(clipToDay),
    appointmentBlocks: sortByStart(filterOverlapping(appointments, day))
      .filter(({ status }) => status !== 'cancelled')
      .map((appointment) => ({ ...clipToDay(appointment), appointment })),
  };
}

/** Returns whole hours that cover the opening hours and every appointment of the days. */
export function getVisibleRange(days: DayLayout[]): MinuteRange {
  const ranges = days.flatMap((day) => [...day.openRanges, ...day.appointmentBlocks]);
  const firstHour = Math.min(
    LATEST_FIRST_HOUR,
    ...ranges.map(({ startMinute }) => Math.floor(startMinute / 60)),
  );
  const lastHour = Math.max(
    firstHour + MIN_HOUR_COUNT,
    ...ranges.map(({ endMinute }) => Math.ceil(endMinute / 60)),
  );
  return { startMinute: firstHour * 60, endMinute: lastHour * 60 };
}

export function clipRanges(ranges: MinuteRange[], bounds: MinuteRange): MinuteRange[] {
  return ranges
    .map(({ startMinute, endMinute }) => ({
      startMinute: Math.max(startMinute, bounds.startMinute),
      endMinute: Math.min(endMinute, bounds.endMinute),
    }))
    .filter(({ startMinute, endMinute }) => startMinute < endMinute);
}

/** Returns the parts of bounds that none of the ranges, in ascending order, covers. */
export function invertRanges(ranges: MinuteRange[], bounds: MinuteRange): MinuteRange[] {
  const gaps = [...ranges, { startMinute: bounds.endMinute }].map(({ startMinute }, index) => ({
    startMinute: ranges[index - 1]?.endMinute ?? bounds.startMinute,
    endMinute: startMinute,
  }));
  return clipRanges(gaps, bounds);
}

/** Splits bounds, which start on the hour, into hours. */
export function splitIntoHours({ startMinute, endMinute }: MinuteRange): MinuteRange[] {
  return Array.from({ length: (endMinute - startMinute) / 60 }, (_, index) => ({
    startMinute: startMinute + index * 60,
    endMinute: startMinute + (index + 1) * 60,
  }));
}

/**
 * Returns the time between the day's appointments, in parts whose starts suit a booking: the hour,
 * an opening or closing time, or the end of the buffer after an appointment.
 */
export function getFreeRanges(day: DayLayout, bounds: MinuteRange): MinuteRange[] {
  const bookedRanges = day.appointmentBlocks.map(({ startMinute, endMinute }) => ({
    startMinute,
    endMinute: endMinute + day.bufferMinutes,
  }));
  const gaps = invertRanges(bookedRanges, bounds);
  const periods = [...day.openRanges, ...invertRanges(day.openRanges, bounds)];
  return splitIntoHours(bounds)
    .flatMap((hour) => clipRanges(periods, hour))
    .flatMap((period) => clipRanges(gaps, period))
    .sort((first, second) => first.startMinute - second.startMinute);
}
