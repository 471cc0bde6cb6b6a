import type { Point } from '../geometry';
import { clampValue, createRange, findMaximum, getMean } from '../statistics';
import {
  COLUMN_POSITIONS,
  getDerivatives,
  type LidStrip,
  ROW_HEIGHTS,
  ROW_SPACING,
} from './lidStrip';

/** A crease's height above the lash line, as a parabola around the middle of the eye. */
interface CreaseCurve {
  height: number;
  slope: number;
  bend: number;
}

const CANDIDATE_CURVES: CreaseCurve[] = createRange(0.07, 0.28, 22).flatMap((height) =>
  createRange(-0.15, 0.15, 5).flatMap((slope) =>
    [-0.4, -0.2, 0].map((bend) => ({ height, slope, bend })),
  ),
);
const SEARCHED_COLUMNS = createRange(10, 32, 12);
const DRAWN_COLUMNS = createRange(4, 36, 9);
const MIN_HEIGHT = 0.04;

function getCurveHeight({ height, slope, bend }: CreaseCurve, column: number): number {
  const offset = COLUMN_POSITIONS[column]! - 0.5;
  return Math.max(MIN_HEIGHT, height + slope * offset + bend * offset ** 2);
}

function getLineStrength(strip: LidStrip, curve: CreaseCurve): number {
  return getMean(
    SEARCHED_COLUMNS.map((column) => {
      const row = Math.round((getCurveHeight(curve, column) - ROW_HEIGHTS[0]!) / ROW_SPACING);
      return getDerivatives(strip, column, clampValue(row, 1, ROW_HEIGHTS.length - 2)).curvature;
    }),
  );
}

/** Returns the darkest line above the lashes in the eye's frame, from the outer end inwards. */
export function traceCreaseLine(strip: LidStrip): Point[] {
  const scoredCurves = CANDIDATE_CURVES.map((curve) => ({
    curve,
    strength: getLineStrength(strip, curve),
  }));
  const { curve } = findMaximum(scoredCurves, ({ strength }) => strength)!;
  return DRAWN_COLUMNS.map((column) => ({
    x: COLUMN_POSITIONS[column]!,
    y: strip.lashLine[column]! + getCurveHeight(curve, column),
  }));
}
