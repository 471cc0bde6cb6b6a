import sharp from 'sharp';
import { analyzePhoto } from '../../src/analysis/vision/analyzePhoto';
import { getCentroid, type Point } from '../../src/analysis/vision/geometry';
import type { Networks } from '../../src/analysis/vision/landmarks/networks';
import { createRateRow, type ReportRow } from './metrics';
import type { AcceptedSample } from './samples';

/** The centre and width of a crop, in eye widths from the midpoint between the eyes. */
const NON_EYE_PARTS = [
  { name: 'mouth', x: 0, y: 2.7, width: 2.4 },
  { name: 'nose', x: 0, y: 1.4, width: 2.4 },
  { name: 'ear', x: 2.6, y: 0.9, width: 2.4 },
  { name: 'brow', x: -1.2, y: -1.2, width: 2 },
];
/** In eye widths. Successive portraits take successive values. */
const ONE_EYE_CROP_WIDTHS = [1.7, 2, 2.3, 2.6, 2.9];
const BOTH_EYES_CROP_WIDTHS = [4.2, 4.6, 5];
const CROP_ASPECT_RATIO = 0.6;
const CLOSE_UP_WIDTH_PIXELS = 900;
/** A smaller eye is too blurred when enlarged to stand for a close-up. */
const MIN_EYE_WIDTH_PIXELS = 45;

export function isCroppable({ variantName, expression, features }: AcceptedSample): boolean {
  return (
    variantName === 'original' &&
    expression !== 'smiling' &&
    features.eyes.length === 2 &&
    features.eyeWidthPixels >= MIN_EYE_WIDTH_PIXELS
  );
}

function selectCyclically<Item>(items: Item[], index: number): Item {
  return items[index % items.length]!;
}

function getFaceCenter({ features }: AcceptedSample): Point {
  return getCentroid(features.eyes.map((eye) => eye.innerCorner));
}

/** Returns the start and length of the part of `center` ± `radius` that is within `limit`. */
function getPixelRange(center: number, radius: number, limit: number): [number, number] {
  const start = Math.max(0, Math.round(center - radius));
  return [start, Math.min(limit, Math.round(center + radius)) - start];
}

async function analyzeCrop(
  networks: Networks,
  { filePath, features }: AcceptedSample,
  center: Point,
  widthInEyeWidths: number,
) {
  const photoSize = await sharp(filePath).metadata();
  const halfWidth = (widthInEyeWidths * features.eyeWidthPixels) / 2;
  const halfHeight = halfWidth * CROP_ASPECT_RATIO;
  const [left, width] = getPixelRange(center.x, halfWidth, photoSize.width);
  const [top, height] = getPixelRange(center.y, halfHeight, photoSize.height);
  const crop = sharp(filePath).extract({ left, top, width, height }).resize(CLOSE_UP_WIDTH_PIXELS);
  return analyzePhoto(networks, await crop.toBuffer());
}

async function checkCloseUps(networks: Networks, sample: AcceptedSample, index: number) {
  const eye = selectCyclically(sample.features.eyes, index);
  const oneEye = await analyzeCrop(
    networks,
    sample,
    getCentroid([eye.outerCorner, eye.innerCorner]),
    selectCyclically(ONE_EYE_CROP_WIDTHS, index),
  );
  const bothEyes = await analyzeCrop(
    networks,
    sample,
    getFaceCenter(sample),
    selectCyclically(BOTH_EYES_CROP_WIDTHS, index),
  );
  return {
    isOneEyeFound: oneEye?.eyes.length === 1,
    isSideCorrect: oneEye?.eyes[0]?.side === eye.side,
    areBothEyesFound: bothEyes?.eyes.length === 2,
  };
}

/** Crops the eyes out of each portrait of one set, and analyses the crops without `eyeSide`. */
export async function reportCloseUps(
  networks: Networks,
  samples: AcceptedSample[],
): Promise<ReportRow[]> {
  const outcomes = [];
  for (const [index, sample] of samples.entries()) {
    outcomes.push(await checkCloseUps(networks, sample, index));
  }
  return [
    createRateRow(
      'One eye found',
      outcomes.map(({ isOneEyeFound }) => isOneEyeFound),
    ),
    createRateRow(
      'Its side guessed correctly',
      outcomes
        .filter(({ isOneEyeFound }) => isOneEyeFound)
        .map(({ isSideCorrect }) => isSideCorrect),
    ),
    createRateRow(
      'Both eyes found',
      outcomes.map(({ areBothEyesFound }) => areBothEyesFound),
    ),
  ];
}

/** Crops one other part of the face out of each portrait. */
export async function reportNonEyeCrops(
  networks: Networks,
  samples: AcceptedSample[],
): Promise<ReportRow> {
  const outcomes: boolean[] = [];
  for (const [index, sample] of samples.entries()) {
    const { x, y, width } = selectCyclically(NON_EYE_PARTS, index);
    const origin = getFaceCenter(sample);
    const { eyeWidthPixels } = sample.features;
    const center = { x: origin.x + x * eyeWidthPixels, y: origin.y + y * eyeWidthPixels };
    outcomes.push((await analyzeCrop(networks, sample, center, width)) === null);
  }
  const partNames = NON_EYE_PARTS.map(({ name }) => name).join(', ');
  return createRateRow(`Other parts rejected (${partNames})`, outcomes, '100%');
}
