import { useMemo } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { compareNewestFirst, selectUnsortedRecords } from '../../store';
import { selectClientAppointments } from './clientVisits';

export type ClientRecords = ReturnType<typeof useClientRecords>;

/** Sorts after filtering, because sorting a whole collection would delay the screen. */
function useOwnedRecords<Collection extends 'looks' | 'maps' | 'analyses' | 'inspirations'>(
  collection: Collection,
  clientId: string,
) {
  const records = useAppSelector((state) => selectUnsortedRecords(state, collection));
  return useMemo(
    () => records.filter((record) => record.clientId === clientId).sort(compareNewestFirst),
    [records, clientId],
  );
}

/** Returns a client's records, newest first, and their appointments, earliest first. */
export function useClientRecords(clientId: string) {
  return {
    looks: useOwnedRecords('looks', clientId),
    maps: useOwnedRecords('maps', clientId),
    analyses: useOwnedRecords('analyses', clientId).filter(({ status }) => status === 'done'),
    inspirations: useOwnedRecords('inspirations', clientId),
    appointments: useAppSelector((state) => selectClientAppointments(state, clientId)),
  };
}
