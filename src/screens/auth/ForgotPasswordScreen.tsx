import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ForgotPasswordScreen() {
  return (
    <Screen>
      <ScreenHeader title="Reset password" />
    </Screen>
  );
}
