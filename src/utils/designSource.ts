import type { LashMethod, Style, Zone } from '../types/api.generated';
import type { DesignSource } from '../types/navigation';

/** Returns what an editor starts from for a style. zones are an analysis's fitted ones, if any. */
export function createStyleSource(
  style: Style,
  zones: Zone[] = style.zones,
  method: LashMethod = 'extensions',
): DesignSource {
  const { id: styleId, name, texture, overlayAsset } = style;
  return { name, styleId, design: { zones, rightEyeZones: null, texture, method, overlayAsset } };
}
