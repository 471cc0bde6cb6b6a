import type { Handlers } from './handlers';
import type { InMemoryState } from './state';

export function createStudioHandlers(_state: InMemoryState): Handlers {
  return {};
}
