import { useBusyBlocks } from '../../hooks/useCalendars';
import { useAvailability, useRecords } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { Slot } from '../../types/api.generated';
import { findTimeWarning, type TimeWarning } from './timeWarning';

export function useTimeWarning(slot: Slot | null, appointmentId: string): TimeWarning | undefined {
  const timeZone = useTimeZone();
  const availability = useAvailability();
  const busyBlocks = useBusyBlocks(slot?.start ?? '', slot?.end ?? '');
  const appointments = useRecords('appointments').filter(
    ({ id, status }) => id !== appointmentId && status !== 'cancelled',
  );
  if (!slot) return undefined;
  return findTimeWarning(slot, { availability, appointments, busyBlocks, timeZone });
}
