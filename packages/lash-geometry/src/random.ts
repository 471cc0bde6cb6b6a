/** Returns the next value in [0, 1). */
export type Random = () => number;

// Park-Miller generator. Products stay below 2^53, so every engine gives the same sequence.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;
/** Separates the first values of consecutive seeds. */
const SEED_MULTIPLIER = 1000003;

export function createRandom(seed: number): Random {
  let state = ((seed * SEED_MULTIPLIER) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns a triangularly distributed value between -amplitude and amplitude. */
export function getJitter(random: Random, amplitude: number): number {
  return (random() + random() - 1) * amplitude;
}
