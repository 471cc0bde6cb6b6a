import { AxiosError, isAxiosError, isCancel } from 'axios';
import type { ApiError } from '../../types/api.generated';

export const OFFLINE_MESSAGE = 'Needs a connection.';
const TIMEOUT_MESSAGE = 'That took too long. Please try again.';
const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** An error whose message is written for the user. */
export class UserFacingError extends Error {}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the server's { code, message, field }, if error is a refusal. */
export function getApiError(error: unknown): ApiError | undefined {
  const body = isAxiosError<ApiError | undefined>(error) ? error.response?.data : undefined;
  return typeof body?.message === 'string' ? body : undefined;
}

export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response && !isTimeoutError(error);
}

/** The only request that is ever cancelled is an upload, by its inactivity timeout. */
function isTimeoutError(error: unknown): boolean {
  return isCancel(error) || (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT);
}

/** Converts any error to the text that the user sees. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (isTimeoutError(error)) return TIMEOUT_MESSAGE;
  if (isNetworkError(error)) return OFFLINE_MESSAGE;
  return getApiError(error)?.message ?? UNKNOWN_ERROR_MESSAGE;
}
