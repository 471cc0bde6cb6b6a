import type { LashDesign, LashMap, Zone } from '../types/api.generated';
import type { DesignSource } from '../types/navigation';
import { METHOD_LABELS, TEXTURE_LABELS } from './lashLabels';

/** Returns "7–15 mm", or "10 mm" when all zones have one length. */
export function formatLengthRange(zones: Zone[]): string {
  const lengths = zones.map(({ lengthMm }) => lengthMm);
  return `${[...new Set([Math.min(...lengths), Math.max(...lengths)])].join('–')} mm`;
}

export function formatThickness(thicknessMm: number): string {
  return thicknessMm.toFixed(2);
}

/** Returns the lengths and curls of both eyes, as in "7–15 mm · C, CC". */
export function describeDesign(design: { zones: Zone[]; rightEyeZones?: Zone[] | null }): string {
  const zones = [...design.zones, ...(design.rightEyeZones ?? [])];
  const curls = new Set(zones.map(({ curl }) => curl));
  return `${formatLengthRange(zones)} · ${[...curls].join(', ')}`;
}

/** Copies the fields that a map stores. */
export function pickMapDesign({ zones, rightEyeZones, texture, method }: LashDesign): LashDesign {
  return { zones, rightEyeZones, texture, method };
}

export function createMapSource(map: LashMap): DesignSource {
  return { name: map.name, mapId: map.id, design: pickMapDesign(map) };
}

/** Returns "Volume extensions" or "Wispy clusters". */
export function describeSetType({ texture, method }: LashDesign): string {
  return `${TEXTURE_LABELS[texture]} ${METHOD_LABELS[method].toLowerCase()}`;
}
