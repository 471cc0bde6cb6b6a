import type { AvailabilitySettings } from '../../hooks/useSaveAvailability';
import { SUGGESTED_WEEK } from './weeklyHours';

/** acceptingBookings is edited in the studio settings. */
export type AvailabilityValues = Omit<AvailabilitySettings, 'acceptingBookings'>;

/** An artist without hours starts from the suggested week. */
export function createAvailabilityValues(settings: AvailabilitySettings): AvailabilityValues {
  return {
    weekly: settings.weekly.length > 0 ? settings.weekly : SUGGESTED_WEEK,
    timeOff: settings.timeOff,
    timezone: settings.timezone,
    slotMinutes: settings.slotMinutes,
    bufferMinutes: settings.bufferMinutes,
    minimumNoticeHours: settings.minimumNoticeHours,
    bookingWindowDays: settings.bookingWindowDays,
  };
}
