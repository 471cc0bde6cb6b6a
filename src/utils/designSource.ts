import type { LashMethod, Recommendation, Style } from '../types/api.generated';
import type { DesignSource } from '../types/navigation';

/** Returns what an editor starts from for a style. method applies only to the zones of fit. */
export function createStyleSource(
  style: Style,
  fit?: Recommendation,
  method: LashMethod = 'extensions',
): DesignSource {
  const { id: styleId, name, texture, overlayAsset } = style;
  const zoneFields = fit
    ? { zones: fit.zones, method }
    : { zones: style.zones, method: 'extensions' as const };
  return { name, styleId, design: { ...zoneFields, rightEyeZones: null, texture, overlayAsset } };
}
