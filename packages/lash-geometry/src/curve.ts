import { interpolate, sampleTable, tabulate } from './math';
import type { Point } from './types';

/** Maps normalised arc length (0 to 1) to a point. */
export type Curve = (position: number) => Point;

const SAMPLE_COUNT = 48;

/** Extends the end of values along its curvature, so that the spline does not flatten there. */
function extrapolateEnd([first = 0, second = first, third = second]: number[]): number {
  return 2.5 * first - 2 * second + 0.5 * third;
}

/** Samples the Catmull-Rom spline through values at evenly spaced parameters. */
function sampleSpline(values: number[]): number[] {
  const knots = [extrapolateEnd(values), ...values, extrapolateEnd([...values].reverse())];
  return tabulate(SAMPLE_COUNT, (position) => {
    const exactIndex = position * (values.length - 1);
    const index = Math.min(Math.floor(exactIndex), values.length - 2);
    const t = exactIndex - index;
    const [before = 0, start = 0, end = 0, after = 0] = knots.slice(index, index + 4);
    const quadratic = 2 * before - 5 * start + 4 * end - after;
    const cubic = 3 * (start - end) + after - before;
    return start + 0.5 * t * (end - before + t * (quadratic + t * cubic));
  });
}

/** Returns the spline parameters that divide the sampled curve into equal arc lengths. */
function getEvenParameters(xSamples: number[], ySamples: number[]): number[] {
  let totalLength = 0;
  const arcLengths = xSamples.map((x, index) => {
    const y = ySamples[index] ?? 0;
    totalLength += Math.hypot(x - (xSamples[index - 1] ?? x), y - (ySamples[index - 1] ?? y));
    return totalLength;
  });
  let endIndex = 1;
  return tabulate(SAMPLE_COUNT, (position) => {
    const targetLength = position * totalLength;
    while ((arcLengths[endIndex] ?? Infinity) < targetLength) endIndex += 1;
    const startLength = arcLengths[endIndex - 1] ?? 0;
    const segmentLength = (arcLengths[endIndex] ?? totalLength) - startLength;
    const ratio = segmentLength > 0 ? (targetLength - startLength) / segmentLength : 0;
    return interpolate(endIndex - 1, endIndex, ratio) / SAMPLE_COUNT;
  });
}

/** Fits a smooth curve through three or more points. Evaluating it takes constant time. */
export function createCurve(points: readonly Point[]): Curve {
  const xSamples = sampleSpline(points.map((point) => point.x));
  const ySamples = sampleSpline(points.map((point) => point.y));
  const parameters = getEvenParameters(xSamples, ySamples);
  const xTable = parameters.map((parameter) => sampleTable(xSamples, parameter));
  const yTable = parameters.map((parameter) => sampleTable(ySamples, parameter));
  return (position) => ({ x: sampleTable(xTable, position), y: sampleTable(yTable, position) });
}
