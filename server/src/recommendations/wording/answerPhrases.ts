import type { PhraseTable } from './phrases';

export const ANSWER_PHRASES: PhraseTable = {
  prefersSubtle: {
    subtle: { benefits: ['{fibres} keep the look as subtle as requested.'] },
    bold: { drawback: 'Much bolder than the subtle look requested.' },
  },
  prefersMedium: {
    medium: { benefits: ['Noticeable but easy to wear every day, as requested.'] },
    bold: { drawback: 'Bolder than the everyday look requested.' },
  },
  prefersBold: {
    bold: { benefits: ['{fibres} give the bold look requested.'] },
    subtle: { drawback: 'Much quieter than the bold look requested.' },
  },
  prefersLift: {
    archPeak: { benefits: ['Its peak under the brow arch gives the lift requested.'] },
    lift: { benefits: ['{curl} curl gives the lift requested.'] },
    outerWeight: { benefits: ['The rising outer line adds the lift requested.'] },
    evenness: { drawback: 'An even set gives little of the lift requested.' },
  },
  prefersBalance: {
    evenness: { benefits: ['An even line gives the balance requested.'] },
    centrePeak: { benefits: ['A centred peak gives the balance requested.'] },
    outerWeight: { drawback: 'A wing adds angle rather than the balance requested.' },
  },
  glasses: {
    length: {
      benefits: ['Short enough to blink freely behind glasses.'],
      drawback: 'This style relies on length, which glasses limit.',
    },
    lift: { benefits: ['{curl} curl turns the tips up before they reach the lenses.'] },
  },
  shortLashes: {
    length: {
      benefits: ['Its modest lengths sit safely on short natural lashes.'],
      drawback: 'Short natural lashes cannot carry this style at full length.',
    },
  },
  longLashes: {
    length: { benefits: ['Long natural lashes carry {length} with ease.'] },
  },
  upwardLashes: {
    lift: { benefits: ['A relaxed curl bonds well to lashes that grow upwards.'] },
  },
  straightLashes: {
    lift: { benefits: ['{curl} curl gives straight lashes a visible lift.'] },
  },
  downwardLashes: {
    lift: {
      benefits: ['{curl} curl turns downward lashes up and opens the eye.'],
      drawback: 'A relaxed curl on downward lashes can make the lid look heavy.',
    },
  },
  weakLashes: {
    density: {
      benefits: ['{fibres} put little weight on delicate lashes.'],
      drawback: 'Full fans ask a lot of delicate natural lashes.',
    },
    length: { benefits: ['Shorter lengths are kind to delicate natural lashes.'] },
    outerWeight: { drawback: 'A wing needs strong outer lashes to hold its line.' },
    spikes: { drawback: 'Narrow spikes can show the gaps in sparse lashes.' },
  },
  strongLashes: {
    density: { benefits: ['Strong natural lashes can carry these full fans.'] },
  },
  clusters: {
    spikes: { benefits: ['A spiky finish hides the joins between clusters.'] },
    density: { benefits: ['A full lash line is quick to build with clusters.'] },
  },
};
