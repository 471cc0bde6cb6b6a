import { useMemo, useState } from 'react';
import { useRecords } from '../../hooks/useStore';
import { searchClients, sortClientsByName } from './clientMatching';

export function useClientSearch() {
  const [query, setQuery] = useState('');
  const clients = useRecords('clients');
  const sortedClients = useMemo(() => sortClientsByName(clients), [clients]);
  const matchingClients = useMemo(
    () => searchClients(sortedClients, query),
    [sortedClients, query],
  );
  return { query, setQuery, matchingClients, clientCount: clients.length };
}
