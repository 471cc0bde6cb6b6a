import type { ScheduleQuery } from '../../booking/scheduleQueries';
import { listSlots } from '../../booking/slotListing';
import { addDays, convertToEpochMs, formatInTimeZone, getLocalDate } from '../../booking/timeZone';
import type { Queryable } from '../../database/query';
import type { SlotList } from '../../types/api.generated';
import { formatTimeZoneName } from '../formatting';

const DAYS_PER_PAGE = 6;
const NEAR_DAY_COUNT = 28;
const MAX_BOOKING_WINDOW_DAYS = 365;

interface SlotDay {
  date: string;
  starts: [string, ...string[]];
}

/** Groups ascending slots by local date, with one time-zone conversion per day. */
function groupByDay({ slots, timezone }: SlotList): SlotDay[] {
  const days: SlotDay[] = [];
  let dayEndMs = -Infinity;
  for (const { start } of slots) {
    if (Date.parse(start) < dayEndMs) {
      days.at(-1)?.starts.push(start);
    } else {
      const date = getLocalDate(start, timezone);
      days.push({ date, starts: [start] });
      dayEndMs = convertToEpochMs(date, '24:00', timezone);
    }
  }
  return days;
}

function formatDay({ date, starts }: SlotDay, timezone: string) {
  const formatDate = (pattern: string) => formatInTimeZone(starts[0], timezone, pattern);
  const formatTimes = (pattern: string) =>
    starts.map((start) => ({ start, label: formatInTimeZone(start, timezone, pattern) }));
  const times = formatTimes('HH:mm');
  // When the clocks go back, a local time occurs twice; the zone's abbreviation tells them apart.
  const hasRepeatedTime = new Set(times.map(({ label }) => label)).size < times.length;
  return {
    date,
    label: formatDate('dddd D MMMM'),
    shortLabel: formatDate('ddd D MMM'),
    month: formatDate('MMMM'),
    weekday: formatDate('ddd'),
    dayOfMonth: formatDate('D'),
    times: hasRepeatedTime ? formatTimes('HH:mm z') : times,
  };
}

/**
 * Builds the data of templates/pages/times.eta: the page of days with free slots that contains
 * requestedDate or the next such day. That day is selected.
 */
export function buildTimePicker(slotList: SlotList, requestedDate = '') {
  const allDays = groupByDay(slotList);
  const matchIndex = allDays.findIndex(({ date }) => date >= requestedDate);
  const selectedIndex = matchIndex >= 0 ? matchIndex : Math.max(0, allDays.length - 1);
  const firstIndex = selectedIndex - (selectedIndex % DAYS_PER_PAGE);
  const days = allDays.slice(firstIndex, firstIndex + DAYS_PER_PAGE).map((day, index) => ({
    ...formatDay(day, slotList.timezone),
    isSelected: firstIndex + index === selectedIndex,
  }));
  return {
    days,
    monthLabel: [...new Set(days.map(({ month }) => month))].join('–'),
    timeZoneName: formatTimeZoneName(slotList.timezone),
    previousDate: allDays[firstIndex - DAYS_PER_PAGE]?.date,
    nextDate: allDays[firstIndex + DAYS_PER_PAGE]?.date,
  };
}

interface TimePickerQuery extends Pick<ScheduleQuery, 'serviceId' | 'appointmentId'> {
  requestedDate?: string;
  /** The current start of a booking that is being moved. */
  excludedStart?: string;
}

/** Reads the near days first, and the whole booking window only if they do not fill the page. */
export async function loadTimePicker(
  database: Queryable,
  ownerId: string,
  { requestedDate, excludedStart, ...subject }: TimePickerQuery,
) {
  async function loadDays(dayCount: number) {
    // The margins of one day cover any UTC offset.
    const today = getLocalDate(Date.now(), 'UTC');
    const query = { ...subject, from: addDays(today, -1), to: addDays(today, dayCount + 1) };
    const { timezone, slots } = await listSlots(database, ownerId, 'visitor', query);
    const offeredSlots = slots.filter(({ start }) => start !== excludedStart);
    return buildTimePicker({ timezone, slots: offeredSlots }, requestedDate);
  }
  const nearPicker = await loadDays(NEAR_DAY_COUNT);
  return nearPicker.nextDate ? nearPicker : loadDays(MAX_BOOKING_WINDOW_DAYS);
}

/** Returns the `date` parameter of a request for the picker, if it is a single value. */
export function getRequestedDate({ query }: { query: { date?: unknown } }): string | undefined {
  return typeof query.date === 'string' ? query.date : undefined;
}
