import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function AnalysisScreen() {
  return (
    <Screen>
      <ScreenHeader title="Analysis" />
    </Screen>
  );
}
