import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { User } from '../../src/types/api.generated';
import { createAccountHandlers } from './accountHandlers';
import { createAnalysisHandlers } from './analysisHandlers';
import { createBookingHandlers } from './bookingHandlers';
import { createCalendarHandlers } from './calendarHandlers';
import { ApiRefusal, type Handlers } from './handlers';
import { createRecordHandlers } from './recordHandlers';
import { InMemoryState } from './state';
import { createStudioHandlers } from './studioHandlers';

export { ApiRefusal } from './handlers';
export { TEST_TOKEN } from './state';

const HANDLER_FACTORIES = [
  createRecordHandlers,
  createAccountHandlers,
  createAnalysisHandlers,
  createBookingHandlers,
  createStudioHandlers,
  createCalendarHandlers,
];

export interface ReceivedRequest {
  /** For example 'PUT /clients/{id}'. */
  route: string;
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
}

function parseRequest(handlers: Handlers, config: InternalAxiosRequestConfig): ReceivedRequest {
  const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
  for (const route of Object.keys(handlers)) {
    const match = requestLine.match(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    if (!match) continue;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    return { route, params: { ...match.groups }, query: { ...config.params }, body };
  }
  throw new Error(`The in-memory API has no handler for ${requestLine}`);
}

export type InMemoryApi = ReturnType<typeof createInMemoryApi>;

/** An axios adapter that stands in for the server. A test can replace any of its `handlers`. */
export function createInMemoryApi(user?: Partial<User>) {
  const state = new InMemoryState(user);
  const handlers: Handlers = Object.assign({}, ...HANDLER_FACTORIES.map((create) => create(state)));
  const requests: ReceivedRequest[] = [];

  const adapter: AxiosAdapter = async (config) => {
    if (api.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const request = parseRequest(handlers, config);
    requests.push(request);
    const response = { config, headers: {}, statusText: '' };
    try {
      const handleRequest = Reflect.get(handlers, request.route);
      return { ...response, status: 200, data: JSON.stringify(await handleRequest(request)) };
    } catch (error) {
      if (!(error instanceof ApiRefusal)) throw error;
      const refusal = { ...response, status: error.status, data: error.body };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, refusal);
    }
  };

  const api = { adapter, state, handlers, requests, isOffline: false };
  return api;
}
