import { InMemoryState } from '../../../dev/inMemoryApi/state';
import { listDifferences } from './recordDifferences';

test('lists only the typed fields that differ', () => {
  const lost = new InMemoryState().addRecord('clients', { name: 'Priya', notes: 'D curl' });
  const current = { ...lost, notes: 'C curl', allergies: 'Latex', updatedAt: '2030-01-01' };

  expect(listDifferences(lost, current)).toEqual([
    { label: 'Allergies', lostText: 'Empty', currentText: 'Latex' },
    { label: 'Notes', lostText: 'D curl', currentText: 'C curl' },
  ]);
});
