import { getEyeCrop, getHeadRoll } from './eyes';
import { getBounds } from './math';
import { createDefaultEyes, createVectorEye } from './vectorEye/anatomy';

const PHOTO_SIZE = { width: 1200, height: 1600 };

describe('getEyeCrop', () => {
  it('has the requested aspect ratio', () => {
    const { width, height } = getEyeCrop(createDefaultEyes(PHOTO_SIZE), PHOTO_SIZE, 2.6);
    expect(width / height).toBeCloseTo(2.6);
  });

  it('stays inside the photo for an eye near its corner', () => {
    const crop = getEyeCrop([createVectorEye('right', { x: 80, y: 30 }, 5)], PHOTO_SIZE, 1.4);
    expect(crop).toMatchObject({ x: 0, y: 0 });
  });

  it('keeps the whole lid of a close-up in a tall crop', () => {
    const eye = createVectorEye('left', { x: 400, y: 200 }, 22);
    const lid = getBounds(eye.upperLidPoints);
    const crop = getEyeCrop([eye], { width: 800, height: 400 }, 0.75);
    expect(crop.x).toBeLessThan(lid.x);
    expect(crop.x + crop.width).toBeGreaterThan(lid.x + lid.width);
  });
});

describe('getHeadRoll', () => {
  const leftEye = createVectorEye('left', { x: 200, y: 200 });
  const rightEye = createVectorEye('right', { x: 100, y: 100 });

  it('is the angle between the irises, in either order', () => {
    expect(getHeadRoll([leftEye, rightEye])).toBeCloseTo(Math.PI / 4);
    expect(getHeadRoll([rightEye, leftEye])).toBeCloseTo(Math.PI / 4);
  });

  it('is 0 for one eye', () => {
    expect(getHeadRoll([leftEye])).toBe(0);
  });
});
