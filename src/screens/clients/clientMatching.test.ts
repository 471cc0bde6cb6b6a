import { InMemoryState } from '../../../dev/inMemoryApi/state';
import { createDuplicateFinder, searchClients, sortClientsByName } from './clientMatching';

const state = new InMemoryState();
const clients = [
  { name: 'Zoë O’Brien', phone: '+44 (0)7700 900418' },
  { name: 'émilie Durand', email: 'emilie@example.com' },
  { name: '田中 美咲', phone: '０９０-１２３４-５６７８' },
  { name: 'Ana Ruiz', phone: '020 7946 0111 / 020 7946 0222' },
].map((fields) => state.addRecord('clients', fields));

test.each([
  ['obrien zoe', ['Zoë O’Brien']],
  ['07700 900418', ['Zoë O’Brien']],
  ['07700', ['Zoë O’Brien']],
  ['EMILIE@', ['émilie Durand']],
  ['美咲', ['田中 美咲']],
  ['090-1234', ['田中 美咲']],
  ['7946 0222', ['Ana Ruiz']],
  ['+44 7700', ['Zoë O’Brien']],
  ['nobody 4', []],
])('the search "%s" finds %j', (query, expectedNames) => {
  expect(searchClients(clients, query).map(({ name }) => name)).toEqual(expectedNames);
});

test('sorts names without regard to case or accents', () => {
  expect(sortClientsByName(clients).map(({ name }) => name[0])).toEqual(['A', 'é', 'Z', '田']);
});

test.each([
  [{ email: ' Emilie@Example.com ' }, 'e-mail address'],
  [{ phone: '07700900418' }, 'phone number'],
  [{ name: 'ruiz  ANA' }, 'name'],
  [{ name: 'Ana Ruiz Soler' }, undefined],
  [{}, undefined],
])('the likely duplicate of %j is by %s', (fields, expectedLabel) => {
  const duplicate = createDuplicateFinder(clients)({ name: '', email: '', phone: '', ...fields });
  expect(duplicate?.fieldLabel).toBe(expectedLabel);
});
