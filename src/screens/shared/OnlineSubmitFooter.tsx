import { ActionButton } from '../../components/ActionButton';
import { InlineMessage } from '../../components/InlineMessage';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useIsOnline } from '../../hooks/useStore';
import { OFFLINE_MESSAGE } from '../../services/api/errors';

interface OnlineSubmitFooterProps {
  label: string;
  isSubmitting: boolean;
  errorMessage: string | null | undefined;
  onSubmit(): void;
}

/** The footer of a form that needs a connection to be saved. */
export function OnlineSubmitFooter({
  label,
  isSubmitting,
  errorMessage,
  onSubmit,
}: OnlineSubmitFooterProps) {
  const isOnline = useIsOnline();
  const message = isOnline ? errorMessage : OFFLINE_MESSAGE;
  return (
    <ScreenFooter>
      {!!message && <InlineMessage message={message} />}
      <ActionButton
        label={label}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={onSubmit}
      />
    </ScreenFooter>
  );
}
