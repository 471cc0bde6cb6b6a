import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ServiceFormScreen() {
  return (
    <Screen>
      <ScreenHeader title="Service" />
    </Screen>
  );
}
