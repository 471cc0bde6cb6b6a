import { transformLashes } from '@lashline/lash-geometry';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { EyePhoto } from '../../components/lashes/EyePhoto';
import { ShapeGroups } from '../../components/lashes/ShapeGroups';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { colors, radii, sizes } from '../../config/theme';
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
          <ScrollView contentContainerStyle={styles.error}>
            <ErrorState
              message={isOnline ? "Couldn't load the photo." : OFFLINE_MESSAGE}
              detail={isOnline ? undefined : "The photo isn't on this phone yet."}
              onRetry={retry}
            />
          </ScrollView>
        )}
        {!uri && !hasFailed && <SkeletonBlock height="100%" radius={0} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', top: 0, left: 0, right: 0 },
  // The header overlaps the stage's top, and the panel its bottom.
  error: { flexGrow: 1, paddingTop: sizes.touchTarget, paddingBottom: radii.sheet },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
});
