import { clientSchema } from './clientSchema';

test.each([
  ' Priya@Example.com ',
  'Priya Nair <priya@example.com>',
  'mailto:priya@example.com',
  '\u202apriya@example.com\u202c',
])('reads the e-mail address %j as priya@example.com', async (email) => {
  expect(await clientSchema.validateAt('email', { email })).toBe('priya@example.com');
});

test('removes repeated spaces from a name', async () => {
  expect(await clientSchema.validateAt('name', { name: ' Mei   Tanaka ' })).toBe('Mei Tanaka');
});
