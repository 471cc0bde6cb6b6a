import { hasTrait } from '../traits';
import { getMaxLengthMm } from '../zoneStatistics';
import type { Adjustment } from './adjustment';

export const MIN_LENGTH_MM = 6;

/** Of seven zones, the last one that lies before a downturned lid starts to drop. */
const LAST_LEVEL_ZONE_INDEX = 5;
const LAST_INNER_ZONE_INDEX = 2;

/** Changes to the outline of a seven-zone map, in the order in which they apply. */
export const LENGTH_ADJUSTMENTS: Adjustment[] = [
  {
    appliesTo: ({ traits }) => hasTrait(traits, 'downturned'),
    adjustZone: ({ index, lengthMm }, zones) => {
      if (index <= LAST_LEVEL_ZONE_INDEX) return {};
      const levelPeakMm = getMaxLengthMm(zones.slice(0, LAST_LEVEL_ZONE_INDEX));
      return { lengthMm: Math.min(lengthMm, levelPeakMm - (index - LAST_LEVEL_ZONE_INDEX)) };
    },
    note: 'The length peaks before the corner turns down, then tapers.',
  },
  {
    appliesTo: ({ traits }) => hasTrait(traits, 'close-set'),
    adjustZone: ({ index, lengthMm }) =>
      index <= LAST_INNER_ZONE_INDEX ? { lengthMm: Math.max(MIN_LENGTH_MM, lengthMm - 1) } : {},
    note: 'Shorter inner corners leave more space between the eyes.',
  },
  {
    appliesTo: ({ traits }) => hasTrait(traits, 'wide-set'),
    adjustZone: ({ index, lengthMm }, zones) =>
      index === LAST_INNER_ZONE_INDEX && lengthMm < getMaxLengthMm(zones) - 1
        ? { lengthMm: lengthMm + 1 }
        : {},
    note: 'A little more inner length brings the eyes closer together.',
  },
  {
    appliesTo: ({ answers }) => answers.naturalLashLength === 'long',
    adjustZone: ({ lengthMm }) => ({ lengthMm: lengthMm + 1 }),
    note: 'A little longer, so the set shows beyond long natural lashes.',
  },
];
