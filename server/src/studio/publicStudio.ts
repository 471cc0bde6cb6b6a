import { STYLES } from '../catalogue/styles';
import type { PublicStudio, Style } from '../types/api.generated';
import type { PublishedStudio } from './queries';

export function findStyle(styleId: string | null | undefined): Style | undefined {
  return STYLES.find(({ id }) => id === styleId);
}

/** A look is labelled with its style, because the look's own name can name a client. */
export function toPublicStudio({ ownerId: _ownerId, ...studio }: PublishedStudio): PublicStudio {
  return {
    ...studio,
    showcase: studio.showcase.map(({ mediaId, styleId }) => ({
      name: findStyle(styleId)?.name ?? 'Custom',
      imageUrl: `/public/studio/${studio.slug}/showcase/${mediaId}`,
    })),
  };
}
