import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { FadeInImage } from '../../../components/FadeInImage';
import { Icon } from '../../../components/Icon';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { colors, radii, spacing } from '../../../config/theme';
import { OFFLINE_MESSAGE } from '../../../services/api/errors';
import { ScanIndicator } from './ScanIndicator';

interface AnalysisProgressProps {
  photoUri: string | undefined;
  /** Absent while the analysis is running. */
  errorMessage?: string;
  onRetry(): void;
  onRetake(): void;
  onSkip(): void;
}

const PHOTO_HEIGHT_RATIO = 0.4;
const CARD_HEIGHT = 96;

/** The photo while it is being analysed, or with the reason why that failed. */
export function AnalysisProgress({
  photoUri,
  errorMessage,
  onRetry,
  onRetake,
  onSkip,
}: AnalysisProgressProps) {
  const height = useWindowDimensions().height * PHOTO_HEIGHT_RATIO;
  const isLargeText = useIsLargeText();
  const isOffline = errorMessage === OFFLINE_MESSAGE;
  const photo = (
    <View style={[styles.photo, { height }]}>
      {!!photoUri && <FadeInImage aria-hidden source={{ uri: photoUri }} style={styles.image} />}
      {errorMessage ? (
        <View style={styles.shade}>
          <Icon name={isOffline ? 'cloud-off-outline' : 'eye-off-outline'} size={44} />
        </View>
      ) : (
        <ScanIndicator height={height} />
      )}
    </View>
  );

  if (!errorMessage) {
    return (
      <ScreenScrollView>
        {photo}
        <View accessible aria-live="polite" style={styles.texts}>
          <AppText variant="heading" align="center">
            Measuring the eyes…
          </AppText>
          <AppText color="textSecondary" align="center">
            Outline, lid, tilt, spacing and brow
          </AppText>
        </View>
        <SkeletonBlock height={CARD_HEIGHT} />
        <SkeletonBlock height={CARD_HEIGHT} />
      </ScreenScrollView>
    );
  }

  return (
    <>
      <ScreenScrollView>
        {photo}
        <View style={styles.texts}>
          <AppText variant="heading" role="alert" align="center">
            {errorMessage}
          </AppText>
          <AppText color="textSecondary" align="center">
            {isOffline
              ? "Stay here and we'll analyse it as soon as you're back online."
              : 'You can still place lashes on it yourself.'}
          </AppText>
        </View>
        <ActionButton label="Try on by hand" variant="link" isCompact onPress={onSkip} />
      </ScreenScrollView>
      <ScreenFooter isRow>
        <ActionButton
          label="New photo"
          icon={isLargeText ? undefined : 'camera-outline'}
          variant="secondary"
          isExpanded
          onPress={onRetake}
        />
        <ActionButton label="Retry" icon="refresh" isExpanded onPress={onRetry} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.hero, overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  image: { flex: 1 },
  shade: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  texts: { alignSelf: 'center', maxWidth: 340, gap: spacing.xs },
});
