import type { PhraseTable } from './phrases';

export const TRAIT_PHRASES: PhraseTable = {
  almond: {
    outerWeight: {
      benefits: [
        'Builds outwards to {length}, following the almond taper.',
        'An outer sweep draws the almond outline out even longer.',
        'Winged length picks up where the almond shape narrows.',
      ],
    },
    centrePeak: {
      benefits: [
        'A {length} centre gives almond eyes a rounder, open look.',
        'Height in the middle makes almond eyes look bigger.',
        'Frames the iris and leaves the almond corners clean.',
      ],
    },
    archPeak: {
      benefits: [
        'A peak under the brow arch gives almond eyes a soft lift.',
        'Rises to {length}, then tapers with the almond outline.',
      ],
    },
    evenness: {
      benefits: [
        'Traces the almond outline and lets its shape do the work.',
        'Even lengths define the almond shape without changing it.',
      ],
    },
  },
  round: {
    outerWeight: {
      benefits: [
        'Sweeps out to {length}, so round eyes look longer.',
        'Stays low over the iris and draws round eyes outwards.',
        'Outer length gives round eyes a softer, almond line.',
      ],
      drawback: 'Short outer corners would make round eyes look rounder still.',
    },
    centrePeak: { drawback: 'Height over the iris can make round eyes look surprised.' },
    spikes: {
      benefits: [
        'Separate spikes soften the full curve of round eyes.',
        'An uneven, airy top line keeps round eyes looking relaxed.',
      ],
    },
    length: { benefits: ['Round eyes are open already, so soft lengths are enough.'] },
    lift: { benefits: ['A relaxed curl defines round eyes without adding height.'] },
    archPeak: {
      benefits: [
        'An off-centre peak makes round eyes look longer.',
        'A {length} peak past the iris lifts round eyes outwards.',
      ],
    },
  },
  narrow: {
    centrePeak: {
      benefits: [
        '{length} above the pupil adds height to a slender eye.',
        'A taller middle makes a slender opening look wider awake.',
      ],
    },
    lift: { benefits: ['{curl} curl lifts away from a slender opening to let light in.'] },
    density: {
      benefits: ['{fibres} define a slender eye, yet keep it open.'],
      drawback: 'A dense lash line can make a slender eye look smaller.',
    },
  },
  visibleCrease: {
    spikes: {
      benefits: [
        'The visible lid has room to show off airy, textured spikes.',
        'Fine tips stand out clearly against the open lid space.',
      ],
    },
    density: { benefits: ['There is enough visible lid to carry full, soft fans.'] },
  },
  hooded: {
    evenness: { drawback: 'An even set gives a hooded lid too little lift.' },
    centrePeak: {
      benefits: [
        'A {length} centre rises above the hood and opens the eye.',
        'Adds height over the iris, where the hood hides least.',
        'Length in the middle stays on show under a hooded lid.',
      ],
    },
    archPeak: {
      benefits: [
        'Peaks at {length} where the hood sits lowest, to lift it.',
        'Rises under the brow arch to lift the look of a hooded lid.',
        'Lifts under the hood, then tapers out of its way.',
      ],
    },
    lift: {
      benefits: [
        '{curl} curl turns the tips up and out from under the hood.',
        'A strong curl keeps the lashes in view on a hooded lid.',
      ],
      drawback: 'A relaxed curl can disappear under a hooded lid.',
    },
    spikes: {
      benefits: [
        'Separate spikes show past the hood without crowding the lid.',
        'Gaps between the spikes let light in under a hooded lid.',
      ],
    },
    density: {
      benefits: ['{fibres} keep a hooded lid looking light.'],
      drawback: 'Dense fans can hide the little lid that a hood leaves on show.',
    },
  },
  monolid: {
    evenness: { drawback: 'An even, low set can be lost under a monolid.' },
    lift: {
      benefits: [
        '{curl} curl clears the fold of a monolid, so every lash shows.',
        'A strong curl lifts the lashes out from under a monolid.',
        'Curls up and away, framing the smooth lid of a monolid.',
      ],
      drawback: 'A relaxed curl can stay hidden under a monolid.',
    },
    length: {
      benefits: ['A monolid covers the roots, and {length} leaves plenty on show.'],
      drawback: 'A monolid covers the roots, so a short set shows less.',
    },
    outerWeight: {
      benefits: [
        'An outer sweep follows the long, clean line of a monolid.',
        'Wings out to {length}, where a monolid covers the least.',
      ],
    },
    centrePeak: {
      benefits: [
        'A {length} centre gives a monolid height and a rounder frame.',
        'Length over the iris opens up a monolid.',
      ],
    },
    archPeak: { benefits: ['A peak under the brow arch gives a monolid shape and lift.'] },
  },
  'deep-set': {
    centrePeak: {
      benefits: [
        'A {length} centre brings deep-set eyes into the light.',
        'Length over the iris draws deep-set eyes out from the brow.',
        'A bright, open middle offsets the shadow of deep-set eyes.',
      ],
    },
    spikes: {
      benefits: [
        'Airy spikes reach forward without shading deep-set eyes.',
        'Separated tips let the light reach deep-set eyes.',
      ],
    },
    length: {
      benefits: ['At {length}, it is long enough to show on deep-set eyes.'],
      drawback: 'A short set can get lost on deep-set eyes.',
    },
    density: {
      benefits: ['{fibres} add no shadow to deep-set eyes.'],
      drawback: 'Dense fans add shadow to deep-set eyes.',
    },
  },
  neutralTilt: {
    outerWeight: {
      benefits: ['A neutral tilt takes a wing well, and gains a little lift.'],
    },
  },
  upturned: {
    outerWeight: {
      benefits: [
        'A {length} wing follows the natural lift of the corners.',
        'Carries the upward line of the corners on into a wing.',
        'Outer length shows off corners that already lift.',
      ],
    },
    evenness: {
      benefits: [
        'Even lengths let the lifted corners speak for themselves.',
        'A smooth line balances the upward tilt and keeps it soft.',
        'Defines the whole lash line without adding to the upturn.',
      ],
    },
    spikes: { benefits: ['Fluttery tips soften the angle of lifted corners.'] },
    lift: { benefits: ['A relaxed curl is all that lifted corners need.'] },
  },
  downturned: {
    evenness: { drawback: 'An even set follows the downturn instead of lifting it.' },
    archPeak: {
      benefits: [
        'Peaks at {length} just before the corner dips, which lifts it.',
        'Draws the eye up to the brow arch, away from the downturn.',
        'A high point before the downturn lifts the whole eye.',
      ],
    },
    centrePeak: {
      benefits: [
        'Height over the iris leads the gaze up from the downturn.',
        'A {length} centre gives downturned eyes a bright, rested look.',
      ],
    },
    outerWeight: {
      benefits: ['Stays short at the edge, so the corner is not pulled down.'],
      drawback: 'Long outer lashes can pull downturned corners lower.',
    },
    lift: {
      benefits: ['{curl} curl turns the lash line up where the corners turn down.'],
      drawback: 'A relaxed curl follows the downturn instead of lifting it.',
    },
  },
  evenSpacing: {
    evenness: { benefits: ['Evenly spaced eyes suit a set that keeps their proportions.'] },
  },
  'close-set': {
    evenness: { drawback: 'An even set does little to widen close-set eyes.' },
    outerWeight: {
      benefits: [
        'A {length} wing makes close-set eyes look wider apart.',
        'Moves the focus outwards to give close-set eyes room.',
        'An outer sweep adds width, which flatters close-set eyes.',
      ],
      drawback: 'Short outer corners keep the focus inwards on close-set eyes.',
    },
    innerWeight: {
      benefits: ['Light inner corners open the space between close-set eyes.'],
      drawback: 'Length near the nose makes close-set eyes look closer.',
    },
    archPeak: { benefits: ['Peaks beyond the iris, which eases close-set eyes apart.'] },
  },
  'wide-set': {
    centrePeak: {
      benefits: [
        'A {length} peak over the iris draws wide-set eyes together.',
        'Keeps the focus central, which balances wide-set eyes.',
        'Adds height instead of width, which suits wide-set eyes.',
      ],
    },
    innerWeight: {
      benefits: [
        'Fuller inner corners bring wide-set eyes closer together.',
        'Starts its length early, to bridge wide-set eyes.',
      ],
      drawback: 'Very light inner corners add to the gap between wide-set eyes.',
    },
    outerWeight: {
      benefits: ['Tapers at the edges, so wide-set eyes gain no extra width.'],
      drawback: 'A wing makes wide-set eyes look further apart.',
    },
  },
  lowBrow: {
    length: {
      benefits: [
        'At {length}, the tips stay comfortably clear of a low brow.',
        'Modest lengths leave clear space under a low brow.',
      ],
      drawback: 'This style relies on length, and a low brow leaves little room.',
    },
    density: { benefits: ['{fibres} keep the space under a low brow open.'] },
  },
  highBrow: {
    length: {
      benefits: [
        'A high brow leaves room for the full {length}.',
        'Long lashes fill the generous space under a high brow.',
      ],
    },
    lift: { benefits: ['{curl} curl has space to rise under a high brow.'] },
  },
};
