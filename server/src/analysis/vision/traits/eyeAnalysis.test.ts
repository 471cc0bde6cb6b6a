import { describe, expect, test } from 'vitest';
import type { EyeSide } from '../../../types/api.generated';
import { mapToPhoto } from '../geometry';
import { getEyeFrame } from '../landmarks/eyeLandmarks';
import type { LumaSampler } from '../lumaSampler';
import { createRange } from '../statistics';
import { traceCreaseLine } from './creaseLine';
import { createEyeAnalysis } from './eyeAnalysis';
import type { FaceGeometry } from './faceGeometry';
import { sampleLidStrip } from './lidStrip';
import { measureLidTexture } from './lidTexture';
import type { PhotoFeatures, Proportions, TracedEye } from './photoFeatures';
import traitModels from './traitModels.json';

const EYE_WIDTH_PIXELS = 100;
const CREASE_HEIGHT = 0.17;
const RAISED_LOWER_LID_GAP = traitModels.typicalPhoto.lowerLidGap - 0.035;
const RELAXED_FACE: FaceGeometry = {
  yawDegrees: 0,
  pitchDegrees: traitModels.typicalPhoto.pitchDegrees,
  browProjection: 0.162,
  mouth: { width: 0.53, cornerLift: 0, cornerHeight: -0.22, opening: 0.01 },
};
const SMILING_FACE = {
  ...RELAXED_FACE,
  mouth: { width: 0.68, cornerLift: 0.03, cornerHeight: -0.17, opening: 0.08 },
};
const TYPICAL_PROPORTIONS = {
  aperture: 0.38,
  tiltDegrees: 2.5,
  spacing: 1.37,
  browGap: 0.5,
  browProjection: 0.162,
};

const getLashLineY = (x: number) => x * (1 - x);

/** Draws an eye in its own frame: even skin, dark lashes, and what `getShade` darkens above them. */
function createLid(getShade: (height: number, x: number) => number): LumaSampler {
  return ({ x, y }) => {
    const height = y - getLashLineY(x);
    return height < 0.03 ? 40 : 180 * (1 - getShade(height, x));
  };
}

const getLineShade = (distance: number) => 0.55 * Math.exp(-((distance / 0.025) ** 2));
const CREASED_LID = createLid((height) => getLineShade(height - CREASE_HEIGHT));
const SMOOTH_LID = createLid(() => 0);

function createEye(side: EyeSide): TracedEye {
  const [outerX, innerX] = side === 'right' ? [0, 100] : [337, 237];
  const corners = { side, outerCorner: { x: outerX, y: 100 }, innerCorner: { x: innerX, y: 100 } };
  const createLine = (scale: number) =>
    createRange(0, 1, 9).map((x) =>
      mapToPhoto(getEyeFrame(corners), { x, y: scale * getLashLineY(x) }),
    );
  return {
    ...corners,
    upperLid: createLine(1),
    lowerLid: createLine(-0.5),
    creaseLine: [{ x: 0.5, y: 0.4 }],
    irisCenter: { x: (outerX + innerX) / 2, y: 92 },
    irisDiameter: 45,
    contourSpread: 0.02,
    irisSpread: 0.01,
  };
}

function measureTexture(lid: LumaSampler): number[] {
  return measureLidTexture(sampleLidStrip(lid, createEye('right')));
}

function analyzeFeatures(
  proportions: Partial<Proportions>,
  overrides: Partial<PhotoFeatures> = {},
) {
  const features: PhotoFeatures = {
    eyes: [createEye('right'), createEye('left')],
    proportions: { ...TYPICAL_PROPORTIONS, ...proportions },
    lowerLidGap: traitModels.typicalPhoto.lowerLidGap,
    lidTexture: measureTexture(CREASED_LID),
    face: RELAXED_FACE,
    eyeWidthPixels: EYE_WIDTH_PIXELS,
    brightness: 160,
    sharpness: 0.5,
    ...overrides,
  };
  return createEyeAnalysis(features, traitModels);
}

