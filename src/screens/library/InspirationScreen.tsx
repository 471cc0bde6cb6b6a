import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function InspirationScreen() {
  return (
    <Screen>
      <ScreenHeader title="Inspiration" />
    </Screen>
  );
}
