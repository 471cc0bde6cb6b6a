import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { showToast } from '../../components/ToastBanner';
import { useApi } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import {
  type AppleSignInRequest,
  createAppleNonce,
  logInWithApple,
} from '../../services/api/accounts';
import { getApiError, getErrorMessage } from '../../services/api/errors';
import type { AppleCredential } from '../../services/device/DeviceServices';
import { startSession } from '../../store';
import { AppleProfileForm } from './AppleProfileForm';

interface AppleSignInButtonProps {
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}

export function AppleSignInButton({ requestCredential }: AppleSignInButtonProps) {
  const api = useApi();
  const dispatch = useAppDispatch();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [requestWithoutRole, setRequestWithoutRole] = useState<AppleSignInRequest | null>(null);

  async function sendRequest(request: AppleSignInRequest) {
    await dispatch(startSession(await logInWithApple(api, request)));
  }

  async function signIn() {
    let request: AppleSignInRequest | null = null;
    setIsSigningIn(true);
    try {
      const nonce = await createAppleNonce(api);
      const credential = await requestCredential(nonce);
      request = credential && { ...credential, nonce };
      if (request) await sendRequest(request);
    } catch (error) {
      if (getApiError(error)?.code === 'role_required') setRequestWithoutRole(request);
      else showToast(getErrorMessage(error), 'danger');
    } finally {
      setIsSigningIn(false);
    }
  }

  return (
    <>
      <ActionButton
        label="Continue with Apple"
        icon="apple"
        variant="light"
        isLoading={isSigningIn}
        onPress={signIn}
      />
      <BottomSheet
        isVisible={!!requestWithoutRole}
        title="How will you use Lashline?"
        onClose={() => setRequestWithoutRole(null)}
      >
        {requestWithoutRole && (
          <AppleProfileForm
            displayName={requestWithoutRole.displayName}
            onSubmit={(profile) => sendRequest({ ...requestWithoutRole, ...profile })}
          />
        )}
      </BottomSheet>
    </>
  );
}
