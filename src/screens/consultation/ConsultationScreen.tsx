import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ConsultationScreen() {
  return (
    <Screen>
      <ScreenHeader title="Consultation" />
    </Screen>
  );
}
