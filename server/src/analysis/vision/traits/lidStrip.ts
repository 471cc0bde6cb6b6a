import { interpolatePolyline, mapToFrame } from '../geometry';
import { type EyeLandmarks, getEyeFrame } from '../landmarks/eyeLandmarks';
import { type LumaSampler, toLogLuma } from '../lumaSampler';
import { clampValue, createRange, getSum } from '../statistics';

/** The skin above the lash line, straightened so that the lash line is one row. */
export interface LidStrip {
  /** The lash line's y in the eye's frame, per column. */
  lashLine: number[];
  /** Smoothed log luma, as [column][row]. */
  values: number[][];
}

/** x of each column in the eye's frame, from the outer to the inner corner. */
export const COLUMN_POSITIONS = createRange(0, 1, 41);
/** The height of each row above the lash line, in eye widths. */
export const ROW_HEIGHTS = createRange(-0.06, 0.38, 45);
export const ROW_SPACING = 0.01;

const ROW_SMOOTHING_SIGMA = 1.3;
const COLUMN_SMOOTHING_SIGMA = 1;
const SMOOTHING_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

function smoothValues(values: number[], sigma: number): number[] {
  const weights = SMOOTHING_OFFSETS.map((offset) => Math.exp(-(offset ** 2) / (2 * sigma ** 2)));
  const weightSum = getSum(weights);
  return values.map((_, index) => {
    let sum = 0;
    for (let tap = 0; tap < weights.length; tap += 1) {
      const sourceIndex = clampValue(index + SMOOTHING_OFFSETS[tap]!, 0, values.length - 1);
      sum += values[sourceIndex]! * weights[tap]!;
    }
    return sum / weightSum;
  });
}

function transposeGrid(grid: number[][]): number[][] {
  return grid[0]!.map((_, index) => grid.map((line) => line[index]!));
}

export function sampleLidStrip(sampleLuma: LumaSampler, eye: EyeLandmarks): LidStrip {
  const frame = getEyeFrame(eye);
  const upperLid = eye.upperLid.map((point) => mapToFrame(frame, point));
  const lashLine = COLUMN_POSITIONS.map((x) => interpolatePolyline(upperLid, x));
  const rows = ROW_HEIGHTS.map((height) =>
    COLUMN_POSITIONS.map((x, column) =>
      toLogLuma(sampleLuma({ x, y: lashLine[column]! + height })),
    ),
  );
  const columns = transposeGrid(rows.map((row) => smoothValues(row, COLUMN_SMOOTHING_SIGMA)));
  return { lashLine, values: columns.map((column) => smoothValues(column, ROW_SMOOTHING_SIGMA)) };
}

/** `curvature` is vertical, and positive on a dark line. */
export function getDerivatives({ values }: LidStrip, column: number, row: number) {
  const line = values[column]!;
  const outerLine = values[column - 1] ?? line;
  const innerLine = values[column + 1] ?? line;
  return {
    upward: (line[row + 1]! - line[row - 1]!) / 2,
    inward: (innerLine[row]! - outerLine[row]!) / 2,
    curvature: line[row + 1]! + line[row - 1]! - 2 * line[row]!,
  };
}
