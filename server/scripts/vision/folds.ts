import type { Sample } from './samples';

const FOLD_COUNT = 5;

/** Splits samples for cross-validation. All photos of one person are in the same fold. */
export function splitByPerson<Item extends Sample>(samples: Item[]) {
  const personIds = [...new Set(samples.map(({ personId }) => personId))].sort();
  return Array.from({ length: FOLD_COUNT }, (_, foldIndex) => {
    const isTested = ({ personId }: Item) => personIds.indexOf(personId) % FOLD_COUNT === foldIndex;
    return {
      training: samples.filter((sample) => !isTested(sample)),
      test: samples.filter(isTested),
    };
  });
}
