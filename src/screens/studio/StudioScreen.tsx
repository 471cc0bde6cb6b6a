import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function StudioScreen() {
  return (
    <Screen>
      <ScreenHeader title="Studio" />
    </Screen>
  );
}
