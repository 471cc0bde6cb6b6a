import type { Zone } from '../types/api.generated';

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getMaxLengthMm(zones: Zone[]): number {
  return Math.max(...zones.map((zone) => zone.lengthMm));
}

/** Returns the longest zone; of several, the middle one. */
export function getPeakZone(zones: Zone[]): Zone {
  const maxLengthMm = getMaxLengthMm(zones);
  const longestZones = zones.filter((zone) => zone.lengthMm === maxLengthMm);
  const peakZone = longestZones[Math.floor((longestZones.length - 1) / 2)];
  if (!peakZone) throw new Error('zones must not be empty');
  return peakZone;
}

/** A zone that is 1 mm shorter than another has this share of its weight in the peak position. */
const PEAK_WEIGHT_PER_MM = 1 / 3;

/** Returns where the length is concentrated: 0 at the inner corner, 1 at the outer. */
export function getPeakPosition(zones: Zone[]): number {
  const maxLengthMm = getMaxLengthMm(zones);
  const getWeight = (zone: Zone) => PEAK_WEIGHT_PER_MM ** (maxLengthMm - zone.lengthMm);
  const getPosition = (zone: Zone) => (zone.index - 0.5) / zones.length;
  return (
    getMean(zones.map((zone) => getWeight(zone) * getPosition(zone))) /
    getMean(zones.map(getWeight))
  );
}
