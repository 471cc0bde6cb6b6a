import {
  createDefaultEyes,
  getLidCenter,
  IDENTITY_TRANSFORM,
  IDENTITY_TRANSFORMS,
} from '@lashline/lash-geometry';
import {
  applyAdjustment,
  createAdjustmentTarget,
  MAXIMUM_SCALE,
  MINIMUM_SCALE,
  selectEyes,
} from './adjustment';

const PHOTO_SIZE = { width: 1200, height: 1600 };
const EYES = createDefaultEyes(PHOTO_SIZE);
const [LEFT_X = 0, RIGHT_X = 0] = EYES.map((eye) => getLidCenter(eye).x);
const DETECTED_PAIR = createAdjustmentTarget(EYES, false, PHOTO_SIZE);
const RIGID_PAIR = createAdjustmentTarget(EYES, true, PHOTO_SIZE);

describe('applyAdjustment', () => {
  it('leaves the other eye alone', () => {
    const target = createAdjustmentTarget(selectEyes(EYES, 'left'), false, PHOTO_SIZE);
    expect(applyAdjustment(IDENTITY_TRANSFORMS, { x: 5, y: -3 }, target)).toEqual({
      left: { ...IDENTITY_TRANSFORM, x: 5, y: -3 },
      right: IDENTITY_TRANSFORM,
    });
  });

  it('scales and turns detected lids where they are', () => {
    const { left } = applyAdjustment(
      IDENTITY_TRANSFORMS,
      { scale: 2, rotation: 10 },
      DETECTED_PAIR,
    );
    expect(left).toEqual({ ...IDENTITY_TRANSFORM, scale: 2, rotation: 10 });
  });

  it('spreads a rigid pair as it grows', () => {
    const { left, right } = applyAdjustment(IDENTITY_TRANSFORMS, { scale: 2 }, RIGID_PAIR);
    expect(LEFT_X + left.x - (RIGHT_X + right.x)).toBeCloseTo(2 * (LEFT_X - RIGHT_X));
  });

  it('turns a rigid pair about its midpoint', () => {
    const { left, right } = applyAdjustment(IDENTITY_TRANSFORMS, { rotation: 90 }, RIGID_PAIR);
    expect(left.y).toBeCloseTo((LEFT_X - RIGHT_X) / 2);
    expect(right.y).toBeCloseTo(-left.y);
  });

  it.each([
    [100, MAXIMUM_SCALE],
    [0.01, MINIMUM_SCALE],
  ])('limits a scale of %d to %d', (scale, expectedScale) => {
    expect(applyAdjustment(IDENTITY_TRANSFORMS, { scale }, DETECTED_PAIR).left.scale).toBeCloseTo(
      expectedScale,
    );
  });

  it("stops a lid at the photo's edge", () => {
    const { left } = applyAdjustment(IDENTITY_TRANSFORMS, { x: 5000 }, DETECTED_PAIR);
    expect(LEFT_X + left.x).toBe(PHOTO_SIZE.width);
  });
});
