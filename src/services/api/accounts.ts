import type { AxiosInstance } from 'axios';
import type { operations, Session, User } from '../../types/api.generated';
import { createAuthorizationHeaders } from './client';

type RequestBody<Name extends 'signUp' | 'logIn' | 'signInWithApple' | 'updateAccount'> =
  operations[Name]['requestBody']['content']['application/json'];

export type AppleSignInRequest = RequestBody<'signInWithApple'>;

export const ACCOUNT_EXPORT_PATH = '/account/export';

export async function signUp(api: AxiosInstance, body: RequestBody<'signUp'>): Promise<Session> {
  return (await api.post<Session>('/auth/signup', body)).data;
}

export async function logIn(api: AxiosInstance, body: RequestBody<'logIn'>): Promise<Session> {
  return (await api.post<Session>('/auth/login', body)).data;
}

/** Takes token because the store has already dropped it. */
export async function logOut(api: AxiosInstance, token: string | null): Promise<void> {
  await api.post('/auth/logout', undefined, { headers: createAuthorizationHeaders(token) });
}

export async function requestPasswordReset(api: AxiosInstance, email: string): Promise<void> {
  await api.post('/auth/password-reset', { email });
}

export async function createAppleNonce(api: AxiosInstance): Promise<string> {
  return (await api.post<{ nonce: string }>('/auth/apple/nonce')).data.nonce;
}

export async function logInWithApple(
  api: AxiosInstance,
  body: AppleSignInRequest,
): Promise<Session> {
  return (await api.post<Session>('/auth/apple', body)).data;
}

export async function updateAccount(
  api: AxiosInstance,
  body: RequestBody<'updateAccount'>,
): Promise<User> {
  return (await api.patch<User>('/account', body)).data;
}

export async function deleteAccount(api: AxiosInstance): Promise<void> {
  await api.delete('/account');
}
