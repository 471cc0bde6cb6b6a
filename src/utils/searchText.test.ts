import { buildSearchText, createSearchMatcher } from './searchText';

test.each([
  ['zoe', 'Zoë Brontë'],
  ['ZOË', 'Zoe'],
  ['soren', 'Søren'],
  ['obrien', 'O’Brien'],
  ["o'brien", 'O’Brien'],
  ['cat eye', 'Cat-eye'],
  ['cat-eye', 'Cat eye'],
  ['cateye', 'Cat-eye'],
  ['nair priya', 'Priya Nair'],
  ['  ', 'Priya'],
  ['美', '美咲'],
])('the query "%s" matches "%s"', (query, text) => {
  expect(createSearchMatcher(query)(buildSearchText(text))).toBe(true);
});

test.each([
  ['priya smith', 'Priya Nair'],
  ['.*', 'Priya'],
])('the query "%s" does not match "%s"', (query, text) => {
  expect(createSearchMatcher(query)(buildSearchText(text))).toBe(false);
});
