import { ApiRefusal, type Handlers } from './handlers';
import { type InMemoryState, TEST_TOKEN } from './state';

export function createAccountHandlers(state: InMemoryState): Handlers {
  const createSession = () => ({ token: TEST_TOKEN, user: state.user });

  return {
    'POST /auth/signup': ({ body: { email, displayName, role } }) => {
      Object.assign(state.user, { email, displayName, role });
      return createSession();
    },
    'POST /auth/login': createSession,
    'POST /auth/logout': () => {},
    'POST /auth/password-reset': () => {},
    'POST /auth/apple/nonce': () => ({ nonce: 'nonce' }),
    'POST /auth/apple': ({ body: { displayName, role } }) => {
      if (!role) throw new ApiRefusal(422, 'role_required', 'Choose a role.');
      Object.assign(state.user, { displayName, role });
      return createSession();
    },
    'GET /account': () => state.user,
    'PATCH /account': ({ body }) => Object.assign(state.user, body),
    'DELETE /account': () => {},
  };
}
