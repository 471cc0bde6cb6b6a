import { clamp, interpolate, sampleTable, smoothStep, tabulate } from '../math';
import { getJitter, type Random } from '../random';
import type { Zone } from '../types';
import { getCurlCubic } from './curls';
import type { Fibre } from './fibre';
import type { LashLine } from './lashLine';

// Degrees at evenly spaced positions from the inner to the outer corner.
const AZIMUTH_DEGREES = [-14, -11, -7, 0, 7, 15, 23, 32, 40, 49, 58];
const ROLL_DEGREES = [-16, -13, -10, -5, -1, 3, 6, 9, 11, 13, 15];
const ELEVATION_DEGREES = [-12, -12, -13, -13, -14, -14, -14, -14, -15, -14, -13];

const JITTER = { azimuthDegrees: 13, rollDegrees: 6, elevationDegrees: 6, width: 0.2, zone: 0.03 };
/** Low-frequency noise that makes neighbouring fibres lean together, so that tips form groups. */
const GROUPING = { rollDegrees: 5, rollIntervalCount: 24, length: 0.04, lengthIntervalCount: 19 };
/** Fibres at the inner corner are shorter and finer than their zone. */
const INNER_TAPER = { lengthScale: 0.62, widthScale: 0.55, end: 0.22 };
/** Drawn width: a camera blurs a fibre to more than its diameter. */
const BASE_WIDTH_MM = 0.06;
const WIDTH_PER_THICKNESS = 0.8;
const INTERVAL_COUNT = 96;

export interface FibreFieldOptions {
  lashLine: LashLine;
  zones: readonly Zone[];
  random: Random;
  sweepDegrees: number;
  widthScale: number;
}

/**
 * Creates the fibre that the map prescribes at position (0 inner, 1 outer), rootOffsetMm above the
 * lid. jitterScale multiplies its random deviation in direction.
 */
export type FibreField = (position: number, rootOffsetMm: number, jitterScale: number) => Fibre;

/** The count of random values drawn is independent of zones, so editing one zone moves no other. */
export function createFibreField(options: FibreFieldOptions): FibreField {
  const { lashLine, zones, random, sweepDegrees, widthScale } = options;
  const [firstZone] = zones;
  if (!firstZone) throw new RangeError('zones must contain at least one zone');

  const rollNoise = tabulate(GROUPING.rollIntervalCount, () => random() * 2 - 1);
  const lengthNoise = tabulate(GROUPING.lengthIntervalCount, () => random() * 2 - 1);
  const zoneLengths = zones.map((zone) => zone.lengthMm);
  const lengthTable = tabulate(INTERVAL_COUNT, (position) => {
    const zoneCenterPosition = (position * zones.length - 0.5) / Math.max(zones.length - 1, 1);
    return (
      sampleTable(zoneLengths, zoneCenterPosition) *
      (1 + GROUPING.length * sampleTable(lengthNoise, position))
    );
  });

  return (position, rootOffsetMm, jitterScale) => {
    const zoneIndex = Math.floor((position + getJitter(random, JITTER.zone)) * zones.length);
    const zone = zones[clamp(zoneIndex, 0, zones.length - 1)] ?? firstZone;
    const taper = smoothStep(0, INNER_TAPER.end, position);
    const sweep = sweepDegrees * position;
    return {
      root: lashLine.getPoint(position, rootOffsetMm),
      lengthMm: sampleTable(lengthTable, position) * interpolate(INNER_TAPER.lengthScale, 1, taper),
      widthMm:
        (BASE_WIDTH_MM + zone.thicknessMm * WIDTH_PER_THICKNESS) *
        interpolate(INNER_TAPER.widthScale, 1, taper) *
        (widthScale + getJitter(random, JITTER.width)),
      curlCubic: getCurlCubic(zone.curl, random()),
      azimuthDegrees:
        sampleTable(AZIMUTH_DEGREES, position) +
        sweep +
        getJitter(random, JITTER.azimuthDegrees * jitterScale),
      rollDegrees:
        sampleTable(ROLL_DEGREES, position) +
        sweep / 2 +
        GROUPING.rollDegrees * sampleTable(rollNoise, position) +
        getJitter(random, JITTER.rollDegrees * jitterScale),
      elevationDegrees:
        sampleTable(ELEVATION_DEGREES, position) +
        sweep / 2 +
        getJitter(random, JITTER.elevationDegrees * jitterScale),
    };
  };
}
