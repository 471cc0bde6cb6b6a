import type { PhraseTable } from './phrases';

export const ANSWER_PHRASES: PhraseTable = {
  prefersSubtle: {
    subtle: { benefits: ['Soft and subtle, with nothing that shouts.'] },
    bold: { drawback: 'A bold set, far from the subtle look in mind.' },
  },
  prefersMedium: {
    medium: { benefits: ['Noticeable, yet easy to wear every day.'] },
    bold: { drawback: 'Bolder than the everyday look in mind.' },
  },
  prefersBold: {
    bold: { benefits: ['{fibres} make it a properly bold set.'] },
    subtle: { drawback: 'A quiet set, far from the bold look in mind.' },
  },
  prefersLift: {
    archPeak: { benefits: ['For lift, nothing beats a peak under the brow arch.'] },
    lift: { benefits: ['{curl} curl lifts the whole lash line.'] },
    outerWeight: { benefits: ['The line rises to the outer corner, for a lifted look.'] },
    evenness: { drawback: 'An even set defines the eye, but adds little lift.' },
  },
  prefersBalance: {
    evenness: { benefits: ['An even line keeps the look calm and balanced.'] },
    centrePeak: { benefits: ['A centred peak keeps both corners in balance.'] },
    outerWeight: { drawback: 'A wing adds angle rather than balance.' },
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
