import { createCurve } from '../curve';
import { interpolate, tabulate } from '../math';
import { formatPoint } from '../paths';
import { createRandom, getJitter } from '../random';
import type { Point } from '../types';
import { BROW_BOTTOM, BROW_TOP, IRIS_CENTER, LOWER_LID } from './anatomy';

const BROW = { seed: 3, hairCount: 240, widthMm: 0.085 };
const IRIS = { seed: 11, fibreCount: 63, innerRadiusMm: 2.3, widthMm: 0.09 };
const LOWER_LASHES = { seed: 7, count: 33, start: 0.24, end: 0.95, widthMm: 0.075 };
const HAIR_BEND_MM = 0.25;
export const LOWER_LASH_OFFSET_MM = 0.55;

/** Returns a closed outline, pointed at both ends. angle is in radians, clockwise from +x. */
function buildHair(root: Point, angle: number, lengthMm: number, bendMm: number, widthMm: number) {
  const formatOffset = (alongMm: number, acrossMm: number) =>
    formatPoint({
      x: root.x + Math.cos(angle) * alongMm + Math.sin(angle) * acrossMm,
      y: root.y + Math.sin(angle) * alongMm - Math.cos(angle) * acrossMm,
    });
  const start = formatPoint(root);
  const firstEdge = `Q${formatOffset(lengthMm / 2, bendMm + widthMm)} ${formatOffset(lengthMm, 0)}`;
  return `M${start}${firstEdge}Q${formatOffset(lengthMm / 2, bendMm - widthMm)} ${start}Z`;
}

export function buildBrowHairs(): string {
  const random = createRandom(BROW.seed);
  const bottom = createCurve(BROW_BOTTOM);
  const top = createCurve(BROW_TOP);
  return tabulate(BROW.hairCount, (ratio) => {
    const position = 0.92 * ratio ** 0.9;
    const depth = random() * interpolate(0.4, 0.8, Math.min(position * 8, 1));
    const [start, end, ahead] = [bottom(position), top(position), bottom(position + 0.06)];
    // Hairs stand upright at the head of the brow and lie along it towards the tail.
    const lift = 1.05 * Math.exp(-7 * position) + (0.42 - 0.6 * depth) * (1 - position);
    const angle = Math.atan2(ahead.y - start.y, ahead.x - start.x) - lift + getJitter(random, 0.08);
    const root = { x: interpolate(start.x, end.x, depth), y: interpolate(start.y, end.y, depth) };
    return buildHair(root, angle, interpolate(2.6, 4.1, random()), HAIR_BEND_MM, BROW.widthMm);
  }).join('');
}

export function buildIrisFibres(): string {
  const random = createRandom(IRIS.seed);
  return tabulate(IRIS.fibreCount, (ratio) => {
    const angle = 2 * Math.PI * ratio + getJitter(random, 0.06);
    const root = {
      x: IRIS_CENTER.x + Math.cos(angle) * IRIS.innerRadiusMm,
      y: IRIS_CENTER.y + Math.sin(angle) * IRIS.innerRadiusMm,
    };
    return buildHair(root, angle, interpolate(1.8, 3.1, random()), 0, IRIS.widthMm);
  }).join('');
}

export function buildLowerLashes(): string {
  const random = createRandom(LOWER_LASHES.seed);
  const lid = createCurve(LOWER_LID);
  return tabulate(LOWER_LASHES.count, (ratio) => {
    const position = interpolate(LOWER_LASHES.start, LOWER_LASHES.end, ratio) + random() * 0.02;
    const { x, y } = lid(position);
    const angle = interpolate(1.95, 0.62, position) + getJitter(random, 0.22);
    const lengthMm = interpolate(0.7, 2.6, position) * interpolate(0.65, 1.15, random());
    const root = { x, y: y + LOWER_LASH_OFFSET_MM };
    return buildHair(root, angle, lengthMm, HAIR_BEND_MM, LOWER_LASHES.widthMm);
  }).join('');
}
