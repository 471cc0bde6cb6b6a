import type { DateRange } from '../../types/api.generated';

/** The limit of PUT /availability. */
const MAX_RANGE_COUNT = 100;

/** Adds a range, merged with those that it overlaps. Beyond the limit the oldest is dropped. */
export function addTimeOff(timeOff: DateRange[], newRange: DateRange): DateRange[] {
  const overlapping = timeOff.filter(({ from, to }) => from <= newRange.to && newRange.from <= to);
  const mergedRange = overlapping.reduce(
    (merged, { from, to }) => ({
      from: from < merged.from ? from : merged.from,
      to: to > merged.to ? to : merged.to,
    }),
    newRange,
  );
  return [...timeOff.filter((range) => !overlapping.includes(range)), mergedRange]
    .sort((first, second) => first.from.localeCompare(second.from))
    .slice(-MAX_RANGE_COUNT);
}
