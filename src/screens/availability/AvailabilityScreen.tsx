import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { showToast } from '../../components/ToastBanner';
import { useIsFirstSyncPending } from '../../hooks/useStore';
import type { ScreenProps } from '../../types/navigation';
import { AvailabilityForm } from './AvailabilityForm';

export function AvailabilityScreen({ navigation }: ScreenProps<'Availability'>) {
  // The form copies the stored settings when it mounts, so it waits for the first pull.
  const isLoading = useIsFirstSyncPending();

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
        <AvailabilityForm onDone={finishEditing} />
      )}
    </Screen>
  );
}
