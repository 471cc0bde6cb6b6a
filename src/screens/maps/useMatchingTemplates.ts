import { useMemo } from 'react';
import { useStyles, useTemplates } from '../../hooks/useStore';
import type { EyeShape, LashMethod } from '../../types/api.generated';
import { pickMapDesign } from '../../utils/lashDesign';
import type { Template } from './mapDraft';

/** Returns the catalogue's templates for a shape and a method, each with its style's effect. */
export function useMatchingTemplates(eyeShape: EyeShape, method: LashMethod): Template[] {
  const templates = useTemplates();
  const styles = useStyles();
  return useMemo(
    () =>
      templates
        .filter((template) => template.eyeShape === eyeShape && template.method === method)
        .map((template) => ({
          id: template.id,
          name: template.name,
          design: pickMapDesign({
            ...template,
            rightEyeZones: null,
            overlayAsset: styles.find(({ id }) => id === template.styleId)?.overlayAsset,
          }),
        })),
    [templates, styles, eyeShape, method],
  );
}
