import type { EyeSide } from '../../../types/api.generated';
import type { Photo } from '../photo';
import { findMaximum, getSum } from '../statistics';
import { searchCloseUp } from './closeUpSearch';
import { searchFace } from './faceSearch';
import type { Networks } from './networks';
import { getMeanSpread, type SearchResult } from './searchResult';

const TURNED_ANGLES = [Math.PI, Math.PI / 2, -Math.PI / 2];
/** The detector misses a face that fills the photo. */
const FILLED_PHOTO_PADDING = 2;
const MISSING_EYE_SPREAD = 0.06;
const CONFIDENT_FACE_PROBABILITY = 0.8;
const CONCLUSIVE_SPREAD = 0.028;

/** The networks also fit an upside-down face or eye, but with a higher spread. */
function isConclusive({ eyes, faceProbability }: SearchResult): boolean {
  const isDoubtfulFace =
    faceProbability !== undefined && faceProbability < CONFIDENT_FACE_PROBABILITY;
  return eyes.length > 0 && getMeanSpread(eyes) <= CONCLUSIVE_SPREAD && !isDoubtfulFace;
}

function isFace({ eyes, faceProbability = 0 }: SearchResult): boolean {
  return (
    faceProbability >= CONFIDENT_FACE_PROBABILITY || (faceProbability > 0 && eyes.length === 2)
  );
}

function getTotalSpread({ eyes }: SearchResult): number {
  return getSum(eyes.map((eye) => eye.contourSpread)) + (2 - eyes.length) * MISSING_EYE_SPREAD;
}

/** When the likeliest face has no open eye, a doubtful fit from another view must not win. */
function selectBestResult(results: SearchResult[]): SearchResult | null {
  const likeliestFace = findMaximum(results.filter(isFace), (face) => face.faceProbability ?? 0);
  if (likeliestFace?.eyes.length === 0) return null;
  const candidates = results.filter(({ eyes }) => eyes.length > 0);
  return findMaximum(candidates, (result) => -getTotalSpread(result)) ?? null;
}

/** Resolves to null without an open eye. `eyeSide` applies to a close-up of one eye. */
export async function findEyes(
  networks: Networks,
  photo: Photo,
  eyeSide?: EyeSide,
): Promise<SearchResult | null> {
  const results: SearchResult[] = [];
  const searchCloseUpUnlessFaceFound = (angle: number) =>
    results.some(isFace) ? undefined : searchCloseUp(networks, photo, angle, eyeSide);
  // The most common kinds of photo come first.
  const searches = [
    () => searchFace(networks, photo, 0),
    () => searchFace(networks, photo, 0, FILLED_PHOTO_PADDING),
    () => searchCloseUpUnlessFaceFound(0),
    ...TURNED_ANGLES.map((angle) => () => searchFace(networks, photo, angle)),
    ...TURNED_ANGLES.map((angle) => () => searchCloseUpUnlessFaceFound(angle)),
  ];

  for (const search of searches) {
    const result = await search();
    if (result && isConclusive(result)) return result;
    if (result) results.push(result);
  }
  return selectBestResult(results);
}
