import { expect, test } from 'vitest';
import { getAreaUnderCurve } from './metrics';
import { fitLeastSquares, fitLogistic, predictLinear } from './regression';

test('recovers the coefficients of a linear function', () => {
  const examples = [
    [0, 10],
    [1, 30],
    [2, 20],
    [3, 0],
  ].map((inputs) => ({
    inputs,
    target: 1 + 2 * inputs[0]! - 0.1 * inputs[1]!,
    weight: 1,
  }));

  expect(fitLeastSquares(examples)).toEqual({
    intercept: expect.closeTo(1),
    weights: [expect.closeTo(2), expect.closeTo(-0.1)],
  });
});

test('puts the logistic boundary midway between classes of unequal size', () => {
  const examples = [0, 0, 0, 0, 1].map((target) => ({ inputs: [4 * target], target, weight: 1 }));

  expect(predictLinear(fitLogistic(examples, 0.3), [2])).toBeCloseTo(0);
});

test('counts a tie as half in the area under the curve', () => {
  expect(getAreaUnderCurve([2, 3], [1, 2])).toBe(0.875);
});
