import type { Curl, Style, Texture } from '../types/api.generated';
import { getMaxLengthMm, getMean, getPeakPosition } from './zoneStatistics';

/** What a style's map does. A signed attribute is 0 for an average set. */
export interface StyleProfile {
  /** 0 to 1: a clear peak above the pupil. */
  centrePeak: number;
  /** 0 to 1: a clear peak under the brow arch, followed by a drop. */
  archPeak: number;
  /** 0 to 1: no clear peak; the map follows the natural lashes. */
  evenness: number;
  /** -1 to 1: length of the outer two zones against the mean. */
  outerWeight: number;
  /** -1 to 1: length of the inner two zones against the mean. */
  innerWeight: number;
  /** -1 to 1: mean curl. */
  lift: number;
  /** -1 to 1: darkness of the lash line. */
  density: number;
  /** -1 to 1: the longest zone. */
  length: number;
  /** 0 to 1: separate spikes instead of a smooth top line. */
  spikes: number;
  /** 1 for the style's intensity, 0 for the other two. */
  subtle: number;
  medium: number;
  bold: number;
}

export type Attribute = keyof StyleProfile;

const CURL_LIFT: Record<Curl, number> = { J: -1, B: -1, C: -0.5, CC: 0.4, D: 1, L: 1 };
const TEXTURE_SPIKES: Record<Texture, number> = {
  classic: 0,
  volume: 0,
  hybrid: 0.2,
  wet: 0.7,
  wispy: 1,
};
const TEXTURE_DENSITY: Record<Texture, number> = {
  classic: -0.8,
  wet: -0.3,
  wispy: -0.2,
  hybrid: 0.1,
  volume: 0.7,
};

const CENTRE_POSITION = 0.5;
const ARCH_POSITION = 0.65;
/** The distance along the lid at which a peak no longer counts for a position. */
const PEAK_TOLERANCE = 0.17;
const AVERAGE_PEAK_LENGTH_MM = 11.5;
/** Inner zones are always short: on an average map, by this much. */
const AVERAGE_INNER_DEFICIT_MM = 1.9;

function clamp(value: number, minimum: number): number {
  return Math.min(1, Math.max(minimum, value));
}

export function measureStyle({ zones, texture, intensity }: Style): StyleProfile {
  const lengthsMm = zones.map((zone) => zone.lengthMm);
  const meanLengthMm = getMean(lengthsMm);
  const maxLengthMm = getMaxLengthMm(zones);
  const peakPosition = getPeakPosition(zones);
  const prominence = clamp((maxLengthMm - meanLengthMm - 0.8) / 1.1, 0);
  const cornerDropMm = maxLengthMm - getMean(lengthsMm.slice(-1));
  const scorePeakAt = (position: number) =>
    clamp(1 - Math.abs(peakPosition - position) / PEAK_TOLERANCE, 0);

  return {
    centrePeak: scorePeakAt(CENTRE_POSITION) * clamp(cornerDropMm / 2.2, 0),
    archPeak: scorePeakAt(ARCH_POSITION) * prominence * clamp(cornerDropMm / 3, 0),
    evenness: (1 - prominence) * clamp(2 - cornerDropMm, 0),
    outerWeight: clamp((getMean(lengthsMm.slice(-2)) - meanLengthMm - 0.2) / 1.8, -1),
    innerWeight: clamp(
      getMean(lengthsMm.slice(0, 2)) - meanLengthMm + AVERAGE_INNER_DEFICIT_MM,
      -1,
    ),
    lift: getMean(zones.map((zone) => CURL_LIFT[zone.curl])),
    density: TEXTURE_DENSITY[texture],
    length: clamp((maxLengthMm - AVERAGE_PEAK_LENGTH_MM) / 1.5, -1),
    spikes: TEXTURE_SPIKES[texture],
    subtle: Number(intensity === 'subtle'),
    medium: Number(intensity === 'medium'),
    bold: Number(intensity === 'bold'),
  };
}
