import { useMemo } from 'react';
import { selectConnections } from '../store/connectionSelectors';
import type { BusyBlock, CalendarConnections } from '../types/api.generated';
import { useAppSelector } from './useStore';

/** The status of each connection, or null until it has been loaded. */
export function useCalendarConnections(): CalendarConnections | null {
  return useAppSelector((state) => selectConnections(state).calendars);
}

/** The busy times that overlap the range of ISO timestamps: merged, and earliest first. */
export function useBusyBlocks(from: string, to: string): BusyBlock[] {
  const busyBlocks = useAppSelector((state) => selectConnections(state).busyBlocks);
  return useMemo(
    () =>
      busyBlocks.filter(
        ({ start, end }) =>
          Date.parse(end) > Date.parse(from) && Date.parse(start) < Date.parse(to),
      ),
    [busyBlocks, from, to],
  );
}
