import type { Studio, StudioInput } from '../../src/types/api.generated';
import { ApiRefusal, type Handlers } from './handlers';
import type { InMemoryState } from './state';

/** The one slug that belongs to another artist. */
export const TAKEN_SLUG = 'taken';

export function storeStudio(state: InMemoryState, input: Partial<StudioInput> = {}): Studio {
  const { slug = 'maya-lashes', showcaseLookIds = [] } = input;
  return state.putRecord('studio', {
    ownerId: state.user.id,
    displayName: state.user.displayName,
    bio: '',
    location: '',
    bookingPolicy: '',
    updatedAt: new Date().toISOString(),
    ...input,
    slug,
    url: `https://lashline.example/book/${slug}`,
    showcaseLookIds,
    showcaseMediaIds: showcaseLookIds.map((id) => state.getRecord('looks', id).renderMediaId),
  });
}

export function createStudioHandlers(state: InMemoryState): Handlers {
  return {
    'GET /studio/slug-availability': ({ query }) => ({ isAvailable: query.slug !== TAKEN_SLUG }),
    'PUT /studio': ({ body }) => {
      if (body.slug === TAKEN_SLUG) {
        throw new ApiRefusal(409, 'slug_taken', 'That link is taken. Try another.', 'slug');
      }
      return storeStudio(state, body);
    },
  };
}
