import type { Handlers } from './handlers';
import type { InMemoryState } from './state';

export function createCalendarHandlers(_state: InMemoryState): Handlers {
  return {};
}
