import axios, {
  type AxiosAdapter,
  type AxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import { isNetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClientOptions {
  apiUrl: string;
  adapter?: AxiosAdapter;
  getToken(): string | null;
  /** The server refused the current session's token. */
  onUnauthorized(): void;
  onReachabilityChange(isReachable: boolean): void;
}

export function createAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function createApiClient(options: ApiClientOptions): AxiosInstance {
  const { apiUrl, adapter, getToken, onUnauthorized, onReachabilityChange } = options;
  const api = axios.create({
    baseURL: apiUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  const hasCurrentToken = (request?: InternalAxiosRequestConfig) =>
    request?.headers.Authorization === createAuthorizationHeaders(getToken()).Authorization;

  api.interceptors.request.use((request) => {
    request.headers.set(createAuthorizationHeaders(getToken()));
    return request;
  });

  api.interceptors.response.use(
    (response) => {
      onReachabilityChange(true);
      // A late response must not put one user's data into the next user's store.
      if (!hasCurrentToken(response.config)) {
        throw new Error(`The session ended during the request to ${response.config.url}`);
      }
      return response;
    },
    (error: AxiosError) => {
      onReachabilityChange(!isNetworkError(error));
      // Sign-in requests carry no token, so their 401 is only an error.
      if (error.response?.status === 401 && getToken() && hasCurrentToken(error.config)) {
        onUnauthorized();
      }
      throw error;
    },
  );

  return api;
}
