import { IDENTITY_TRANSFORM, transformEye } from '../eyes';
import { getBounds } from '../math';
import type { Curl, Eye, LashDesign, Point, Texture } from '../types';
import { createVectorEye } from '../vectorEye/anatomy';
import { buildEyeLashes, type EyeLashOptions } from './buildLashes';

const EYE_CENTER = { x: 500, y: 400 };
const PIXELS_PER_MM = 5;
const LEFT_EYE = createVectorEye('left', EYE_CENTER, PIXELS_PER_MM);
const RIGHT_EYE = createVectorEye('right', EYE_CENTER, PIXELS_PER_MM);
const CAT_EYE_LENGTHS = [7, 8, 9, 10, 12, 14, 15];

function createDesign(
  lengthsMm: number[],
  fields: Partial<LashDesign> = {},
  curl: Curl = 'C',
): LashDesign {
  const zones = lengthsMm.map((lengthMm, index) => ({
    index: index + 1,
    lengthMm,
    curl,
    thicknessMm: 0.07,
  }));
  return { zones, rightEyeZones: null, texture: 'volume', method: 'extensions', ...fields };
}

/** Reads each fibre's root and tip back from the path data, in photo pixels. */
function listFibres(options: Partial<EyeLashOptions>) {
  const { shapes, transform = '' } = buildEyeLashes({
    eye: LEFT_EYE,
    design: createDesign(CAT_EYE_LENGTHS),
    ...options,
  });
  const [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0] = transform
    .slice('matrix('.length, -1)
    .split(' ')
    .map(Number);
  const toPhotoPoint = (x: number, y: number) => ({ x: a * x + c * y + e, y: b * x + d * y + f });
  const outlines = shapes.flatMap((shape) => shape.d.match(/M[-\d ]+c[-\d ]+z/g) ?? []);
  return outlines.map((outline) => {
    const [x = 0, y = 0, , , , , tipX = 0, tipY = 0] = outline
      .slice(1, -1)
      .split(/[ c]/)
      .map(Number);
    const root = toPhotoPoint(x, y);
    const tip = toPhotoPoint(x + tipX, y + tipY);
    return { root, tip, length: Math.hypot(tip.x - root.x, tip.y - root.y) };
  });
}

function getLongestFibre(options: Partial<EyeLashOptions>) {
  return listFibres(options).reduce((longest, fibre) =>
    fibre.length > longest.length ? fibre : longest,
  );
}

function getTipHeight(design: LashDesign): number {
  return EYE_CENTER.y - getBounds(listFibres({ design }).map(({ tip }) => tip)).y;
}

function getDistanceToLid({ upperLidPoints }: Eye, point: Point): number {
  const samples = upperLidPoints.slice(1).flatMap((end, index) => {
    const start = upperLidPoints[index] ?? end;
    return Array.from({ length: 21 }, (_, step) => ({
      x: start.x + ((end.x - start.x) * step) / 20,
      y: start.y + ((end.y - start.y) * step) / 20,
    }));
  });
  return Math.min(...samples.map(({ x, y }) => Math.hypot(x - point.x, y - point.y)));
}

