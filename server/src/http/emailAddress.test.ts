import { expect, test } from 'vitest';
import { parseEmailAddress } from './emailAddress';

test.each([
  ['capitals and spaces', ' Mei@Example.com\u00a0'],
  ['direction marks', '\u202amei@example.com\u202c'],
  ['a zero-width space', 'mei\u200b@example.com'],
])('an address with %s is normalised', (_description, input) => {
  expect(parseEmailAddress(input)).toBe('mei@example.com');
});

test.each(['mei@example', 'mei@example,com', 'mei@example.com, jo@example.com'])(
  '%s is refused',
  (input) => {
    expect(() => parseEmailAddress(input)).toThrow('Enter an e-mail address');
  },
);
