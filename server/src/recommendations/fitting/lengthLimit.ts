import type { Wearer } from './adjustment';

export interface LengthLimit {
  maxLengthMm: number;
  /** Completes "Kept to 11 mm ...". */
  purpose: string;
}

const NATURAL_LENGTHS_MM = { short: 8, medium: 10, long: 12 };
const MAX_EXTENSION_MM = { weak: 2, normal: 3, strong: 3 };
const GLASSES_MAX_LENGTH_MM = 11;
/** A lash curves towards the camera, so it can be this much longer than the brow gap. */
const BROW_ALLOWANCE_MM = 2.5;
/** A lower limit would leave the set no longer than most natural lashes. */
const MIN_BROW_LIMIT_MM = 11;

/** Returns the strictest of the limits from the natural lashes, glasses and the brow. */
export function getLengthLimit({ traits, answers }: Wearer): LengthLimit {
  const { naturalLashLength = 'medium', naturalLashStrength = 'normal', wearsGlasses } = answers;
  const limits: LengthLimit[] = [
    {
      maxLengthMm: NATURAL_LENGTHS_MM[naturalLashLength] + MAX_EXTENSION_MM[naturalLashStrength],
      purpose: 'so the natural lashes can carry it',
    },
  ];
  if (wearsGlasses) {
    limits.push({ maxLengthMm: GLASSES_MAX_LENGTH_MM, purpose: 'to stay clear of the lenses' });
  }
  if (traits.browGapMm !== null) {
    limits.push({
      maxLengthMm: Math.max(MIN_BROW_LIMIT_MM, Math.floor(traits.browGapMm + BROW_ALLOWANCE_MM)),
      purpose: 'to stay clear of the brow',
    });
  }
  return limits.reduce((strictest, limit) =>
    limit.maxLengthMm < strictest.maxLengthMm ? limit : strictest,
  );
}