describe('proportions', () => {
  test.each([
    ['almond', {}],
    ['round', { aperture: 0.45, spacing: 1.29 }],
    ['upturned', { tiltDegrees: 7 }],
    ['downturned', { tiltDegrees: -2 }],
    ['close-set', { spacing: 1.18 }],
    ['wide-set', { spacing: 1.56 }],
    ['deep-set', { browGap: 0.33, browProjection: 0.175 }],
  ])('reads %s from %j', (shape, proportions) => {
    expect(analyzeFeatures(proportions).detectedEyeShape).toBe(shape);
  });

  test('scores a slight upturn as a trait without making it the primary shape', () => {
    const { median, deviation } = traitModels.norms.tiltDegrees;
    const tiltDegrees = median + 1.35 * deviation;

    const { shapeScores, detectedEyeShape } = analyzeFeatures({ tiltDegrees });

    expect(shapeScores.upturned).toBeGreaterThan(0.5);
    expect(detectedEyeShape).toBe('almond');
  });

  test('scores 0 for a trait that the photo cannot show', () => {
    const { shapeScores } = analyzeFeatures({ tiltDegrees: null, spacing: null, browGap: null });

    expect(shapeScores).toMatchObject({
      upturned: 0,
      downturned: 0,
      'close-set': 0,
      'wide-set': 0,
      'deep-set': 0,
    });
  });

  test('takes the scale in millimetres from the iris', () => {
    expect(analyzeFeatures({}).measurements.eyeWidthMm).toBe(26);
  });

  test('adds back the opening that a smile takes away by raising the lower lid', () => {
    const smile = { face: SMILING_FACE, lowerLidGap: RAISED_LOWER_LID_GAP };

    const { apertureRatio } = analyzeFeatures({ aperture: 0.33 }, smile).measurements;

    expect(apertureRatio).toBeGreaterThan(0.37);
  });

  test('keeps the narrow opening of a relaxed face', () => {
    const relaxed = { lowerLidGap: RAISED_LOWER_LID_GAP };

    const { apertureRatio } = analyzeFeatures({ aperture: 0.33 }, relaxed).measurements;

    expect(apertureRatio).toBeLessThan(0.34);
  });

  test('does not read the tilt of a lowered head as an upturn', () => {
    const face = { ...RELAXED_FACE, pitchDegrees: RELAXED_FACE.pitchDegrees - 18 };

    expect(analyzeFeatures({ tiltDegrees: 5.5 }, { face }).shapeScores.upturned).toBeLessThan(0.5);
  });
});

describe('the lid', () => {
  test('reads a line above the lashes as a crease', () => {
    expect(analyzeFeatures({}).measurements.lidType).toBe('crease');
  });

  test('reads smooth skin above the lashes as a monolid', () => {
    expect(
      analyzeFeatures({}, { lidTexture: measureTexture(SMOOTH_LID) }).measurements.lidType,
    ).toBe('monolid');
  });

  test('reads a fold that slopes over the outer lid as a hood', () => {
    const hoodedLid = createLid((height, x) =>
      height < 0.2 * x ? 0.7 : 0.5 * Math.exp(-height / 0.15),
    );

    expect(
      analyzeFeatures({}, { lidTexture: measureTexture(hoodedLid) }).measurements.lidType,
    ).toBe('hooded');
  });

  test('still finds the crease at a quarter of the light', () => {
    const lidTexture = measureTexture((point) => CREASED_LID(point) / 4);

    expect(analyzeFeatures({}, { lidTexture }).measurements.lidType).toBe('crease');
  });

  test('puts a monolid before a clear tilt', () => {
    const analysis = analyzeFeatures(
      { tiltDegrees: 8 },
      { lidTexture: measureTexture(SMOOTH_LID) },
    );

    expect(analysis.detectedEyeShape).toBe('monolid');
  });

  test('returns no crease points for a monolid', () => {
    const { eyes } = analyzeFeatures({}, { lidTexture: measureTexture(SMOOTH_LID) });

    expect(eyes[0]).not.toHaveProperty('creasePoints');
  });

  test('states no lid type for a very blurred photo', () => {
    const analysis = analyzeFeatures(
      {},
      { lidTexture: measureTexture(SMOOTH_LID), sharpness: 0.35 },
    );

    expect(analysis).toMatchObject({
      measurements: { lidType: null },
      shapeScores: { monolid: 0 },
    });
  });

  test('traces the crease at its height', () => {
    const middle = traceCreaseLine(sampleLidStrip(CREASED_LID, createEye('right')))[4]!;

    expect(middle.y - getLashLineY(middle.x)).toBeCloseTo(CREASE_HEIGHT, 2);
  });
});

describe('photo warnings', () => {
  test.each([
    ['a good photo', {}, []],
    ['a broad smile', { face: SMILING_FACE }, ['smile']],
    ['a turned head', { face: { ...RELAXED_FACE, yawDegrees: 25 } }, ['pose']],
    ['a lifted chin', { face: { ...RELAXED_FACE, pitchDegrees: 35 } }, ['pose']],
    [
      'small eyes, which are not also called blurred',
      { eyeWidthPixels: 30, sharpness: 0.38 },
      ['small'],
    ],
  ])('lists the warnings for %s', (_name, overrides, expected) => {
    expect(analyzeFeatures({}, overrides).photoQualityWarnings).toEqual(expected);
  });
});
