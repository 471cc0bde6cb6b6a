import type { Curl, LashMethod, Zone } from '../../types/api.generated';

export const LENGTH_RANGE_MM = { min: 6, max: 18 };
export const THICKNESS_RANGE_MM = { min: 0.03, max: 0.2 };
export const CURLS: Curl[] = ['J', 'B', 'C', 'CC', 'D', 'L'];
export const MAX_STEP_MM = 3;

export const ZONE_COUNTS: Record<LashMethod, { min: number; max: number; initial: number }> = {
  extensions: { min: 3, max: 10, initial: 7 },
  clusters: { min: 3, max: 6, initial: 5 },
};

export const ZONE_NOUNS: Record<LashMethod, string> = { extensions: 'Zone', clusters: 'Cluster' };

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function getZoneAt(zones: Zone[], position: number): Zone {
  const zone = zones[position];
  if (!zone) throw new RangeError(`position ${position} is outside ${zones.length} zones`);
  return zone;
}

/**
 * Spreads the outline over zoneCount zones. Both corners keep their length, lengths between them
 * are interpolated to whole millimetres, and curl and thickness come from the nearest zone.
 */
export function resampleZones(zones: Zone[], zoneCount: number): Zone[] {
  if (zoneCount === zones.length) return zones;
  return Array.from({ length: zoneCount }, (_, targetPosition) => {
    const position = (targetPosition * (zones.length - 1)) / (zoneCount - 1);
    const innerLengthMm = getZoneAt(zones, Math.floor(position)).lengthMm;
    const outerLengthMm = getZoneAt(zones, Math.ceil(position)).lengthMm;
    return {
      ...getZoneAt(zones, Math.round(position)),
      index: targetPosition + 1,
      lengthMm: Math.round(innerLengthMm + (outerLengthMm - innerLengthMm) * (position % 1)),
    };
  });
}

/** Returns the index of each zone that differs from the next one by more than MAX_STEP_MM. */
export function findSteepSteps(zones: Zone[]): number[] {
  return zones
    .filter(({ lengthMm }, position) => {
      const nextLengthMm = zones[position + 1]?.lengthMm ?? lengthMm;
      return roundToTenth(Math.abs(nextLengthMm - lengthMm)) > MAX_STEP_MM;
    })
    .map(({ index }) => index);
}

export function getTotalLengthMm(zones: Zone[]): number {
  return roundToTenth(zones.reduce((total, { lengthMm }) => total + lengthMm, 0));
}
