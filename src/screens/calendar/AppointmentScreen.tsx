import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function AppointmentScreen() {
  return (
    <Screen>
      <ScreenHeader title="Appointment" />
    </Screen>
  );
}
