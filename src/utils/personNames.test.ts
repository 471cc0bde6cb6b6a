import { getInitials } from './personNames';

test.each([
  ['priya anne nair', 'PN'],
  ['Émilie', 'É'],
  ["Jess (Amy's sister) 💅", 'J'],
  ['💅', '💅'],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
