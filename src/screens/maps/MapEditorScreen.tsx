import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function MapEditorScreen() {
  return (
    <Screen>
      <ScreenHeader title="Map" />
    </Screen>
  );
}
