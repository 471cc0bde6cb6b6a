import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ClientsScreen() {
  return (
    <Screen>
      <TabHeader title="Clients" />
    </Screen>
  );
}
