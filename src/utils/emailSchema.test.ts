import { emailSchema } from './emailSchema';

test.each([
  ' Priya@Example.com ',
  'Priya Nair <priya@example.com> ',
  'mailto:priya@example.com',
  '\u202apriya@example.com\u202c',
])('reads %j as priya@example.com', async (email) => {
  expect(await emailSchema.validate(email)).toBe('priya@example.com');
});

test.each(['priya@example', 'priya@example,com'])('refuses %s', async (email) => {
  await expect(emailSchema.validate(email)).rejects.toThrow('like name@example.com');
});
