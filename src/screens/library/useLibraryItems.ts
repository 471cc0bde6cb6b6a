import { useMemo, useState } from 'react';
import { useRecords, useStyles } from '../../hooks/useStore';
import type { LibrarySection } from '../../types/navigation';
import { createLibrarySearch, PAGE_SIZE } from './librarySearch';

export function useLibraryItems(section: LibrarySection, text: string) {
  const looks = useRecords('looks');
  const maps = useRecords('maps');
  const analyses = useRecords('analyses');
  const inspirations = useRecords('inspirations');
  const clients = useRecords('clients');
  const styles = useStyles();

  const queryKey = `${section}:${text}`;
  const [paging, setPaging] = useState({ queryKey, limit: PAGE_SIZE });
  const limit = paging.queryKey === queryKey ? paging.limit : PAGE_SIZE;

  const searchLibrary = useMemo(() => createLibrarySearch(clients, styles), [clients, styles]);
  const items = useMemo(
    () => searchLibrary({ looks, maps, analyses, inspirations }, { section, text, limit }),
    [searchLibrary, looks, maps, analyses, inspirations, section, text, limit],
  );

  function loadNextPage() {
    if (items.length === limit) setPaging({ queryKey, limit: limit + PAGE_SIZE });
  }

  return { items, loadNextPage };
}
