import type { Handlers } from './handlers';
import type { InMemoryState } from './state';

export function createBookingHandlers(_state: InMemoryState): Handlers {
  return {};
}
