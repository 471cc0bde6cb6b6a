import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { AppleCredential } from '../DeviceServices';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED;
}

/** The library sends Apple the SHA-256 of nonce, which the server compares with the token's. */
async function requestCredential(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
      nonce,
      requestedOperation: appleAuth.Operation.LOGIN,
      // The library's README requires FULL_NAME to come first.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or no authorizationCode');
    }
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { identityToken, authorizationCode, displayName: displayName || undefined };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export const signInWithApple = appleAuth.isSupported ? requestCredential : null;
