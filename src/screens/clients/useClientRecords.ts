import { useMemo } from 'react';
import { useAppSelector, useRecords } from '../../hooks/useStore';
import { selectClientAppointments } from './clientVisits';

export type ClientRecords = ReturnType<typeof useClientRecords>;

function useOwnedRecords<Item extends { clientId: string | null }>(
  records: readonly Item[],
  clientId: string,
): Item[] {
  return useMemo(() => records.filter((item) => item.clientId === clientId), [records, clientId]);
}

/** Returns a client's records, newest first, and their appointments, earliest first. */
export function useClientRecords(clientId: string) {
  const analyses = useOwnedRecords(useRecords('analyses'), clientId);
  return {
    looks: useOwnedRecords(useRecords('looks'), clientId),
    maps: useOwnedRecords(useRecords('maps'), clientId),
    analyses: analyses.filter(({ status }) => status === 'done'),
    inspirations: useOwnedRecords(useRecords('inspirations'), clientId),
    appointments: useAppSelector((state) => selectClientAppointments(state, clientId)),
  };
}
