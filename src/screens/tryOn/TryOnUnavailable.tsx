import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { sizes } from '../../config/theme';
import { useAppDispatch, useIsFirstSyncPending, useIsOnline } from '../../hooks/useStore';
import { OFFLINE_MESSAGE } from '../../services/api/errors';
import { synchronizeRecords } from '../../store';

interface TryOnUnavailableProps {
  /** True when the photo or look is missing; false when the catalogue is. */
  isRecordMissing: boolean;
}

export function TryOnUnavailable({ isRecordMissing }: TryOnUnavailableProps) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  if (useIsFirstSyncPending()) return <SkeletonBlock style={styles.skeleton} />;
  if (isRecordMissing) {
    return (
      <EmptyState
        icon="image-off-outline"
        title="This look is no longer here"
        message="It, or its photo, has been deleted."
      />
    );
  }
  return (
    <ErrorState
      message={isOnline ? "Couldn't load the styles." : OFFLINE_MESSAGE}
      detail="Once loaded, they work offline too."
      onRetry={() => dispatch(synchronizeRecords())}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, margin: sizes.screenMargin },
});
