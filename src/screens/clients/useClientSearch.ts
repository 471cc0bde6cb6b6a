import { useMemo, useState } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnsortedRecords } from '../../store';
import { searchClients, sortClientsByName } from './clientMatching';

export function useClientSearch() {
  const [query, setQuery] = useState('');
  const clients = useAppSelector((state) => selectUnsortedRecords(state, 'clients'));
  const sortedClients = useMemo(() => sortClientsByName(clients), [clients]);
  const matchingClients = useMemo(
    () => searchClients(sortedClients, query),
    [sortedClients, query],
  );
  return { query, setQuery, matchingClients, clientCount: clients.length };
}
