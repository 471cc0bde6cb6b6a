import sharp, { type Sharp } from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  BOTH_EYES_CROP,
  createBothEyesImage,
  createMouthImage,
  createOneEyeImage,
  createTexturedWallImage,
} from '../../../test/eyeImages';
import { createPortraitImage, createWallImage } from '../../../test/images';
import type { Eye, EyeSide } from '../../types/api.generated';
import type { EyeAnalysis } from '../../types/eyeAnalyzer';
import { analyzePhoto } from './analyzePhoto';
import { getDistance, subtractPoints } from './geometry';
import { loadNetworks } from './landmarks/networks';

const PORTRAIT_WIDTH = 900;
/** Read from the portrait by sight. */
const PUPILS = { right: { x: 285, y: 522 }, left: { x: 598, y: 483 } };
const TOLERANCE_PIXELS = 12;

const networks = await loadNetworks();
const portrait = await createPortraitImage();

async function requireAnalysis(image: Buffer, eyeSide?: EyeSide): Promise<EyeAnalysis> {
  const analysis = await analyzePhoto(networks, image, eyeSide);
  if (!analysis) throw new Error('Expected an analysis, but the image was rejected');
  return analysis;
}

function editPortrait(edit: (image: Sharp) => Sharp): Promise<Buffer> {
  return edit(sharp(portrait)).jpeg({ quality: 95 }).toBuffer();
}

function getEye({ eyes }: EyeAnalysis, side: EyeSide): Eye {
  return eyes.find((eye) => eye.side === side)!;
}

const portraitAnalysis = await requireAnalysis(portrait);

describe('a full face', () => {
  test.each(['right', 'left'] as const)("finds the iris of the wearer's %s eye", (side) => {
    const { irisCenter } = getEye(portraitAnalysis, side);

    expect(getDistance(irisCenter, PUPILS[side])).toBeLessThan(TOLERANCE_PIXELS);
  });

  test('orders the lid points from the inner to the outer corner', () => {
    const xValues = getEye(portraitAnalysis, 'left').upperLidPoints.map(({ x }) => x);

    expect(xValues).toEqual(xValues.toSorted((first, second) => first - second));
  });

  test('places the crease above the lash line', () => {
    const { creasePoints, upperLidPoints } = getEye(portraitAnalysis, 'right');

    expect(creasePoints?.[4]?.y).toBeLessThan(upperLidPoints[4]!.y);
  });

  test("swaps the wearer's sides in a mirrored photo", async () => {
    const analysis = await requireAnalysis(await editPortrait((image) => image.flop()));

    const expected = { x: PORTRAIT_WIDTH - PUPILS.right.x, y: PUPILS.right.y };
    expect(getDistance(getEye(analysis, 'left').irisCenter, expected)).toBeLessThan(
      TOLERANCE_PIXELS,
    );
  });

  test.each([30, 90, 180, 270])(
    'measures the same tilt when turned by %i degrees',
    async (angle) => {
      const { measurements } = await requireAnalysis(
        await editPortrait((image) => image.rotate(angle)),
      );

      expect(measurements.canthalTiltDegrees).toBeCloseTo(
        portraitAnalysis.measurements.canthalTiltDegrees!,
        0,
      );
    },
  );

  test('analyses the largest of several faces', async () => {
    const smallFace = await editPortrait((image) => image.resize(600));
    const group = await editPortrait((image) =>
      image
        .extend({ right: 600, background: 'gray' })
        .composite([{ input: smallFace, left: 900, top: 0 }]),
    );

    const { irisCenter } = getEye(await requireAnalysis(group), 'right');

    expect(getDistance(irisCenter, PUPILS.right)).toBeLessThan(TOLERANCE_PIXELS);
  });

  test('prefers a larger upside-down face to a smaller upright one', async () => {
    const smallFace = await editPortrait((image) => image.resize(500));
    const upsideDownFace = await editPortrait((image) => image.rotate(180));
    const group = await sharp(upsideDownFace)
      .extend({ right: 600, background: 'gray' })
      .composite([{ input: smallFace, left: PORTRAIT_WIDTH, top: 0 }])
      .toBuffer();

    const { irisCenter } = getEye(await requireAnalysis(group), 'right');

    expect(irisCenter.x).toBeLessThan(PORTRAIT_WIDTH);
  });

  test('accepts a greyscale photo', async () => {
    const { eyes } = await requireAnalysis(
      await editPortrait((image) => image.toColourspace('b-w')),
    );

    expect(eyes).toHaveLength(2);
  });
});

