import type { LashDesign } from '../../types/api.generated';

/** Equal for designs with the same content, whatever the order of their keys. */
export function getDesignKey(design: LashDesign | undefined): string {
  if (!design) return '';
  const zones = [...design.zones, ...(design.rightEyeZones ?? [])];
  const zoneKeys = zones.map(({ lengthMm, curl, thicknessMm }) => [lengthMm, curl, thicknessMm]);
  return [design.method, design.texture, design.overlayAsset, ...zoneKeys].join('/');
}
