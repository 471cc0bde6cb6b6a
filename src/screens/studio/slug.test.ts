import { normalizeSlug, slugSchema, suggestSlug } from './slug';

test.each([
  [' Maya Lashes ', 'maya-lashes'],
  ['@maya.lashes', 'maya-lashes'],
  ['Zoë’s_studio', 'zoes-studio'],
])('%j is typed as the slug %j', (text, expected) => {
  expect(normalizeSlug(text)).toBe(expected);
});

test.each(['ab', 'a'.repeat(31), 'maya/lashes'])('%j is not a valid slug', (text) => {
  expect(slugSchema.isValidSync(text)).toBe(false);
});

test('a suggestion drops symbols and fits the length limit', () => {
  expect(suggestSlug('Lash & Brow Atelier of Amelia Featherstonehaugh')).toBe(
    'lash-brow-atelier-of-amelia-fe',
  );
});
