import { hasAllergies } from './allergies';

test.each(['', 'None', 'none known.', 'No known allergies', 'N/A', '-'])(
  '"%s" is not an allergy',
  (allergies) => expect(hasAllergies({ allergies })).toBe(false),
);

test.each(['Latex', 'No latex', 'None except tape', 'Nickel'])('"%s" is an allergy', (allergies) =>
  expect(hasAllergies({ allergies })).toBe(true),
);
