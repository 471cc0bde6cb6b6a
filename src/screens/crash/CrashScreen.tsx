import type { FallbackProps } from 'react-error-boundary';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ErrorState
        message="Something went wrong"
        detail="Everything you saved is safe."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
