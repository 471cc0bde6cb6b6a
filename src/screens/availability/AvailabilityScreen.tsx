import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { showToast } from '../../components/ToastBanner';
import { useAvailability, useIsFirstSyncPending } from '../../hooks/useStore';
import type { ScreenProps } from '../../types/navigation';
import { AvailabilityForm } from './AvailabilityForm';

export function AvailabilityScreen({ navigation }: ScreenProps<'Availability'>) {
  const isLoading = useIsFirstSyncPending();
  // The form copies the settings when it mounts, so it remounts when they first arrive.
  const formKey = useAvailability()?.ownerId;

  function finishEditing() {
    showToast('Availability saved');
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title="Availability" />
      {isLoading ? (
        <ScreenScrollView>
          <SkeletonBlock height={400} />
          <SkeletonBlock height={56} />
        </ScreenScrollView>
      ) : (
        <AvailabilityForm key={formKey} onDone={finishEditing} />
      )}
    </Screen>
  );
}
