import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function HomeScreen() {
  return (
    <Screen>
      <TabHeader title="Home" />
    </Screen>
  );
}
