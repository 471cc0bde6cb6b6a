import { interpolate, RADIANS_PER_DEGREE, smoothStep } from '../math';
import { buildPolylinePath } from '../paths';
import type { Curl, Point } from '../types';

/** The control points of a cubic Bézier curve that starts at the origin. */
export interface Cubic {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  x3: number;
  y3: number;
}

interface CurlProfile {
  rootLiftDegrees: number;
  /** Change of elevation from root to tip. */
  turnDegrees: number;
  /** Maps a fraction of the length to the fraction of the turn made so far. */
  getTurnRatio(fraction: number): number;
}

const CURL_PROFILES: Record<Curl, CurlProfile> = {
  J: { rootLiftDegrees: 12, turnDegrees: 60, getTurnRatio: (fraction) => fraction ** 1.15 },
  B: { rootLiftDegrees: 7, turnDegrees: 80, getTurnRatio: (fraction) => fraction ** 1.1 },
  C: { rootLiftDegrees: 2, turnDegrees: 100, getTurnRatio: (fraction) => fraction ** 1.05 },
  CC: { rootLiftDegrees: 1, turnDegrees: 112, getTurnRatio: (fraction) => fraction },
  D: { rootLiftDegrees: 0, turnDegrees: 126, getTurnRatio: (fraction) => fraction ** 0.95 },
  L: {
    rootLiftDegrees: 16,
    turnDegrees: 62,
    getTurnRatio: (fraction) => interpolate(smoothStep(0.22, 0.45, fraction), fraction, 0.1),
  },
};

const STEP_COUNT = 12;
/** Fibres of one tray differ slightly in curl. */
const TURN_SCALES = [0.95, 0.98, 1, 1.02, 1.05];

/** Integrates a fibre of length 1 in side view: x points away from the lid and y points up. */
function integrateProfile(profile: CurlProfile, turnScale: number): Point[] {
  let point = { x: 0, y: 0 };
  const points = [point];
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const turnDegrees = profile.turnDegrees * profile.getTurnRatio((step + 0.5) / STEP_COUNT);
    const elevation = (profile.rootLiftDegrees + turnDegrees * turnScale) * RADIANS_PER_DEGREE;
    point = {
      x: point.x + Math.cos(elevation) / STEP_COUNT,
      y: point.y + Math.sin(elevation) / STEP_COUNT,
    };
    points.push(point);
  }
  return points;
}

/** Returns the cubic through the points at 1/3, 2/3 and the end of the profile. */
function fitCubic(points: Point[]): Cubic {
  const getThird = (index: number) => points[(index * STEP_COUNT) / 3] ?? { x: 0, y: 0 };
  const [first, second, tip] = [getThird(1), getThird(2), getThird(3)];
  return {
    x1: 3 * first.x - 1.5 * second.x + tip.x / 3,
    y1: 3 * first.y - 1.5 * second.y + tip.y / 3,
    x2: 3 * second.x - 1.5 * first.x - (5 * tip.x) / 6,
    y2: 3 * second.y - 1.5 * first.y - (5 * tip.y) / 6,
    x3: tip.x,
    y3: tip.y,
  };
}

const cubicCache = new Map<CurlProfile, Cubic[]>();

/** Returns the side view of a fibre of length 1. variation (0 to 1) selects its turn scale. */
export function getCurlCubic(curl: Curl, variation: number): Cubic {
  const profile = CURL_PROFILES[curl];
  const cubics = cubicCache.get(profile) ?? [];
  cubicCache.set(profile, cubics);
  const index = Math.floor(variation * TURN_SCALES.length);
  return (cubics[index] ??= fitCubic(integrateProfile(profile, TURN_SCALES[index] ?? 1)));
}

const ICON_SIZE = 24;
const ICON_FIBRE_LENGTH = 24;

/** Returns the curl's side profile as an open path, centred in a 24 x 24 box. */
export function buildCurlProfilePath(curl: Curl): string {
  const points = integrateProfile({ ...CURL_PROFILES[curl], rootLiftDegrees: -8 }, 1.15);
  const width = Math.max(...points.map((point) => point.x));
  const height = Math.max(...points.map((point) => point.y));
  return buildPolylinePath(
    points.map(({ x, y }) => ({
      x: ICON_SIZE / 2 + (x - width / 2) * ICON_FIBRE_LENGTH,
      y: ICON_SIZE / 2 - (y - height / 2) * ICON_FIBRE_LENGTH,
    })),
  );
}
