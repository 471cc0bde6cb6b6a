import { fitZones } from '../recommendations/fitting/fitZones';
import { rankStyles } from '../recommendations/ranking';
import { createShapeTraits, EYE_SHAPES } from '../recommendations/traits';
import type { EyeShape, LashMethod, MapTemplate } from '../types/api.generated';

const METHODS: LashMethod[] = ['extensions', 'clusters'];

/** The best suitable style of each category, fitted to the shape, best match first. */
function createTemplates(eyeShape: EyeShape, method: LashMethod): MapTemplate[] {
  const wearer = { traits: createShapeTraits(eyeShape), answers: { method } };
  const styles = rankStyles(wearer.traits, wearer.answers)
    .filter(({ isSuitable }) => isSuitable)
    .map(({ style }) => style);
  return styles
    .filter((style) => style === styles.find(({ category }) => category === style.category))
    .map(({ id, name, texture, zones }) => ({
      id: `${eyeShape}-${method}-${id}`,
      name,
      styleId: id,
      eyeShape,
      method,
      texture,
      zones: fitZones(zones, wearer).zones,
    }));
}

export const TEMPLATES: MapTemplate[] = EYE_SHAPES.flatMap((eyeShape) =>
  METHODS.flatMap((method) => createTemplates(eyeShape, method)),
);
