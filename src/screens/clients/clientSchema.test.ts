import { clientSchema } from './clientSchema';

test('removes repeated spaces from a name', async () => {
  expect(await clientSchema.validateAt('name', { name: ' Mei   Tanaka ' })).toBe('Mei Tanaka');
});
