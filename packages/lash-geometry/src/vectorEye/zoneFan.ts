import { createCurve } from '../curve';
import { clamp, getBounds, interpolate, RADIANS_PER_DEGREE, tabulate } from '../math';
import { buildAreaPath } from '../paths';
import type { EyeSide, Point, Rect, Zone } from '../types';
import { getSideSign, UPPER_LID } from './anatomy';

const LID_RANGE = { start: 0.12, end: 0.99 };
const RAY_DEGREES = { inner: -44, outer: 52 };
const BASE_HEIGHT_MM = 6;
const HEIGHT_PER_LENGTH = 0.9;
const LENGTH_LABEL_INSET_MM = 2.9;
const CURL_LABEL_OFFSET_MM = 2;
const ARC_SEGMENT_COUNT = 6;
/** The bounds always fit this length, so that the diagram keeps its scale through most edits. */
const FRAMED_LENGTH_MM = 13;
const MARGIN_MM = 4.2;
/** The margin of tightBounds, which leaves no room for curl labels or longer lashes. */
const TIGHT_MARGIN_MM = 0.5;
const BOTTOM_MM = 10;

export interface ZoneSector {
  zone: Zone;
  path: string;
  rootCenter: Point;
  lengthLabelCenter: Point;
  curlLabelCenter: Point;
}

/** Lays out one sector per zone over the vector eye. A sector's height encodes its length. */
export function buildZoneFan(
  zones: readonly Zone[],
  side: EyeSide,
): { sectors: ZoneSector[]; bounds: Rect; tightBounds: Rect } {
  const lid = createCurve(UPPER_LID);
  const getHeight = (lengthMm: number) => BASE_HEIGHT_MM + lengthMm * HEIGHT_PER_LENGTH;
  const getRayPoint = (zoneOffset: number, distanceMm: number): Point => {
    const position = zoneOffset / zones.length;
    const root = lid(interpolate(LID_RANGE.start, LID_RANGE.end, position));
    const angle = interpolate(RAY_DEGREES.inner, RAY_DEGREES.outer, position) * RADIANS_PER_DEGREE;
    return {
      x: (root.x + Math.sin(angle) * distanceMm) * getSideSign(side),
      y: root.y - Math.cos(angle) * distanceMm,
    };
  };
  const buildArc = (index: number, distanceMm: number) =>
    tabulate(ARC_SEGMENT_COUNT, (ratio) => getRayPoint(index + ratio, distanceMm));

  const sectors = zones.map((zone, index) => {
    const heightMm = getHeight(zone.lengthMm);
    return {
      zone,
      path: buildAreaPath(buildArc(index, 0), buildArc(index, heightMm)),
      rootCenter: getRayPoint(index + 0.5, 0),
      lengthLabelCenter: getRayPoint(index + 0.5, heightMm - LENGTH_LABEL_INSET_MM),
      curlLabelCenter: getRayPoint(index + 0.5, heightMm + CURL_LABEL_OFFSET_MM),
    };
  });
  const computeBounds = (minLengthMm: number, marginMm: number) => {
    const outline = zones.flatMap((zone, index) =>
      buildArc(index, getHeight(Math.max(zone.lengthMm, minLengthMm)) + marginMm),
    );
    return getBounds([...outline, { x: 0, y: BOTTOM_MM }]);
  };
  return {
    sectors,
    bounds: computeBounds(FRAMED_LENGTH_MM, MARGIN_MM),
    tightBounds: computeBounds(0, TIGHT_MARGIN_MM),
  };
}

/** Returns the index of the sector whose center line passes closest to point. */
export function findNearestSectorIndex(sectors: readonly ZoneSector[], point: Point): number {
  const distances = sectors.map(({ rootCenter, curlLabelCenter }) => {
    const axisX = curlLabelCenter.x - rootCenter.x;
    const axisY = curlLabelCenter.y - rootCenter.y;
    const offsetX = point.x - rootCenter.x;
    const offsetY = point.y - rootCenter.y;
    const ratio = clamp((offsetX * axisX + offsetY * axisY) / (axisX ** 2 + axisY ** 2), 0, 1);
    return Math.hypot(offsetX - axisX * ratio, offsetY - axisY * ratio);
  });
  return distances.indexOf(Math.min(...distances));
}
