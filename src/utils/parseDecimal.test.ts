import { parseDecimal } from './parseDecimal';

test.each([
  ['12', 12],
  ['0,07', 0.07],
  ['.07', 0.07],
  ['12.', 12],
  ['12 mm', 12],
  [' 12MM ', 12],
  ['-3', -3],
])('"%s" is parsed as %d', (text, expectedValue) => {
  expect(parseDecimal(text, 'mm')).toBe(expectedValue);
});

test.each(['', 'long', '1.2 cm', '1.2.3', '10-12', '1e3'])('"%s" is rejected', (text) => {
  expect(parseDecimal(text, 'mm')).toBeNull();
});
