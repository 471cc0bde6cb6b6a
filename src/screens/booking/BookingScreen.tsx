import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BookingScreen() {
  return (
    <Screen>
      <ScreenHeader title="Booking" />
    </Screen>
  );
}
