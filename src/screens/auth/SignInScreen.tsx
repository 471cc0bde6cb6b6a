import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function SignInScreen() {
  return (
    <Screen>
      <ScreenHeader title="Sign in" />
    </Screen>
  );
}
