import { RADIANS_PER_DEGREE } from '../math';
import type { Point } from '../types';
import type { Cubic } from './curls';

/** Path data is in whole hundredths of a millimetre, because integers format fastest. */
export const PATH_UNITS_PER_MM = 100;

/** One lash in the lid frame: millimetres, x towards the outer corner, y up. */
export interface Fibre {
  root: Point;
  lengthMm: number;
  widthMm: number;
  curlCubic: Cubic;
  /** Turn from the camera axis towards the outer corner. */
  azimuthDegrees: number;
  /** Lean about the camera axis towards the outer corner. */
  rollDegrees: number;
  /** Angle above the horizontal at the root. */
  elevationDegrees: number;
}

/**
 * Returns the fibre as the camera sees it, relative to its root. Elevation, azimuth, roll and the
 * projection are all linear, so one matrix maps the control points of the side view.
 */
export function projectFibre(fibre: Fibre, spreadDegrees = 0, lengthScale = 1): Cubic {
  const length = fibre.lengthMm * lengthScale;
  const elevation = fibre.elevationDegrees * RADIANS_PER_DEGREE;
  const roll = (fibre.rollDegrees + spreadDegrees * 0.4) * RADIANS_PER_DEGREE;
  const lateral = Math.sin((fibre.azimuthDegrees + spreadDegrees * 0.75) * RADIANS_PER_DEGREE);
  const elevationCos = Math.cos(elevation) * length;
  const elevationSin = Math.sin(elevation) * length;
  const rollCos = Math.cos(roll);
  const rollSin = Math.sin(roll);
  const forwardX = elevationCos * lateral * rollCos + elevationSin * rollSin;
  const forwardY = elevationSin * rollCos - elevationCos * lateral * rollSin;
  const upX = elevationCos * rollSin - elevationSin * lateral * rollCos;
  const upY = elevationCos * rollCos + elevationSin * lateral * rollSin;
  const { x1, y1, x2, y2, x3, y3 } = fibre.curlCubic;
  return {
    x1: x1 * forwardX + y1 * upX,
    y1: x1 * forwardY + y1 * upY,
    x2: x2 * forwardX + y2 * upX,
    y2: x2 * forwardY + y2 * upY,
    x3: x3 * forwardX + y3 * upX,
    y3: x3 * forwardY + y3 * upY,
  };
}

/** Shifts the tip by offset, bending the fibre progressively from the root. */
export function bendCubic(cubic: Cubic, offset: Point): Cubic {
  return {
    x1: cubic.x1 + offset.x * 0.15,
    y1: cubic.y1 + offset.y * 0.15,
    x2: cubic.x2 + offset.x * 0.75,
    y2: cubic.y2 + offset.y * 0.75,
    x3: cubic.x3 + offset.x,
    y3: cubic.y3 + offset.y,
  };
}

/**
 * Returns a closed outline that tapers from widthMm at the root to a point. Both edges are offset
 * along the chord's normal, so all outlines share one winding and can be merged into one path.
 */
export function buildFibreOutline(root: Point, cubic: Cubic, widthMm: number): string {
  const { round } = Math;
  const x1 = cubic.x1 * PATH_UNITS_PER_MM;
  const y1 = cubic.y1 * PATH_UNITS_PER_MM;
  const x2 = cubic.x2 * PATH_UNITS_PER_MM;
  const y2 = cubic.y2 * PATH_UNITS_PER_MM;
  const tipX = round(cubic.x3 * PATH_UNITS_PER_MM);
  const tipY = round(cubic.y3 * PATH_UNITS_PER_MM);
  const normalScale = (widthMm * PATH_UNITS_PER_MM) / (Math.sqrt(tipX * tipX + tipY * tipY) || 1);
  const normalX = -tipY * normalScale;
  const normalY = tipX * normalScale;
  const startX = round(root.x * PATH_UNITS_PER_MM - normalX / 2);
  const startY = round(root.y * PATH_UNITS_PER_MM - normalY / 2);
  // The second curve is relative to the tip and returns one width away from the first.
  return (
    `M${startX} ${startY}c${round(x1)} ${round(y1)} ${round(x2)} ${round(y2)} ${tipX} ${tipY} ` +
    `${round(x2 - tipX + normalX)} ${round(y2 - tipY + normalY)} ` +
    `${round(x1 - tipX + normalX * 1.1)} ${round(y1 - tipY + normalY * 1.1)} ` +
    `${round(normalX - tipX)} ${round(normalY - tipY)}z`
  );
}
