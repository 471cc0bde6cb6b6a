import type { Analysis } from '../../src/types/api.generated';
import { createId } from '../../src/utils/createId';
import { addFixedAnalysis, EMPTY_RESULT, FIXED_STYLE_FITS, FLAGGED_PHOTO } from './fixedAnalysis';
import { FIXED_STYLES, FIXED_TEMPLATES } from './fixedCatalogue';
import type { Handlers } from './handlers';
import type { InMemoryState } from './state';

const FAILURE: Partial<Analysis> = {
  ...EMPTY_RESULT,
  status: 'failed',
  error: 'No eye found—use a front-facing, well-lit photo.',
};

export function createAnalysisHandlers(state: InMemoryState): Handlers {
  return {
    'GET /styles': () => ({ items: FIXED_STYLES }),
    'GET /templates': () => ({ items: FIXED_TEMPLATES }),
    'POST /analyses': ({ body: { id = createId(), photoId, answers = {} } }) => {
      const photo = state.getRecord('photos', photoId);
      const isFlagged = photo.width === FLAGGED_PHOTO.width;
      return addFixedAnalysis(state, photo, { id, answers, ...(isFlagged && FAILURE) });
    },
    'GET /analyses/{id}': ({ params }) => state.getRecord('analyses', params.id),
    'PATCH /analyses/{id}': ({ params, body }) =>
      state.putRecord('analyses', {
        ...state.getRecord('analyses', params.id),
        ...body,
        updatedAt: new Date().toISOString(),
      }),
    'DELETE /analyses/{id}': ({ params }) => state.deleteRecord('analyses', params.id),
    'GET /analyses/{id}/styles': () => ({ items: FIXED_STYLE_FITS }),
  };
}