describe('buildEyeLashes', () => {
  it('draws the same paths for the same seed', () => {
    expect(listFibres({ seed: 7 })).toEqual(listFibres({ seed: 7 }));
  });

  it('draws other paths for another seed', () => {
    expect(listFibres({ seed: 7 })).not.toEqual(listFibres({ seed: 8 }));
  });

  it.each([false, true])(
    'roots every fibre within 1.5 mm of the lid (isMirrored: %s)',
    (isMirrored) => {
      const distances = listFibres({ isMirrored }).map(({ root }) =>
        getDistanceToLid(LEFT_EYE, root),
      );
      expect(Math.max(...distances) / PIXELS_PER_MM).toBeLessThan(1.5);
    },
  );

  it("puts a cat-eye's longest fibre at the outer corner of each eye", () => {
    expect(getLongestFibre({ eye: LEFT_EYE }).root.x).toBeGreaterThan(EYE_CENTER.x + 40);
    expect(getLongestFibre({ eye: RIGHT_EYE }).root.x).toBeLessThan(EYE_CENTER.x - 40);
  });

  it('moves the longest fibre to the inner corner when mirrored', () => {
    expect(getLongestFibre({ isMirrored: true }).root.x).toBeLessThan(EYE_CENTER.x - 40);
  });

  it('scales the fibres with the iris', () => {
    const largerEye = createVectorEye('left', EYE_CENTER, 2 * PIXELS_PER_MM);
    expect(getLongestFibre({ eye: largerEye }).length / getLongestFibre({}).length).toBeCloseTo(
      2,
      1,
    );
  });

  it('turns the fibres with the head', () => {
    const rolledEye = transformEye(LEFT_EYE, { ...IDENTITY_TRANSFORM, rotation: 30 });
    const getAngle = ({ root, tip }: { root: Point; tip: Point }) =>
      Math.atan2(tip.y - root.y, tip.x - root.x);
    const rolledFibre = getLongestFibre({ eye: rolledEye, headRoll: Math.PI / 6 });
    expect(getAngle(rolledFibre) - getAngle(getLongestFibre({}))).toBeCloseTo(Math.PI / 6, 1);
  });

  it('lifts the tips higher with each stronger curl', () => {
    const heights = (['J', 'B', 'C', 'CC', 'D'] as const).map((curl) =>
      getTipHeight(createDesign([12, 12, 12], {}, curl)),
    );
    heights
      .slice(1)
      .forEach((height, index) => expect(height).toBeGreaterThan(heights[index] ?? Infinity));
  });

  it('raises the tips by over 1 mm when the middle zone grows by 4 mm', () => {
    const rise =
      getTipHeight(createDesign([10, 10, 10, 14, 10, 10, 10])) -
      getTipHeight(createDesign([10, 10, 10, 10, 10, 10, 10]));
    expect(rise / PIXELS_PER_MM).toBeGreaterThan(1);
  });

  it('leaves the inner half unchanged when the outermost zone changes', () => {
    const listInnerFibres = (lengthsMm: number[]) =>
      listFibres({ design: createDesign(lengthsMm) }).filter(({ root }) => root.x < EYE_CENTER.x);
    expect(listInnerFibres([7, 8, 9, 10, 12, 14, 9])).toEqual(listInnerFibres(CAT_EYE_LENGTHS));
  });

  it('uses rightEyeZones for the right eye only', () => {
    const design = createDesign([8, 8, 8], { rightEyeZones: createDesign([16, 16, 16]).zones });
    const leftLength = getLongestFibre({ eye: LEFT_EYE, design }).length;
    expect(getLongestFibre({ eye: RIGHT_EYE, design }).length).toBeGreaterThan(1.7 * leftLength);
  });

  it.each(['extensions', 'clusters'] as const)('draws each texture of %s differently', (method) => {
    const textures: Texture[] = ['classic', 'hybrid', 'volume', 'wispy', 'wet'];
    const fibreCounts = textures.map(
      (texture) => listFibres({ design: createDesign([10, 12, 14], { texture, method }) }).length,
    );
    expect(new Set(fibreCounts).size).toBe(textures.length);
  });

  it.each(['unknown', 'constructor'])(
    'draws the texture alone for the overlayAsset "%s"',
    (overlayAsset) => {
      expect(listFibres({ design: createDesign(CAT_EYE_LENGTHS, { overlayAsset }) })).toEqual(
        listFibres({}),
      );
    },
  );

  it('draws under half the fibres for a thumbnail', () => {
    expect(listFibres({ detail: 'thumbnail' }).length).toBeLessThan(listFibres({}).length / 2);
  });

  it('emits only finite numbers for a lid whose points coincide', () => {
    const eye = { ...LEFT_EYE, upperLidPoints: [EYE_CENTER, EYE_CENTER, EYE_CENTER] };
    const group = buildEyeLashes({ eye, design: createDesign(CAT_EYE_LENGTHS) });
    expect(JSON.stringify(group)).not.toMatch(/NaN|Infinity/);
  });
});
