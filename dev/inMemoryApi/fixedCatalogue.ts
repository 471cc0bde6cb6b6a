import type { EyeShape, MapTemplate, Style, Zone } from '../../src/types/api.generated';

export function createZones(lengthsMm: number[]): Zone[] {
  return lengthsMm.map((lengthMm, index) => ({
    index: index + 1,
    lengthMm,
    curl: 'C',
    thicknessMm: 0.07,
  }));
}

function createStyle(
  category: Style['category'],
  name: string,
  lengthsMm: number[],
  suitableShapes: EyeShape[],
): Style {
  return {
    id: category,
    name,
    category,
    overlayAsset: 'standard',
    suitableShapes,
    zones: createZones(lengthsMm),
    texture: 'classic',
    intensity: 'medium',
    description: `The description of ${name}.`,
  };
}

export const FIXED_STYLES: Style[] = [
  createStyle('cat-eye', 'Cat-eye', [7, 8, 9, 10, 11, 12, 11], ['almond', 'round']),
  createStyle('squirrel', 'Squirrel', [7, 8, 10, 11, 12, 11, 9], ['almond', 'hooded']),
  createStyle('natural', 'Natural', [7, 8, 9, 10, 10, 10, 9], ['almond', 'round']),
  createStyle('doll', 'Doll', [8, 10, 12, 12, 12, 11, 10], ['hooded']),
];

export const FIXED_TEMPLATES: MapTemplate[] = FIXED_STYLES.flatMap(
  ({ id: styleId, name, texture, zones, suitableShapes }) =>
    suitableShapes.flatMap((eyeShape) =>
      (['extensions', 'clusters'] as const).map((method) => ({
        id: `${eyeShape}-${method}-${styleId}`,
        name,
        styleId,
        eyeShape,
        method,
        texture,
        zones: method === 'clusters' ? createZones([8, 10, 10, 12, 12]) : zones,
      })),
    ),
);
