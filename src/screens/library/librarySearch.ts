import type { Client, Style } from '../../types/api.generated';
import type { LibrarySection } from '../../types/navigation';
import type { RecordMap } from '../../types/records';
import { describeSetType } from '../../utils/lashDesign';
import { EYE_SHAPE_LABELS } from '../../utils/lashLabels';
import { buildSearchText, createSearchMatcher } from '../../utils/searchText';

export type LibraryCollection = 'looks' | 'maps' | 'analyses' | 'inspirations';

export type LibraryItem = {
  [Collection in LibraryCollection]: { collection: Collection; record: RecordMap[Collection] };
}[LibraryCollection];

export type LibraryRecords = {
  [Collection in LibraryCollection]: readonly RecordMap[Collection][];
};

export interface LibraryQuery {
  section: LibrarySection;
  text: string;
  limit: number;
}

/** FlashList lays out every item that it is given, so it gets one more page at a time. */
export const PAGE_SIZE = 40;

const SECTION_COLLECTIONS: Record<LibrarySection, LibraryCollection[]> = {
  looks: ['looks'],
  maps: ['maps'],
  favourites: ['looks', 'maps'],
  analyses: ['analyses'],
  inspiration: ['inspirations'],
};

function compareNewestFirst(first: LibraryItem, second: LibraryItem): number {
  return Date.parse(second.record.createdAt) - Date.parse(first.record.createdAt);
}

/**
 * Returns a function that lists a section's first query.limit matches, newest first. It stops
 * scanning at the limit, and builds a record's search text once, on first use.
 */
export function createLibrarySearch(clients: readonly Client[], styles: readonly Style[]) {
  const namesById = new Map([...clients, ...styles].map(({ id, name }) => [id, name]));
  const searchTexts = new WeakMap<object, string>();
  const getName = (id: string | null | undefined) => (id ? namesById.get(id) : undefined);

  function listSearchFields({ collection, record }: LibraryItem) {
    switch (collection) {
      case 'looks':
        return [record.name, getName(record.styleId)];
      case 'maps':
        return [record.name, EYE_SHAPE_LABELS[record.eyeShape], describeSetType(record)];
      case 'analyses':
        return [
          record.eyeShape && EYE_SHAPE_LABELS[record.eyeShape],
          getName(record.recommendations[0]?.styleId),
        ];
      case 'inspirations':
        return [record.note];
    }
  }

  function getSearchText(item: LibraryItem): string {
    let searchText = searchTexts.get(item.record);
    if (searchText === undefined) {
      searchText = buildSearchText(...listSearchFields(item), getName(item.record.clientId));
      searchTexts.set(item.record, searchText);
    }
    return searchText;
  }

  return function searchLibrary(records: LibraryRecords, { section, text, limit }: LibraryQuery) {
    const matchesText = createSearchMatcher(text);

    function findMatches(collection: LibraryCollection): LibraryItem[] {
      const matches: LibraryItem[] = [];
      for (const record of records[collection]) {
        if (section === 'favourites' && !('favourite' in record && record.favourite)) continue;
        const item = { collection, record } as LibraryItem;
        if (matchesText(getSearchText(item))) matches.push(item);
        if (matches.length === limit) break;
      }
      return matches;
    }

    return SECTION_COLLECTIONS[section]
      .flatMap(findMatches)
      .sort(compareNewestFirst)
      .slice(0, limit);
  };
}
