import type { Handlers } from './handlers';
import type { InMemoryState } from './state';

export function createAnalysisHandlers(state: InMemoryState): Handlers {
  return {
    'GET /styles': () => ({ items: [] }),
    'GET /templates': () => ({ items: [] }),
    'GET /analyses/{id}': ({ params }) => state.getRecord('analyses', params.id),
  };
}
