import type { Curl, Style } from '../types/api.generated';

interface StyleDefinition extends Omit<Style, 'zones' | 'overlayAsset'> {
  /** Seven zones, inner to outer, for a natural lash of about 10 mm. */
  lengthsMm: number[];
  /** One curl for every zone, or one per zone. */
  curls: [Curl, ...Curl[]];
  thicknessMm: number;
  /** A preset of lash-geometry. The default draws the texture alone. */
  overlayAsset?: string;
}

export function defineStyle({ lengthsMm, curls, thicknessMm, ...style }: StyleDefinition): Style {
  return {
    overlayAsset: 'standard',
    ...style,
    zones: lengthsMm.map((lengthMm, zoneIndex) => ({
      index: zoneIndex + 1,
      lengthMm,
      curl: curls[zoneIndex] ?? curls[0],
      thicknessMm,
    })),
  };
}
