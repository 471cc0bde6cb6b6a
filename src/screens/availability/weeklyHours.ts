import type { WeeklyRange } from '../../types/api.generated';
import { convertMinutesToTime, convertTimeToMinutes } from '../../utils/dateTime';

export type TimeRange = Omit<WeeklyRange, 'weekday'>;

export const WEEKDAYS = [
  { weekday: 1, name: 'Monday' },
  { weekday: 2, name: 'Tuesday' },
  { weekday: 3, name: 'Wednesday' },
  { weekday: 4, name: 'Thursday' },
  { weekday: 5, name: 'Friday' },
  { weekday: 6, name: 'Saturday' },
  { weekday: 0, name: 'Sunday' },
];

export const SUGGESTED_RANGE: TimeRange = { start: '09:00', end: '17:00' };

export const SUGGESTED_WEEK: WeeklyRange[] = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  ...SUGGESTED_RANGE,
}));

const BREAK_MINUTES = 60;
const ROUNDING_MINUTES = 30;
const MIN_SPLIT_MINUTES = 120;

function sortRanges<Range extends TimeRange>(ranges: Range[]): Range[] {
  return [...ranges].sort((first, second) => first.start.localeCompare(second.start));
}

/** Returns at most two lines, which is what a list row shows. */
export function formatRanges(ranges: TimeRange[]): string {
  if (ranges.length > 2) {
    return `${ranges[0]?.start}–${ranges[ranges.length - 1]?.end}\n${ranges.length - 1} breaks`;
  }
  return ranges.map(({ start, end }) => `${start}–${end}`).join('\n');
}

export function findRangesError(ranges: TimeRange[]): string | undefined {
  if (ranges.some(({ start, end }) => end <= start)) return 'Hours must end after they start.';
  const hasOverlap = sortRanges(ranges).some(
    ({ start }, index, sortedRanges) => start < (sortedRanges[index - 1]?.end ?? start),
  );
  return hasOverlap ? 'These hours overlap.' : undefined;
}

/** Splits the longest range around a break. Returns undefined when every range is too short. */
export function insertBreak(ranges: TimeRange[]): TimeRange[] | undefined {
  const getLength = ({ start, end }: TimeRange) =>
    convertTimeToMinutes(end) - convertTimeToMinutes(start);
  const [longestRange] = [...ranges].sort((first, second) => getLength(second) - getLength(first));
  if (!longestRange || getLength(longestRange) < MIN_SPLIT_MINUTES) return undefined;

  const firstPartMinutes = (getLength(longestRange) - BREAK_MINUTES) / 2;
  const breakStart =
    convertTimeToMinutes(longestRange.start) +
    Math.floor(firstPartMinutes / ROUNDING_MINUTES) * ROUNDING_MINUTES;
  return ranges.flatMap((range) =>
    range === longestRange
      ? [
          { start: range.start, end: convertMinutesToTime(breakStart) },
          { start: convertMinutesToTime(breakStart + BREAK_MINUTES), end: range.end },
        ]
      : range,
  );
}

/** Removes the break after ranges[index] by joining that range with the next. */
export function removeBreak(ranges: TimeRange[], index: number): TimeRange[] {
  return ranges
    .map((range, rangeIndex) =>
      rangeIndex === index ? { ...range, end: ranges[index + 1]?.end ?? range.end } : range,
    )
    .filter((_, rangeIndex) => rangeIndex !== index + 1);
}

/** Gives each of the weekdays the same ranges, in the order in which the server stores them. */
export function replaceRanges(
  weekly: WeeklyRange[],
  weekdays: number[],
  ranges: TimeRange[],
): WeeklyRange[] {
  return sortRanges([
    ...weekly.filter(({ weekday }) => !weekdays.includes(weekday)),
    ...weekdays.flatMap((weekday) => ranges.map(({ start, end }) => ({ weekday, start, end }))),
  ]).sort((first, second) => first.weekday - second.weekday);
}
