import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function SettingsScreen() {
  return (
    <Screen>
      <TabHeader title="Settings" />
    </Screen>
  );
}
