import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function LicencesScreen() {
  return (
    <Screen>
      <ScreenHeader title="Licences" />
    </Screen>
  );
}
