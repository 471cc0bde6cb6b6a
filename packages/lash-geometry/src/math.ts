import type { Point, Rect } from './types';

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function interpolate(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

/** Eases from 0 at start to 1 at end. */
export function smoothStep(start: number, end: number, value: number): number {
  const ratio = clamp((value - start) / (end - start), 0, 1);
  return ratio * ratio * (3 - 2 * ratio);
}

/** Interpolates values that are evenly spaced over positions 0 to 1, clamping at both ends. */
export function sampleTable(values: readonly number[], position: number): number {
  const exactIndex = clamp(position, 0, 1) * (values.length - 1);
  const index = Math.floor(exactIndex);
  const start = values[index] ?? 0;
  return start + ((values[index + 1] ?? start) - start) * (exactIndex - index);
}

/** Returns intervalCount + 1 evenly spaced samples of getValue over positions 0 to 1. */
export function tabulate<Value>(
  intervalCount: number,
  getValue: (position: number) => Value,
): Value[] {
  const values: Value[] = [];
  for (let index = 0; index <= intervalCount; index += 1) {
    values.push(getValue(index / intervalCount));
  }
  return values;
}

export function getBounds(points: readonly Point[]): Rect {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function getCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

/** Grows rect about its center until it has aspectRatio (width over height). */
export function expandToAspectRatio(rect: Rect, aspectRatio: number): Rect {
  const width = Math.max(rect.width, rect.height * aspectRatio);
  const height = width / aspectRatio;
  const center = getCenter(rect);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}
