import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ClientDetailScreen() {
  return (
    <Screen>
      <ScreenHeader title="Client" />
    </Screen>
  );
}
