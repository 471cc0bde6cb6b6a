import type { Point } from '../../types/api.generated';
import { getMean } from './statistics';

export type { Point };

/** A local coordinate system in photo pixels. The axes are perpendicular and equally long. */
export interface Frame {
  origin: Point;
  xAxis: Point;
  yAxis: Point;
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getCentroid(points: Point[]): Point {
  return { x: getMean(points.map(({ x }) => x)), y: getMean(points.map(({ y }) => y)) };
}

export function getDirectionRadians(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns a frame whose unit is `size` pixels, turned clockwise by `angleRadians`. */
export function createFrame(origin: Point, size: number, angleRadians: number): Frame {
  const xAxis = { x: size * Math.cos(angleRadians), y: size * Math.sin(angleRadians) };
  return { origin, xAxis, yAxis: { x: -xAxis.y, y: xAxis.x } };
}

export function getFrameSize({ xAxis }: Frame): number {
  return Math.hypot(xAxis.x, xAxis.y);
}

export function mapToPhoto({ origin, xAxis, yAxis }: Frame, { x, y }: Point): Point {
  return { x: origin.x + x * xAxis.x + y * yAxis.x, y: origin.y + x * xAxis.y + y * yAxis.y };
}

export function mapToFrame(frame: Frame, point: Point): Point {
  const { x, y } = subtractPoints(point, frame.origin);
  const squaredSize = getFrameSize(frame) ** 2;
  return {
    x: (x * frame.xAxis.x + y * frame.xAxis.y) / squaredSize,
    y: (x * frame.yAxis.x + y * frame.yAxis.y) / squaredSize,
  };
}

/** Converts `child`, which is given in the coordinates of `parent`, to photo pixels. */
export function composeFrames(parent: Frame, child: Frame): Frame {
  const axes = { ...parent, origin: { x: 0, y: 0 } };
  return {
    origin: mapToPhoto(parent, child.origin),
    xAxis: mapToPhoto(axes, child.xAxis),
    yAxis: mapToPhoto(axes, child.yAxis),
  };
}

/** Returns y at `x` on a polyline that is sorted by x. Beyond its ends, y is constant. */
export function interpolatePolyline(points: Point[], x: number): number {
  const endIndex = points.findIndex((point) => point.x >= x);
  if (endIndex <= 0) return points.at(endIndex)!.y;
  const start = points[endIndex - 1]!;
  const end = points[endIndex]!;
  return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
}
