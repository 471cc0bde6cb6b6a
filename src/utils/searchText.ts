/** Letters that Unicode decomposition does not reduce to ASCII. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};
const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Joins a record's searchable fields and removes case, accents, apostrophes and hyphens. */
export function buildSearchText(...fields: (string | null | undefined)[]): string {
  const text = fields
    .join(' ')
    .toLowerCase()
    .replace(/['’‘-]/g, '');
  // On Hermes, normalize calls into the platform, which is slow.
  if (!/[^ -~]/.test(text)) return text;
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns a predicate over buildSearchText output: every word of query must occur, in any order. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const words = query.split(/[\s-]+/).map((word) => buildSearchText(word));
  return (searchText) => words.every((word) => searchText.includes(word));
}
