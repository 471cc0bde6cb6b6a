import type { Factor } from './factors';
import type { Attribute } from './styleProfile';

/** An eye has several traits; an artist styles for the most prominent one first. */
export const PRIMARY_SHAPE_EMPHASIS = 1.6;

/**
 * Every weight of the ranking. A row is a factor, and each entry says how much that factor
 * rewards (+) or penalises (-) one attribute of a style's map.
 */
// prettier-ignore
export const WEIGHTS: Record<Factor, Partial<Record<Attribute, number>>> = {
  // Outline
  almond: { outerWeight: 0.45, centrePeak: 0.6, evenness: 0.5, archPeak: 0.25 },
  round: { outerWeight: 0.95, centrePeak: -0.55, spikes: 0.35, lift: -0.25, length: -0.45, archPeak: 0.4 },
  narrow: { centrePeak: 0.6, lift: 0.15, density: -0.35 },

  // Lid
  visibleCrease: { spikes: 0.12, density: 0.15 },
  hooded: { centrePeak: 0.8, archPeak: 0.85, lift: 0.3, spikes: 0.2, density: -0.15, evenness: -0.55 },
  monolid: { lift: 0.65, length: 0.2, outerWeight: 0.4, centrePeak: 0.65, archPeak: 0.35, evenness: -0.4 },
  'deep-set': { centrePeak: 0.95, spikes: 0.15, length: 0.2, density: -0.3 },

  // Tilt
  neutralTilt: { outerWeight: 0.1 },
  upturned: { outerWeight: 0.85, evenness: 1.05, spikes: 0.1, lift: -0.15 },
  downturned: { archPeak: 1.2, centrePeak: 0.4, outerWeight: -0.45, lift: 0.2, evenness: -0.35 },

  // Spacing
  evenSpacing: { evenness: 0.15 },
  'close-set': { outerWeight: 1.15, innerWeight: -0.15, archPeak: 0.4, evenness: -0.25 },
  'wide-set': { centrePeak: 1.1, innerWeight: 0.2, outerWeight: -0.25 },

  // Brow
  lowBrow: { length: -0.5, density: -0.3 },
  highBrow: { length: 0.15, lift: 0.45 },

  // Answers
  noIntensityPreference: { medium: 0.05, bold: -1.25 },
  prefersSubtle: { subtle: 1.4, bold: -1.6 },
  prefersMedium: { medium: 1.1, bold: -0.4 },
  prefersBold: { bold: 1.5, subtle: -1.4 },
  prefersLift: { archPeak: 0.55, lift: 0.35, outerWeight: 0.3, evenness: -0.5 },
  prefersBalance: { evenness: 0.9, centrePeak: 0.3, outerWeight: -0.3 },
  glasses: { length: -0.4, lift: 0.3 },
  shortLashes: { length: -0.45 },
  longLashes: { length: 0.3 },
  upwardLashes: { lift: -0.3 },
  straightLashes: { lift: 0.2 },
  downwardLashes: { lift: 0.5 },
  weakLashes: { density: -0.5, length: -0.25, outerWeight: -0.2, spikes: -0.2 },
  strongLashes: { density: 0.25 },
  clusters: { spikes: 0.3, density: 0.2 },
};
