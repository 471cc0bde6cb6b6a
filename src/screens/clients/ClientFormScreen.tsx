import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ClientFormScreen() {
  return (
    <Screen>
      <ScreenHeader title="Client" />
    </Screen>
  );
}
