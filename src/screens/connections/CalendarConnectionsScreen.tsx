import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CalendarConnectionsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Calendars" />
    </Screen>
  );
}
