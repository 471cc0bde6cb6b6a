import { createInMemoryApi, type InMemoryApi } from '../../../dev/inMemoryApi';
import { FIXED_STYLES } from '../../../dev/inMemoryApi/fixedCatalogue';
import { addLook, addMap } from '../../../tests/libraryRecords';
import { createLibrarySearch, type LibraryQuery } from './librarySearch';

let api: InMemoryApi;

beforeEach(() => {
  api = createInMemoryApi();
});

function findIds(query: Partial<LibraryQuery>): string[] {
  const { state } = api;
  const records = {
    looks: state.listRecords('looks'),
    maps: state.listRecords('maps'),
    analyses: [],
    inspirations: [],
  };
  const searchLibrary = createLibrarySearch(state.listRecords('clients'), FIXED_STYLES);
  const items = searchLibrary(records, { section: 'looks', text: '', limit: 40, ...query });
  return items.map(({ record }) => record.id);
}

test.each(['SOIREE', 'squirrel', 'zoe', 'zoe squirrel'])(
  '"%s" finds only the matching look',
  (text) => {
    const client = api.state.addRecord('clients', { name: 'Zoë' });
    const look = addLook(api, { name: 'Soirée', styleId: 'squirrel', clientId: client.id });
    addLook(api);

    expect(findIds({ text })).toEqual([look.id]);
  },
);

test('a map is found by its method', () => {
  const map = addMap(api, { method: 'clusters' });
  addMap(api);

  expect(findIds({ section: 'maps', text: 'cluster' })).toEqual([map.id]);
});

test('favourites merges starred looks and maps, newest first', () => {
  const look = addLook(api, { favourite: true, createdAt: '2027-01-01T10:00:00Z' });
  const map = addMap(api, { favourite: true, createdAt: '2027-01-02T10:00:00Z' });
  addLook(api);

  expect(findIds({ section: 'favourites' })).toEqual([map.id, look.id]);
});

test('the limit counts matches, not scanned records', () => {
  ['Other', 'Other', 'Party', 'Party', 'Party'].forEach((name) => addLook(api, { name }));

  expect(findIds({ text: 'party', limit: 2 })).toHaveLength(2);
});
