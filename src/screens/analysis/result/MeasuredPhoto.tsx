import { getEyeCrop } from '@lashline/lash-geometry';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EyePhoto } from '../../../components/lashes/EyePhoto';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { PhotoLabel } from '../../../components/PhotoLabel';
import { radii, spacing } from '../../../config/theme';
import type { EyeMeasurements } from '../../../types/api.generated';
import type { AnalyzedPhoto } from '../styles/StyleThumbnail';
import { MeasurementOverlay } from './MeasurementOverlay';
import { formatEyeSize, formatTilt } from './measurementTexts';

interface MeasuredPhotoProps {
  analyzedPhoto: AnalyzedPhoto;
  measurements: EyeMeasurements | null;
}

const ASPECT_RATIOS = { bothEyes: 2.15, oneEye: 1.75 };

export function MeasuredPhoto({ analyzedPhoto, measurements }: MeasuredPhotoProps) {
  const { photo, image, eyes } = analyzedPhoto;
  const isOneEye = eyes.length === 1;
  const aspectRatio = isOneEye ? ASPECT_RATIOS.oneEye : ASPECT_RATIOS.bothEyes;
  const pixelsPerPoint = getEyeCrop(eyes, photo, aspectRatio).width / useWindowDimensions().width;
  if (image.hasFailed) {
    return (
      <NoticeBanner
        icon="image-off-outline"
        message="The photo isn't on this phone yet."
        action={{ label: 'Retry', onPress: image.retry }}
      />
    );
  }
  return (
    <View>
      <EyePhoto
        uri={image.uri ?? null}
        photoSize={photo}
        eyes={eyes}
        aspectRatio={aspectRatio}
        accessibilityLabel="The photo with the measured lids drawn on it"
        style={styles.photo}
      >
        {eyes.map((eye) => (
          <MeasurementOverlay key={eye.side} eye={eye} pixelsPerPoint={pixelsPerPoint} />
        ))}
      </EyePhoto>
      {measurements && (
        <View style={isOneEye ? styles.cornerLabel : styles.labels}>
          {measurements.canthalTiltDegrees !== null && (
            <PhotoLabel label={`Tilt ${formatTilt(measurements.canthalTiltDegrees)}`} />
          )}
          <PhotoLabel label={formatEyeSize(measurements)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.hero },
  cornerLabel: { position: 'absolute', top: spacing.md, left: spacing.md },
  labels: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
});
