import type { OverlayPreset } from '@lashline/lash-geometry';
import type { LashDesign, LashMap, Zone } from '../types/api.generated';
import type { DesignSource } from '../types/navigation';
import { CLUSTER_TEXTURE_LABELS, TEXTURE_LABELS } from './lashLabels';

/** The values of overlayAsset, which the renderer draws on top of an extension set's texture. */
export const EFFECTS: { value: OverlayPreset; label: string }[] = [
  { value: 'standard', label: 'None' },
  { value: 'fox', label: 'Fox' },
  { value: 'eyeliner', label: 'Eyeliner' },
  { value: 'kim-k', label: 'Kim K' },
  { value: 'manga', label: 'Manga' },
  { value: 'mega-volume', label: 'Mega volume' },
];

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
export function pickMapDesign(design: LashDesign): LashDesign {
  const { zones, rightEyeZones, texture, method, overlayAsset = 'standard' } = design;
  return { zones, rightEyeZones, texture, method, overlayAsset };
}

export function createMapSource(map: LashMap): DesignSource {
  return { name: map.name, mapId: map.id, design: pickMapDesign(map) };
}

/** Returns "Volume extensions", "Wispy extensions · Manga" or "Spiky clusters". */
export function describeSetType({ texture, method, overlayAsset }: LashDesign): string {
  if (method === 'clusters') return `${CLUSTER_TEXTURE_LABELS[texture]} clusters`;
  const effect = EFFECTS.find(({ value }) => value === overlayAsset && value !== 'standard');
  return [`${TEXTURE_LABELS[texture]} extensions`, effect?.label].filter(Boolean).join(' · ');
}
