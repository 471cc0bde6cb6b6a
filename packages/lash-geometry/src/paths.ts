import { createCurve } from './curve';
import { tabulate } from './math';
import type { Point, Rect } from './types';

const CURVE_SEGMENT_COUNT = 36;

export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function formatViewBox({ x, y, width, height }: Rect): string {
  return `${x} ${y} ${width} ${height}`;
}

export function buildPolylinePath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Closes the area between two edges that run in the same direction. */
export function buildAreaPath(firstEdge: readonly Point[], secondEdge: readonly Point[]): string {
  return `${buildPolylinePath([...firstEdge, ...[...secondEdge].reverse()])}Z`;
}

export function sampleCurve(points: readonly Point[]): Point[] {
  return tabulate(CURVE_SEGMENT_COUNT, createCurve(points));
}

/** Returns an open, smooth path through three or more points. */
export function buildCurvePath(points: readonly Point[]): string {
  return buildPolylinePath(sampleCurve(points));
}

export function buildEllipsePath(center: Point, radiusX: number, radiusY = radiusX): string {
  const left = formatPoint({ x: center.x - radiusX, y: center.y });
  const right = formatPoint({ x: center.x + radiusX, y: center.y });
  const arc = `A${radiusX} ${radiusY} 0 1 0 `;
  return `M${left}${arc}${right}${arc}${left}Z`;
}
