import type { Curl } from '../../types/api.generated';
import { hasTrait } from '../traits';
import type { Adjustment, Wearer } from './adjustment';

const STRONGER_CURLS: Record<Curl, Curl> = { J: 'B', B: 'C', C: 'CC', CC: 'D', D: 'D', L: 'L' };
const SOFTER_CURLS: Record<Curl, Curl> = { J: 'J', B: 'B', C: 'B', CC: 'C', D: 'CC', L: 'C' };
const SOFT_CURLS: Curl[] = ['J', 'B', 'C'];

/** Of seven zones, those that a hood or a fold covers. */
const COVERED_ZONE_INDEXES = [4, 5, 6];
const OUTER_ZONE_INDEXES = [6, 7];
const ARCH_ZONE_INDEX = 5;

function hasCoveredLid({ traits }: Wearer): boolean {
  return hasTrait(traits, 'hooded') || hasTrait(traits, 'monolid');
}

function hasFlatLashes({ answers }: Wearer): boolean {
  return answers.naturalLashDirection === 'straight' || answers.naturalLashDirection === 'downward';
}

/** The traits on which a D curl looks startled or touches the brow. */
export function needsGentleCurl({ traits }: Wearer): boolean {
  return (['round', 'deep-set', 'lowBrow'] as const).some((trait) => hasTrait(traits, trait));
}

/** Changes to the curls of a seven-zone map. The limits come last, so that they always hold. */
export const CURL_ADJUSTMENTS: Adjustment[] = [
  {
    appliesTo: ({ answers }) => answers.naturalLashDirection === 'upward',
    adjustZone: ({ curl }) => ({ curl: SOFTER_CURLS[curl] }),
    note: 'A softer curl follows lashes that already point upwards.',
  },
  {
    appliesTo: ({ answers }) => answers.naturalLashDirection === 'downward',
    adjustZone: ({ curl }) => ({ curl: STRONGER_CURLS[curl] }),
    note: 'A stronger curl lifts lashes that point downwards.',
  },
  {
    appliesTo: ({ answers }) => answers.wearsGlasses === true,
    adjustZone: ({ curl }) => (SOFT_CURLS.includes(curl) ? { curl: STRONGER_CURLS[curl] } : {}),
    note: 'More curl turns the tips away from the lenses.',
  },
  {
    appliesTo: ({ traits, answers }) => hasTrait(traits, 'upturned') && answers.goal !== 'lift',
    adjustZone: ({ index, curl }) =>
      OUTER_ZONE_INDEXES.includes(index) && (curl === 'CC' || curl === 'D') ? { curl: 'C' } : {},
    note: 'A softer curl, as the corners already lift by themselves.',
  },
  {
    appliesTo: ({ traits }) => hasTrait(traits, 'downturned'),
    adjustZone: ({ index, curl }) =>
      index >= ARCH_ZONE_INDEX && SOFT_CURLS.includes(curl) ? { curl: 'CC' } : {},
    note: 'More curl raises the lash line towards the corner.',
  },
  {
    appliesTo: (wearer) => hasCoveredLid(wearer) && !hasFlatLashes(wearer),
    adjustZone: ({ index, curl }) =>
      COVERED_ZONE_INDEXES.includes(index) && curl !== 'L'
        ? { curl: SOFT_CURLS.includes(curl) ? 'CC' : 'D' }
        : {},
    note: 'A stronger curl lifts the lashes where the lid covers them.',
  },
  {
    appliesTo: (wearer) => hasCoveredLid(wearer) && hasFlatLashes(wearer),
    adjustZone: ({ index }) => (COVERED_ZONE_INDEXES.includes(index) ? { curl: 'L' } : {}),
    note: 'A sharper lift carries flat lashes clear of the fold.',
  },
  {
    appliesTo: ({ traits }) => hasTrait(traits, 'deep-set'),
    adjustZone: ({ curl }) => (curl === 'D' || curl === 'L' ? { curl: 'CC' } : {}),
    note: 'No D or L curl, which would reach the brow bone.',
  },
  {
    appliesTo: ({ traits }) => hasTrait(traits, 'round'),
    adjustZone: ({ curl }) => (curl === 'D' ? { curl: 'CC' } : {}),
    note: 'No D curl, which would make a round eye look surprised.',
  },
  {
    appliesTo: ({ traits }) => hasTrait(traits, 'lowBrow'),
    adjustZone: ({ curl }) => (curl === 'D' ? { curl: 'CC' } : {}),
    note: 'No D curl, so the tips stay below the brow.',
  },
];
