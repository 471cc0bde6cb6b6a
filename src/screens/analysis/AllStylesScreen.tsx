import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function AllStylesScreen() {
  return (
    <Screen>
      <ScreenHeader title="All styles" />
    </Screen>
  );
}
