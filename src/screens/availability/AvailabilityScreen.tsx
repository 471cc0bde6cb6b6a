import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { showToast } from '../../components/ToastBanner';
import { useAvailability } from '../../hooks/useStore';
import type { ScreenProps } from '../../types/navigation';
import { FirstSyncGate } from '../shared/FirstSyncGate';
import { AvailabilityForm } from './AvailabilityForm';

function AvailabilitySkeleton() {
  return (
    <ScreenScrollView>
      <SkeletonBlock height={400} />
      <SkeletonBlock height={56} />
    </ScreenScrollView>
  );
}

export function AvailabilityScreen({ navigation }: ScreenProps<'Availability'>) {
  // The form copies the settings when it mounts, so it remounts when they first arrive.
  const formKey = useAvailability()?.ownerId;

  function finishEditing() {
    showToast('Availability saved');
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title="Availability" />
      <FirstSyncGate
        skeleton={<AvailabilitySkeleton />}
        errorDetail="Your hours haven't loaded yet."
      >
        <AvailabilityForm key={formKey} onDone={finishEditing} />
      </FirstSyncGate>
    </Screen>
  );
}
