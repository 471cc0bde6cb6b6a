import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CaptureScreen() {
  return (
    <Screen>
      <ScreenHeader title="Capture" />
    </Screen>
  );
}
