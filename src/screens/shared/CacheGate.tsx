import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { sizes, spacing } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { synchronizeRecords } from '../../store';

interface CacheGateProps {
  skeleton?: ReactNode;
  children: ReactNode;
}

const DEFAULT_SKELETON = (
  <>
    <SkeletonBlock height={68} />
    <SkeletonBlock height={240} />
  </>
);

/** Holds a screen back after a cold start, while unread looks and maps would seem deleted. */
export function CacheGate({ skeleton = DEFAULT_SKELETON, children }: CacheGateProps) {
  const dispatch = useAppDispatch();
  const isCacheLoaded = useAppSelector(({ sync }) => sync.isCacheLoaded);
  const syncError = useAppSelector(({ sync }) => sync.syncError);

  if (isCacheLoaded) return children;
  return (
    <>
      <ScreenHeader />
      {syncError ? (
        <ErrorState message={syncError} onRetry={() => dispatch(synchronizeRecords())} />
      ) : (
        <View style={styles.skeleton}>{skeleton}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: sizes.screenMargin },
});
