import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function TryOnScreen() {
  return (
    <Screen>
      <ScreenHeader title="Try on" />
    </Screen>
  );
}
