import type { Factor } from '../factors';
import type { Attribute } from '../styleProfile';

/**
 * The sentences for one entry of WEIGHTS. {length} and {curl} stand for the peak of the fitted
 * map, and {fibres} for the texture. They never say "you": an artist reads them about a client.
 */
export interface Phrases {
  /** Alternatives for a positive contribution, best first. */
  benefits?: string[];
  /** For a negative contribution. */
  drawback?: string;
}

export type PhraseTable = Partial<Record<Factor, Partial<Record<Attribute, Phrases>>>>;
