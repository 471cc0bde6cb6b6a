import { transformLashes } from '@lashline/lash-geometry';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { EyePhoto } from '../../components/lashes/EyePhoto';
import { ShapeGroups } from '../../components/lashes/ShapeGroups';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { colors } from '../../config/theme';
import { useIsOnline } from '../../hooks/useStore';
import { OFFLINE_MESSAGE } from '../../services/api/errors';
import type { DrawnEye } from './useDrawnEyes';
import type { TryOnSession } from './useTryOnSession';

interface StageBackdropProps {
  session: TryOnSession;
  drawnEyes: DrawnEye[];
}

/**
 * What lies behind the stage: the photo's loading and error states and, covered by them, the
 * picture that is saved and shared. captureView can only render a mounted view.
 */
export function StageBackdrop({ session, drawnEyes }: StageBackdropProps) {
  const { uri, hasFailed, retry } = session.photoMedia;
  const { eyes, transform } = session.state;
  const isOnline = useIsOnline();
  const groups = drawnEyes.map(({ eye, lashes }) =>
    transformLashes(lashes, eye, transform[eye.side]),
  );
  return (
    <>
      <View ref={session.pictureRef} collapsable={false} aria-hidden style={styles.picture}>
        <EyePhoto
          uri={uri ?? null}
          photoSize={session.photo}
          eyes={eyes}
          transform={transform}
          hasFadeIn={false}
        >
          <ShapeGroups groups={groups} />
        </EyePhoto>
      </View>
      <View style={styles.cover}>
        {hasFailed && (
          <ErrorState
            message={isOnline ? 'This photo could not be loaded.' : OFFLINE_MESSAGE}
            detail={isOnline ? undefined : 'This photo is not on this phone yet.'}
            onRetry={retry}
          />
        )}
        {!uri && !hasFailed && <SkeletonBlock height="100%" radius={0} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', top: 0, left: 0, right: 0 },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
});
