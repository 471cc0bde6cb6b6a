import { getFrameSize } from '../geometry';
import type { Photo } from '../photo';
import { findMaximum, getSum } from '../statistics';
import { searchCloseUp } from './closeUpSearch';
import { searchFace } from './faceSearch';
import type { Networks } from './networks';
import { isClearlyUpright } from './orientation';
import type { SearchResult } from './searchResult';

const TURNED_ANGLES = [Math.PI, Math.PI / 2, -Math.PI / 2];
const MISSING_EYE_SPREAD = 0.06;
const CONFIDENT_FACE_PROBABILITY = 0.8;
/** The box of one face differs by less than this factor between orientations. */
const LARGER_FACE_RATIO = 1.25;

function getTotalSpread({ eyes }: SearchResult): number {
  return getSum(eyes.map((eye) => eye.contourSpread)) + (2 - eyes.length) * MISSING_EYE_SPREAD;
}

function getFaceProbability({ detection }: SearchResult): number {
  return detection?.probability ?? 0;
}

function isConfidentFace(result: SearchResult): boolean {
  return getFaceProbability(result) >= CONFIDENT_FACE_PROBABILITY;
}

/** A face with one open eye may be a wrong fit, so the search goes on. */
function isConclusive(photo: Photo, { eyes, detection }: SearchResult): boolean {
  const isCloseUp = detection === undefined;
  return (isCloseUp || eyes.length === 2) && isClearlyUpright(photo, eyes);
}

/** When the likeliest face has no open eye, a doubtful fit from another view must not win. */
function selectBestResult(results: SearchResult[]): SearchResult | null {
  const likeliestFace = findMaximum(results.filter(isConfidentFace), getFaceProbability);
  if (likeliestFace?.eyes.length === 0) return null;
  const candidates = results.filter(({ eyes }) => eyes.length > 0);
  return findMaximum(candidates, (result) => -getTotalSpread(result)) ?? null;
}

/** A client on the bed may be upside down, with a smaller, upright face behind. */
async function findLargerTurnedFace(networks: Networks, photo: Photo, { detection }: SearchResult) {
  if (!detection) return undefined;
  const faceSize = getFrameSize(detection.box);
  const minSize = LARGER_FACE_RATIO * faceSize;
  if (faceSize + minSize > Math.max(photo.width, photo.height)) return undefined;

  for (const angle of TURNED_ANGLES) {
    const result = await searchFace(networks, photo, angle, minSize);
    if (result && isConclusive(photo, result)) return result;
  }
  return undefined;
}

/** Resolves to null without an open eye. */
export async function findEyes(networks: Networks, photo: Photo): Promise<SearchResult | null> {
  const results: SearchResult[] = [];
  const createFaceSearch = (angle: number) => () => searchFace(networks, photo, angle);
  const createCloseUpSearch = (angle: number) => () =>
    results.some(isConfidentFace) ? undefined : searchCloseUp(networks, photo, angle);
  // The most common kinds of photo come first.
  const searches = [
    createFaceSearch(0),
    createCloseUpSearch(0),
    ...TURNED_ANGLES.map(createFaceSearch),
    ...TURNED_ANGLES.map(createCloseUpSearch),
  ];

  for (const search of searches) {
    const result = await search();
    if (!result) continue;
    if (isConclusive(photo, result)) {
      return (await findLargerTurnedFace(networks, photo, result)) ?? result;
    }
    results.push(result);
  }
  return selectBestResult(results);
}
