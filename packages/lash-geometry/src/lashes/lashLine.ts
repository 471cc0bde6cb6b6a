import { createCurve } from '../curve';
import { getLidCenter, getLidDirection, getPixelsPerMm } from '../eyes';
import { interpolate, sampleTable, tabulate } from '../math';
import type { Eye, Point } from '../types';
import { PATH_UNITS_PER_MM } from './fibre';

/** The part of the lid's arc length that carries lashes. */
const ROOT_START = 0.13;
const ROOT_END = 0.995;
const INTERVAL_COUNT = 32;
const TANGENT_STEP = 0.02;

/** The lashed part of a lid in the lid frame: millimetres, x towards the outer corner, y up. */
export interface LashLine {
  /** position runs from 0 (inner) to 1 (outer). offsetMm is measured away from the eye. */
  getPoint(position: number, offsetMm: number): Point;
  /** The SVG transform from path units to photo pixels. */
  photoTransform: string;
}

/** headRoll is in radians. isMirrored makes the outer corner the start of the line. */
export function createLashLine(eye: Eye, headRoll: number, isMirrored: boolean): LashLine {
  const origin = getLidCenter(eye);
  const pixelsPerMm = getPixelsPerMm(eye);
  const cos = Math.cos(headRoll);
  const sin = Math.sin(headRoll);
  const direction = getLidDirection(eye);
  const pointsRight = direction.x * cos + direction.y * sin >= 0;
  const sign = pointsRight === isMirrored ? -1 : 1;

  const lidPoints = eye.upperLidPoints.map(({ x, y }) => ({
    x: (sign * ((x - origin.x) * cos + (y - origin.y) * sin)) / pixelsPerMm,
    y: ((x - origin.x) * sin - (y - origin.y) * cos) / pixelsPerMm,
  }));
  const lid = createCurve(isMirrored ? lidPoints.reverse() : lidPoints);
  const samples = tabulate(INTERVAL_COUNT, (position) => {
    const lidPosition = interpolate(ROOT_START, ROOT_END, position);
    const before = lid(lidPosition - TANGENT_STEP);
    const after = lid(lidPosition + TANGENT_STEP);
    return { point: lid(lidPosition), slope: Math.atan2(after.y - before.y, after.x - before.x) };
  });
  const xTable = samples.map(({ point }) => point.x);
  const yTable = samples.map(({ point }) => point.y);
  const slopeTable = samples.map(({ slope }) => slope);

  const scale = pixelsPerMm / PATH_UNITS_PER_MM;
  const axes = [sign * cos, sign * sin, sin, -cos].map((value) => (value * scale).toFixed(7));
  return {
    getPoint(position, offsetMm) {
      const slope = sampleTable(slopeTable, position);
      return {
        x: sampleTable(xTable, position) - Math.sin(slope) * offsetMm,
        y: sampleTable(yTable, position) + Math.cos(slope) * offsetMm,
      };
    },
    photoTransform: `matrix(${axes.join(' ')} ${origin.x} ${origin.y})`,
  };
}
