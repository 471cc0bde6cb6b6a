import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function MapViewScreen() {
  return (
    <Screen>
      <ScreenHeader title="Map" />
    </Screen>
  );
}
