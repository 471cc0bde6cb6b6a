import { putAvailability } from '../services/api/booking';
import { createUpdatedAt } from '../services/sync/collections';
import { writeOnline } from '../store';
import type { Availability, AvailabilityInput } from '../types/api.generated';
import { useAppDispatch, useAvailability } from './useStore';
import { useTimeZone } from './useTimeZone';

export type AvailabilitySettings = Omit<Availability, 'ownerId' | 'updatedAt'>;

/** There are no default hours, so a studio page never offers times that the artist did not set. */
const DEFAULT_SETTINGS: Omit<AvailabilitySettings, 'timezone'> = {
  weekly: [],
  slotMinutes: 30,
  bufferMinutes: 15,
  acceptingBookings: true,
  timeOff: [],
  minimumNoticeHours: 2,
  bookingWindowDays: 90,
};

/** Returns the stored settings, or the defaults, as the body of the next PUT /availability. */
export function useAvailabilityInput(): AvailabilitySettings & AvailabilityInput {
  const availability = useAvailability();
  const timezone = useTimeZone();
  return {
    ...DEFAULT_SETTINGS,
    timezone,
    ...availability,
    updatedAt: createUpdatedAt(availability?.updatedAt),
  };
}

/** Returns a function that saves some settings and keeps the rest. It needs a connection. */
export function useSaveAvailability() {
  const dispatch = useAppDispatch();
  const input = useAvailabilityInput();
  return (changes: Partial<AvailabilitySettings>): Promise<Availability> =>
    dispatch(
      writeOnline('availability', (api) =>
        putAvailability(api, { ...input, ...changes, updatedAt: createUpdatedAt(input.updatedAt) }),
      ),
    );
}
