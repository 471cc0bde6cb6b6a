import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function PrivacyScreen() {
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
    </Screen>
  );
}
