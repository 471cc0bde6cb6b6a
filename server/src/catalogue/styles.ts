import type { Style } from '../types/api.generated';
import { CAT_EYE_STYLES } from './categories/catEye';
import { DOLL_STYLES } from './categories/doll';
import { NATURAL_STYLES } from './categories/natural';
import { OPEN_EYE_STYLES } from './categories/openEye';
import { SQUIRREL_STYLES } from './categories/squirrel';
import { WISPY_STYLES } from './categories/wispy';

export const STYLES: Style[] = [
  ...NATURAL_STYLES,
  ...CAT_EYE_STYLES,
  ...DOLL_STYLES,
  ...SQUIRREL_STYLES,
  ...OPEN_EYE_STYLES,
  ...WISPY_STYLES,
];
