import { createZones } from '../../../dev/inMemoryApi/fixedCatalogue';
import { InMemoryState } from '../../../dev/inMemoryApi/state';
import { MAP_FIELDS } from '../../../tests/setUpDevice';
import { listDifferences } from './recordDifferences';

test('lists only the typed fields that differ', () => {
  const lost = new InMemoryState().addRecord('clients', { name: 'Priya', notes: 'D curl' });
  const current = { ...lost, notes: 'C curl', allergies: 'Latex', updatedAt: '2030-01-01' };

  expect(listDifferences(lost, current)).toEqual([
    { label: 'Allergies', lostText: 'Empty', currentText: 'Latex' },
    { label: 'Notes', lostText: 'D curl', currentText: 'C curl' },
  ]);
});

test('lists both designs of a map whose zones differ', () => {
  const lost = new InMemoryState().addRecord('maps', MAP_FIELDS);
  const current = { ...lost, zones: createZones([8, 9, 12]) };

  expect(listDifferences(lost, current)).toEqual([
    {
      label: 'Map',
      lostText: expect.stringMatching(/, 10\sC+$/),
      currentText: expect.stringMatching(/, 12\sC+$/),
    },
  ]);
});
