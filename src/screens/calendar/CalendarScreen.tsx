import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function CalendarScreen() {
  return (
    <Screen>
      <TabHeader title="Calendar" />
    </Screen>
  );
}
