import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function SignUpScreen() {
  return (
    <Screen>
      <ScreenHeader title="Create account" />
    </Screen>
  );
}
