import type { Availability, WeeklyRange } from '../types/api.generated';
import { getLocalDate, getWeekday, type Instant } from './dateTime';

export type OpeningHours = Pick<Availability, 'weekly' | 'timeOff'>;

export function isTimeOff({ timeOff }: OpeningHours, date: string): boolean {
  return timeOff.some(({ from, to }) => from <= date && date <= to);
}

export function isInTimeOff(availability: Availability, instant: Instant): boolean {
  return isTimeOff(availability, getLocalDate(instant, availability.timezone));
}

export function getWeekdayRanges(weekly: WeeklyRange[], weekday: number): WeeklyRange[] {
  return weekly.filter((range) => range.weekday === weekday);
}

/** Returns the ranges in which the studio is open on a date. */
export function getOpenRanges(hours: OpeningHours, date: string): WeeklyRange[] {
  return isTimeOff(hours, date) ? [] : getWeekdayRanges(hours.weekly, getWeekday(date));
}