describe('a close-up', () => {
  test.each(['right', 'left'] as const)(
    'finds the %s iris in a photo of both eyes',
    async (side) => {
      const { irisCenter } = getEye(await requireAnalysis(await createBothEyesImage()), side);

      const expected = subtractPoints(PUPILS[side], {
        x: BOTH_EYES_CROP.left,
        y: BOTH_EYES_CROP.top,
      });
      expect(getDistance(irisCenter, expected)).toBeLessThan(TOLERANCE_PIXELS);
    },
  );

  test('states no tilt, spacing or brow gap from one eye', async () => {
    const { measurements } = await requireAnalysis(await createOneEyeImage());

    expect(measurements).toMatchObject({
      canthalTiltDegrees: null,
      spacingRatio: null,
      browGapMm: null,
    });
  });

  test('warns that one eye limits the result', async () => {
    const { photoQualityWarnings } = await requireAnalysis(await createOneEyeImage());

    expect(photoQualityWarnings).toContain('one-eye');
  });

  test.each(['right', 'left'] as const)(
    'takes %s as the side of one eye when told so',
    async (side) => {
      const { eyes } = await requireAnalysis(await createOneEyeImage(), side);

      expect(eyes.map((eye) => eye.side)).toEqual([side]);
    },
  );

  test.each([
    ['right', false],
    ['left', true],
  ])('recognises a %s eye without being told its side', async (side, isMirrored) => {
    const image = await sharp(await createOneEyeImage())
      .flop(isMirrored)
      .toBuffer();

    const { eyes } = await requireAnalysis(image);

    expect(eyes.map((eye) => eye.side)).toEqual([side]);
  });

  test('finds an eye that is turned sideways', async () => {
    const image = await sharp(await createOneEyeImage())
      .rotate(90)
      .toBuffer();

    expect((await requireAnalysis(image)).eyes).toHaveLength(1);
  });
});

describe('a photo without an open eye', () => {
  function createCoveredEyesImage(): Promise<Buffer> {
    const lenses = Object.values(PUPILS).map(
      ({ x, y }) => `<ellipse cx="${x}" cy="${y}" rx="125" ry="85"/>`,
    );
    const input = Buffer.from(`<svg width="900" height="1200">${lenses.join('')}</svg>`);
    return editPortrait((image) => image.composite([{ input }]));
  }

  /** Paints skin and a downward lash line over each eye. */
  function createClosedEyesImage(): Promise<Buffer> {
    const lids = Object.values(PUPILS).map(
      ({ x, y }) => `<g transform="translate(${x} ${y}) rotate(-7)">
        <ellipse rx="85" ry="42" fill="#b9836c"/>
        <path d="M-65 5Q0 38 65 5" fill="none" stroke="#2a1a16" stroke-width="9"/></g>`,
    );
    const input = Buffer.from(`<svg width="900" height="1200">${lids.join('')}</svg>`);
    return editPortrait((image) => image.composite([{ input }]));
  }

  test.each([
    ['a plain wall', () => createWallImage()],
    ['a brick wall', createTexturedWallImage],
    ['a single pixel', () => createWallImage(1, 1)],
    ['a mouth', createMouthImage],
    ['a face with closed eyes', createClosedEyesImage],
    ['a face with dark glasses', createCoveredEyesImage],
  ])('rejects %s', async (_name, createImage) => {
    expect(await analyzePhoto(networks, await createImage())).toBeNull();
  });
});

describe('photo warnings', () => {
  test.each([
    ['dark', (image: Sharp) => image.linear(0.25)],
    ['blur', (image: Sharp) => image.blur(6)],
    ['small', (image: Sharp) => image.resize(230)],
  ])('adds the %s warning only to the degraded photo', async (warning, degrade) => {
    const { photoQualityWarnings } = await requireAnalysis(await editPortrait(degrade));

    expect(photoQualityWarnings).toContain(warning);
    expect(portraitAnalysis.photoQualityWarnings).not.toContain(warning);
  });
});
