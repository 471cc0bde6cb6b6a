import { HttpError } from '../../http/HttpError';

/** The parts of a GaxiosError that tell Google's failures apart. */
interface GoogleError extends Error {
  status?: number;
  response?: { data?: { error?: string | { errors?: { reason?: string }[] } } };
}

function isGoogleError(error: unknown): error is GoogleError {
  return error instanceof Error && 'config' in error;
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): boolean {
  return isGoogleError(error) && statuses.some((status) => status === error.status);
}

/** OAuth endpoints report the reason as a string, and the Calendar API as a list. */
function getErrorReason(error: unknown): string | undefined {
  const details = isGoogleError(error) ? error.response?.data?.error : undefined;
  return typeof details === 'string' ? details : details?.errors?.[0]?.reason;
}

/** Whether only new consent can repair the failure. Any other 403 is a rate or usage limit. */
export function isGrantInvalid(error: unknown): boolean {
  const reason = getErrorReason(error);
  return reason === 'invalid_grant' || reason === 'insufficientPermissions';
}

/** Converts a failed Google request to a refusal for the user, and rethrows any other error. */
export function throwGoogleUnavailable(error: unknown): never {
  if (!isGoogleError(error)) throw error;
  throw new HttpError(424, 'google_unavailable', "Google didn't answer. Please try again shortly.");
}
