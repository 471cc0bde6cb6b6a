import type { Handlers } from './handlers';
import { type InMemoryState, TEST_TOKEN } from './state';

export function createAccountHandlers(state: InMemoryState): Handlers {
  return {
    'POST /auth/login': () => ({ token: TEST_TOKEN, user: state.user }),
    'POST /auth/logout': () => {},
    'GET /account': () => state.user,
  };
}
