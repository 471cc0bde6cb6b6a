import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function WelcomeScreen() {
  return (
    <Screen>
      <TabHeader title="Lashline" />
    </Screen>
  );
}
