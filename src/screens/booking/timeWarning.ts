import type { Appointment, Availability, BusyBlock, Slot } from '../../types/api.generated';
import {
  convertToTimestamp,
  formatDuration,
  formatTimeRange,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
} from '../../utils/dateTime';
import { getOpenRanges, isTimeOff } from '../../utils/openingHours';

export interface TimeWarning {
  message: string;
  /** The server would refuse the time. Other warnings the artist can override. */
  isBlocking: boolean;
}

export interface ScheduleContext {
  availability: Availability | undefined;
  /** The other appointments that are not cancelled. */
  appointments: Appointment[];
  busyBlocks: readonly BusyBlock[];
  timeZone: string;
}

function findOverlap<Range extends Slot>(ranges: readonly Range[], slot: Slot, marginMinutes = 0) {
  const marginMs = marginMinutes * MINUTE_MS;
  const startMs = Date.parse(slot.start) - marginMs;
  const endMs = Date.parse(slot.end) + marginMs;
  return ranges.find(({ start, end }) => Date.parse(start) < endMs && startMs < Date.parse(end));
}

function findOverridableReason(slot: Slot, context: ScheduleContext): string | undefined {
  const { availability, appointments, busyBlocks, timeZone } = context;
  const noticeMs = Date.parse(slot.start) - Date.now();
  if (noticeMs < 0) return 'That time has already passed.';
  if (findOverlap(busyBlocks, slot)) return 'Your calendar shows you as busy then.';
  if (!availability) return undefined;

  const { weekly, bufferMinutes, minimumNoticeHours } = availability;
  const date = getLocalDate(slot.start, timeZone);
  const isOpen = getOpenRanges(availability, date).some(
    ({ start, end }) =>
      convertToTimestamp(date, start, timeZone) <= slot.start &&
      slot.end <= convertToTimestamp(date, end, timeZone),
  );
  if (isTimeOff(availability, date)) return 'That day is in your time off.';
  if (weekly.length > 0 && !isOpen) return 'That runs outside your working hours.';
  if (findOverlap(appointments, slot, bufferMinutes)) {
    return `That leaves less than ${formatDuration(bufferMinutes)} between appointments.`;
  }
  if (noticeMs < minimumNoticeHours * HOUR_MS) {
    return `That is less than ${minimumNoticeHours} hours from now.`;
  }
  return undefined;
}

/** Explains what is unusual about a time that the artist chose. The server has the last word. */
export function findTimeWarning(slot: Slot, context: ScheduleContext): TimeWarning | undefined {
  const overlappedAppointment = findOverlap(context.appointments, slot);
  if (overlappedAppointment) {
    const timeRange = formatTimeRange(overlappedAppointment, context.timeZone);
    return { message: `That overlaps your ${timeRange} appointment.`, isBlocking: true };
  }
  const message = findOverridableReason(slot, context);
  return message ? { message, isBlocking: false } : undefined;
}
